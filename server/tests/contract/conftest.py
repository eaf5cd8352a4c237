import pytest

from supperday.models import Base
from tests.contract.operations import create_scenario


@pytest.fixture
def scenario(client):
    return create_scenario(client)


@pytest.fixture
def dump_database(session_factory):
    """Return a function that reads every row. An HTTP read could come from the render cache."""

    def dump_tables():
        with session_factory() as session:
            return {
                table.name: session.execute(table.select().order_by(*table.primary_key)).all()
                for table in Base.metadata.sorted_tables
            }

    return dump_tables
