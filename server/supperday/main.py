from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from supperday import startup
from supperday.app_links import router as app_links_router
from supperday.attendance.routes import router as attendance_router
from supperday.body_limit import BodyLimitMiddleware
from supperday.calendar_export.routes import router as calendar_router
from supperday.clock import Clock, get_system_time
from supperday.config import Settings
from supperday.database import create_session_factory
from supperday.dependencies import AppContext, limit_write_rate
from supperday.error_handlers import OPENAPI_ERROR_RESPONSES, register_error_handlers
from supperday.events.routes import router as events_router
from supperday.health import router as health_router
from supperday.jobs import start_scheduler
from supperday.menu.routes import router as menu_router
from supperday.notifications.dispatcher import PushDispatcher
from supperday.notifications.gateway import PushGateway
from supperday.notifications.routes import router as notifications_router
from supperday.rate_limits import RateLimiter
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
    app_links_router,
    health_router,
)


def create_api() -> FastAPI:
    """Build the routes and error handlers, which is all that the OpenAPI file needs."""
    # FastAPI's documentation pages load scripts from a CDN, so they are off.
    api = FastAPI(
        title="Supperday",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        dependencies=[Depends(limit_write_rate)],
    )
    for router in ROUTERS:
        api.include_router(router, responses=OPENAPI_ERROR_RESPONSES)
    register_error_handlers(api)
    return api


def create_app(
    settings: Settings | None = None,
    clock: Clock = get_system_time,
    push_gateway: PushGateway | None = None,
) -> ASGIApp:
    settings = settings or startup.load_settings()
    if push_gateway is None and settings.push_gateway is not None:
        push_gateway = startup.load_push_gateway(settings.push_gateway)
    if settings.redis_url is not None:
        startup.require_redis(str(settings.redis_url))
    engine = startup.connect_database(settings.database_url)
    context = AppContext(
        settings=settings,
        clock=clock,
        engine=engine,
        session_factory=create_session_factory(engine),
        broadcaster=Broadcaster(settings.redis_url),
        render_cache=RenderCache(),
        push_dispatcher=PushDispatcher(push_gateway),
        rate_limiter=RateLimiter(settings),
    )

    @asynccontextmanager
    async def run_lifespan(_api: FastAPI) -> AsyncIterator[None]:
        scheduler = start_scheduler(context)
        yield
        scheduler.shutdown()
        context.push_dispatcher.close()
        engine.dispose()

    api = create_api()
    api.state.context = context
    api.router.lifespan_context = run_lifespan
    mount_web_page(api)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(GZipMiddleware, compresslevel=6)
    app: ASGIApp = socketio.ASGIApp(context.broadcaster.server, other_asgi_app=api)
    return app
