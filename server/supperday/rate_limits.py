"""Limits the rate of writes from each client address."""

import logging
import math
import time
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from starlette.datastructures import Address

from supperday.config import Settings
from supperday.errors import RateLimitedError

REDIS_TIMEOUT = 1  # Seconds.

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._is_enabled = settings.rate_limit_enabled
        self._write_limit = RateLimitItemPerMinute(settings.max_writes_per_minute)
        self._new_event_limit = RateLimitItemPerHour(settings.max_new_events_per_hour)
        self._limiter = FixedWindowRateLimiter(_create_storage(settings))

    async def count_write(self, client: Address | None) -> None:
        await self._count_request(self._write_limit, "writes", client)

    async def count_new_event(self, client: Address | None) -> None:
        await self._count_request(self._new_event_limit, "new events", client)

    async def _count_request(self, limit: RateLimitItem, name: str, client: Address | None) -> None:
        """Raise RateLimitedError if this request takes `client` over `limit`."""
        if not self._is_enabled:
            return
        network = _get_network(client.host) if client else "unknown"
        try:
            if await self._limiter.hit(limit, name, network):
                return
            window = await self._limiter.get_window_stats(limit, name, network)
        except StorageError as error:
            # An outage of Redis must not stop people from answering.
            logger.warning("Request allowed without a rate limit: %s", error.storage_error)
            return
        retry_after = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(f"{name} from address={network} exceed {limit}", retry_after)


def _create_storage(settings: Settings) -> Storage:
    if settings.redis_url is None:
        return MemoryStorage()
    return RedisStorage(
        str(settings.redis_url),
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT,
    )


def _get_network(host: str) -> str:
    """Return the /64 of an IPv6 `host`, all of which one subscriber holds, or else `host`."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
