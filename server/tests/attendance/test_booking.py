import pytest

from tests.contract.errors import get_field_errors
from tests.factories import (
    confirm_event,
    create_event,
    create_response,
    delete_response,
    patch_event,
    read_booking_summary,
    read_event,
    save_attendance,
    update_event,
)

CONFIRMED_DATE = "2027-06-10"


def create_attendee(client, event, answer, **attendance):
    """Create a response with `answer` for CONFIRMED_DATE. None leaves that date unanswered."""
    answers = {CONFIRMED_DATE: answer} if answer else {"2027-06-11": "yes"}
    response = create_response(client, event, answers=answers)
    save_attendance(client, response, **attendance)
    return response


@pytest.mark.parametrize("read_reply", [read_event, read_booking_summary])
def test_head_count_adds_attendees_their_guests_and_extra_seats(client, read_reply):
    event = create_event(client)
    for answer, guest_count in [("yes", 1), ("yes", 2), ("maybe", 5), ("no", 5), (None, 5)]:
        create_attendee(client, event, answer, guestCount=guest_count)
    confirm_event(client, event, CONFIRMED_DATE)
    update_event(client, event, extraSeatCount=4)

    assert read_reply(client, event)["headCount"] == {
        "total": 9,
        "attendingCount": 2,
        "guestCount": 3,
        "extraSeatCount": 4,
        "maybeCount": 1,
    }


@pytest.mark.parametrize("read_reply", [read_event, read_booking_summary])
def test_unconfirm_clears_head_count(client, read_reply):
    event = create_event(client)
    confirm_event(client, event)

    update_event(client, event, status="open")

    assert read_reply(client, event)["headCount"] is None


@pytest.mark.parametrize("answer", ["yes", "maybe", "no", None])
@pytest.mark.parametrize(("is_attending", "expected_total"), [(True, 3), (False, 0)])
def test_is_attending_overrides_answer_in_head_count(client, answer, is_attending, expected_total):
    event = create_event(client)
    response = create_attendee(client, event, answer)
    confirm_event(client, event, CONFIRMED_DATE)

    save_attendance(client, response, guestCount=2, isAttending=is_attending)

    head_count = read_event(client, event)["headCount"]
    assert (head_count["total"], head_count["maybeCount"]) == (expected_total, 0)


def test_leave_removes_person_and_guests_from_head_count(client):
    event = create_event(client)
    create_attendee(client, event, "yes")
    leaving = create_attendee(client, event, "yes", guestCount=2)
    confirm_event(client, event, CONFIRMED_DATE)

    delete_response(client, leaving)

    assert read_event(client, event)["headCount"]["total"] == 1


@pytest.mark.parametrize("seat_count", [0, 50])
def test_patch_event_accepts_0_to_50_extra_seats(client, seat_count):
    event = create_event(client)
    confirm_event(client, event)

    details = update_event(client, event, extraSeatCount=seat_count)

    assert details["headCount"]["total"] == seat_count


@pytest.mark.parametrize("seat_count", [-1, 51, "2"])
def test_patch_event_returns_422_for_invalid_extra_seat_count(client, seat_count):
    reply = patch_event(client, create_event(client), extraSeatCount=seat_count)

    assert get_field_errors(reply).keys() == {"extraSeatCount"}


def test_booking_summary_lists_attendance_of_each_person(client):
    event = create_event(client)
    create_attendee(client, event, "no")
    attendance = {"guestCount": 1, "dietaryNeeds": ["vegan"], "note": "High chair"}
    response = create_attendee(client, event, "yes", **attendance)
    confirm_event(client, event, CONFIRMED_DATE)

    assert read_booking_summary(client, event)["attendees"][1] == attendance | {
        "id": response.id,
        "name": "Sam",
        "displayName": "Sam (2)",
        "isAttending": None,
        "status": "attending",
    }


def test_booking_summary_derives_status_from_answer(client):
    event = create_event(client)
    for answer in ["yes", "maybe", "no", None]:
        create_attendee(client, event, answer)
    confirm_event(client, event, CONFIRMED_DATE)

    statuses = [attendee["status"] for attendee in read_booking_summary(client, event)["attendees"]]

    assert statuses == ["attending", "maybe", "absent", "absent"]


@pytest.mark.parametrize(("is_confirmed", "expected_vegan_count"), [(False, 4), (True, 2)])
def test_dietary_totals_count_only_attendees_once_confirmed(
    client, is_confirmed, expected_vegan_count
):
    event = create_event(client)
    create_attendee(client, event, "yes", dietaryNeeds=["nut_allergy", "vegan"])
    for answer in ["yes", "maybe", "no"]:
        create_attendee(client, event, answer, dietaryNeeds=["vegan"])
    if is_confirmed:
        confirm_event(client, event, CONFIRMED_DATE)

    assert read_booking_summary(client, event)["dietaryTotals"] == [
        {"need": "vegan", "count": expected_vegan_count},
        {"need": "nut_allergy", "count": 1},
    ]
