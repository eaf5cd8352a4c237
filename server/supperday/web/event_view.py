"""The data that templates read, loaded from the services on first use."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from typing import Literal

from sqlalchemy.orm import Session

from supperday.attendance.head_count import get_attendance_override, get_attendance_status
from supperday.attendance.schemas import AttendanceStatus
from supperday.calendar_export.service import CalendarEntry, build_calendar_entry
from supperday.events.access import get_event
from supperday.events.details import build_event_details
from supperday.events.lifecycle import is_event_expired
from supperday.events.schemas import EventDetails
from supperday.menu.schemas import Menu
from supperday.menu.service import build_menu
from supperday.models import Event, Response
from supperday.responses.access import count_responses, find_response_by_token
from supperday.responses.service import build_own_response
from supperday.results.schemas import DateTally, Results
from supperday.results.service import build_results
from supperday.text import fold_case
from supperday.time_zones import get_local_date
from supperday.web.page_request import PageRequest


@dataclass(frozen=True)
class DateView:
    key: str  # YYYY-MM-DD, as in a response's answers.
    starts_at: datetime
    is_past: bool
    is_recommended: bool
    tally: DateTally


class EventView:
    """An event as one browser sees it. Of the private fields, it exposes only that browser's."""

    def __init__(self, session: Session, page: PageRequest) -> None:
        self._session = session
        self._page = page
        self.path = page.event_path
        self.public_url = page.public_url

    @cached_property
    def event(self) -> Event:
        return get_event(self._session, self._page.slug)

    @cached_property
    def own_response(self) -> Response | None:
        if self._page.is_new_token:
            return None
        return find_response_by_token(self._session, self.event, self._page.token)

    @cached_property
    def own_response_id(self) -> str | None:
        return self.own_response.id if self.own_response else None

    @cached_property
    def details(self) -> EventDetails:
        return build_event_details(self._session, self.event, self._page.now, self._page.public_url)

    @cached_property
    def results(self) -> Results:
        return build_results(self._session, self.event, self._page.now)

    @cached_property
    def response_count(self) -> int:
        return count_responses(self._session, self.event)

    @cached_property
    def menu(self) -> Menu:
        return build_menu(self._session, self.event)

    @cached_property
    def voted_option_ids(self) -> list[str]:
        response = self.own_response
        return build_own_response(self._session, response).voted_option_ids if response else []

    @cached_property
    def dates(self) -> dict[date, DateView]:
        return {
            tally.date: DateView(
                key=tally.date.isoformat(),
                starts_at=event_date.starts_at,
                is_past=event_date.is_past,
                is_recommended=tally.date in self.results.recommended_dates,
                tally=tally,
            )
            for event_date, tally in zip(self.details.dates, self.results.dates, strict=True)
        }

    @cached_property
    def today(self) -> date:
        return get_local_date(self._page.now, self.event.tz)

    @cached_property
    def is_expired(self) -> bool:
        return is_event_expired(self.event, self._page.now)

    @cached_property
    def rsvp_status(self) -> AttendanceStatus | Literal["unanswered"] | None:
        """The attendance status, except that a blank answer is told apart from a no."""
        event, response = self.event, self.own_response
        if response is None or event.confirmed_date is None:
            return None
        has_answer = event.confirmed_date.isoformat() in response.answers
        if not has_answer and get_attendance_override(event, response) is None:
            return "unanswered"
        return get_attendance_status(event, response)

    @cached_property
    def other_names(self) -> list[str]:
        """The names that have answered, except any that equals this browser's own."""
        own_key = fold_case(self.own_response.name) if self.own_response else None
        return [row.name for row in self.results.responses if fold_case(row.name) != own_key]

    @cached_property
    def calendar_entry(self) -> CalendarEntry:
        return build_calendar_entry(self.event, self._page.public_url)

    def get_display_name(self, response: Response) -> str:
        names = (row.display_name for row in self.results.responses if row.id == response.id)
        return next(names, response.name)
