from threading import Semaphore

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.fake_push_gateway import FakePushGateway
from supperday.erasure import erase_deleted_events
from supperday.main import create_app
from supperday.models import Base, Event
from tests.factories import confirm_event, create_event, create_option, create_response
from tests.notifications.factories import register_device

PERSONAL_VALUES = ["Team dinner", "Harbour Grill", "Maya", "Sam", "Sushi", "vegan", "No stairs"]
# Events are deleted at 2027-01-08T12:00Z.
ERASURE_TIME = "2027-02-07T12:00Z"


@pytest.fixture
def app(settings, clock):
    return create_app(settings, clock, FakePushGateway())


@pytest.fixture
def event(client):
    event = create_event(client)
    response = create_response(client, event, deviceId=register_device(client, event).id)
    attendance = {"guestCount": 1, "dietaryNeeds": ["vegan"], "note": "No stairs"}
    client.put(f"/responses/{response.id}/attendance", json=attendance, headers=response.headers)
    client.post(f"/menu/{create_option(client, event, response)}/vote", headers=response.headers)
    confirm_event(client, event)
    return event


@pytest.fixture
def deleted_event(client, event):
    client.delete(event.path, headers=event.headers).raise_for_status()
    return event


@pytest.fixture
def run_erasure_job(session_factory, clock):
    """Run the job at an instant, and return the remaining rows by table name."""

    def run_job(iso_instant):
        clock.set_time(iso_instant)
        erase_deleted_events(session_factory, clock)
        with session_factory() as session:
            tables = Base.metadata.tables
            return {name: session.execute(select(tables[name])).all() for name in tables}

    return run_job


def find_personal_values(rows_by_table):
    return [value for value in PERSONAL_VALUES if value in str(rows_by_table)]


def test_job_erases_personal_data_30_days_after_deletion(deleted_event, run_erasure_job):
    assert find_personal_values(run_erasure_job(ERASURE_TIME)) == []


def test_job_deletes_every_row_that_refers_to_the_event(deleted_event, run_erasure_job):
    rows_by_table = run_erasure_job(ERASURE_TIME)

    assert {name for name, rows in rows_by_table.items() if rows} == {"events", "devices"}


def test_job_keeps_personal_data_until_30_days_have_passed(deleted_event, run_erasure_job):
    assert find_personal_values(run_erasure_job("2027-02-07T11:59:59Z")) == PERSONAL_VALUES


def test_job_keeps_an_event_that_is_not_deleted(event, run_erasure_job):
    assert find_personal_values(run_erasure_job("2030-01-01T00:00Z")) == PERSONAL_VALUES


def test_job_keeps_the_responses_of_other_events(client, deleted_event, run_erasure_job):
    other_event = create_event(client)
    create_response(client, other_event)

    run_erasure_job(ERASURE_TIME)

    assert client.get(other_event.path).json()["responseCount"] == 1


def test_get_event_returns_410_after_erasure(client, deleted_event, run_erasure_job):
    run_erasure_job(ERASURE_TIME)

    assert client.get(deleted_event.path).status_code == 410


def test_starting_the_server_runs_the_job(settings, clock, deleted_event, session_factory):
    clock.set_time(ERASURE_TIME)
    clock_reads = Semaphore(0)

    def read_clock():
        clock_reads.release()
        return clock()

    with TestClient(create_app(settings, read_clock)):
        # Both jobs read the clock when they start, and shutdown waits for a started job.
        clock_reads.acquire(timeout=10)
        clock_reads.acquire(timeout=10)

    with session_factory() as session:
        assert session.scalar(select(Event.title)) == ""
