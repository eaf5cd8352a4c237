from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.factories import create_event, generate_token, put_response, read_event


@pytest.mark.parametrize(
    ("tz", "event_date", "meet_time", "expected_starts_at"),
    [
        pytest.param(
            "Europe/Berlin", "2027-03-28", "02:30", "2027-03-28T03:30:00+02:00", id="skipped_time"
        ),
        pytest.param(
            "Europe/Berlin", "2027-10-31", "02:30", "2027-10-31T02:30:00+02:00", id="repeated_time"
        ),
        ("Australia/Lord_Howe", "2027-10-03", "02:15", "2027-10-03T02:45:00+11:00"),
        ("America/Los_Angeles", "2027-12-31", "19:00", "2027-12-31T19:00:00-08:00"),
        ("Asia/Calcutta", "2027-06-10", "19:00", "2027-06-10T19:00:00+05:30"),
        ("Asia/Kolkata", "2027-06-10", "19:00", "2027-06-10T19:00:00+05:30"),
        ("Europe/Kiev", "2027-06-10", "19:00", "2027-06-10T19:00:00+03:00"),
        ("Europe/Kyiv", "2027-06-10", "19:00", "2027-06-10T19:00:00+03:00"),
        # Zone data from before British Columbia's permanent daylight time gives -08:00.
        ("America/Vancouver", "2027-12-10", "19:00", "2027-12-10T19:00:00-07:00"),
    ],
)
def test_starts_at_has_offset_of_event_zone(client, tz, event_date, meet_time, expected_starts_at):
    event = create_event(
        client, tz=tz, startDate=event_date, endDate=event_date, meetTime=meet_time
    )

    assert read_event(client, event)["dates"] == [
        {"date": event_date, "startsAt": expected_starts_at, "isPast": False}
    ]


@pytest.mark.parametrize("instant", ["2027-07-01T12:00:00Z", "2027-12-01T12:00:00Z"])
def test_repeated_time_is_first_occurrence_in_any_season(client, clock, instant):
    event = create_event(client, startDate="2027-10-31", endDate="2027-10-31", meetTime="02:30")
    clock.set_time(instant)

    assert read_event(client, event)["dates"][0]["startsAt"] == "2027-10-31T02:30:00+02:00"


def test_each_date_has_own_offset_across_daylight_saving_changes(client):
    event = create_event(client, startDate="2027-03-13", endDate="2027-03-28")

    new_york_hours = [
        datetime.fromisoformat(date["startsAt"]).astimezone(ZoneInfo("America/New_York")).hour
        for date in read_event(client, event)["dates"]
    ]

    assert new_york_hours == [13, *[14] * 14, 13]


def test_dates_before_today_in_event_zone_are_past(client, clock):
    event = create_event(client)
    clock.set_time("2027-06-10T22:00:00Z")

    assert [date["isPast"] for date in read_event(client, event)["dates"]] == [True, False, False]


@pytest.mark.parametrize(
    ("instant", "expected_is_past", "expected_status"),
    [
        ("2027-06-11T01:00:00Z", False, 200),
        ("2027-06-11T06:59:59Z", False, 200),
        ("2027-06-11T07:00:00Z", True, 409),
    ],
)
def test_open_event_becomes_read_only_at_midnight_in_its_zone(
    client, clock, instant, expected_is_past, expected_status
):
    event = create_event(client, endDate="2027-06-10", tz="America/Los_Angeles")
    clock.set_time(instant)

    assert read_event(client, event)["isPast"] is expected_is_past
    assert put_response(client, event, generate_token()).status_code == expected_status
