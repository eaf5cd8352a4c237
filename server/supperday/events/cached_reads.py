"""Serves an event's public reads with an ETag, from the render cache."""

from collections.abc import Callable
from datetime import datetime

from fastapi import Request, Response
from pydantic import BaseModel
from sqlalchemy.orm import Session

from supperday.cached_replies import build_cached_reply
from supperday.dependencies import get_context
from supperday.events.access import get_event, get_event_version
from supperday.models import Event


def serve_cached_read(
    request: Request, slug: str, now: datetime, build_reply: Callable[[Session, Event], BaseModel]
) -> Response:
    """Reply with the JSON of `build_reply`, which runs only once per version of the event."""
    context = get_context(request)
    # A cache hit needs only this query, which takes less time than creating a session.
    with context.engine.connect() as connection:
        version = get_event_version(connection, slug, now)

    def render_json() -> str:
        with context.session_factory() as session:
            return build_reply(session, get_event(session, slug)).model_dump_json()

    # The origin is in the key because shareUrl can derive from it.
    key = (str(request.base_url), request.scope["path"], version)
    reply = build_cached_reply(
        context.render_cache, key, render_json, "application/json", request.headers
    )
    reply.headers["Cache-Control"] = "no-cache"
    return reply
