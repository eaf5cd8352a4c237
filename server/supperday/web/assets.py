"""The output of `npm run build:web`. It is read on first use, so the API runs without it."""

import json
from functools import cache
from pathlib import Path

from fastapi import Response
from fastapi.staticfiles import StaticFiles
from starlette.datastructures import Headers
from starlette.types import Scope

STATIC_DIRECTORY = Path(__file__).parent / "static"
STATIC_URL_PATH = "/static"
# The build writes a Brotli version, `{name}.br`, of each file with one of these suffixes.
PRECOMPRESSED_SUFFIXES = (".js", ".svg")


class ImmutableStaticFiles(StaticFiles):
    """Serves files whose names hold a hash of their content."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        accepts_brotli = "br" in Headers(scope=scope).get("accept-encoding", "")
        uses_brotli = accepts_brotli and path.endswith(PRECOMPRESSED_SUFFIXES)
        reply = await super().get_response(f"{path}.br" if uses_brotli else path, scope)
        if uses_brotli:
            reply.headers.update({"Content-Encoding": "br", "Vary": "Accept-Encoding"})
        reply.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return reply


def get_asset_path(source_path: str) -> str:
    """Return the URL path of the file built from `source_path`, such as `assets/icon.svg`."""
    return f"{STATIC_URL_PATH}/{_load_manifest()[source_path]}"


@cache
def load_stylesheet() -> str:
    return (STATIC_DIRECTORY / _load_manifest()["web/styles/index.css"]).read_text("utf-8")


@cache
def _load_manifest() -> dict[str, str]:
    manifest_path = STATIC_DIRECTORY / "manifest.json"
    if not manifest_path.exists():
        raise RuntimeError(f"{manifest_path} does not exist; run `npm run build:web`")
    manifest: dict[str, str] = json.loads(manifest_path.read_bytes())
    return manifest
