"""The daily reminder."""

from datetime import UTC, datetime

from sqlalchemy import exists, func, select, update
from sqlalchemy.orm import Session, sessionmaker

from supperday.clock import Clock
from supperday.events.lifecycle import is_event_past
from supperday.models import Device, Event, Response, Subscription
from supperday.notifications.dispatcher import Notification, PushDispatcher
from supperday.notifications.messages import PendingEvent, build_reminder
from supperday.notifications.schedule import compute_next_reminder, has_reminder_time_passed
from supperday.time_zones import get_local_date


def send_due_reminders(
    session_factory: sessionmaker[Session], dispatcher: PushDispatcher, clock: Clock
) -> None:
    """Queue a reminder for each device that is due and has a pending event.

    The device's next reminder time is committed first, so no restart or other process repeats it.
    """
    now = clock().astimezone(UTC)
    with session_factory() as session:
        id_hashes = session.scalars(
            select(Device.id_hash).where(Device.next_reminder_at <= now)
        ).all()
    for id_hash in id_hashes:
        # This read is outside the transaction, so that requests can write between two devices.
        with session_factory() as session:
            pending_events = _list_pending_events(session, id_hash, now)
        with session_factory.begin() as session:
            reminder = _claim_reminder(session, id_hash, pending_events, now)
        if reminder is not None:
            dispatcher.queue_notifications([reminder])


def _claim_reminder(
    session: Session, id_hash: str, pending_events: list[PendingEvent], now: datetime
) -> Notification | None:
    """Move a due device to its next reminder time, and return today's reminder if it has one."""
    # The UPDATE locks the device, and matches nothing if another process has claimed it.
    device = session.scalar(
        update(Device)
        .where(Device.id_hash == id_hash, Device.next_reminder_at <= now)
        .values(next_reminder_at=None)
        .returning(Device)
    )
    if device is None:
        return None
    # A reminder that was due on an earlier local date, while the server was down, is dropped.
    should_remind = bool(pending_events) and has_reminder_time_passed(device, now)
    if should_remind:
        device.last_reminder_date = get_local_date(now, device.tz)
    device.next_reminder_at = compute_next_reminder(device, now)
    return build_reminder(device, pending_events) if should_remind else None


def _list_pending_events(session: Session, id_hash: str, now: datetime) -> list[PendingEvent]:
    """Return the events that need the device's user, the earliest deadline first."""
    has_response = exists().where(Response.event_id == Event.id, Response.device_id_hash == id_hash)
    rows = session.execute(
        select(Event, Subscription.role)
        .join(Subscription)
        .where(
            Subscription.device_id_hash == id_hash,
            Event.status == "open",
            (Subscription.role == "organizer") | ~(Subscription.has_answered | has_response),
        )
        .order_by(func.coalesce(Event.reply_by_date, Event.start_date), Event.title)
    )
    return [PendingEvent(event, role) for event, role in rows if not is_event_past(event, now)]
