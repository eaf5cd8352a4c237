import pytest

from tests.contract.errors import get_error
from tests.contract.operations import EVENT_OPERATIONS, build_url, call_operation

NOT_FOUND_CODES = {
    "events": "event_not_found",
    "responses": "response_not_found",
    "menu": "menu_option_not_found",
}


@pytest.mark.parametrize("identifier", ["a" * 10, "a" * 24, "%00Ü"])
@pytest.mark.parametrize("operation", EVENT_OPERATIONS)
def test_unknown_identifier_returns_404_before_token_check(client, scenario, operation, identifier):
    url = build_url(operation, identifier)

    reply = call_operation(client, scenario, operation, url=url, headers={})

    assert get_error(reply) == (404, NOT_FOUND_CODES[url.split("/")[1]])


@pytest.mark.parametrize("operation", EVENT_OPERATIONS)
def test_deleted_event_returns_410_before_token_check(client, scenario, operation):
    call_operation(client, scenario, "deleteEvent").raise_for_status()

    reply = call_operation(client, scenario, operation, headers={})

    assert get_error(reply) == (410, "event_removed")
    assert reply.json()["userMessage"] == "This event was removed"


@pytest.mark.parametrize("slug", ["a" * 9, "a" * 10, "a" * 11, "A" * 10])
def test_get_event_says_not_found_for_invalid_slug(client, slug):
    assert client.get(f"/events/{slug}").json()["userMessage"] == "Event not found"
