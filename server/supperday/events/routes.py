from functools import partial

from fastapi import APIRouter, Depends, Request, Response

from supperday.dependencies import (
    BearerToken,
    CurrentTime,
    Dispatcher,
    PublicUrl,
    Publisher,
    SessionFactory,
    limit_new_event_rate,
)
from supperday.events import access, service
from supperday.events.cached_reads import serve_cached_read
from supperday.events.details import build_event_details
from supperday.events.schemas import EventCreate, EventDetails, EventUpdate
from supperday.notifications.notices import claim_notices

router = APIRouter()


@router.post(
    "/events",
    operation_id="createEvent",
    status_code=201,
    dependencies=[Depends(limit_new_event_rate)],
)
def create_event(
    body: EventCreate,
    token: BearerToken,
    session_factory: SessionFactory,
    now: CurrentTime,
    public_url: PublicUrl,
    publisher: Publisher,
    dispatcher: Dispatcher,
) -> EventDetails:
    """Create an event with a new organizer token. A retry returns the same event."""
    with session_factory.begin() as session:
        event = service.create_event(session, token, body, now)
        details = build_event_details(session, event, now, public_url)
        notices = claim_notices(session, event, now)
    publisher.publish_results(event)
    dispatcher.queue_notifications(notices)
    return details


@router.get("/events/{slug}", operation_id="getEvent", response_model=EventDetails)
def get_event(slug: str, request: Request, now: CurrentTime, public_url: PublicUrl) -> Response:
    build_reply = partial(build_event_details, now=now, public_url=public_url)
    return serve_cached_read(request, slug, now, build_reply)


@router.patch("/events/{slug}", operation_id="updateEvent")
def update_event(
    slug: str,
    body: EventUpdate,
    token: BearerToken,
    session_factory: SessionFactory,
    now: CurrentTime,
    public_url: PublicUrl,
    publisher: Publisher,
    dispatcher: Dispatcher,
) -> EventDetails:
    """Edit, confirm or unconfirm an event. Needs the organizer token."""
    with session_factory.begin() as session:
        event = access.lock_event(session, slug)
        access.require_organizer(event, token)
        service.update_event(session, event, body, now)
        details = build_event_details(session, event, now, public_url)
        notices = claim_notices(session, event, now)
    publisher.publish_results(event)
    dispatcher.queue_notifications(notices)
    return details


@router.delete("/events/{slug}", operation_id="deleteEvent", status_code=204)
def delete_event(
    slug: str,
    token: BearerToken,
    session_factory: SessionFactory,
    now: CurrentTime,
    publisher: Publisher,
) -> None:
    """Soft-delete an event. Needs the organizer token."""
    with session_factory.begin() as session:
        event = access.lock_event(session, slug)
        access.require_organizer(event, token)
        service.delete_event(event, now)
    publisher.publish_results(event)
