from collections.abc import Callable, Hashable
from threading import Lock

from cachetools import LRUCache

MAX_CACHE_BYTES = 8 * 1024 * 1024


class RenderCache:
    """A thread-safe LRU cache of rendered bodies.

    Every key includes an EventVersion, so an entry is never invalidated, only evicted.
    """

    def __init__(self) -> None:
        self._bodies: LRUCache[Hashable, bytes] = LRUCache(MAX_CACHE_BYTES, getsizeof=len)
        self._lock = Lock()

    def get_or_render(self, key: Hashable, render_body: Callable[[], bytes]) -> bytes:
        with self._lock:
            body = self._bodies.get(key)
        if body is None:
            body = render_body()
            with self._lock:
                self._bodies[key] = body
        return body
