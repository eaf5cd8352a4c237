"""Carries a participant's edit token to and from other devices, in private links.

Only `show_private_link` writes a token into a reply's body, and only the requester's own.
"""

import segno
from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from supperday.dependencies import SessionFactory
from supperday.errors import InvalidTokenError
from supperday.responses.access import find_response_by_token, require_participant
from supperday.web.event_view import EventView
from supperday.web.forms import SubmittedForm
from supperday.web.links import build_app_url, build_private_link
from supperday.web.page_request import Page, redirect_to_event, set_token_cookie
from supperday.web.page_route import PageRoute
from supperday.web.templating import render_template

router = APIRouter(prefix="/e/{slug}", route_class=PageRoute)


class UnknownPrivateLinkError(InvalidTokenError):
    user_message = "That private link no longer works. Get a new one on your other device"


@router.post("/private-link")
def show_private_link(page: Page, form: SubmittedForm, session_factory: SessionFactory) -> Response:
    """Show the link for another device or, with `target=app`, for the app on this one."""
    with session_factory() as session:
        view = EventView(session, page)
        require_participant(session, view.event, page.token)
        if form.get("target") == "app":
            link = build_private_link(build_app_url(page.slug), page.token)
            return HTMLResponse(render_template("dialogs/app_link.html", view=view, link=link))
        link = build_private_link(view.details.share_url, page.token)
        qr_code = segno.make_qr(link).svg_data_uri(omitsize=True)
        html = render_template("dialogs/private_link.html", view=view, link=link, qr_code=qr_code)
        return HTMLResponse(html)


@router.post("/identity")
def accept_private_link(
    page: Page, form: SubmittedForm, session_factory: SessionFactory
) -> Response:
    """Store a private link's `token`. Replacing another participant's needs `isConfirmed`."""
    token = str(form.get("token", ""))
    with session_factory() as session:
        view = EventView(session, page)
        response = find_response_by_token(session, view.event, token)
        if response is None:
            raise UnknownPrivateLinkError(f"token owns no response of slug={page.slug!r}")
        if view.own_response_id not in {None, response.id} and form.get("isConfirmed") != "true":
            html = render_template("dialogs/switch_identity.html", view=view, response=response)
            return HTMLResponse(html)
    reply = redirect_to_event(page)
    set_token_cookie(reply, page, token)
    return reply
