"""Development entry point: the production application, plus CORS for the browser preview."""

from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from supperday.clock import Clock, get_system_time
from supperday.config import Settings
from supperday.main import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app(settings: Settings | None = None, clock: Clock = get_system_time) -> ASGIApp:
    return CORSMiddleware(
        create_app(settings, clock),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
