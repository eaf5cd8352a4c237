import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from supperday.main import create_app
from supperday.models import Event
from tests.contract.operations import WRITE_OPERATIONS, call_operation
from tests.factories import create_event, read_event, read_results

# The first instant of 11 June in Europe/Berlin, at which the event's first date has passed.
LOCAL_MIDNIGHT = "2027-06-10T22:00:00Z"


@pytest.fixture(params=["", "/results", "/menu"])
def path(request, scenario):
    return scenario.event.path + request.param


@pytest.fixture
def restarted_client(settings, clock):
    """A client of a second application on the same database, with an empty render cache."""
    with TestClient(create_app(settings, clock)) as client:
        yield client


@pytest.mark.parametrize("header_template", ["{etag}", '"other", {etag}'])
def test_get_returns_304_when_etag_matches(client, path, header_template):
    etag = client.get(path).headers["ETag"]

    reply = client.get(path, headers={"If-None-Match": header_template.format(etag=etag)})

    assert (reply.status_code, reply.content, reply.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize("operation", sorted({*WRITE_OPERATIONS} - {"deleteEvent"}))
def test_conditional_get_returns_next_revision_after_write(client, scenario, path, operation):
    cached_reply = client.get(path)
    call_operation(client, scenario, operation).raise_for_status()

    reply = client.get(path, headers={"If-None-Match": cached_reply.headers["ETag"]})

    assert reply.json()["revision"] == cached_reply.json()["revision"] + 1


def test_conditional_get_returns_410_after_deletion(client, scenario, path):
    etag = client.get(path).headers["ETag"]
    call_operation(client, scenario, "deleteEvent").raise_for_status()

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 410


@pytest.mark.parametrize(
    ("instant", "expected_status"), [("2027-06-10T21:59:59Z", 304), (LOCAL_MIDNIGHT, 200)]
)
def test_etag_expires_at_midnight_in_event_zone(client, clock, scenario, instant, expected_status):
    path = scenario.event.path
    etag = client.get(path).headers["ETag"]
    clock.set_time(instant)

    assert client.get(path, headers={"If-None-Match": etag}).status_code == expected_status


def test_etag_still_matches_after_restart(client, restarted_client, path):
    etag = client.get(path).headers["ETag"]

    assert restarted_client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_etag_does_not_match_other_content_at_same_revision(
    client, restarted_client, session_factory
):
    event = create_event(client)
    etag = client.get(event.path).headers["ETag"]
    with session_factory.begin() as session:
        session.execute(update(Event).values(title="Restored dinner"))

    reply = restarted_client.get(event.path, headers={"If-None-Match": etag})

    assert reply.json()["title"] == "Restored dinner"


def test_cached_results_expire_when_date_passes(client, clock, scenario):
    assert read_results(client, scenario.event)["recommendedDates"] == ["2027-06-10"]

    clock.set_time("2027-06-11T12:00:00Z")

    assert read_results(client, scenario.event)["recommendedDates"] == []


def test_events_with_equal_revisions_are_cached_separately(client):
    events = [create_event(client, title=title) for title in ("Lunch", "Dinner")]

    assert [read_event(client, event)["title"] for event in events] == ["Lunch", "Dinner"]


def test_get_compresses_only_when_client_accepts_gzip(client, path):
    compressed = client.get(path, headers={"Accept-Encoding": "gzip"})
    uncompressed = client.get(path, headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in uncompressed.headers
    assert compressed.json() == uncompressed.json()


def test_get_requires_revalidation(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-cache"
