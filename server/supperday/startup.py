"""Loads and checks what the server depends on, before it accepts a request."""

import pkgutil
from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from limits.errors import ConfigurationError
from limits.storage import RedisStorage
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import ArgumentError, DBAPIError

from supperday.config import ENVIRONMENT_PREFIX, Settings
from supperday.database import create_database_engine
from supperday.notifications.gateway import PushGateway
from supperday.rate_limits import REDIS_TIMEOUT

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class StartupError(SystemExit):
    """Ends the process with status 1 and a message, without a traceback."""


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # Values are left out, because a URL can hold a password.
        messages = (
            f"{ENVIRONMENT_PREFIX}{str(details['loc'][0]).upper()} is invalid: {details['msg']}"
            for details in error.errors()
        )
        raise StartupError("\n".join(messages)) from None


def load_push_gateway(import_path: str) -> PushGateway:
    setting = f"SUPPERDAY_PUSH_GATEWAY={import_path!r}"
    try:
        create_gateway = pkgutil.resolve_name(import_path)
    except (AttributeError, ImportError, ValueError) as error:
        raise StartupError(f"{setting} cannot be imported: {error}") from None
    gateway = create_gateway() if callable(create_gateway) else None
    if not isinstance(gateway, PushGateway):
        raise StartupError(
            f"{setting} must name a callable whose result has register, unregister and send"
        )
    return gateway


def connect_database(database_url: str) -> Engine:
    """Return the engine of a database that answers and is at the newest migration."""
    try:
        engine = create_database_engine(database_url)
        with engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except ModuleNotFoundError:
        raise StartupError(
            "SUPPERDAY_DATABASE_URL needs the Poetry group `postgresql`, which is not installed"
        ) from None
    except ArgumentError:
        raise StartupError("SUPPERDAY_DATABASE_URL is invalid: it cannot be parsed") from None
    except DBAPIError as error:
        raise StartupError(f"SUPPERDAY_DATABASE_URL cannot be opened: {error.orig}") from None

    expected_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    if revision != expected_revision:
        engine.dispose()
        raise StartupError(
            f"Database {engine.url.database!r} is at revision={revision}, "
            f"expected {expected_revision}: run `alembic upgrade head`"
        )
    return engine


def require_redis(redis_url: str) -> None:
    try:
        storage = RedisStorage(redis_url, socket_timeout=REDIS_TIMEOUT)
    except ConfigurationError:
        raise StartupError(
            "SUPPERDAY_REDIS_URL needs the Poetry group `redis`, which is not installed"
        ) from None
    if not storage.check():
        raise StartupError("SUPPERDAY_REDIS_URL cannot be opened: Redis does not answer PING")
