"""Erases the personal data of deleted events."""

from datetime import UTC, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, sessionmaker

from supperday.clock import Clock
from supperday.models import Event, MenuOption, Response, Subscription

RETENTION_PERIOD = timedelta(days=30)


def erase_deleted_events(session_factory: sessionmaker[Session], clock: Clock) -> None:
    """Erase each event deleted RETENTION_PERIOD ago. Its row stays, so its link answers 410."""
    now = clock().astimezone(UTC)
    with session_factory() as session:
        event_ids = session.scalars(
            select(Event.id).where(
                Event.status == "deleted",
                Event.updated_at <= now - RETENTION_PERIOD,
                Event.erased_at.is_(None),
            )
        ).all()
    for event_id in event_ids:
        with session_factory.begin() as session:
            session.execute(
                update(Event)
                .where(Event.id == event_id)
                .values(
                    title="",
                    place="",
                    organizer_name="",
                    tz="UTC",
                    last_announcement=None,
                    erased_at=now,
                )
            )
            # Foreign keys delete the votes.
            for model in (MenuOption, Response, Subscription):
                session.execute(delete(model).where(model.event_id == event_id))
