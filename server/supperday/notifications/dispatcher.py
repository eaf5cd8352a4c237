"""Calls the push gateway so that its failures and delays do not reach a request."""

import logging
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

from supperday.notifications.gateway import PushGateway

SEND_THREAD_COUNT = 8

logger = logging.getLogger(__name__)


class Notification(NamedTuple):
    push_token: str
    title: str
    body: str
    # The event that a tap opens.
    slug: str


class PushDispatcher:
    def __init__(self, gateway: PushGateway | None) -> None:
        self._gateway = gateway
        # A pool of its own, so that a slow gateway cannot exhaust the routes' worker threads.
        self._executor = ThreadPoolExecutor(SEND_THREAD_COUNT, thread_name_prefix="push")

    def register_device(self, device_id_hash: str, push_token: str) -> bool:
        """Return whether there is a gateway and it accepted `push_token`."""
        return self._call_gateway(
            "register", lambda gateway: gateway.register(device_id_hash, push_token)
        )

    def unregister_device(self, device_id_hash: str) -> None:
        self._call_gateway("unregister", lambda gateway: gateway.unregister(device_id_hash))

    def queue_notifications(self, notifications: Iterable[Notification]) -> None:
        """Send each one in the background. A retry could deliver twice, so there is none."""
        for notification in notifications:
            self._executor.submit(self._send_notification, notification)

    def close(self) -> None:
        """Wait until every queued notification is sent."""
        self._executor.shutdown()

    def _send_notification(self, notification: Notification) -> None:
        token, title, body, slug = notification
        self._call_gateway("send", lambda gateway: gateway.send(token, title, body, {"slug": slug}))

    def _call_gateway(self, method_name: str, call: Callable[[PushGateway], None]) -> bool:
        if self._gateway is None:
            return False
        try:
            call(self._gateway)
        except Exception as error:
            # The exception's message is left out, because it can quote the push token or the text.
            logger.warning("PushGateway.%s raised %s", method_name, type(error).__qualname__)
            return False
        return True
