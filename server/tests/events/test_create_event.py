import re
from unittest.mock import ANY

import pytest

from tests.contract.errors import get_error, get_field_errors
from tests.factories import (
    EVENT_BODY,
    build_headers,
    confirm_event,
    create_event,
    generate_token,
    post_event,
    read_event,
)


def test_post_event_returns_open_event_without_responses(client):
    reply = post_event(client, generate_token(), coverId="sushi")

    assert reply.status_code == 201
    assert reply.json() == EVENT_BODY | {
        "slug": ANY,
        "coverId": "sushi",
        "replyByDate": None,
        "status": "open",
        "confirmedDate": None,
        "isPast": False,
        "isFull": False,
        "responseCount": 0,
        "headCount": None,
        "shareUrl": f"https://supperday.example/e/{reply.json()['slug']}",
        "revision": 1,
        "dates": [
            {"date": "2027-06-10", "startsAt": "2027-06-10T19:00:00+02:00", "isPast": False},
            {"date": "2027-06-11", "startsAt": "2027-06-11T19:00:00+02:00", "isPast": False},
            {"date": "2027-06-12", "startsAt": "2027-06-12T19:00:00+02:00", "isPast": False},
        ],
    }


def test_post_event_generates_10_character_slug(client):
    assert re.fullmatch("[a-z0-9]{10}", create_event(client).slug)


def test_post_event_defaults_meet_time_to_19_00(client):
    body = {field: value for field, value in EVENT_BODY.items() if field != "meetTime"}

    reply = client.post("/events", json=body, headers=build_headers(generate_token()))

    assert reply.json()["meetTime"] == "19:00"


def test_post_event_returns_422_for_each_missing_field(client):
    reply = client.post("/events", json={}, headers=build_headers(generate_token()))

    assert get_field_errors(reply).keys() == EVENT_BODY.keys() - {"meetTime"}


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_date_count"),
    [
        pytest.param("2027-01-08", "2027-01-08", 1, id="today"),
        pytest.param("2027-06-10", "2027-07-10", 31, id="longest_range"),
        pytest.param("2028-02-28", "2028-03-01", 3, id="leap_day"),
        pytest.param("2032-01-08", "2032-01-09", 2, id="5_years_ahead"),
    ],
)
def test_post_event_accepts_range(client, start_date, end_date, expected_date_count):
    event = create_event(client, startDate=start_date, endDate=end_date)

    assert len(read_event(client, event)["dates"]) == expected_date_count


@pytest.mark.parametrize("end_date", ["2027-07-11", "9999-12-31"])
def test_post_event_returns_422_when_range_exceeds_31_days(client, end_date):
    reply = post_event(client, generate_token(), startDate="2027-06-10", endDate=end_date)

    assert get_field_errors(reply) == {"endDate": "Up to 31 days"}


@pytest.mark.parametrize("start_date", ["0001-01-01", "2027-01-07", "2032-01-09", "9999-12-31"])
def test_post_event_returns_422_when_start_is_past_or_over_5_years_ahead(client, start_date):
    reply = post_event(client, generate_token(), startDate=start_date, endDate=start_date)

    assert get_field_errors(reply).keys() == {"startDate"}


@pytest.mark.parametrize(
    ("tz", "expected_status"), [("America/Los_Angeles", 201), ("Europe/Berlin", 422)]
)
def test_post_event_takes_today_from_event_zone(client, clock, tz, expected_status):
    clock.set_time("2027-06-11T01:00:00Z")

    reply = post_event(client, generate_token(), startDate="2027-06-10", tz=tz)

    assert reply.status_code == expected_status


def test_post_event_returns_201_on_leap_day(client, clock):
    clock.set_time("2028-02-29T12:00:00Z")

    reply = post_event(client, generate_token(), startDate="2033-02-28", endDate="2033-02-28")

    assert reply.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("endDate", "2027-06-09"),
        ("endDate", "2027-06-31"),
        ("startDate", "2027-6-10"),
        ("startDate", "2027-06-10T00:00:00"),
        ("startDate", 1812585600),
        ("meetTime", "24:00"),
        ("meetTime", "19:60"),
        ("meetTime", "7:00"),
        ("meetTime", "19:00:00"),
        ("meetTime", "19:00\n"),
        ("tz", "Europe"),
        ("tz", "Etc/Unknown"),
        ("tz", "localtime"),
        ("tz", "+02:00"),
        ("coverId", "burger"),
        ("title", 7),
        ("title", None),
    ],
)
def test_post_event_returns_422_for_invalid_field(client, field, value):
    reply = post_event(client, generate_token(), **{field: value})

    assert get_field_errors(reply).keys() == {field}


def test_retried_post_returns_same_event_with_changed_values(client):
    event = create_event(client)

    reply = post_event(client, event.token, title="Summer dinner")

    assert reply.status_code == 201
    assert (reply.json()["slug"], reply.json()["title"]) == (event.slug, "Summer dinner")


def test_retried_post_accepts_start_date_that_has_since_passed(client, clock):
    event = create_event(client)
    clock.set_time("2027-06-11T12:00:00Z")

    assert post_event(client, event.token).json()["slug"] == event.slug


def test_retried_post_returns_409_when_it_moves_confirmed_event(client):
    event = create_event(client)
    confirm_event(client, event)

    assert get_error(post_event(client, event.token, meetTime="20:00")) == (409, "event_confirmed")


def test_retried_post_returns_409_when_event_is_past(client, clock):
    event = create_event(client)
    clock.set_time("2027-06-13T12:00:00Z")

    assert get_error(post_event(client, event.token)) == (409, "event_past")


def test_retried_post_returns_410_when_event_is_deleted(client):
    event = create_event(client)
    client.delete(event.path, headers=event.headers).raise_for_status()

    assert get_error(post_event(client, event.token)) == (410, "event_removed")
