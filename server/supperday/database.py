import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock

from sqlalchemy import Engine, create_engine, event, make_url
from sqlalchemy.orm import Session, sessionmaker
from sqlalchemy.pool import ConnectionPoolEntry, QueuePool

SQLITE_PRAGMAS = (
    "busy_timeout=30000",  # Milliseconds that a writer waits for a writer in another process.
    "journal_mode=WAL",  # Readers do not block the writer.
    "synchronous=FULL",  # An acknowledged commit survives a power failure.
    "foreign_keys=ON",
    "secure_delete=ON",  # Erased names do not stay in the file's free pages.
    "cache_size=-256",  # KiB per connection. The operating system caches the file for all of them.
)
# SQLite releases the GIL for each row, so more readers than this only contend for it.
SQLITE_POOL_SIZE = 3
POSTGRESQL_POOL_SIZE = 10


class SingleWriterSessionFactory(sessionmaker[Session]):
    """Runs one write transaction at a time. Reads, which do not call `begin`, are not queued.

    SQLite allows one writer, and makes the others poll for its lock with sleeps of up to 100 ms.
    A thread that waits here starts as soon as the previous one commits.
    """

    _write_lock = Lock()

    @contextmanager
    def begin(self) -> Iterator[Session]:
        with self._write_lock, super().begin() as session:
            yield session


def create_database_engine(database_url: str) -> Engine:
    is_sqlite = make_url(database_url).get_backend_name() == "sqlite"
    engine = create_engine(
        database_url,
        # Keeps names and token hashes out of exception messages and logs.
        hide_parameters=True,
        poolclass=QueuePool,
        pool_size=SQLITE_POOL_SIZE if is_sqlite else POSTGRESQL_POOL_SIZE,
        # Requests wait for a pooled connection, which is cheaper than opening an extra one.
        max_overflow=0,
        # A restart of a database server closes the pooled connections.
        pool_pre_ping=not is_sqlite,
    )
    if is_sqlite:
        event.listen(engine, "connect", _apply_sqlite_pragmas)
    return engine


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    factory_class = SingleWriterSessionFactory if engine.dialect.name == "sqlite" else sessionmaker
    # Routes read loaded attributes after the commit, to reply and to publish.
    return factory_class(engine, expire_on_commit=False)


def _apply_sqlite_pragmas(connection: sqlite3.Connection, _entry: ConnectionPoolEntry) -> None:
    for pragma in SQLITE_PRAGMAS:
        connection.execute(f"PRAGMA {pragma}")
