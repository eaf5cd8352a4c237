import pytest

from tests.contract.errors import get_error, get_field_errors
from tests.factories import (
    confirm_event,
    create_event,
    create_response,
    put_attendance,
    put_response,
    read_attendance,
    read_results,
    save_attendance,
)

DEFAULT_ATTENDANCE = {"guestCount": 0, "dietaryNeeds": [], "note": "", "isAttending": None}
ALL_NEEDS = [
    "vegetarian",
    "vegan",
    "gluten_free",
    "dairy_free",
    "halal",
    "kosher",
    "nut_allergy",
    "shellfish_allergy",
]


@pytest.fixture
def event(client):
    return create_event(client)


@pytest.fixture
def response(client, event):
    return create_response(client, event, answers={"2027-06-10": "yes"})


def test_new_response_has_default_attendance(client, response):
    assert read_attendance(client, response) == DEFAULT_ATTENDANCE


@pytest.mark.parametrize(
    "values", [{"guestCount": 5}, {"dietaryNeeds": ALL_NEEDS}, {"note": "Arriving late"}]
)
def test_put_attendance_replaces_previous_values(client, response, values):
    save_attendance(client, response, guestCount=1, dietaryNeeds=["halal"], note="High chair")

    save_attendance(client, response, **values)

    assert read_attendance(client, response) == DEFAULT_ATTENDANCE | values


def test_put_attendance_stores_repeated_need_once(client, response):
    attendance = save_attendance(client, response, dietaryNeeds=["vegan", "vegan"])

    assert attendance["dietaryNeeds"] == ["vegan"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("guestCount", -1),
        ("guestCount", 6),
        ("guestCount", 1.5),
        ("guestCount", True),
        ("dietaryNeeds", ["paleo"]),
        ("dietaryNeeds", "vegan"),
        ("note", None),
        ("isAttending", "yes"),
    ],
)
def test_put_attendance_returns_422_for_invalid_field(client, response, field, value):
    assert get_field_errors(put_attendance(client, response, **{field: value})).keys() == {field}


def test_edited_response_keeps_its_attendance(client, event, response):
    attendance = save_attendance(client, response, guestCount=2, note="High chair")

    put_response(client, event, response.token, name="Jo").raise_for_status()

    assert read_attendance(client, response) == attendance


@pytest.mark.parametrize("is_attending", [True, False])
def test_put_is_attending_returns_409_when_event_is_open(client, response, is_attending):
    reply = put_attendance(client, response, isAttending=is_attending)

    assert get_error(reply) == (409, "event_not_confirmed")


def test_put_attendance_accepts_null_is_attending_when_event_is_open(client, response):
    assert put_attendance(client, response, isAttending=None).status_code == 200


def test_put_is_attending_leaves_answers_unchanged(client, event, response):
    confirm_event(client, event, "2027-06-10")

    save_attendance(client, response, isAttending=False)

    assert read_results(client, event)["responses"][0]["answers"] == {"2027-06-10": "yes"}


@pytest.mark.parametrize(
    ("values", "expected_is_attending"),
    [({}, False), ({"isAttending": None}, None), ({"isAttending": True}, True)],
    ids=str,
)
def test_put_attendance_changes_is_attending_only_when_given(
    client, event, response, values, expected_is_attending
):
    confirm_event(client, event)
    save_attendance(client, response, isAttending=False)

    assert save_attendance(client, response, **values)["isAttending"] is expected_is_attending


def test_confirming_another_date_resets_is_attending(client, event, response):
    confirm_event(client, event, "2027-06-10")
    save_attendance(client, response, isAttending=False)

    confirm_event(client, event, "2027-06-11")

    assert read_attendance(client, response)["isAttending"] is None
