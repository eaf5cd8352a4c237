"""Builds the public description of an event."""

from datetime import datetime

from sqlalchemy.orm import Session

from supperday.attendance.head_count import count_heads
from supperday.events.date_range import list_event_dates
from supperday.events.lifecycle import is_event_past
from supperday.events.schemas import EventDate, EventDetails
from supperday.models import Event
from supperday.product_limits import MAX_RESPONSE_COUNT
from supperday.responses.access import count_responses, list_responses
from supperday.time_zones import compute_instant, get_local_date


def build_share_url(public_url: str, slug: str) -> str:
    return f"{public_url}/e/{slug}"


def build_event_details(
    session: Session, event: Event, now: datetime, public_url: str
) -> EventDetails:
    today = get_local_date(now, event.tz)
    response_count = count_responses(session, event)
    is_confirmed = event.status == "confirmed"
    return EventDetails(
        slug=event.slug,
        title=event.title,
        place=event.place,
        start_date=event.start_date,
        end_date=event.end_date,
        meet_time=event.meet_time,
        tz=event.tz,
        organizer_name=event.organizer_name,
        cover_id=event.cover_id,
        reply_by_date=event.reply_by_date,
        status="confirmed" if is_confirmed else "open",
        confirmed_date=event.confirmed_date,
        is_past=is_event_past(event, now),
        is_full=response_count >= MAX_RESPONSE_COUNT,
        response_count=response_count,
        head_count=count_heads(event, list_responses(session, event)) if is_confirmed else None,
        share_url=build_share_url(public_url, event.slug),
        revision=event.revision,
        dates=[
            EventDate(
                date=event_date,
                starts_at=compute_instant(event_date, event.meet_time, event.tz),
                is_past=event_date < today,
            )
            for event_date in list_event_dates(event)
        ],
    )
