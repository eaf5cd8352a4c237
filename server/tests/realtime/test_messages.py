import re

import pytest

from tests.contract.operations import call_operation, create_scenario
from tests.factories import (
    confirm_event,
    create_event,
    create_response,
    post_option,
    read_event,
    read_menu,
    save_attendance,
    set_vote,
    update_event,
)
from tests.sockets import connect_socket

pytestmark = pytest.mark.anyio


async def wait_for_operation_message(client, server_url, scenario, operation, message_name):
    """Call `operation` while in the event's room, and return the message that it causes."""
    next_revision = read_event(client, scenario.event)["revision"] + 1
    async with connect_socket(server_url, scenario.event.slug) as socket:
        call_operation(client, scenario, operation).raise_for_status()
        return await socket.wait_for_message(message_name, next_revision)


@pytest.mark.parametrize(
    "operation", ["updateEvent", "deleteEvent", "saveResponse", "deleteResponse", "saveAttendance"]
)
async def test_write_emits_results_changed(client, server_url, operation):
    scenario = create_scenario(client)
    revision = read_event(client, scenario.event)["revision"]

    payload = await wait_for_operation_message(
        client, server_url, scenario, operation, "results:changed"
    )

    assert payload == {"slug": scenario.event.slug, "revision": revision + 1}


@pytest.mark.parametrize(
    "operation", ["addMenuOption", "setVote", "deleteMenuOption", "deleteResponse"]
)
async def test_write_emits_menu_changed_with_full_menu(client, server_url, operation):
    scenario = create_scenario(client)

    payload = await wait_for_operation_message(
        client, server_url, scenario, operation, "menu:changed"
    )

    assert payload == {"slug": scenario.event.slug} | read_menu(client, scenario.event)


@pytest.mark.parametrize("message_name", ["results:changed", "menu:changed"])
async def test_message_holds_no_note_or_dietary_need(client, server_url, message_name):
    scenario = create_scenario(client)
    revision = confirm_event(client, scenario.event)["revision"]

    async with connect_socket(server_url, scenario.event.slug) as socket:
        save_attendance(client, scenario.participant, dietaryNeeds=["kosher"], note="Wheelchair")
        set_vote(client, scenario.option_id, scenario.participant)
        payload = await socket.wait_for_message(message_name, revision + 1)

    assert re.findall("kosher|Wheelchair", str(payload)) == []


async def test_refused_write_emits_nothing(client, server_url):
    event = create_event(client)
    stranger = create_response(client, create_event(client))

    async with connect_socket(server_url, event.slug) as socket:
        post_option(client, event, stranger)
        # This write takes the revision that a message for the refused one would have held.
        revision = update_event(client, event, title="Lunch")["revision"]
        post_option(client, event, event)
        first_payload = await socket.wait_for_message("menu:changed")

    assert first_payload["revision"] == revision + 1
