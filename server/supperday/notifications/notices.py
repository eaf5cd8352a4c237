"""The confirmation notice."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from supperday.events.lifecycle import is_event_past
from supperday.models import Device, Event, Response, Subscription
from supperday.notifications.dispatcher import Notification
from supperday.notifications.messages import build_notice
from supperday.time_zones import compute_instant


def claim_notices(session: Session, event: Event, now: datetime) -> list[Notification]:
    """Mark the locked `event` as announced, and return the notices to send after the commit.

    There are none unless its confirmed instant or place differs from the last one announced.
    """
    if event.confirmed_date is None or is_event_past(event, now):
        return []
    starts_at = compute_instant(event.confirmed_date, event.meet_time, event.tz).astimezone(UTC)
    announcement = f"{starts_at.isoformat()} {event.place}"
    if announcement == event.last_announcement:
        return []
    event.last_announcement = announcement
    return [build_notice(device, event, starts_at) for device in _list_recipients(session, event)]


def _list_recipients(session: Session, event: Event) -> Sequence[Device]:
    """Return the devices that opened or answered `event`, except its organizer's."""
    subscribers = select(Subscription.device_id_hash).where(Subscription.event_id == event.id)
    responders = select(Response.device_id_hash).where(Response.event_id == event.id)
    organizers = subscribers.where(Subscription.role == "organizer")
    return session.scalars(
        select(Device).where(
            Device.id_hash.in_(union(subscribers, responders)), Device.id_hash.not_in(organizers)
        )
    ).all()
