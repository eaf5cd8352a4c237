from dataclasses import dataclass

from tests.factories import build_headers, generate_token

DEVICE_BODY = {"pushToken": "push-token", "tz": "Europe/Berlin"}


@dataclass
class RegisteredDevice:
    id: str
    headers: dict
    body: dict


def put_device(client, **overrides):
    """Register a new device ID, and return the reply."""
    headers = build_headers(generate_token())
    return client.put("/devices/me", json=DEVICE_BODY | overrides, headers=headers)


def register_device(client, *opened_events, role="participant", has_answered=False, **overrides):
    device_id = generate_token()
    events = [
        {"slug": event.slug, "role": role, "hasAnswered": has_answered} for event in opened_events
    ]
    body = DEVICE_BODY | {"events": events} | overrides
    device = RegisteredDevice(device_id, build_headers(device_id), body)
    update_device(client, device)
    return device


def update_device(client, device, **changes):
    client.put("/devices/me", json=device.body | changes, headers=device.headers).raise_for_status()
