import pytest

from tests.factories import (
    confirm_event,
    create_event,
    create_option,
    create_response,
    read_attendance,
    read_menu,
    read_results,
    save_attendance,
)
from tests.web.pages import ANSWER_FORM, extract_text, get_page, post_form


def test_double_submit_stores_one_response(client, browser, event):
    cookie = f"edit_token={get_page(browser, event).cookies['edit_token']}"

    for _ in range(2):
        post_form(browser, event, "/response", ANSWER_FORM, headers={"Cookie": cookie})

    assert len(read_results(client, event)["responses"]) == 1


def test_submit_without_a_cookie_is_stored(client, browser, event):
    post_form(browser, event, "/response", ANSWER_FORM)

    assert read_results(client, event)["responses"][0]["answers"] == {"2027-06-10": "yes"}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": " "}, "Enter your name"),
        ({"name": "🍣" * 31}, "Up to 30 characters"),
        ({"2027-06-10": ""}, "Answer at least one date"),
        ({"2027-06-10": "perhaps"}, "This doesn’t look right"),
        ({"2027-02-31": "yes"}, "This doesn’t look right"),
        ({"guestCount": "6"}, "This doesn’t look right"),
        ({"dietaryNeeds": "paleo"}, "This doesn’t look right"),
        ({"note": "x" * 141}, "Up to 140 characters"),
    ],
)
def test_invalid_field_is_refused_with_an_inline_error(client, browser, event, fields, expected):
    reply = post_form(browser, event, "/response", ANSWER_FORM | fields)

    assert reply.status_code == 422
    assert expected in extract_text(reply)
    assert read_results(client, event)["responses"] == []


def test_saving_dietary_needs_keeps_the_rsvp(client, browser, event, own_response):
    confirm_event(client, event)
    save_attendance(client, own_response, isAttending=False)

    post_form(browser, event, "/attendance", {"dietaryNeeds": ["vegan", "halal"]})

    attendance = read_attendance(client, own_response)
    assert (attendance["dietaryNeeds"], attendance["isAttending"]) == (["vegan", "halal"], False)


def test_rsvp_for_an_open_event_returns_409(browser, event, own_response):
    assert post_form(browser, event, "/rsvp", {"isAttending": "true"}).status_code == 409


def test_retried_leave_succeeds(browser, event, own_response):
    post_form(browser, event, "/leave")

    assert post_form(browser, event, "/leave").status_code == 303


def test_viewer_cannot_vote(client, browser, event):
    option_id = create_option(client, event, event)

    reply = post_form(browser, event, f"/menu/{option_id}/vote", {"hasVoted": "true"})

    assert reply.status_code == 403


def test_vote_for_another_events_option_returns_404(client, browser, event, own_response):
    other_event = create_event(client)
    option_id = create_option(client, other_event, other_event)

    reply = post_form(browser, event, f"/menu/{option_id}/vote", {"hasVoted": "true"})

    assert reply.status_code == 404


def test_participant_cannot_delete_anothers_option(client, browser, event, own_response):
    option_id = create_option(client, event, create_response(client, event))

    reply = post_form(browser, event, f"/menu/{option_id}/delete")

    assert reply.status_code == 403
    assert len(read_menu(client, event)["options"]) == 1


def test_full_menu_keeps_the_typed_dish(client, browser, event, own_response):
    for index in range(20):
        create_option(client, event, event, f"Dish {index}")

    reply = post_form(browser, event, "/menu", {"label": "Ramen"})

    assert "The menu is full" in extract_text(reply)
    assert 'value="Ramen"' in reply.text


def test_oversized_form_returns_413_page(browser, event):
    reply = post_form(browser, event, "/response", {"note": "x" * 70_000})

    assert reply.status_code == 413
    assert "That’s too much to send" in extract_text(reply)
