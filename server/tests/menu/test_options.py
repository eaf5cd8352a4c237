from unittest.mock import ANY

import pytest

from tests.contract.errors import get_error
from tests.factories import (
    create_event,
    create_option,
    create_response,
    delete_option,
    post_option,
    read_menu,
    set_vote,
)


def read_labels(client, event):
    return [option["label"] for option in read_menu(client, event)["options"]]


def fill_menu(client, event):
    return [create_option(client, event, event, f"Dish {index}") for index in range(20)]


def test_menu_holds_no_option_of_another_event(client):
    other_event = create_event(client)
    create_option(client, other_event, other_event)

    assert read_menu(client, create_event(client)) == {"revision": 1, "options": []}


def test_post_option_records_participant_as_author(client):
    event = create_event(client)
    author = create_response(client, event)

    reply = post_option(client, event, author, "Sushi")

    assert reply.status_code == 200
    assert reply.json()["options"] == [
        {"id": ANY, "label": "Sushi", "addedBy": author.id, "voteCount": 0}
    ]


def test_post_option_with_organizer_token_records_no_author(client):
    event = create_event(client)

    assert post_option(client, event, event).json()["options"][0]["addedBy"] is None


@pytest.mark.parametrize("label", ["Crème brûlée", "CRÈME BRÛLÉE", " cre\u0300me  brûlée "])
def test_post_option_adds_nothing_when_label_is_present(client, label):
    event = create_event(client)
    create_option(client, event, event, "Crème brûlée")

    reply = post_option(client, event, create_response(client, event), label)

    assert reply.status_code == 200
    assert read_labels(client, event) == ["Crème brûlée"]


def test_options_keep_insertion_order_after_vote(client):
    event = create_event(client)
    labels = ["Tacos", "Pizza", "Sushi", "Curry", "Ramen"]
    option_ids = [create_option(client, event, event, label) for label in labels]

    set_vote(client, option_ids[-1], create_response(client, event))

    assert read_labels(client, event) == labels


def test_post_option_returns_409_when_menu_has_20_options(client):
    event = create_event(client)
    fill_menu(client, event)

    assert get_error(post_option(client, event, event, "Sushi")) == (409, "menu_full")


def test_retried_post_option_returns_200_when_menu_is_full(client):
    event = create_event(client)
    fill_menu(client, event)

    assert post_option(client, event, event, "Dish 19").status_code == 200


def test_delete_option_frees_capacity_of_full_menu(client):
    event = create_event(client)
    option_ids = fill_menu(client, event)

    delete_option(client, option_ids[0], event)

    assert post_option(client, event, event, "Sushi").status_code == 200


@pytest.mark.parametrize("is_organizer", [True, False], ids=["organizer", "author"])
def test_delete_option_removes_option_that_has_votes(client, is_organizer):
    event = create_event(client)
    author = create_response(client, event)
    option_id = create_option(client, event, author, "Sushi")
    create_option(client, event, author, "Ramen")
    set_vote(client, option_id, author)

    reply = delete_option(client, option_id, event if is_organizer else author)

    assert reply.status_code == 204
    assert read_labels(client, event) == ["Ramen"]


def test_delete_option_without_author_returns_403_for_participant(client):
    event = create_event(client)
    option_id = create_option(client, event, event)

    reply = delete_option(client, option_id, create_response(client, event))

    assert get_error(reply) == (403, "invalid_token")
