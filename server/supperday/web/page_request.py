"""What every route under `/e/{slug}` reads from its request, and the cookies that it sets."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from urllib.parse import quote, unquote

from fastapi import Depends, Request, Response
from fastapi.responses import RedirectResponse
from starlette.datastructures import Headers

from supperday.dependencies import AppContext, CurrentTime, PublicUrl, get_context
from supperday.product_limits import MAX_NAME_LENGTH
from supperday.tokens import is_token

TOKEN_COOKIE = "edit_token"
NAME_COOKIE = "default_name"
COOKIE_MAX_AGE = 400 * 24 * 60 * 60  # Seconds. Browsers allow no more than 400 days.


@dataclass(frozen=True)
class PageRequest:
    context: AppContext
    headers: Headers
    now: datetime
    public_url: str
    slug: str
    # The cookie's edit token, or a new one if `is_new_token`.
    token: str
    is_new_token: bool
    # The name that this browser last submitted, for any event.
    default_name: str

    @property
    def event_path(self) -> str:
        return f"/e/{self.slug}"


async def read_page_request(
    slug: str, request: Request, now: CurrentTime, public_url: PublicUrl
) -> PageRequest:
    cookie_token = request.cookies.get(TOKEN_COOKIE, "")
    is_new_token = not is_token(cookie_token)
    return PageRequest(
        context=get_context(request),
        headers=request.headers,
        now=now,
        public_url=public_url,
        slug=slug,
        token=secrets.token_hex(32) if is_new_token else cookie_token,
        is_new_token=is_new_token,
        default_name=unquote(request.cookies.get(NAME_COOKIE, ""))[:MAX_NAME_LENGTH],
    )


Page = Annotated[PageRequest, Depends(read_page_request)]


def redirect_to_event(page: PageRequest, fragment: str = "") -> Response:
    return RedirectResponse(page.event_path + fragment, 303)


def set_token_cookie(reply: Response, page: PageRequest, token: str) -> None:
    _set_cookie(reply, page, TOKEN_COOKIE, token, page.event_path)


def set_name_cookie(reply: Response, page: PageRequest, name: str) -> None:
    _set_cookie(reply, page, NAME_COOKIE, quote(name, safe=""), "/e")


def _set_cookie(reply: Response, page: PageRequest, name: str, value: str, path: str) -> None:
    is_https = page.public_url.startswith("https:")
    reply.set_cookie(
        name, value, COOKIE_MAX_AGE, path=path, secure=is_https, httponly=True, samesite="lax"
    )
