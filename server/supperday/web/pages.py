"""Renders an event's templates: from the render cache for reads, afresh for refused forms."""

from fastapi import Response
from fastapi.responses import HTMLResponse

from supperday.cached_replies import build_cached_reply
from supperday.errors import DomainError
from supperday.events.access import get_event_version
from supperday.web.event_view import EventView
from supperday.web.forms import FormValues, build_saved_values
from supperday.web.page_request import PageRequest
from supperday.web.templating import render_template


def serve_cached_page(page: PageRequest, template_name: str, **variables: bool) -> Response:
    """Reply with the template, which is rendered once per version of the event and participant.

    Every write increments the revision, private fields included. Browsers that have not answered
    share one entry for each default name.
    """
    with page.context.session_factory() as session:
        version = get_event_version(session.connection(), page.slug, page.now)
        view = EventView(session, page)

        def render_html() -> str:
            values = build_saved_values(view.own_response, page.default_name)
            return render_template(
                template_name, view=view, values=values, field_errors={}, **variables
            )

        viewer = (view.own_response_id, page.default_name)
        key = (template_name, *variables.items(), page.public_url, version, viewer)
        reply = build_cached_reply(
            page.context.render_cache, key, render_html, "text/html", page.headers
        )
    reply.headers["Cache-Control"] = "private, no-cache"
    reply.headers["X-Event-Version"] = f"{version.revision}/{version.today}"
    return reply


def render_refused_form(page: PageRequest, error: DomainError, values: FormValues) -> Response:
    """Reply with the event as it is now, with `error`, and with the submitted `values` kept."""
    with page.context.session_factory() as session:
        view = EventView(session, page)
        html = render_template(
            "event/page.html",
            view=view,
            values=build_saved_values(view.own_response, page.default_name) | values,
            field_errors=error.field_errors or {},
            page_error=None if error.field_errors else error.user_message,
        )
    return HTMLResponse(html, error.status_code)
