"""The rules that depend on an event's status and on today's date in its zone."""

from datetime import date, datetime

from supperday.errors import EventConfirmedError, EventNotConfirmedError, EventPastError
from supperday.models import Event
from supperday.time_zones import get_local_date


def is_event_past(event: Event, now: datetime) -> bool:
    return (event.confirmed_date or event.end_date) < get_local_date(now, event.tz)


def is_event_expired(event: Event, now: datetime) -> bool:
    """Return whether the event is read-only. A confirmed event never is, so that it can move."""
    return event.status == "open" and is_event_past(event, now)


def require_not_expired(event: Event, now: datetime) -> None:
    if is_event_expired(event, now):
        raise EventPastError(f"endDate={event.end_date} is before today in tz={event.tz!r}")


def require_open(event: Event) -> None:
    if event.status != "open":
        raise EventConfirmedError(f"event is confirmed for confirmedDate={event.confirmed_date}")


def require_confirmed_date(event: Event) -> date:
    if event.confirmed_date is None:
        raise EventNotConfirmedError(f"event has status={event.status!r}, expected 'confirmed'")
    return event.confirmed_date
