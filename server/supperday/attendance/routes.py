from fastapi import APIRouter

from supperday.attendance import service
from supperday.attendance.schemas import Attendance, AttendanceInput, BookingSummary
from supperday.dependencies import BearerToken, CurrentTime, Publisher, RecordId, SessionFactory
from supperday.events.access import get_event, lock_event, require_organizer
from supperday.responses.access import get_owned_response, get_response_slug

router = APIRouter()


@router.get("/responses/{id}/attendance", operation_id="getAttendance")
def get_attendance(
    response_id: RecordId, token: BearerToken, session_factory: SessionFactory
) -> Attendance:
    """Read a response's guests, dietary needs and note. Needs its edit token."""
    with session_factory() as session:
        event = get_event(session, get_response_slug(session, response_id))
        response = get_owned_response(session, event, response_id, token)
    return service.build_attendance(event, response)


@router.put("/responses/{id}/attendance", operation_id="saveAttendance")
def save_attendance(
    response_id: RecordId,
    body: AttendanceInput,
    token: BearerToken,
    session_factory: SessionFactory,
    now: CurrentTime,
    publisher: Publisher,
) -> Attendance:
    """Replace a response's guests, dietary needs and note. Needs its edit token."""
    with session_factory.begin() as session:
        event = lock_event(session, get_response_slug(session, response_id))
        response = get_owned_response(session, event, response_id, token)
        service.save_attendance(event, response, body, now)
    publisher.publish_results(event)
    return service.build_attendance(event, response)


@router.get("/events/{slug}/booking-summary", operation_id="getBookingSummary")
def get_booking_summary(
    slug: str, token: BearerToken, session_factory: SessionFactory
) -> BookingSummary:
    """Read every person's attendance and the dietary totals. Needs the organizer token."""
    with session_factory() as session:
        event = get_event(session, slug)
        require_organizer(event, token)
        return service.build_booking_summary(session, event)
