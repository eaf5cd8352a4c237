"""Renders errors as pages."""

from fastapi import Request, Response
from fastapi.exception_handlers import http_exception_handler
from fastapi.responses import HTMLResponse
from starlette.exceptions import HTTPException

from supperday.web.security import add_page_headers
from supperday.web.templating import render_template


def render_error_page(
    request: Request, status_code: int, message: str, code: str | None = None
) -> Response:
    """Reply with `message`. The template has a hint of its own for some values of `code`."""
    slug = request.path_params.get("slug", "")
    html = render_template("error.html", code=code, message=message, slug=slug)
    return HTMLResponse(html, status_code)


async def handle_routing_error(request: Request, error: HTTPException) -> Response:
    """Give a browser the not-found page for a GET that matches no route. Others get JSON."""
    is_navigation = request.method == "GET" and "text/html" in request.headers.get("accept", "")
    if not is_navigation or error.status_code not in {404, 405}:
        return await http_exception_handler(request, error)
    reply = render_error_page(request, 404, "Page not found", "page_not_found")
    add_page_headers(reply)
    return reply
