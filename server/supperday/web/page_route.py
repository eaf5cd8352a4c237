import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from sqlalchemy.exc import SQLAlchemyError

from supperday.errors import DomainError
from supperday.web.security import build_security_headers
from supperday.web.templating import render_template

logger = logging.getLogger(__name__)


class PageRoute(APIRoute):
    """A route whose errors are pages, not JSON, and whose replies have the security headers."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                reply = await handle_request(request)
            except DomainError as error:
                html = _render_error_page(request, error.code, error.user_message)
                reply = HTMLResponse(html, error.status_code, error.headers)
            except SQLAlchemyError:
                logger.exception("database error in route=%s", self.path)
                html = _render_error_page(request, "server_error", "Something went wrong")
                reply = HTMLResponse(html, 500)
            reply.headers.update(build_security_headers())
            reply.headers.setdefault("Cache-Control", "no-store")
            return reply

        return handle_page_request


def _render_error_page(request: Request, code: str, message: str) -> str:
    slug = request.path_params.get("slug", "")
    return render_template("error.html", code=code, message=message, slug=slug)
