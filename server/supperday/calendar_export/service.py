"""The calendar entry of a confirmed event."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import icalendar

from supperday.events.details import build_share_url
from supperday.events.lifecycle import require_confirmed_date
from supperday.models import Event
from supperday.time_zones import compute_instant

ENTRY_DURATION = timedelta(hours=2)


@dataclass(frozen=True)
class CalendarEntry:
    uid: str
    # A calendar replaces an entry that has the same UID and a lower sequence number.
    sequence: int
    title: str
    location: str
    url: str
    starts_at: datetime
    ends_at: datetime


class LiteralText(icalendar.vText):
    r"""Escapes every backslash. The base class turns the `\N` of `South\North` into a newline."""

    def to_ical(self) -> bytes:
        return rb"\\".join(icalendar.vText(part).to_ical() for part in self.split("\\"))


def build_calendar_entry(event: Event, public_url: str) -> CalendarEntry:
    confirmed_date = require_confirmed_date(event)
    starts_at = compute_instant(confirmed_date, event.meet_time, event.tz).astimezone(UTC)
    return CalendarEntry(
        uid=f"{event.id}@supperday",
        sequence=event.revision,
        title=event.title,
        location=event.place,
        url=build_share_url(public_url, event.slug),
        starts_at=starts_at,
        ends_at=starts_at + ENTRY_DURATION,
    )


def render_calendar_file(entry: CalendarEntry, now: datetime) -> bytes:
    component = icalendar.Event()
    component.add("uid", entry.uid)
    component.add("sequence", entry.sequence)
    component.add("dtstamp", now)
    component.add("dtstart", entry.starts_at)
    component.add("dtend", entry.ends_at)
    component.add("summary", LiteralText(entry.title))
    component.add("location", LiteralText(entry.location))
    component.add("url", entry.url)
    # Google Calendar ignores the URL property.
    component.add("description", entry.url)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Supperday//EN")
    calendar.add("version", "2.0")
    calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content
