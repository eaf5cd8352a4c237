from unittest.mock import ANY

import pytest

from tests.contract.errors import get_field_errors
from tests.factories import (
    EVENT_BODY,
    create_event,
    create_response,
    patch_event,
    read_event,
    read_results,
    update_event,
)


def read_answer_maps(client, event):
    return [row["answers"] for row in read_results(client, event)["responses"]]


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "Summer dinner"},
        {"place": "Noodle Bar"},
        {"organizerName": "Jo"},
        {"coverId": "ramen"},
        {"startDate": "2027-06-09"},
        {"endDate": "2027-06-13"},
        {"meetTime": "00:00"},
        {"meetTime": "23:59"},
        {"tz": "Asia/Tokyo"},
    ],
    ids=str,
)
def test_patch_event_changes_only_given_field(client, changes):
    event = create_event(client, meetTime="18:30", coverId="tacos")
    original_event = read_event(client, event)

    update_event(client, event, **changes)

    assert read_event(client, event) == original_event | changes | {"revision": 2, "dates": ANY}


def test_patch_range_keeps_instants_in_event_zone(client):
    event = create_event(client, tz="Europe/Berlin")

    details = update_event(client, event, startDate="2027-12-01", endDate="2027-12-01")

    assert details["tz"] == "Europe/Berlin"
    assert [date["startsAt"] for date in details["dates"]] == ["2027-12-01T19:00:00+01:00"]


@pytest.mark.parametrize("field", [*EVENT_BODY, "coverId", "extraSeatCount", "status"])
def test_patch_event_returns_422_for_null(client, field):
    reply = patch_event(client, create_event(client), **{field: None})

    assert get_field_errors(reply).keys() == {field}


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"startDate": "2027-06-13"}, "endDate"),
        ({"startDate": "2027-05-12"}, "endDate"),
        ({"endDate": "2027-07-11"}, "endDate"),
        ({"startDate": "2027-01-07", "endDate": "2027-01-09"}, "startDate"),
        ({"status": "deleted"}, "status"),
        ({"slug": "aaaaaaaaaa"}, "slug"),
    ],
    ids=str,
)
def test_patch_event_returns_422_for_invalid_change(client, changes, expected_field):
    reply = patch_event(client, create_event(client), **changes)

    assert get_field_errors(reply).keys() == {expected_field}


def test_patch_event_accepts_unchanged_start_date_in_past(client, clock):
    event = create_event(client, startDate="2027-06-10")
    clock.set_time("2027-06-12T12:00:00Z")

    details = update_event(client, event, startDate="2027-06-10", endDate="2027-06-20")

    assert details["endDate"] == "2027-06-20"


def test_patch_event_returns_422_when_new_end_date_is_past(client, clock):
    event = create_event(client)
    clock.set_time("2027-06-12T12:00:00Z")

    assert get_field_errors(patch_event(client, event, endDate="2027-06-11")).keys() == {"endDate"}


def test_patch_range_drops_answers_for_removed_dates(client):
    event = create_event(client)
    create_response(client, event, answers={"2027-06-10": "yes", "2027-06-11": "maybe"})

    update_event(client, event, startDate="2027-06-11", endDate="2027-06-13")

    assert read_answer_maps(client, event) == [{"2027-06-11": "maybe"}]


def test_patch_range_keeps_response_whose_dates_were_all_removed(client):
    event = create_event(client)
    create_response(client, event, answers={"2027-06-12": "yes"})

    update_event(client, event, endDate="2027-06-11")

    assert read_answer_maps(client, event) == [{}]


def test_restoring_range_does_not_restore_dropped_answers(client):
    event = create_event(client)
    create_response(client, event, answers={"2027-06-10": "yes", "2027-06-12": "no"})
    update_event(client, event, endDate="2027-06-11")

    update_event(client, event, endDate="2027-06-12")

    assert read_answer_maps(client, event) == [{"2027-06-10": "yes"}]
