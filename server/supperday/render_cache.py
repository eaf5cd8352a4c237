import hashlib
from collections.abc import Callable, Hashable
from threading import Condition
from typing import NamedTuple

from cachetools import LRUCache, cached

MAX_CACHE_BYTES = 8 * 1024 * 1024
# The Python objects of an entry and its key, which outweigh a small body.
ENTRY_OVERHEAD_BYTES = 1024


class CacheEntry(NamedTuple):
    body: bytes
    # A hash of `body`. A revision can get another body after a release or a restored backup.
    etag: str
    byte_count: int


class RenderCache:
    """A thread-safe LRU cache of rendered bodies.

    Every key includes an EventVersion, so an entry is never invalidated, only evicted.
    """

    def __init__(self) -> None:
        entries = LRUCache[Hashable, CacheEntry](MAX_CACHE_BYTES, lambda entry: entry.byte_count)
        # A whole room refetches after a write. With a condition, one thread renders for them all.
        memoize = cached(entries, key=lambda key, _render_body: key, condition=Condition())
        self._get_entry = memoize(_render_entry)

    def get_or_render(self, key: Hashable, render_body: Callable[[], bytes]) -> CacheEntry:
        return self._get_entry(key, render_body)


def _render_entry(key: Hashable, render_body: Callable[[], bytes]) -> CacheEntry:
    body = render_body()
    etag = f'"{hashlib.blake2b(body, digest_size=12).hexdigest()}"'
    # The key counts because it can hold the request's Host header.
    return CacheEntry(body, etag, len(body) + len(repr(key)) + ENTRY_OVERHEAD_BYTES)
