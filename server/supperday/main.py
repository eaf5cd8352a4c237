from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from supperday.attendance.routes import router as attendance_router
from supperday.calendar_export.routes import router as calendar_router
from supperday.clock import Clock, get_system_time
from supperday.config import Settings
from supperday.database import create_database_engine, create_session_factory
from supperday.dependencies import AppContext
from supperday.error_handlers import OPENAPI_ERROR_RESPONSES, register_error_handlers
from supperday.events.routes import router as events_router
from supperday.health import router as health_router
from supperday.menu.routes import router as menu_router
from supperday.notifications.dispatcher import PushDispatcher
from supperday.notifications.gateway import PushGateway
from supperday.notifications.routes import router as notifications_router
from supperday.realtime import Broadcaster
from supperday.render_cache import RenderCache
from supperday.responses.routes import router as responses_router
from supperday.results.routes import router as results_router
from supperday.web.mount import mount_web_page

ROUTERS = (
    events_router,
    responses_router,
    results_router,
    menu_router,
    attendance_router,
    calendar_router,
    notifications_router,
    health_router,
)


def create_api() -> FastAPI:
    """Build the routes and error handlers, which is all that the OpenAPI file needs."""
    # FastAPI's documentation pages load scripts from a CDN, so they are off.
    api = FastAPI(title="Supperday", version="1.0.0", docs_url=None, redoc_url=None)
    for router in ROUTERS:
        api.include_router(router, responses=OPENAPI_ERROR_RESPONSES)
    register_error_handlers(api)
    return api


def create_app(
    settings: Settings | None = None,
    clock: Clock = get_system_time,
    push_gateway: PushGateway | None = None,
) -> ASGIApp:
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url)
    context = AppContext(
        settings=settings,
        clock=clock,
        session_factory=create_session_factory(engine),
        broadcaster=Broadcaster(),
        render_cache=RenderCache(),
        push_dispatcher=PushDispatcher(push_gateway),
    )

    @asynccontextmanager
    async def run_lifespan(_api: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    api = create_api()
    api.state.context = context
    api.router.lifespan_context = run_lifespan
    mount_web_page(api)
    api.add_middleware(GZipMiddleware, compresslevel=6)
    app: ASGIApp = socketio.ASGIApp(context.broadcaster.server, other_asgi_app=api)
    return app
