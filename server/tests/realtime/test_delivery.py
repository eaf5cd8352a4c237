import asyncio
import threading
from functools import partial

import pytest
import socketio

from supperday.realtime import Broadcaster
from tests.factories import (
    create_event,
    create_option,
    create_response,
    post_option,
    read_menu,
    set_vote,
)
from tests.reliability.parallel import run_in_parallel
from tests.sockets import MESSAGE_TIMEOUT, connect_socket

pytestmark = pytest.mark.anyio


@pytest.fixture
def emit_failure(monkeypatch):
    """Makes the first `menu:changed` emit raise. The returned flag is set once it has."""
    has_failed = threading.Event()
    emit = socketio.AsyncServer.emit

    async def emit_or_fail(server, name, *args, **kwargs):
        if name == "menu:changed" and not has_failed.is_set():
            has_failed.set()
            raise ConnectionError("emit failed")
        await emit(server, name, *args, **kwargs)

    monkeypatch.setattr(socketio.AsyncServer, "emit", emit_or_fail)
    return has_failed


async def test_parallel_votes_end_on_newest_menu(client, server_url):
    event = create_event(client)
    option_id = create_option(client, event, event)
    voters = [create_response(client, event) for _ in range(30)]

    async with connect_socket(server_url, event.slug) as socket:
        run_in_parallel([partial(set_vote, client, option_id, voter) for voter in voters])
        payload = await socket.wait_for_message(
            "menu:changed", read_menu(client, event)["revision"]
        )

    assert payload["options"][0]["voteCount"] == 30


async def test_out_of_order_burst_is_coalesced_to_newest_revision(monkeypatch):
    broadcaster = Broadcaster()
    emitted_revisions = asyncio.Queue()

    async def record_emit(_name, payload, room):
        emitted_revisions.put_nowait(payload["revision"])

    async def broadcast_and_wait(*revisions):
        for revision in revisions:
            await broadcaster.broadcast_message("menu:changed", {"slug": "a", "revision": revision})
        return await asyncio.wait_for(emitted_revisions.get(), MESSAGE_TIMEOUT)

    monkeypatch.setattr(broadcaster.server, "emit", record_emit)
    await broadcast_and_wait(1)

    assert await broadcast_and_wait(3, 5, 2, 4) == 5


def test_failed_emit_does_not_fail_request(client, emit_failure):
    event = create_event(client)

    reply = post_option(client, event, event)

    assert emit_failure.wait(MESSAGE_TIMEOUT)
    assert (reply.status_code, reply.json()) == (200, read_menu(client, event))


async def test_failed_emit_does_not_stop_later_messages(client, server_url, emit_failure):
    event = create_event(client)
    create_option(client, event, event, "Sushi")
    assert emit_failure.wait(MESSAGE_TIMEOUT)

    async with connect_socket(server_url, event.slug) as socket:
        create_option(client, event, event, "Ramen")
        payload = await socket.wait_for_message("menu:changed")

    assert [option["label"] for option in payload["options"]] == ["Sushi", "Ramen"]
