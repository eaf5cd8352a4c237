import pytest

from tests.contract.errors import get_error, get_field_errors
from tests.contract.operations import VALID_BODIES, WRITE_OPERATIONS, call_operation
from tests.factories import generate_token, patch_event, post_event


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_write_without_token_changes_nothing(client, scenario, dump_database, operation):
    original_rows = dump_database()

    call_operation(client, scenario, operation, headers={})

    assert dump_database() == original_rows


@pytest.mark.parametrize(
    ("operation", "changes"),
    [
        ("createEvent", {"endDate": "2027-08-01"}),
        ("updateEvent", {"endDate": "2027-08-01"}),
        (
            "updateEvent",
            {"startDate": "2027-06-11", "status": "confirmed", "confirmedDate": "2027-06-10"},
        ),
        ("saveResponse", {"name": "Jo", "answers": {"2027-06-11": "no", "2027-06-13": "no"}}),
        ("saveAttendance", {"guestCount": 2, "isAttending": True}),
        ("addMenuOption", {"label": " "}),
        ("setVote", {"hasVoted": "true"}),
    ],
)
def test_write_with_invalid_value_changes_nothing(
    client, scenario, dump_database, operation, changes
):
    original_rows = dump_database()

    call_operation(client, scenario, operation, json=VALID_BODIES[operation] | changes)

    assert dump_database() == original_rows


@pytest.mark.parametrize("operation", VALID_BODIES)
def test_unknown_field_returns_422(client, scenario, operation):
    reply = call_operation(client, scenario, operation, json=VALID_BODIES[operation] | {"typo": 1})

    assert get_field_errors(reply).keys() == {"typo"}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"title": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"title": "\xff"}', id="invalid_utf8"),
        pytest.param(b'{"\\ud83c": 1}', id="lone_surrogate_key"),
        pytest.param(b'{"extraSeatCount": NaN}', id="nan"),
        pytest.param(b'{"extraSeatCount": ' + b"9" * 5000 + b"}", id="huge_integer"),
        pytest.param(b"[" * 20_000 + b"]" * 20_000, id="deep_nesting"),
    ],
)
def test_malformed_body_returns_422(client, scenario, content):
    reply = call_operation(client, scenario, "updateEvent", content=content)

    assert get_error(reply) == (422, "validation_failed")


def test_validation_error_lists_every_invalid_field(client):
    reply = post_event(client, generate_token(), title="", place="", meetTime="7pm")

    assert get_field_errors(reply).keys() == {"title", "place", "meetTime"}


def test_validation_error_detail_names_parameter_and_value(client, scenario):
    reply = patch_event(client, scenario.event, tz="Mars/Olympus")

    assert "tz='Mars/Olympus'" in reply.json()["detail"]
