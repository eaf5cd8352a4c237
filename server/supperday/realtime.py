"""Socket.IO rooms. Clients join and leave them; every write goes through HTTP."""

import asyncio
from typing import Any

import socketio
from fastapi import BackgroundTasks
from pydantic import RedisDsn

from supperday.identifiers import is_slug
from supperday.menu.schemas import Menu
from supperday.models import Event

# Minimum seconds between two messages of one name to one room. The first is sent at once.
EMIT_INTERVAL = 0.04
# A large room waits longer: sending holds the GIL, which stalls the writes that it would coalesce.
EMIT_INTERVAL_PER_SOCKET = 0.0003
# Per socket. The app joins one room for each upcoming event on Home.
MAX_ROOM_COUNT = 50
# A join is under 50 bytes, and long polling sends several messages in one request.
MAX_MESSAGE_BYTES = 8 * 1024

Payload = dict[str, Any]


class Broadcaster:
    """Owns the Socket.IO server and coalesces bursts of messages to the newest revision."""

    def __init__(self, redis_url: RedisDsn | None = None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=socketio.AsyncRedisManager(str(redis_url)) if redis_url else None,
            # An empty list turns off the origin check and the CORS headers. A socket carries no
            # credentials and receives only what anyone with the slug can read.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self.server.on("event:join", self._join_room)
        self.server.on("event:leave", self._leave_room)
        self._latest_payloads: dict[tuple[str, str], Payload] = {}

    async def broadcast_message(self, name: str, payload: Payload) -> None:
        key = (name, payload["slug"])
        latest_payload = self._latest_payloads.get(key)
        if latest_payload is None:
            self._latest_payloads[key] = payload
            self.server.start_background_task(self._emit_until_current, *key)
        elif payload["revision"] > latest_payload["revision"]:
            self._latest_payloads[key] = payload

    async def _emit_until_current(self, name: str, slug: str) -> None:
        emitted_payload = None
        try:
            while emitted_payload is not self._latest_payloads[name, slug]:
                emitted_payload = self._latest_payloads[name, slug]
                await self.server.emit(name, emitted_payload, room=_get_room_name(slug))
                await asyncio.sleep(self._get_emit_interval(slug))
        finally:
            del self._latest_payloads[name, slug]

    def _get_emit_interval(self, slug: str) -> float:
        sockets = list(self.server.manager.get_participants("/", _get_room_name(slug)))
        return max(EMIT_INTERVAL, EMIT_INTERVAL_PER_SOCKET * len(sockets))

    async def _join_room(self, socket_id: str, message: object = None) -> dict[str, bool]:
        slug = _parse_slug(message)
        if slug is None:
            return {"ok": False}
        room_name = _get_room_name(slug)
        # Socket.IO also keeps each socket in a room named by its ID.
        other_room_names = set(self.server.rooms(socket_id)) - {socket_id, room_name}
        if len(other_room_names) >= MAX_ROOM_COUNT:
            return {"ok": False}
        await self.server.enter_room(socket_id, room_name)
        return {"ok": True}

    async def _leave_room(self, socket_id: str, message: object = None) -> dict[str, bool]:
        slug = _parse_slug(message)
        if slug is not None:
            await self.server.leave_room(socket_id, _get_room_name(slug))
        return {"ok": slug is not None}


class ChangePublisher:
    """Queues one request's socket messages, to be sent after its reply."""

    def __init__(self, broadcaster: Broadcaster, background_tasks: BackgroundTasks) -> None:
        self._broadcaster = broadcaster
        self._background_tasks = background_tasks

    def publish_results(self, event: Event) -> None:
        self._queue_message("results:changed", {"slug": event.slug, "revision": event.revision})

    def publish_menu(self, event: Event, menu: Menu) -> None:
        self._queue_message("menu:changed", {"slug": event.slug, **menu.model_dump()})

    def _queue_message(self, name: str, payload: Payload) -> None:
        self._background_tasks.add_task(self._broadcaster.broadcast_message, name, payload)


def _get_room_name(slug: str) -> str:
    return f"event:{slug}"


def _parse_slug(message: object) -> str | None:
    slug = message.get("slug") if isinstance(message, dict) else None
    return slug if isinstance(slug, str) and is_slug(slug) else None
