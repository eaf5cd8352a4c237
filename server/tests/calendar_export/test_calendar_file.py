import icalendar
import pytest

from tests.contract.errors import get_error
from tests.factories import confirm_event, create_event, update_event


def create_confirmed_event(client, event_date="2027-06-10", **overrides):
    event = create_event(client, startDate=event_date, endDate=event_date, **overrides)
    confirm_event(client, event, event_date)
    return event


def get_calendar_file(client, event):
    return client.get(f"{event.path}/calendar.ics")


def read_calendar_entry(client, event):
    (entry,) = icalendar.Calendar.from_ical(get_calendar_file(client, event).content).events
    return entry


def test_get_calendar_returns_409_when_event_is_open(client):
    reply = get_calendar_file(client, create_event(client))

    assert get_error(reply) == (409, "event_not_confirmed")


def test_get_calendar_returns_ics_attachment(client):
    event = create_confirmed_event(client)

    headers = get_calendar_file(client, event).headers

    assert headers["Content-Type"] == "text/calendar; charset=utf-8"
    assert headers["Content-Disposition"] == f'attachment; filename="supperday-{event.slug}.ics"'


@pytest.mark.parametrize(
    ("event_date", "meet_time", "expected_start", "expected_end"),
    [
        pytest.param("2027-06-10", "19:00", "20270610T170000Z", "20270610T190000Z", id="evening"),
        pytest.param("2027-12-31", "23:30", "20271231T223000Z", "20280101T003000Z", id="new_year"),
        pytest.param("2027-03-28", "01:30", "20270328T003000Z", "20270328T023000Z", id="gap"),
        pytest.param("2027-10-31", "02:30", "20271031T003000Z", "20271031T023000Z", id="fold"),
    ],
)
def test_calendar_entry_lasts_2_hours_in_utc(
    client, event_date, meet_time, expected_start, expected_end
):
    event = create_confirmed_event(client, event_date, meetTime=meet_time)

    lines = get_calendar_file(client, event).text.split("\r\n")

    assert {f"DTSTART:{expected_start}", f"DTEND:{expected_end}"} <= set(lines)


@pytest.mark.parametrize(
    "text",
    [
        r"Harbour Grill, 12 Quay St; room A\B",
        r"Hall South\North",
        r"Hall south\north",
        'The "100%2C" bar: END:VEVENT',
        "<img src=x onerror=alert(1)>",
        "🍣" * 60,
    ],
)
def test_calendar_entry_parses_back_to_title_and_place(client, text):
    entry = read_calendar_entry(
        client, create_confirmed_event(client, title=text, place=f"{text}!")
    )

    assert (entry["SUMMARY"], entry["LOCATION"]) == (text, f"{text}!")


def test_calendar_entry_links_to_event(client):
    event = create_confirmed_event(client)

    assert read_calendar_entry(client, event)["URL"] == f"https://supperday.example/e/{event.slug}"


def test_reconfirmed_event_exports_same_uid_with_higher_sequence(client):
    event = create_event(client)
    confirm_event(client, event, "2027-06-10")
    first_entry = read_calendar_entry(client, event)
    update_event(client, event, status="open")
    confirm_event(client, event, "2027-06-11")

    second_entry = read_calendar_entry(client, event)

    assert second_entry["UID"] == first_entry["UID"]
    assert second_entry["SEQUENCE"] > first_entry["SEQUENCE"]


def test_each_event_exports_own_uid(client):
    entries = [read_calendar_entry(client, create_confirmed_event(client)) for _ in range(2)]

    assert entries[0]["UID"] != entries[1]["UID"]
