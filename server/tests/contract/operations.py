"""A valid request for each operation of the OpenAPI document, for rules that span routes."""

from dataclasses import dataclass

from supperday.main import create_api
from tests.factories import (
    ATTENDANCE_BODY,
    EVENT_BODY,
    RESPONSE_BODY,
    CreatedEvent,
    CreatedResponse,
    build_headers,
    create_event,
    create_option,
    create_response,
    generate_token,
)

OPENAPI_DOCUMENT = create_api().openapi()
ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
JSON_HEADERS = {"Content-Type": "application/json"}
VALID_BODIES = {
    "createEvent": EVENT_BODY,
    "updateEvent": {"title": "Summer dinner"},
    "saveResponse": RESPONSE_BODY,
    "addMenuOption": {"label": "Ramen"},
    "setVote": {"hasVoted": True},
    "saveAttendance": ATTENDANCE_BODY,
    "registerDevice": {"pushToken": "0f" * 32, "tz": "Europe/Berlin"},
}

# The operations whose path identifies an event, or one of its records.
EVENT_OPERATIONS = [name for name, (_, path) in ROUTES.items() if "{" in path]
WRITE_OPERATIONS = [name for name in EVENT_OPERATIONS if ROUTES[name][0] != "GET"]
PUBLIC_OPERATIONS = ["getEvent", "getResults", "getMenu", "getCalendarFile"]
ORGANIZER_OPERATIONS = ["updateEvent", "deleteEvent", "getBookingSummary"]


@dataclass
class Scenario:
    """An open event with one participant, who has added one menu option."""

    event: CreatedEvent
    participant: CreatedResponse
    option_id: str
    device_id: str


def create_scenario(client):
    device_id = generate_token()
    event = create_event(client)
    participant = create_response(client, event, deviceId=device_id)
    return Scenario(event, participant, create_option(client, event, participant), device_id)


def build_url(operation, identifier):
    _, path = ROUTES[operation]
    return path.format(slug=identifier, id=identifier)


def call_operation(client, scenario, operation, **overrides):
    """Send the operation's valid request. `overrides` replace arguments of `client.request`."""
    method, _ = ROUTES[operation]
    arguments = {
        "url": build_url(operation, _get_path_identifier(scenario, operation)),
        "headers": build_headers(_get_token(scenario, operation)) | JSON_HEADERS,
        "json": VALID_BODIES.get(operation),
    }
    return client.request(method, **arguments | overrides)


def _get_path_identifier(scenario, operation):
    _, path = ROUTES[operation]
    if path.startswith("/responses/"):
        return scenario.participant.id
    return scenario.option_id if path.startswith("/menu/") else scenario.event.slug


def _get_token(scenario, operation):
    _, path = ROUTES[operation]
    if path == "/devices/me":
        return scenario.device_id
    if operation == "createEvent":
        return generate_token()
    return scenario.event.token if operation in ORGANIZER_OPERATIONS else scenario.participant.token
