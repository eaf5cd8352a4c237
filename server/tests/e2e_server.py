"""Serves the application for Playwright, on a temporary database and a fixed clock.

Usage: python -m tests.e2e_server PORT ISO_INSTANT
"""

import sys
from tempfile import TemporaryDirectory

import uvicorn

from dev.main import create_dev_app
from supperday.config import Settings
from tests.fakes import FakeClock
from tests.migrations import migrate_database

if __name__ == "__main__":
    port, iso_instant = sys.argv[1:]
    with TemporaryDirectory() as directory:
        settings = Settings(database_url=f"sqlite:///{directory}/e2e.db", rate_limit_enabled=False)
        migrate_database(settings.database_url)
        app = create_dev_app(settings, FakeClock(iso_instant))
        uvicorn.run(app, port=int(port), log_level="warning")
