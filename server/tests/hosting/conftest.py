import pytest

from tests.databases import create_temporary_database


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url
