"""The pages and fragments that anyone with the link can read."""

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from supperday.dependencies import PublicUrl, SessionFactory
from supperday.identifiers import is_slug
from supperday.web.errors import DateNotFoundError
from supperday.web.event_view import EventView
from supperday.web.page_request import Page, set_token_cookie
from supperday.web.page_route import PageRoute
from supperday.web.pages import serve_cached_page
from supperday.web.templating import render_template

# Punctuation that a sentence leaves at the end of a pasted link.
TRAILING_PUNCTUATION = ".,;:!?)]>'\"”’…* "

router = APIRouter(route_class=PageRoute)


@router.api_route("/", methods=["GET", "HEAD"])
def get_home_page(public_url: PublicUrl) -> Response:
    return HTMLResponse(render_template("home.html", public_url=public_url))


@router.api_route("/e/{slug}", methods=["GET", "HEAD"])
def get_event_page(page: Page, grid: str = "") -> Response:
    """Serve the event. `grid=inline` includes a large grid, which the script otherwise fetches."""
    slug = page.slug.rstrip(TRAILING_PUNCTUATION).lower()
    if slug != page.slug and is_slug(slug):
        return RedirectResponse(f"/e/{slug}", 308)

    reply = serve_cached_page(page, "event/page.html", has_inline_grid=grid == "inline")
    # A late reply to the script's refresh must not overwrite a token from a private link.
    if "x-requested-with" not in page.headers:
        set_token_cookie(reply, page, page.token)
    return reply


@router.get("/e/{slug}/fragments/grid")
def get_grid_fragment(page: Page) -> Response:
    return serve_cached_page(page, "event/grid.html")


@router.get("/e/{slug}/fragments/menu")
def get_menu_fragment(page: Page) -> Response:
    return serve_cached_page(page, "event/menu_fragment.html")


@router.get("/e/{slug}/dates/{date_key}")
def get_date_dialog(page: Page, date_key: str, session_factory: SessionFactory) -> Response:
    with session_factory() as session:
        view = EventView(session, page)
        date = next((date for date in view.dates.values() if date.key == date_key), None)
        if date is None:
            raise DateNotFoundError(f"slug={page.slug!r} has no date={date_key!a:.40}")
        return HTMLResponse(render_template("dialogs/date.html", view=view, date=date))
