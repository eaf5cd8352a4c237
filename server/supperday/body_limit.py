from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from supperday.errors import PayloadTooLargeError

# The largest valid body, a device registration with every event, is under 20 kB.
MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Raises PayloadTooLargeError in a route that reads more than MAX_BODY_BYTES.

    Starlette's own limit replaces the reply with plain text, which no client of this server shows.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _require_within_limit(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            # A chunked body has no Content-Length.
            received_byte_count += len(message.get("body", b""))
            _require_within_limit(received_byte_count)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _require_within_limit(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise PayloadTooLargeError(f"body has more than {MAX_BODY_BYTES} bytes")
