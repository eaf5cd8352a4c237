import asyncio

import pytest

from tests.sockets import MESSAGE_TIMEOUT, connect_socket

pytestmark = pytest.mark.anyio

SLUGS = [f"{index:010}" for index in range(51)]


@pytest.mark.parametrize(("room_count", "expected"), [(49, True), (50, False)])
async def test_join_is_refused_above_50_rooms(server_url, room_count, expected):
    async with connect_socket(server_url, *SLUGS[:room_count]) as socket:
        assert await socket.join_room(SLUGS[-1]) == {"ok": expected}


async def test_rejoin_is_accepted_at_the_room_limit(server_url):
    async with connect_socket(server_url, *SLUGS[:50]) as socket:
        assert await socket.join_room(SLUGS[0]) == {"ok": True}


async def test_leave_frees_a_room(server_url):
    async with connect_socket(server_url, *SLUGS[:50]) as socket:
        await socket.leave_room(SLUGS[0])

        assert await socket.join_room(SLUGS[-1]) == {"ok": True}


async def test_message_above_8_kb_closes_the_socket(server_url):
    async with connect_socket(server_url) as socket:
        disconnect_reasons = asyncio.Queue()
        socket.connection.client.on("disconnect", disconnect_reasons.put_nowait)

        await socket.connection.emit("event:join", {"slug": "a" * 8192})

        reason = await asyncio.wait_for(disconnect_reasons.get(), MESSAGE_TIMEOUT)
        assert reason == "transport error"
