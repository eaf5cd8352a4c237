"""Who is coming on the confirmed date."""

from collections.abc import Sequence

from supperday.attendance.schemas import AttendanceStatus, HeadCount
from supperday.models import Answer, Event, Response

STATUS_BY_ANSWER: dict[Answer | None, AttendanceStatus] = {
    "yes": "attending",
    "maybe": "maybe",
    "no": "absent",
    None: "absent",
}


def get_attendance_override(event: Event, response: Response) -> bool | None:
    """Return `is_attending` if it was set for the date that is confirmed now."""
    return response.is_attending if response.attendance_date == event.confirmed_date else None


def get_attendance_status(event: Event, response: Response) -> AttendanceStatus | None:
    """Return the status for the confirmed date, or None if the event is open."""
    if event.confirmed_date is None:
        return None
    override = get_attendance_override(event, response)
    if override is not None:
        return "attending" if override else "absent"
    return STATUS_BY_ANSWER[response.answers.get(event.confirmed_date.isoformat())]


def count_heads(event: Event, responses: Sequence[Response]) -> HeadCount:
    attending = _filter_by_status(event, responses, "attending")
    guest_count = sum(response.guest_count for response in attending)
    return HeadCount(
        total=len(attending) + guest_count + event.extra_seat_count,
        attending_count=len(attending),
        guest_count=guest_count,
        extra_seat_count=event.extra_seat_count,
        maybe_count=len(_filter_by_status(event, responses, "maybe")),
    )


def _filter_by_status(
    event: Event, responses: Sequence[Response], status: AttendanceStatus
) -> list[Response]:
    return [response for response in responses if get_attendance_status(event, response) == status]
