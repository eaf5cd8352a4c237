from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from supperday.main import create_app
from supperday.models import Device
from supperday.tokens import hash_token
from tests.factories import build_headers, generate_token
from tests.notifications.factories import DEVICE_BODY, put_device, register_device, update_device


@pytest.fixture
def gateway_settings(settings):
    return settings.model_copy(update={"push_gateway": "dev.fake_push_gateway:FakePushGateway"})


@pytest.mark.parametrize(("push_token", "expected"), [("push-token", True), (None, False)])
def test_put_device_enables_push_only_with_a_push_token(gateway_settings, push_token, expected):
    with TestClient(create_app(gateway_settings)) as client:
        assert put_device(client, pushToken=push_token).json() == {"pushEnabled": expected}


def test_put_device_disables_push_when_settings_name_no_gateway(client):
    assert put_device(client).json() == {"pushEnabled": False}


def test_put_device_disables_push_when_gateway_refuses_the_token(gateway_settings, gateway):
    gateway.failing_tokens.add("push-token")

    with TestClient(create_app(gateway_settings, push_gateway=gateway)) as client:
        assert put_device(client).json() == {"pushEnabled": False}


def test_put_device_stores_nothing_without_a_gateway(settings, session_factory):
    with TestClient(create_app(settings)) as client:
        register_device(client)

    with session_factory() as session:
        assert session.scalar(select(Device)) is None


def test_put_device_gives_gateway_the_hash_of_the_device_id(client, gateway):
    device = register_device(client)

    assert gateway.tokens_by_device_id == {hash_token(device.id): "push-token"}


def test_put_device_unregisters_another_device_with_the_same_push_token(client, gateway):
    register_device(client)

    new_device = register_device(client)

    assert list(gateway.tokens_by_device_id) == [hash_token(new_device.id)]


def test_put_device_without_a_push_token_unregisters_it(client, gateway):
    device = register_device(client)

    update_device(client, device, pushToken=None)

    assert gateway.tokens_by_device_id == {}


@pytest.mark.parametrize("slug", ["aaaaaaaaaa", "", "not a slug\x00"])
def test_put_device_ignores_an_unknown_slug(client, slug):
    assert put_device(client, events=[{"slug": slug}]).status_code == 200


def test_put_device_accepts_200_events_with_repeated_slugs(client, event):
    assert put_device(client, events=[{"slug": event.slug}] * 200).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("tz", "Etc/Unknown"),
        ("reminderTime", "24:00"),
        ("reminderOn", "yes"),
        ("pushToken", ""),
        ("pushToken", "a\x00"),
        ("pushToken", "a" * 1025),
        ("events", [{"slug": "aaaaaaaaaa"}] * 201),
        ("events", [{"slug": "aaaaaaaaaa", "role": "viewer"}]),
    ],
)
def test_put_device_returns_422_for_an_invalid_field(client, field, value):
    reply = put_device(client, **{field: value})

    assert (reply.status_code, list(reply.json()["fieldErrors"])) == (422, [field])


def test_put_device_does_not_quote_an_invalid_push_token(client):
    assert "secret" not in put_device(client, pushToken="secret token").json()["detail"]


def test_concurrent_first_registrations_all_succeed(client, event):
    headers = build_headers(generate_token())
    bodies = [DEVICE_BODY | {"events": [{"slug": event.slug}]}] * 10

    with ThreadPoolExecutor(len(bodies)) as executor:
        replies = executor.map(
            lambda body: client.put("/devices/me", json=body, headers=headers), bodies
        )

    assert {reply.status_code for reply in replies} == {200}


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_device_request_returns_403_without_a_token(client, method):
    assert client.request(method, "/devices/me", json=DEVICE_BODY).status_code == 403


def test_delete_device_unregisters_only_that_device(client, gateway):
    device = register_device(client)
    register_device(client, pushToken="other-token")

    client.delete("/devices/me", headers=device.headers)

    assert list(gateway.tokens_by_device_id.values()) == ["other-token"]


def test_delete_device_returns_204_for_an_unknown_device(client):
    assert client.delete("/devices/me", headers=build_headers(generate_token())).status_code == 204


def test_delete_device_returns_204_when_gateway_fails(client, gateway):
    device = register_device(client)
    gateway.failing_tokens.add("push-token")

    assert client.delete("/devices/me", headers=device.headers).status_code == 204
