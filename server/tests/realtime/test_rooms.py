import pytest

from tests.factories import create_event, create_option
from tests.sockets import connect_socket

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize("message_name", ["event:join", "event:leave"])
async def test_message_with_slug_is_acknowledged(client, server_url, message_name):
    async with connect_socket(server_url) as socket:
        payload = {"slug": create_event(client).slug}

        assert await socket.send_message(message_name, payload) == {"ok": True}


@pytest.mark.parametrize(
    "payload", [None, "aaaaaaaaaa", {"slug": 1}, {"slug": "too-short"}], ids=str
)
async def test_join_without_valid_slug_is_refused(server_url, payload):
    async with connect_socket(server_url) as socket:
        assert await socket.send_message("event:join", payload) == {"ok": False}


async def test_every_socket_in_room_receives_message(client, server_url):
    event = create_event(client)

    async with (
        connect_socket(server_url, event.slug) as first_socket,
        connect_socket(server_url, event.slug) as second_socket,
    ):
        option_id = create_option(client, event, event)

        for socket in (first_socket, second_socket):
            assert (await socket.wait_for_message("menu:changed"))["options"][0]["id"] == option_id


async def test_socket_receives_messages_of_every_joined_room(client, server_url):
    events = [create_event(client), create_event(client)]

    async with connect_socket(server_url, *(event.slug for event in events)) as socket:
        for event in events:
            create_option(client, event, event)

            assert (await socket.wait_for_message("menu:changed"))["slug"] == event.slug


async def test_socket_receives_nothing_from_other_rooms(client, server_url):
    other_event, joined_event = create_event(client), create_event(client)

    async with connect_socket(server_url, joined_event.slug) as socket:
        create_option(client, other_event, other_event)
        create_option(client, joined_event, joined_event)
        first_payload = await socket.wait_for_message("menu:changed")

    assert first_payload["slug"] == joined_event.slug


async def test_socket_receives_nothing_from_room_that_it_left(client, server_url):
    left_event, joined_event = create_event(client), create_event(client)

    async with connect_socket(server_url, left_event.slug, joined_event.slug) as socket:
        await socket.leave_room(left_event.slug)
        create_option(client, left_event, left_event)
        create_option(client, joined_event, joined_event)
        first_payload = await socket.wait_for_message("menu:changed")

    assert first_payload["slug"] == joined_event.slug
