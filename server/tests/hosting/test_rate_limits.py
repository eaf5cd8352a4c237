import httpx2
import pytest
from fastapi.testclient import TestClient

from supperday.config import Settings
from supperday.main import create_app
from tests.factories import (
    EVENT_BODY,
    build_headers,
    create_event,
    create_option,
    create_response,
    generate_token,
)
from tests.servers import run_server_thread


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, max_writes_per_minute=1)


def post_event(client):
    return client.post("/events", json=EVENT_BODY, headers=build_headers(generate_token()))


def test_write_over_the_limit_returns_429_with_retry_after(client):
    post_event(client)

    reply = post_event(client)

    assert (reply.status_code, reply.json()["code"]) == (429, "rate_limited")
    assert 1 < int(reply.headers["Retry-After"]) <= 60


def test_form_post_over_the_limit_returns_a_429_page(client):
    reply = client.post(f"/e/{create_event(client).slug}/response", data={"name": "Sam"})

    assert (reply.status_code, reply.headers["Content-Type"]) == (429, "text/html; charset=utf-8")


def test_write_over_the_limit_changes_nothing(client):
    event = create_event(client)

    client.patch(event.path, json={"title": "Changed"}, headers=event.headers)

    assert client.get(event.path).json()["title"] == "Team dinner"


def test_write_over_the_limit_succeeds_when_limits_are_off(settings, clock):
    settings.rate_limit_enabled = False

    with TestClient(create_app(settings, clock)) as client:
        post_event(client)

        assert post_event(client).status_code == 201


def test_new_events_have_an_hourly_limit_of_their_own(database_url, clock):
    settings = Settings(database_url=database_url, max_new_events_per_hour=1)

    with TestClient(create_app(settings, clock)) as client:
        create_response(client, create_event(client))
        reply = post_event(client)

    assert 60 < int(reply.headers["Retry-After"]) <= 3600


def test_default_limits_let_100_people_answer_and_vote_from_one_address(database_url, clock):
    with TestClient(create_app(Settings(database_url=database_url), clock)) as client:
        event = create_event(client)
        option_ids = [create_option(client, event, event, label) for label in "ABC"]
        for _ in range(100):
            response = create_response(client, event)
            for option_id in option_ids:
                client.post(f"/menu/{option_id}/vote", headers=response.headers)
        options = client.get(f"{event.path}/menu").json()["options"]

    assert [option["voteCount"] for option in options] == [100, 100, 100]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_writes_count_per_ipv4_address_or_ipv6_network(
    app, first_host, second_host, expected_status
):
    post_event(TestClient(app, client=(first_host, 50000)))

    assert post_event(TestClient(app, client=(second_host, 50000))).status_code == expected_status


@pytest.mark.parametrize(
    ("proxy_host", "expected_status"), [("127.0.0.1", 201), ("192.0.2.9", 429)]
)
def test_forwarded_address_counts_only_from_the_configured_proxy(
    app, monkeypatch, proxy_host, expected_status
):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", proxy_host)

    with run_server_thread(app) as url, httpx2.Client(base_url=url) as client:
        post_event(client)
        client.headers["X-Forwarded-For"] = "192.0.2.1"

        assert post_event(client).status_code == expected_status
