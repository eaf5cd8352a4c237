"""Stores the devices that the gateway can reach, and the events that each one has opened."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session, sessionmaker

from supperday.identifiers import is_slug
from supperday.models import Device, Event, Subscription
from supperday.notifications.dispatcher import PushDispatcher
from supperday.notifications.schedule import compute_next_reminder
from supperday.notifications.schemas import DeviceEvent, DeviceRegistration

SCHEDULE_FIELDS = frozenset({"tz", "reminder_on", "reminder_time"})


def save_device(session: Session, id_hash: str, body: DeviceRegistration, now: datetime) -> None:
    """Create or replace the registration of the device with `id_hash`."""
    values = body.model_dump(exclude={"events"})
    device = _insert_or_lock_device(session, id_hash, values)
    changed_fields = {field for field, value in values.items() if getattr(device, field) != value}
    for field in changed_fields:
        setattr(device, field, values[field])
    # An unchanged schedule is kept, so that a reminder that is already due is not skipped.
    if device.next_reminder_at is None or changed_fields & SCHEDULE_FIELDS:
        device.next_reminder_at = compute_next_reminder(device, now)
    _replace_subscriptions(session, device, body.events)


def unregister_device(
    session_factory: sessionmaker[Session], dispatcher: PushDispatcher, id_hash: str
) -> None:
    """Delete the device with `id_hash`, if there is one, and tell the gateway after the commit."""
    statement = delete(Device).where(Device.id_hash == id_hash).returning(Device.id_hash)
    with session_factory.begin() as session:
        was_registered = session.scalar(statement) is not None
    if was_registered:
        dispatcher.unregister_device(id_hash)


def delete_replaced_devices(session: Session, id_hash: str, push_token: str) -> Sequence[str]:
    """Delete every other device that has `push_token`. Return the deleted ID hashes.

    A phone can keep its push token under a new device ID, and would then be notified twice.
    """
    return session.scalars(
        delete(Device)
        .where(Device.push_token == push_token, Device.id_hash != id_hash)
        .returning(Device.id_hash)
    ).all()


def _insert_or_lock_device(session: Session, id_hash: str, values: dict[str, object]) -> Device:
    """Return the locked device: unchanged if it exists, and otherwise inserted with `values`."""
    dialect = sqlite if session.get_bind().dialect.name == "sqlite" else postgresql
    device: Device = session.scalars(
        dialect.insert(Device)
        .values(id_hash=id_hash, **values)
        .on_conflict_do_update(index_elements=[Device.id_hash], set_={"id_hash": id_hash})
        .returning(Device)
    ).one()
    return device


def _replace_subscriptions(session: Session, device: Device, events: list[DeviceEvent]) -> None:
    events_by_slug = {event.slug: event for event in events if is_slug(event.slug)}
    session.execute(delete(Subscription).where(Subscription.device_id_hash == device.id_hash))
    rows = session.execute(
        select(Event.id, Event.slug).where(
            Event.slug.in_(events_by_slug), Event.status != "deleted"
        )
    )
    session.add_all(
        Subscription(
            device_id_hash=device.id_hash,
            event_id=event_id,
            role=events_by_slug[slug].role,
            has_answered=events_by_slug[slug].has_answered,
        )
        for event_id, slug in rows
    )
