from fastapi import APIRouter, Response

from supperday.web.page_request import Page, redirect_to_event
from supperday.web.page_route import PageRoute

router = APIRouter(route_class=PageRoute)


@router.get("/e/{slug}/{subpath:path}")
async def redirect_subpath(page: Page) -> Response:
    """Redirect any other path, such as a form's, which a refused post leaves in the address bar."""
    return redirect_to_event(page)
