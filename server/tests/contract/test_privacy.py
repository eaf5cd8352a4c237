import hashlib
import re

import pytest

from tests.contract.operations import ROUTES, VALID_BODIES, call_operation
from tests.factories import (
    build_headers,
    confirm_event,
    generate_token,
    put_response,
    save_attendance,
)

# Matches half or more of a test token, or of a token's SHA-256. A record ID is shorter.
SECRET_PATTERN = re.compile("[0-9a-f]{32}")
ATTENDANCE_OPERATIONS = {"getAttendance", "saveAttendance", "getBookingSummary"}


@pytest.fixture(params=["open", "confirmed"])
def scenario_in_each_status(request, client, scenario):
    if request.param == "confirmed":
        confirm_event(client, scenario.event)
    return scenario


def find_secrets(reply):
    return SECRET_PATTERN.findall(f"{reply.headers.multi_items()} {reply.text}")


@pytest.mark.parametrize("operation", ROUTES)
def test_reply_holds_no_token(client, scenario_in_each_status, operation):
    assert find_secrets(call_operation(client, scenario_in_each_status, operation)) == []


@pytest.mark.parametrize("operation", ROUTES)
def test_reply_to_unknown_token_holds_no_token(client, scenario, operation):
    reply = call_operation(client, scenario, operation, headers=build_headers(generate_token()))

    assert find_secrets(reply) == []


@pytest.mark.parametrize("field", ["deviceId", "responseId", "editToken"])
def test_error_does_not_quote_token_sent_in_field(client, scenario, field):
    token = scenario.participant.token

    reply = put_response(client, scenario.event, token, **{field: f"{token}!"})

    assert reply.is_client_error
    assert find_secrets(reply) == []


@pytest.mark.parametrize("operation", VALID_BODIES)
def test_error_does_not_quote_token_sent_as_body(client, scenario, operation):
    assert find_secrets(call_operation(client, scenario, operation, json=generate_token())) == []


@pytest.mark.parametrize("collection", ["events", "responses", "menu"])
def test_error_does_not_quote_token_sent_as_identifier(client, collection):
    assert find_secrets(client.delete(f"/{collection}/{generate_token()}")) == []


@pytest.mark.parametrize("operation", sorted({*ATTENDANCE_OPERATIONS, "getOwnResponse"}))
def test_private_reply_forbids_caching(client, scenario, operation):
    assert call_operation(client, scenario, operation).headers["Cache-Control"] == "no-store"


def test_database_holds_only_sha256_of_tokens(scenario, dump_database):
    stored_text = str(dump_database())

    for token in (scenario.event.token, scenario.participant.token, scenario.device_id):
        assert token not in stored_text
        assert hashlib.sha256(token.encode()).hexdigest() in stored_text


@pytest.mark.parametrize("operation", sorted(ROUTES.keys() - ATTENDANCE_OPERATIONS))
def test_reply_holds_no_note_or_dietary_need(client, scenario_in_each_status, operation):
    participant = scenario_in_each_status.participant
    save_attendance(client, participant, dietaryNeeds=["kosher"], note="Wheelchair access")

    reply = call_operation(client, scenario_in_each_status, operation)

    assert re.findall("kosher|Wheelchair", reply.text) == []
