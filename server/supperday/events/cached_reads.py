"""Serves an event's public reads with an ETag, from the render cache."""

import gzip
from collections.abc import Callable
from datetime import datetime

from fastapi import Request, Response
from pydantic import BaseModel
from sqlalchemy.orm import Session

from supperday.dependencies import get_context
from supperday.events.access import get_event, get_event_version
from supperday.models import Event


def serve_cached_read(
    request: Request, slug: str, now: datetime, build_reply: Callable[[Session, Event], BaseModel]
) -> Response:
    """Reply with the JSON of `build_reply`, which runs only once per version of the event."""
    context = get_context(request)
    accepts_gzip = "gzip" in request.headers.get("accept-encoding", "")

    with context.session_factory() as session:
        version = get_event_version(session, slug, now)
        etag = f'W/"{version.revision}-{version.today}"'
        headers = {"ETag": etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if etag in request.headers.get("if-none-match", ""):
            return Response(status_code=304, headers=headers)

        def render_body() -> bytes:
            body = build_reply(session, get_event(session, slug)).model_dump_json().encode()
            return gzip.compress(body, compresslevel=6) if accepts_gzip else body

        # The origin is in the key because shareUrl can derive from it.
        key = (str(request.base_url), request.scope["path"], version, accepts_gzip)
        body = context.render_cache.get_or_render(key, render_body)

    if accepts_gzip:
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)
