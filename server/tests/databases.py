"""Temporary databases: SQLite files, or databases on the server at SUPPERDAY_TEST_DATABASE_URL."""

import os
import secrets
import shutil
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from sqlalchemy import NullPool, create_engine, make_url

POSTGRESQL_URL = os.environ.get("SUPPERDAY_TEST_DATABASE_URL")


def create_temporary_database(template_url=None):
    """Return a context manager for the URL of a new database: empty, or a copy of the template."""
    template = make_url(template_url).database if template_url else None
    create_database = _create_postgresql_database if POSTGRESQL_URL else _create_sqlite_database
    return create_database(template)


@contextmanager
def _create_sqlite_database(template_path):
    with TemporaryDirectory() as directory:
        path = f"{directory}/supperday.db"
        if template_path:
            shutil.copy(template_path, path)
        yield f"sqlite:///{path}"


@contextmanager
def _create_postgresql_database(template_name):
    name = f"supperday_test_{secrets.token_hex(8)}"
    engine = create_engine(POSTGRESQL_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE {template_name or 'DEFAULT'}")
        try:
            yield engine.url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
