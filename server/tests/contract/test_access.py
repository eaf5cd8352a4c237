import pytest

from tests.contract.errors import get_error
from tests.contract.operations import (
    EVENT_OPERATIONS,
    ORGANIZER_OPERATIONS,
    PUBLIC_OPERATIONS,
    ROUTES,
    call_operation,
    create_scenario,
)
from tests.factories import (
    build_headers,
    confirm_event,
    create_response,
    post_event,
    read_event,
)

PROTECTED_OPERATIONS = sorted(ROUTES.keys() - {*PUBLIC_OPERATIONS, "getHealth"})
# To saveResponse and getOwnResponse, an unknown token is a person who has not answered yet.
KNOWN_TOKEN_OPERATIONS = sorted(
    {*EVENT_OPERATIONS} - {*PUBLIC_OPERATIONS, "saveResponse", "getOwnResponse"}
)
OWNER_OPERATIONS = ["deleteResponse", "getAttendance", "saveAttendance"]
INVALID_TOKEN = (403, "invalid_token")


def test_delete_without_organizer_token_changes_nothing(client, scenario):
    original_event = read_event(client, scenario.event)

    reply = client.delete(scenario.event.path, headers=scenario.participant.headers)

    assert get_error(reply) == INVALID_TOKEN
    assert read_event(client, scenario.event) == original_event


@pytest.mark.parametrize("operation", PUBLIC_OPERATIONS)
def test_public_read_needs_no_token(client, scenario, operation):
    confirm_event(client, scenario.event)

    assert call_operation(client, scenario, operation, headers={}).status_code == 200


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
def test_missing_token_returns_403_before_state_check(client, clock, scenario, operation):
    clock.set_time("2027-07-01T12:00:00Z")

    assert get_error(call_operation(client, scenario, operation, headers={})) == INVALID_TOKEN


def test_put_response_without_token_returns_403_when_event_is_confirmed(client, scenario):
    confirm_event(client, scenario.event)

    assert get_error(call_operation(client, scenario, "saveResponse", headers={})) == INVALID_TOKEN


@pytest.mark.parametrize("token_holder", ["event", "participant"])
@pytest.mark.parametrize("operation", KNOWN_TOKEN_OPERATIONS)
def test_token_of_another_event_returns_403(client, scenario, operation, token_holder):
    headers = getattr(create_scenario(client), token_holder).headers

    assert get_error(call_operation(client, scenario, operation, headers=headers)) == INVALID_TOKEN


@pytest.mark.parametrize("operation", ORGANIZER_OPERATIONS)
def test_edit_token_returns_403_on_organizer_operation(client, scenario, operation):
    reply = call_operation(client, scenario, operation, headers=scenario.participant.headers)

    assert get_error(reply) == INVALID_TOKEN


@pytest.mark.parametrize("operation", [*OWNER_OPERATIONS, "setVote"])
def test_organizer_token_returns_403_on_participant_operation(client, scenario, operation):
    reply = call_operation(client, scenario, operation, headers=scenario.event.headers)

    assert get_error(reply) == INVALID_TOKEN


@pytest.mark.parametrize("operation", [*OWNER_OPERATIONS, "deleteMenuOption"])
def test_token_of_another_participant_returns_403(client, scenario, operation):
    headers = create_response(client, scenario.event).headers

    assert get_error(call_operation(client, scenario, operation, headers=headers)) == INVALID_TOKEN


def test_token_without_bearer_scheme_returns_403(client, scenario):
    headers = {"Authorization": f"Basic {scenario.event.token}"}

    assert get_error(client.delete(scenario.event.path, headers=headers)) == INVALID_TOKEN


def test_stored_token_hash_returns_403(client, scenario, dump_database):
    (event_row,) = dump_database()["events"]

    reply = client.delete(
        scenario.event.path, headers=build_headers(event_row.organizer_token_hash)
    )

    assert get_error(reply) == INVALID_TOKEN


@pytest.mark.parametrize(
    ("token", "expected_status"),
    [
        ("a" * 31, 403),
        ("aZ9_-bcd" * 4, 201),
        ("a" * 128, 201),
        ("a" * 129, 403),
        ("a" * 31 + "+", 403),
    ],
)
def test_post_event_accepts_only_32_to_128_url_safe_characters(client, token, expected_status):
    assert post_event(client, token).status_code == expected_status
