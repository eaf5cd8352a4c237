import pytest

from tests.contract.errors import get_error
from tests.factories import (
    create_event,
    create_response,
    delete_response,
    generate_token,
    put_response,
    read_event,
)


def create_responses(client, event, response_count):
    return [create_response(client, event) for _ in range(response_count)]


@pytest.mark.parametrize(("response_count", "expected_is_full"), [(99, False), (100, True)])
def test_event_is_full_at_100_responses(client, response_count, expected_is_full):
    event = create_event(client)

    create_responses(client, event, response_count)

    assert read_event(client, event)["isFull"] is expected_is_full


def test_put_response_returns_409_when_event_is_full(client):
    event = create_event(client)
    create_responses(client, event, 100)

    reply = put_response(client, event, generate_token())

    assert get_error(reply) == (409, "event_full")
    assert reply.json()["userMessage"] == "This event is full"


def test_put_response_edits_existing_response_when_event_is_full(client):
    event = create_event(client)
    responses = create_responses(client, event, 100)

    assert put_response(client, event, responses[0].token, name="Jo").json()["name"] == "Jo"


def test_leave_frees_capacity_of_full_event(client):
    event = create_event(client)
    responses = create_responses(client, event, 100)

    delete_response(client, responses[0])

    assert put_response(client, event, generate_token()).status_code == 200
