"""Compression and conditional requests for bodies in the render cache."""

import gzip
from collections.abc import Callable, Hashable

from fastapi import Response
from starlette.datastructures import Headers

from supperday.render_cache import RenderCache


def build_cached_reply(
    cache: RenderCache,
    key: Hashable,
    render_text: Callable[[], str],
    media_type: str,
    request_headers: Headers,
) -> Response:
    """Reply with the text cached under `key`, or with 304 if the client already holds it."""
    accepts_gzip = "gzip" in request_headers.get("accept-encoding", "")

    def render_body() -> bytes:
        body = render_text().encode()
        # Without a timestamp, equal text has an equal ETag in every process.
        return gzip.compress(body, compresslevel=6, mtime=0) if accepts_gzip else body

    entry = cache.get_or_render((key, accepts_gzip), render_body)
    headers = {"ETag": entry.etag, "Vary": "Accept-Encoding"}
    if entry.etag in request_headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if accepts_gzip:
        headers["Content-Encoding"] = "gzip"
    return Response(entry.body, media_type=media_type, headers=headers)
