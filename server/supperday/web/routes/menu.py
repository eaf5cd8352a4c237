"""The forms with which a participant adds, votes for and deletes menu options."""

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from supperday.dependencies import Publisher, RecordId, SessionFactory
from supperday.errors import DomainError, ValidationFailedError
from supperday.events.access import lock_event
from supperday.menu import service
from supperday.menu.access import get_option
from supperday.menu.schemas import MenuOptionInput
from supperday.web.event_view import EventView
from supperday.web.forms import SubmittedForm, validate_values
from supperday.web.page_request import Page, redirect_to_event
from supperday.web.page_route import PageRoute
from supperday.web.pages import render_refused_form
from supperday.web.templating import render_template

router = APIRouter(prefix="/e/{slug}/menu", route_class=PageRoute)


@router.post("")
def submit_option(
    page: Page, form: SubmittedForm, session_factory: SessionFactory, publisher: Publisher
) -> Response:
    values = {"label": form.get("label", "")}
    try:
        label = validate_values(MenuOptionInput, values).label
        with session_factory.begin() as session:
            event = lock_event(session, page.slug)
            is_added = service.add_option(session, event, page.token, label, page.now)
            if not is_added:
                raise ValidationFailedError(
                    f"label is already on the menu of slug={page.slug!r}",
                    {"label": "That’s already on the menu"},
                )
            menu = service.build_menu(session, event)
    except DomainError as error:
        return render_refused_form(page, error, values)
    publisher.publish_menu(event, menu)
    return redirect_to_event(page, "#menu")


@router.post("/{id}/vote")
def submit_vote(
    page: Page,
    option_id: RecordId,
    form: SubmittedForm,
    session_factory: SessionFactory,
    publisher: Publisher,
) -> Response:
    has_voted = form.get("hasVoted") == "true"
    with session_factory.begin() as session:
        event = lock_event(session, page.slug)
        service.set_vote(session, event, option_id, page.token, has_voted, page.now)
        menu = service.build_menu(session, event)
    publisher.publish_menu(event, menu)
    return redirect_to_event(page, "#menu")


@router.get("/{id}/delete")
def get_delete_dialog(page: Page, option_id: RecordId, session_factory: SessionFactory) -> Response:
    with session_factory() as session:
        view = EventView(session, page)
        option = get_option(session, view.event, option_id)
        return HTMLResponse(render_template("dialogs/delete_option.html", view=view, option=option))


@router.post("/{id}/delete")
def delete_option(
    page: Page, option_id: RecordId, session_factory: SessionFactory, publisher: Publisher
) -> Response:
    with session_factory.begin() as session:
        event = lock_event(session, page.slug)
        service.delete_option(session, event, option_id, page.token, page.now)
        menu = service.build_menu(session, event)
    publisher.publish_menu(event, menu)
    return redirect_to_event(page, "#menu")
