"""The text of the confirmation notice and the daily reminder."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from supperday.formatting import format_day
from supperday.models import Device, Event, Role
from supperday.notifications.dispatcher import Notification

# A lock screen shows four lines. The fourth counts the events that are not named.
MAX_NAMED_EVENT_COUNT = 3


class PendingEvent(NamedTuple):
    """An open event that needs a participant's answers or its organizer's confirmation."""

    event: Event
    role: Role


def build_notice(device: Device, event: Event, starts_at: datetime) -> Notification:
    local_start = starts_at.astimezone(ZoneInfo(device.tz))
    time_text = _format_time(local_start, device.is_12_hour_clock)
    return Notification(
        push_token=device.push_token,
        title=f"{event.title} is confirmed",
        body=f"{format_day(local_start)}, {time_text} at {event.place}",
        slug=event.slug,
    )


def build_reminder(device: Device, pending_events: Sequence[PendingEvent]) -> Notification:
    """Build one reminder for all of `pending_events`. A tap opens the first."""
    event_count = len(pending_events)
    lines = [_format_reminder_line(*pending) for pending in pending_events[:MAX_NAMED_EVENT_COUNT]]
    if event_count > MAX_NAMED_EVENT_COUNT:
        lines.append(f"and {event_count - MAX_NAMED_EVENT_COUNT} more")
    subject = "A plan is" if event_count == 1 else f"{event_count} plans are"
    return Notification(
        push_token=device.push_token,
        title=f"{subject} waiting for you",
        body="\n".join(lines),
        slug=pending_events[0].event.slug,
    )


def _format_reminder_line(event: Event, role: Role) -> str:
    action = "Confirm a date for" if role == "organizer" else "Answer"
    deadline = f" (reply by {format_day(event.reply_by_date)})" if event.reply_by_date else ""
    return f"{action} {event.title}{deadline}"


def _format_time(time: datetime, is_12_hour_clock: bool) -> str:
    return f"{time:%I:%M %p}".removeprefix("0").lower() if is_12_hour_clock else f"{time:%H:%M}"
