"""Development entry point: the application with a fake push gateway and CORS for the preview."""

from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.fake_push_gateway import FakePushGateway
from supperday.clock import Clock, get_system_time
from supperday.config import Settings
from supperday.main import create_app
from supperday.startup import load_settings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app(settings: Settings | None = None, clock: Clock = get_system_time) -> ASGIApp:
    settings = settings or load_settings()
    push_gateway = None if settings.push_gateway else FakePushGateway()
    return CORSMiddleware(
        create_app(settings, clock, push_gateway),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
