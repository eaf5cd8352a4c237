"""A real Socket.IO client."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio

MESSAGE_TIMEOUT = 10  # Seconds.

Payload = dict[str, Any]


class SocketClient:
    def __init__(self, connection: socketio.AsyncSimpleClient) -> None:
        self.connection = connection

    async def send_message(self, name: str, payload: object) -> object:
        """Emit a message, and return the server's acknowledgement."""
        return await self.connection.call(name, payload, timeout=MESSAGE_TIMEOUT)

    async def join_room(self, slug: str) -> object:
        return await self.send_message("event:join", {"slug": slug})

    async def leave_room(self, slug: str) -> object:
        return await self.send_message("event:leave", {"slug": slug})

    async def receive_message(self) -> tuple[str, Payload]:
        """Return the name and payload of the oldest unread message."""
        name, payload = await self.connection.receive(timeout=MESSAGE_TIMEOUT)
        return name, payload

    async def wait_for_message(self, expected_name: str, min_revision: int = 0) -> Payload:
        """Discard messages until one has `expected_name` and at least `min_revision`."""
        while True:
            name, payload = await self.receive_message()
            if name == expected_name and payload["revision"] >= min_revision:
                return payload


@asynccontextmanager
async def connect_socket(server_url: str, *slugs: str) -> AsyncIterator[SocketClient]:
    """Connect over WebSocket, and join the room of each of `slugs`."""
    async with socketio.AsyncSimpleClient(reconnection=False, handle_sigint=False) as connection:
        await connection.connect(server_url, transports=["websocket"], wait_timeout=MESSAGE_TIMEOUT)
        socket = SocketClient(connection)
        for slug in slugs:
            await socket.join_room(slug)
        yield socket
