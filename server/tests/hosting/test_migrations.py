import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, text

from supperday.models import Base
from supperday.tokens import hash_token
from tests.factories import EVENT_BODY, build_headers
from tests.migrations import create_alembic_config, migrate_database

EVENT_PATH = "/events/oldevent01"
ORGANIZER_TOKEN = "o" * 32
EDIT_TOKEN = "e" * 32
RESPONSE_ID = "1" * 24
OPTION_ID = "2" * 24
EXPECTED_OPTIONS = [{"id": OPTION_ID, "label": "Sushi", "addedBy": RESPONSE_ID, "voteCount": 1}]

# Rows in the column order of revision 0001.
INSERT_STATEMENTS = [
    """INSERT INTO events VALUES (
        :event_id, 'oldevent01', :organizer_token_hash, 'Maya', 'Team dinner', 'Harbour Grill',
        'pizza', '2027-06-10', '2027-06-12', '19:00', 'Europe/Berlin', 'open', NULL, 4,
        '2027-01-01 12:00:00', '2027-01-01 12:00:00'
    )""",
    """INSERT INTO responses VALUES (
        :response_id, :event_id, :edit_token_hash, NULL, 'Sam', '{"2027-06-10": "yes"}', 2,
        '2027-01-01 12:00:00'
    )""",
    """INSERT INTO menu_options VALUES (
        :option_id, :event_id, 'Sushi', :response_id, 3, '2027-01-01 12:00:00'
    )""",
    "INSERT INTO votes VALUES (:option_id, :response_id)",
]
PARAMETERS = {
    "event_id": "0" * 24,
    "response_id": RESPONSE_ID,
    "option_id": OPTION_ID,
    "organizer_token_hash": hash_token(ORGANIZER_TOKEN),
    "edit_token_hash": hash_token(EDIT_TOKEN),
}


@pytest.fixture
def database_url(empty_database_url):
    """A database that was filled at revision 0001 and then upgraded."""
    migrate_database(empty_database_url, "0001")
    with create_engine(empty_database_url, poolclass=NullPool).begin() as connection:
        for statement in INSERT_STATEMENTS:
            connection.execute(text(statement), PARAMETERS)
    migrate_database(empty_database_url)
    return empty_database_url


def test_migrations_match_the_models(session_factory):
    with session_factory() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_upgrade_keeps_the_event(client):
    assert client.get(EVENT_PATH).json().items() >= EVENT_BODY.items()


def test_upgrade_keeps_the_response_of_an_edit_token(client):
    reply = client.get(f"{EVENT_PATH}/responses/me", headers=build_headers(EDIT_TOKEN))

    assert reply.json() == {
        "id": RESPONSE_ID,
        "name": "Sam",
        "answers": {"2027-06-10": "yes"},
        "votedOptionIds": [OPTION_ID],
    }


def test_upgrade_keeps_the_results(client):
    assert client.get(f"{EVENT_PATH}/results").json()["recommendedDates"] == ["2027-06-10"]


def test_upgrade_keeps_the_menu(client):
    assert client.get(f"{EVENT_PATH}/menu").json()["options"] == EXPECTED_OPTIONS


def test_upgrade_gives_a_response_the_default_attendance(client):
    reply = client.get(f"{EVENT_PATH}/booking-summary", headers=build_headers(ORGANIZER_TOKEN))

    [attendee] = reply.json()["attendees"]
    assert (attendee["guestCount"], attendee["dietaryNeeds"], attendee["note"]) == (0, [], "")


def test_downgrade_keeps_the_rows_that_refer_to_an_altered_table(database_url, session_factory):
    command.downgrade(create_alembic_config(database_url), "0001")

    with session_factory() as session:
        assert session.execute(text("SELECT * FROM votes")).all() == [(OPTION_ID, RESPONSE_ID)]
