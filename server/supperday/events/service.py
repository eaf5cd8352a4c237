from datetime import date, datetime
from typing import Any

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from supperday.errors import ValidationFailedError
from supperday.events.access import lock_matching_event
from supperday.events.date_range import list_event_dates, validate_event_dates
from supperday.events.lifecycle import require_not_expired, require_open
from supperday.events.schemas import EventCreate, EventUpdate
from supperday.models import Event
from supperday.responses.service import drop_answers_outside_range
from supperday.tokens import hash_token

RANGE_FIELDS = frozenset({"start_date", "end_date"})
# These fields determine the confirmed instant, so they change only while the event is open.
SCHEDULE_FIELDS = RANGE_FIELDS | {"meet_time", "tz"}


def create_event(session: Session, token: str | None, body: EventCreate, now: datetime) -> Event:
    """Create an event. A retry with the same `token` updates the event that it created."""
    token_hash = hash_token(token)
    has_token = Event.organizer_token_hash == token_hash
    event = lock_matching_event(session, has_token)
    if event is None:
        try:
            return _insert_event(session, token_hash, body, now)
        except IntegrityError:
            # On PostgreSQL, a concurrent retry can insert between the UPDATE and the INSERT.
            event = lock_matching_event(session, has_token)
            if event is None:
                raise
    require_not_expired(event, now)
    _apply_values(session, event, body.model_dump(exclude_unset=True), now)
    return event


def update_event(session: Session, event: Event, body: EventUpdate, now: datetime) -> None:
    """Unconfirm, apply the values, then confirm, so that one request can unconfirm and move."""
    require_not_expired(event, now)
    if body.confirmed_date is not None and body.status != "confirmed":
        raise ValidationFailedError(
            f"confirmedDate={body.confirmed_date} needs status='confirmed', got {body.status!r}",
            {"status": "Confirm the event to set its date"},
        )
    if body.status == "open":
        event.status = "open"
        event.confirmed_date = None
    values = body.model_dump(exclude_unset=True, exclude={"status", "confirmed_date"})
    _apply_values(session, event, values, now)
    if body.status == "confirmed":
        _confirm_date(event, body.confirmed_date)


def delete_event(event: Event, now: datetime) -> None:
    event.status = "deleted"
    event.updated_at = now


def _insert_event(session: Session, token_hash: str, body: EventCreate, now: datetime) -> Event:
    values = body.model_dump()
    event = Event(**values, organizer_token_hash=token_hash, created_at=now, updated_at=now)
    validate_event_dates(event, values.keys(), now)
    with session.begin_nested():
        session.add(event)
    return event


def _apply_values(session: Session, event: Event, values: dict[str, Any], now: datetime) -> None:
    changed_fields = {field for field, value in values.items() if getattr(event, field) != value}
    if changed_fields & SCHEDULE_FIELDS:
        require_open(event)
    for field in changed_fields:
        setattr(event, field, values[field])
    event.updated_at = now
    validate_event_dates(event, changed_fields, now)
    if changed_fields & RANGE_FIELDS:
        drop_answers_outside_range(session, event)


def _confirm_date(event: Event, confirmed_date: date | None) -> None:
    if confirmed_date not in list_event_dates(event):
        raise ValidationFailedError(
            f"confirmedDate={confirmed_date} is not within "
            f"startDate={event.start_date} to endDate={event.end_date}",
            {"confirmedDate": "Choose one of the event’s dates"},
        )
    event.status = "confirmed"
    event.confirmed_date = confirmed_date
