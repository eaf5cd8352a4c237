from fastapi import APIRouter
from fastapi.responses import Response

from supperday.calendar_export.service import build_calendar_entry, render_calendar_file
from supperday.dependencies import CurrentTime, PublicUrl, SessionFactory
from supperday.events.access import get_event

router = APIRouter()


@router.get(
    "/events/{slug}/calendar.ics",
    operation_id="getCalendarFile",
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}},
)
def get_calendar_file(
    slug: str, session_factory: SessionFactory, now: CurrentTime, public_url: PublicUrl
) -> Response:
    """Download the confirmed date as an iCalendar file."""
    with session_factory() as session:
        entry = build_calendar_entry(get_event(session, slug), public_url)
    return Response(
        render_calendar_file(entry, now),
        media_type="text/calendar",
        headers={
            "Content-Disposition": f'attachment; filename="supperday-{slug}.ics"',
            "Cache-Control": "no-cache",
        },
    )
