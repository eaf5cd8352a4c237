from tests.contract.errors import get_error
from tests.factories import (
    create_event,
    create_option,
    create_response,
    delete_response,
    post_vote,
    read_menu,
    read_results,
    set_vote,
)


def test_leave_removes_only_own_response(client):
    event = create_event(client)
    leaving, staying = create_response(client, event), create_response(client, event)

    reply = delete_response(client, leaving)

    assert reply.status_code == 204
    assert [row["id"] for row in read_results(client, event)["responses"]] == [staying.id]


def test_leave_removes_only_own_votes(client):
    event = create_event(client)
    leaving, staying = create_response(client, event), create_response(client, event)
    option_id = create_option(client, event, event)
    set_vote(client, option_id, leaving)
    set_vote(client, option_id, staying)

    delete_response(client, leaving)

    assert read_menu(client, event)["options"][0]["voteCount"] == 1


def test_leave_keeps_own_menu_options_without_author(client):
    event = create_event(client)
    response = create_response(client, event)
    option_id = create_option(client, event, response, "Sushi")

    delete_response(client, response)

    assert read_menu(client, event)["options"] == [
        {"id": option_id, "label": "Sushi", "addedBy": None, "voteCount": 0}
    ]


def test_second_leave_returns_404(client):
    response = create_response(client, create_event(client))
    delete_response(client, response).raise_for_status()

    assert get_error(delete_response(client, response)) == (404, "response_not_found")


def test_vote_returns_403_after_leave(client):
    event = create_event(client)
    response = create_response(client, event)
    option_id = create_option(client, event, response)
    delete_response(client, response).raise_for_status()

    assert get_error(post_vote(client, option_id, response)) == (403, "invalid_token")
