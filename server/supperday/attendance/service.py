from collections import Counter
from collections.abc import Iterable
from datetime import datetime
from typing import get_args

from sqlalchemy.orm import Session

from supperday.attendance.head_count import (
    count_heads,
    get_attendance_override,
    get_attendance_status,
)
from supperday.attendance.schemas import (
    Attendance,
    AttendanceInput,
    Attendee,
    BookingSummary,
    DietaryTotal,
)
from supperday.events.lifecycle import require_confirmed_date, require_not_expired
from supperday.models import DietaryNeed, Event, Response
from supperday.responses.access import list_responses
from supperday.results.display_names import assign_display_names

DIETARY_NEEDS: tuple[DietaryNeed, ...] = get_args(DietaryNeed.__value__)


def build_attendance(event: Event, response: Response) -> Attendance:
    return Attendance(
        guest_count=response.guest_count,
        dietary_needs=response.dietary_needs,
        note=response.note,
        is_attending=get_attendance_override(event, response),
    )


def save_attendance(event: Event, response: Response, body: AttendanceInput, now: datetime) -> None:
    require_not_expired(event, now)
    response.guest_count = body.guest_count
    response.dietary_needs = [need for need in DIETARY_NEEDS if need in body.dietary_needs]
    response.note = body.note
    if "is_attending" in body.model_fields_set:
        set_attendance_override(event, response, body.is_attending)


def set_attendance_override(event: Event, response: Response, is_attending: bool | None) -> None:
    response.attendance_date = None if is_attending is None else require_confirmed_date(event)
    response.is_attending = is_attending


def build_booking_summary(session: Session, event: Event) -> BookingSummary:
    responses = list_responses(session, event)
    display_names = assign_display_names([response.name for response in responses])
    attendees = [
        Attendee(
            **dict(build_attendance(event, response)),
            id=response.id,
            name=response.name,
            display_name=display_name,
            status=get_attendance_status(event, response),
        )
        for response, display_name in zip(responses, display_names, strict=True)
    ]
    return BookingSummary(
        revision=event.revision,
        head_count=count_heads(event, responses) if event.status == "confirmed" else None,
        dietary_totals=_count_dietary_needs(
            attendee for attendee in attendees if attendee.status in {None, "attending"}
        ),
        attendees=attendees,
    )


def _count_dietary_needs(attendees: Iterable[Attendee]) -> list[DietaryTotal]:
    counts = Counter(need for attendee in attendees for need in attendee.dietary_needs)
    return [DietaryTotal(need=need, count=counts[need]) for need in DIETARY_NEEDS if counts[need]]
