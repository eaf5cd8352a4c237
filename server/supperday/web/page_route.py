import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from sqlalchemy.exc import SQLAlchemyError

from supperday.errors import DomainError
from supperday.web.error_pages import render_error_page
from supperday.web.errors import PageError
from supperday.web.security import add_page_headers

logger = logging.getLogger(__name__)


class PageRoute(APIRoute):
    """A route whose errors are pages, not JSON, and whose replies have the security headers."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                reply = await handle_request(request)
            except DomainError as error:
                reply = render_error_page(
                    request, error.status_code, error.user_message, error.code
                )
                reply.headers.update(error.headers or {})
            except PageError as error:
                reply = render_error_page(request, error.status_code, error.user_message)
            except SQLAlchemyError:
                logger.exception("database error in route=%s", self.path)
                reply = render_error_page(request, 500, "Something went wrong")
            add_page_headers(reply)
            return reply

        return handle_page_request
