import logging

import httpx2
import pytest
from sqlalchemy import text

from dev.fake_push_gateway import FakePushGateway
from supperday.main import create_app
from supperday.tokens import hash_token
from tests.factories import (
    EVENT_BODY,
    build_headers,
    confirm_event,
    create_event,
    create_response,
    generate_token,
)
from tests.notifications.factories import register_device
from tests.servers import run_server_thread


@pytest.fixture(autouse=True)
def capture_access_log(caplog):
    caplog.set_level(logging.INFO)


def find_logged_values(caplog, *values):
    return [value for value in values if value in caplog.text]


def test_requests_log_no_token_or_name(app, caplog):
    device_id = generate_token()

    with run_server_thread(app) as url, httpx2.Client(base_url=url) as client:
        event = create_event(client)
        response = create_response(client, event, deviceId=device_id)

    assert f"PUT {event.path}/responses" in caplog.text
    assert find_logged_values(caplog, event.token, response.token, device_id, "Maya", "Sam") == []


def test_database_error_logs_no_token_or_name(app, session_factory, caplog):
    token = generate_token()
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE events RENAME COLUMN title TO renamed_title"))

    with run_server_thread(app) as url:
        httpx2.post(f"{url}/events", json=EVENT_BODY, headers=build_headers(token))

    assert "Exception in ASGI application" in caplog.text
    assert find_logged_values(caplog, token, hash_token(token), "Maya") == []


def test_gateway_error_logs_no_push_token(settings, clock, caplog):
    gateway = FakePushGateway()
    app = create_app(settings, clock, gateway)

    with run_server_thread(app) as url, httpx2.Client(base_url=url) as client:
        event = create_event(client)
        register_device(client, event)
        gateway.failing_tokens.add("push-token")
        confirm_event(client, event)

    assert "PushGateway.send raised ConnectionError" in caplog.text
    assert "push-token" not in caplog.text
