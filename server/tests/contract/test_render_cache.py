import gzip
import random
import tracemalloc
from unittest.mock import Mock

import pytest

from supperday.render_cache import MAX_CACHE_BYTES, RenderCache
from tests.reliability.parallel import run_in_parallel


def test_parallel_misses_of_one_key_render_once():
    cache = RenderCache()
    # Compression releases the GIL, so the other threads arrive during the render.
    render_body = Mock(side_effect=lambda: gzip.compress(random.randbytes(1_000_000)))

    run_in_parallel([lambda: cache.get_or_render("key", render_body)] * 10)

    assert render_body.call_count == 1


def test_failed_render_is_not_cached():
    cache = RenderCache()
    with pytest.raises(ConnectionError):
        cache.get_or_render("key", Mock(side_effect=ConnectionError))

    assert cache.get_or_render("key", lambda: b"body").body == b"body"


@pytest.mark.parametrize(
    ("key_length", "body_length", "entry_count"),
    [(100, 40, 50_000), (60_000, 40, 300), (100, 60_000, 300)],
    ids=["small_entries", "long_keys", "large_bodies"],
)
def test_cache_memory_stays_within_limit(key_length, body_length, entry_count):
    cache = RenderCache()
    tracemalloc.start()

    for index in range(entry_count):
        cache.get_or_render(str(index).zfill(key_length), lambda: bytes(body_length))

    allocated_byte_count, _ = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert allocated_byte_count < MAX_CACHE_BYTES
