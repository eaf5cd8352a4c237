import sqlite3

from sqlalchemy import Engine, create_engine, event
from sqlalchemy.orm import Session, sessionmaker
from sqlalchemy.pool import ConnectionPoolEntry

SQLITE_PRAGMAS = (
    "busy_timeout=30000",  # Milliseconds that a writer waits for the write lock.
    "journal_mode=WAL",  # Readers do not block the writer.
    "synchronous=FULL",  # An acknowledged commit survives a power failure.
    "foreign_keys=ON",
)


def create_database_engine(database_url: str) -> Engine:
    # hide_parameters keeps names and token hashes out of exception messages and logs.
    engine = create_engine(database_url, hide_parameters=True)
    if engine.dialect.name == "sqlite":
        event.listen(engine, "connect", _apply_sqlite_pragmas)
    return engine


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    # Routes read loaded attributes after the commit, to reply and to publish.
    return sessionmaker(engine, expire_on_commit=False)


def _apply_sqlite_pragmas(connection: sqlite3.Connection, _entry: ConnectionPoolEntry) -> None:
    for pragma in SQLITE_PRAGMAS:
        connection.execute(f"PRAGMA {pragma}")
