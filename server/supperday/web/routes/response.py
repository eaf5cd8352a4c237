"""The forms with which a person answers, adds guests and dietary needs, and leaves."""

from fastapi import APIRouter, Response

from supperday.attendance.schemas import AttendanceInput
from supperday.attendance.service import save_attendance, set_attendance_override
from supperday.dependencies import Publisher, SessionFactory
from supperday.errors import DomainError
from supperday.events.access import lock_event
from supperday.menu.service import build_menu
from supperday.responses.access import find_response_by_token, require_participant
from supperday.responses.schemas import ResponseInput
from supperday.responses.service import delete_response, save_response
from supperday.web import forms
from supperday.web.forms import SubmittedForm
from supperday.web.page_request import Page, redirect_to_event, set_name_cookie, set_token_cookie
from supperday.web.page_route import PageRoute
from supperday.web.pages import render_refused_form, serve_cached_page

router = APIRouter(prefix="/e/{slug}", route_class=PageRoute)


@router.post("/response")
def submit_response(
    page: Page, form: SubmittedForm, session_factory: SessionFactory, publisher: Publisher
) -> Response:
    response_values = forms.read_response_values(form)
    attendance_values = forms.read_attendance_values(form)
    try:
        response_input = forms.validate_values(ResponseInput, response_values)
        attendance_input = forms.validate_values(AttendanceInput, attendance_values)
        with session_factory.begin() as session:
            event = lock_event(session, page.slug)
            response = save_response(session, event, page.token, response_input, page.now)
            save_attendance(event, response, attendance_input, page.now)
    except DomainError as error:
        return render_refused_form(page, error, response_values | attendance_values)
    publisher.publish_results(event)
    reply = redirect_to_event(page, "#results")
    set_token_cookie(reply, page, page.token)
    set_name_cookie(reply, page, response.name)
    return reply


@router.post("/attendance")
def submit_attendance(
    page: Page, form: SubmittedForm, session_factory: SessionFactory, publisher: Publisher
) -> Response:
    values = forms.read_attendance_values(form)
    try:
        attendance_input = forms.validate_values(AttendanceInput, values)
        with session_factory.begin() as session:
            event = lock_event(session, page.slug)
            response = require_participant(session, event, page.token)
            save_attendance(event, response, attendance_input, page.now)
    except DomainError as error:
        return render_refused_form(page, error, values)
    publisher.publish_results(event)
    return redirect_to_event(page, "#rsvp")


@router.post("/rsvp")
def submit_rsvp(
    page: Page, form: SubmittedForm, session_factory: SessionFactory, publisher: Publisher
) -> Response:
    with session_factory.begin() as session:
        event = lock_event(session, page.slug)
        response = require_participant(session, event, page.token)
        set_attendance_override(event, response, form.get("isAttending") == "true")
    publisher.publish_results(event)
    return redirect_to_event(page, "#rsvp")


@router.get("/leave")
def get_leave_dialog(page: Page) -> Response:
    return serve_cached_page(page, "dialogs/leave.html")


@router.post("/leave")
def leave_event(page: Page, session_factory: SessionFactory, publisher: Publisher) -> Response:
    """Delete this browser's response. A retry finds none, and succeeds."""
    with session_factory.begin() as session:
        event = lock_event(session, page.slug)
        response = find_response_by_token(session, event, page.token)
        if response is not None:
            delete_response(session, response)
        menu = build_menu(session, event)
    publisher.publish_results(event)
    publisher.publish_menu(event, menu)
    return redirect_to_event(page)
