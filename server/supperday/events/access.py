"""Finds and locks events, and checks the organizer token.

Every route checks in one order: existence (404, 410), token (403), then state (409).
"""

from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, Connection, Executable, bindparam, select, update
from sqlalchemy.orm import Session

from supperday.errors import EventNotFoundError, EventRemovedError, InvalidTokenError
from supperday.identifiers import is_slug
from supperday.models import Event, EventStatus
from supperday.time_zones import get_local_date
from supperday.tokens import hash_token

# Frequent statements are built once, because building one takes longer than running it.
HAS_SLUG = Event.slug == bindparam("event_slug")
VERSION_QUERY = select(Event.revision, Event.tz, Event.status).where(HAS_SLUG)
EVENT_QUERY = select(Event).where(HAS_SLUG)
LOCK_STATEMENT = (
    update(Event)
    .values(revision=Event.revision + 1)
    .returning(Event)
    .execution_options(synchronize_session=False, populate_existing=True)
)
LOCK_BY_SLUG_STATEMENT = LOCK_STATEMENT.where(HAS_SLUG)


class EventVersion(NamedTuple):
    """Identifies everything that is read from an event: equal versions give equal replies."""

    slug: str
    revision: int
    today: date


def get_event_version(connection: Connection, slug: str, now: datetime) -> EventVersion:
    _require_slug_format(slug)
    row = connection.execute(VERSION_QUERY, {"event_slug": slug}).first()
    if row is None:
        raise _create_not_found_error(slug)
    _require_not_deleted(slug, row.status)
    return EventVersion(slug, row.revision, get_local_date(now, row.tz))


def get_event(session: Session, slug: str) -> Event:
    return _load_event(session, EVENT_QUERY, slug)


def lock_event(session: Session, slug: str) -> Event:
    """Increment the event's revision, and return the event.

    The UPDATE is the event's lock, on SQLite and PostgreSQL alike. A write transaction takes it
    before it reads any row that it checks or changes.
    """
    return _load_event(session, LOCK_BY_SLUG_STATEMENT, slug)


def lock_matching_event(session: Session, condition: ColumnElement[bool]) -> Event | None:
    """Lock the event that matches `condition`, if there is one, as `lock_event` does."""
    event = session.scalar(LOCK_STATEMENT.where(condition))
    if event is not None:
        _require_not_deleted(event.slug, event.status)
    return event


def is_organizer(event: Event, token: str | None) -> bool:
    return hash_token(token) == event.organizer_token_hash


def require_organizer(event: Event, token: str | None) -> None:
    if not is_organizer(event, token):
        raise InvalidTokenError(f"token is not the organizer token of slug={event.slug!r}")


def _load_event(session: Session, statement: Executable, slug: str) -> Event:
    _require_slug_format(slug)
    event: Event | None = session.scalar(statement, {"event_slug": slug})
    if event is None:
        raise _create_not_found_error(slug)
    _require_not_deleted(slug, event.status)
    return event


def _require_slug_format(slug: str) -> None:
    if not is_slug(slug):
        raise EventNotFoundError("slug is not 10 characters from [a-z0-9]")


def _require_not_deleted(slug: str, status: EventStatus) -> None:
    if status == "deleted":
        raise EventRemovedError(f"event with slug={slug!r} is deleted")


def _create_not_found_error(slug: str) -> EventNotFoundError:
    return EventNotFoundError(f"no event has slug={slug!r}")
