import pytest

from tests.contract.errors import get_error, get_field_errors
from tests.factories import (
    create_event,
    create_option,
    create_response,
    delete_option,
    post_vote,
    put_response,
    read_menu,
    read_own_response,
    set_vote,
)


@pytest.fixture
def event(client):
    return create_event(client)


@pytest.fixture
def voter(client, event):
    return create_response(client, event)


@pytest.fixture
def option_id(client, event):
    return create_option(client, event, event)


def get_vote_counts(menu):
    return [option["voteCount"] for option in menu["options"]]


@pytest.mark.parametrize("body", [None, {}], ids=str)
@pytest.mark.parametrize(("had_voted", "expected_count"), [(False, 1), (True, 0)])
def test_vote_without_has_voted_toggles(client, option_id, voter, body, had_voted, expected_count):
    set_vote(client, option_id, voter, had_voted)

    assert get_vote_counts(post_vote(client, option_id, voter, body).json()) == [expected_count]


@pytest.mark.parametrize("had_voted", [False, True])
@pytest.mark.parametrize(("has_voted", "expected_count"), [(False, 0), (True, 1)])
def test_vote_with_has_voted_is_idempotent(
    client, option_id, voter, had_voted, has_voted, expected_count
):
    set_vote(client, option_id, voter, had_voted)

    assert get_vote_counts(set_vote(client, option_id, voter, has_voted)) == [expected_count]


def test_menu_counts_votes_per_option(client, event, option_id, voter):
    second_option_id = create_option(client, event, event, "Ramen")
    create_option(client, event, event, "Tacos")
    set_vote(client, option_id, voter)
    set_vote(client, second_option_id, voter)
    set_vote(client, second_option_id, create_response(client, event))

    assert get_vote_counts(read_menu(client, event)) == [1, 2, 0]


def test_own_response_lists_only_own_votes(client, event, option_id, voter):
    set_vote(client, option_id, voter)
    set_vote(client, create_option(client, event, event, "Ramen"), create_response(client, event))

    assert read_own_response(client, event, voter)["votedOptionIds"] == [option_id]


def test_edited_response_keeps_its_votes(client, event, option_id, voter):
    set_vote(client, option_id, voter)

    reply = put_response(client, event, voter.token, name="Jo")

    assert reply.json()["votedOptionIds"] == [option_id]


def test_delete_option_removes_its_votes(client, event, option_id, voter):
    set_vote(client, option_id, voter)

    delete_option(client, option_id, event)

    assert read_own_response(client, event, voter)["votedOptionIds"] == []


def test_vote_returns_404_when_option_is_deleted(client, event, option_id, voter):
    delete_option(client, option_id, event).raise_for_status()

    assert get_error(post_vote(client, option_id, voter)) == (404, "menu_option_not_found")


@pytest.mark.parametrize("has_voted", ["true", 1])
def test_vote_returns_422_when_has_voted_is_not_boolean(client, option_id, voter, has_voted):
    reply = post_vote(client, option_id, voter, {"hasVoted": has_voted})

    assert get_field_errors(reply).keys() == {"hasVoted"}
