import pytest

from tests.contract.errors import get_error, get_field_errors
from tests.factories import (
    EVENT_BODY,
    confirm_event,
    create_event,
    patch_event,
    read_event,
    update_event,
)


@pytest.fixture
def confirmed_event(client):
    event = create_event(client)
    confirm_event(client, event, "2027-06-10")
    return event


def read_confirmation(client, event):
    details = read_event(client, event)
    return details["status"], details["confirmedDate"]


@pytest.mark.parametrize("confirmed_date", ["2027-06-10", "2027-06-12"])
def test_confirm_sets_status_and_date(client, confirmed_date):
    event = create_event(client)

    confirm_event(client, event, confirmed_date)

    assert read_confirmation(client, event) == ("confirmed", confirmed_date)


def test_confirm_accepts_passed_date_of_open_event(client, clock):
    event = create_event(client)
    clock.set_time("2027-06-11T12:00:00Z")

    confirm_event(client, event, "2027-06-10")

    assert read_confirmation(client, event) == ("confirmed", "2027-06-10")


@pytest.mark.parametrize("confirmed_date", ["2027-06-09", "2027-06-13", None])
def test_confirm_returns_422_when_date_is_not_in_range(client, confirmed_date):
    event = create_event(client)

    reply = patch_event(client, event, status="confirmed", confirmedDate=confirmed_date)

    assert get_field_errors(reply).keys() == {"confirmedDate"}


@pytest.mark.parametrize("changes", [{}, {"status": "open"}], ids=str)
def test_patch_confirmed_date_returns_422_without_confirmed_status(client, changes):
    reply = patch_event(client, create_event(client), confirmedDate="2027-06-10", **changes)

    assert get_field_errors(reply).keys() == {"status"}


@pytest.mark.parametrize("confirmed_date", ["2027-06-10", "2027-06-11"])
def test_second_confirmation_replaces_first(client, confirmed_event, confirmed_date):
    confirm_event(client, confirmed_event, confirmed_date)

    assert read_confirmation(client, confirmed_event) == ("confirmed", confirmed_date)


def test_unconfirm_reopens_event_and_clears_date(client, confirmed_event):
    update_event(client, confirmed_event, status="open")

    assert read_confirmation(client, confirmed_event) == ("open", None)


@pytest.mark.parametrize(
    "changes",
    [{"startDate": "2027-06-09"}, {"endDate": "2027-06-13"}, {"meetTime": "20:00"}, {"tz": "UTC"}],
    ids=str,
)
def test_patch_schedule_returns_409_when_event_is_confirmed(client, confirmed_event, changes):
    assert get_error(patch_event(client, confirmed_event, **changes)) == (409, "event_confirmed")


def test_patch_with_unchanged_schedule_edits_confirmed_event(client, confirmed_event):
    details = update_event(client, confirmed_event, **EVENT_BODY | {"place": "Noodle Bar"})

    assert (details["place"], details["status"]) == ("Noodle Bar", "confirmed")


@pytest.mark.parametrize(
    ("instant", "expected_is_past"),
    [("2027-06-10T21:59:59Z", False), ("2027-06-10T22:00:00Z", True)],
)
def test_confirmed_event_is_past_after_confirmed_date(
    client, clock, confirmed_event, instant, expected_is_past
):
    clock.set_time(instant)

    assert read_event(client, confirmed_event)["isPast"] is expected_is_past


def test_one_patch_unconfirms_and_moves_past_event(client, clock, confirmed_event):
    clock.set_time("2027-06-20T12:00:00Z")

    details = update_event(
        client, confirmed_event, status="open", startDate="2027-07-01", endDate="2027-07-03"
    )

    assert (details["status"], details["isPast"]) == ("open", False)
