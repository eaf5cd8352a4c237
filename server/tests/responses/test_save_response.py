from unittest.mock import ANY

import pytest

from tests.contract.errors import get_error, get_field_errors
from tests.factories import (
    confirm_event,
    create_event,
    create_response,
    delete_response,
    generate_token,
    put_response,
    read_event,
    read_own_response,
    read_results,
    update_event,
)


def test_put_response_stores_only_answered_dates(client):
    answers = {"2027-06-10": "yes", "2027-06-12": "no"}

    reply = put_response(client, create_event(client), generate_token(), answers=answers)

    assert reply.status_code == 200
    assert reply.json() == {"id": ANY, "name": "Sam", "answers": answers, "votedOptionIds": []}


def test_put_response_keys_answer_by_event_date_when_utc_date_differs(client):
    event = create_event(client, tz="America/Los_Angeles", endDate="2027-06-10")

    response = create_response(client, event, answers={"2027-06-10": "yes"})

    assert read_own_response(client, event, response)["answers"] == {"2027-06-10": "yes"}


def test_put_response_with_same_token_replaces_response(client):
    event = create_event(client)
    response = create_response(client, event, answers={"2027-06-10": "yes"})

    put_response(client, event, response.token, name="Jo", answers={"2027-06-11": "no"})

    assert read_results(client, event)["responses"] == [
        {"id": response.id, "name": "Jo", "displayName": "Jo", "answers": {"2027-06-11": "no"}}
    ]


def test_retried_first_submission_stores_one_response(client):
    event = create_event(client)
    response = create_response(client, event)

    assert put_response(client, event, response.token).json()["id"] == response.id
    assert read_event(client, event)["responseCount"] == 1


def test_put_response_with_token_of_another_event_creates_separate_response(client):
    response = create_response(client, create_event(client))

    assert put_response(client, create_event(client), response.token).json()["id"] != response.id


def test_put_response_updates_when_token_owns_response_id(client):
    event = create_event(client)
    response = create_response(client, event)

    put_response(client, event, response.token, responseId=response.id, name="Jo")

    assert read_own_response(client, event, response)["name"] == "Jo"


def test_put_response_returns_403_when_token_does_not_own_response_id(client):
    event = create_event(client)
    response = create_response(client, event)

    reply = put_response(client, event, generate_token(), responseId=response.id)

    assert get_error(reply) == (403, "invalid_token")


def test_put_response_returns_403_for_response_id_of_another_event(client):
    response = create_response(client, create_event(client))

    reply = put_response(client, create_event(client), response.token, responseId=response.id)

    assert get_error(reply) == (403, "invalid_token")


def test_put_response_returns_404_for_deleted_response_id(client):
    event = create_event(client)
    response = create_response(client, event)
    delete_response(client, response).raise_for_status()

    reply = put_response(client, event, response.token, responseId=response.id)

    assert get_error(reply) == (404, "response_not_found")


@pytest.mark.parametrize(
    "answers",
    [{}, [], None, {"2027-06-10": "Yes"}, {"2027-06-10": None}, {"10 June": "yes"}],
    ids=str,
)
def test_put_response_returns_422_for_invalid_answers(client, answers):
    reply = put_response(client, create_event(client), generate_token(), answers=answers)

    assert get_field_errors(reply).keys() == {"answers"}


@pytest.mark.parametrize("outside_date", ["2027-06-10", "2027-06-14"])
def test_put_response_returns_409_when_answer_is_outside_moved_range(client, outside_date):
    event = create_event(client)
    update_event(client, event, startDate="2027-06-11", endDate="2027-06-13")
    answers = {"2027-06-11": "yes", outside_date: "yes"}

    reply = put_response(client, event, generate_token(), answers=answers)

    assert get_error(reply) == (409, "dates_changed")


@pytest.mark.parametrize("is_first_submission", [True, False])
def test_put_response_leaves_results_unchanged_when_event_is_confirmed(client, is_first_submission):
    event = create_event(client)
    token = generate_token() if is_first_submission else create_response(client, event).token
    confirm_event(client, event)
    original_results = read_results(client, event)

    reply = put_response(client, event, token, answers={"2027-06-10": "no"})

    assert get_error(reply) == (409, "event_confirmed")
    assert read_results(client, event) == original_results


def test_put_response_returns_200_after_unconfirm(client):
    event = create_event(client)
    confirm_event(client, event)
    update_event(client, event, status="open")

    assert put_response(client, event, generate_token()).status_code == 200


def test_get_own_response_returns_404_when_token_owns_none(client):
    event = create_event(client)
    create_response(client, event)

    reply = client.get(f"{event.path}/responses/me", headers=event.headers)

    assert get_error(reply) == (404, "response_not_found")
