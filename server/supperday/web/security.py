"""The headers of every page, and the check against cross-site form posts."""

import base64
import hashlib
from functools import cache

from fastapi import Request, Response

from supperday.dependencies import PublicUrl
from supperday.web.assets import load_stylesheet
from supperday.web.errors import CrossSiteRequestError


async def require_same_origin(request: Request, public_url: PublicUrl) -> None:
    """Refuse a post from another site. Browsers send `Origin` with every POST."""
    origin = request.headers.get("origin")
    if request.method != "POST" or origin is None or origin == public_url:
        return
    # Only hosts are compared, because a proxy that terminates TLS changes the scheme.
    if origin.partition("://")[2] != request.url.netloc:
        raise CrossSiteRequestError(f"origin={origin!a:.80} is not the origin of this server")


def add_page_headers(reply: Response) -> None:
    reply.headers.update(_build_security_headers())
    reply.headers.setdefault("Cache-Control", "no-store")


@cache
def _build_security_headers() -> dict[str, str]:
    stylesheet_hash = base64.b64encode(hashlib.sha256(load_stylesheet().encode()).digest()).decode()
    policy = (
        "default-src 'none'",
        "script-src 'self'",
        f"style-src 'sha256-{stylesheet_hash}'",
        "img-src 'self' data:",
        "font-src 'self'",
        "connect-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    )
    return {
        "Content-Security-Policy": "; ".join(policy),
        # `no-referrer` would make browsers send `Origin: null` with the page's own forms.
        "Referrer-Policy": "same-origin",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "noindex",
    }
