import shutil

import pytest
from fastapi.testclient import TestClient

from supperday.config import Settings
from supperday.main import create_app
from tests.fakes import FakeClock
from tests.migrations import migrate_database


@pytest.fixture(scope="session")
def template_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "supperday.db"
    migrate_database(f"sqlite:///{path}")
    return path


@pytest.fixture
def database_url(template_database_path, tmp_path):
    return f"sqlite:///{shutil.copy(template_database_path, tmp_path)}"


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url, public_url="https://supperday.example", rate_limit_enabled=False
    )


@pytest.fixture
def clock():
    return FakeClock("2027-01-08T12:00:00Z")


@pytest.fixture
def app(settings, clock):
    return create_app(settings, clock)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client
