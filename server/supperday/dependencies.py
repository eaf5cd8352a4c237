"""Typed FastAPI dependencies. They are `async` so that none takes a worker thread."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Path, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from supperday.clock import Clock
from supperday.config import Settings
from supperday.notifications.dispatcher import PushDispatcher
from supperday.rate_limits import RateLimiter
from supperday.realtime import Broadcaster, ChangePublisher
from supperday.render_cache import RenderCache


@dataclass(frozen=True)
class AppContext:
    """The objects that live as long as the application."""

    settings: Settings
    clock: Clock
    engine: Engine
    session_factory: sessionmaker[Session]
    broadcaster: Broadcaster
    render_cache: RenderCache
    push_dispatcher: PushDispatcher
    rate_limiter: RateLimiter


def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_settings(request: Request) -> Settings:
    return get_context(request).settings


async def get_session_factory(request: Request) -> sessionmaker[Session]:
    # Routes open their own transaction: a yielded session would commit after the reply is sent.
    return get_context(request).session_factory


async def get_current_time(request: Request) -> datetime:
    return get_context(request).clock()


async def get_public_url(request: Request) -> str:
    return str(get_context(request).settings.public_url or request.base_url).rstrip("/")


async def get_publisher(request: Request, background_tasks: BackgroundTasks) -> ChangePublisher:
    return ChangePublisher(get_context(request).broadcaster, background_tasks)


async def get_push_dispatcher(request: Request) -> PushDispatcher:
    return get_context(request).push_dispatcher


async def get_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    reply: Response,
) -> str | None:
    # A phone's HTTP cache would otherwise write private replies to disk.
    reply.headers["Cache-Control"] = "no-store"
    # Services validate the token, because 404 and 410 take precedence over 403.
    return credentials.credentials if credentials else None


async def limit_write_rate(request: Request) -> None:
    if request.method not in {"GET", "HEAD"}:
        await get_context(request).rate_limiter.count_write(request.client)


async def limit_new_event_rate(request: Request) -> None:
    await get_context(request).rate_limiter.count_new_event(request.client)


AppSettings = Annotated[Settings, Depends(get_settings)]
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
PublicUrl = Annotated[str, Depends(get_public_url)]
Publisher = Annotated[ChangePublisher, Depends(get_publisher)]
Dispatcher = Annotated[PushDispatcher, Depends(get_push_dispatcher)]
BearerToken = Annotated[str | None, Depends(get_bearer_token)]
RecordId = Annotated[str, Path(alias="id")]
