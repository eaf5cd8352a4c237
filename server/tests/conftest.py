import pytest
from fastapi.testclient import TestClient

from supperday.config import Settings
from supperday.database import create_database_engine, create_session_factory
from supperday.main import create_app
from tests.databases import create_temporary_database
from tests.fakes import FakeClock
from tests.migrations import migrate_database
from tests.servers import run_server_thread


@pytest.fixture(scope="session")
def template_database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def database_url(template_database_url):
    with create_temporary_database(template_database_url) as url:
        yield url


@pytest.fixture
def session_factory(database_url):
    """Connections apart from the application's, as another process would have."""
    engine = create_database_engine(database_url)
    yield create_session_factory(engine)
    engine.dispose()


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


@pytest.fixture
def server_url(app):
    with run_server_thread(app) as url:
        yield url


@pytest.fixture
def anyio_backend():
    return "asyncio"
