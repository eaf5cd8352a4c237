import re

import pytest

from tests.factories import confirm_event, create_option, create_response, set_vote
from tests.web.pages import extract_text, get_page, post_form, set_token_cookie


def extract_pressed_buttons(reply):
    return re.findall(r'aria-pressed="true">([^<]*)</button>', reply.text)


@pytest.mark.parametrize(
    ("answers", "expected"),
    [
        ({"2027-06-10": "yes"}, ["I’m coming"]),
        ({"2027-06-10": "no"}, ["I can’t make it"]),
        ({"2027-06-10": "maybe"}, []),
        ({"2027-06-11": "yes"}, []),
    ],
)
def test_pressed_button_follows_the_confirmed_dates_answer(
    client, browser, event, answers, expected
):
    set_token_cookie(browser, event, create_response(client, event, answers=answers).token)
    confirm_event(client, event)

    assert extract_pressed_buttons(get_page(browser, event)) == expected


def test_declining_a_blank_date_presses_the_button(client, browser, event, own_response):
    confirm_event(client, event, "2027-06-11")

    post_form(browser, event, "/rsvp", {"isAttending": "false"})

    assert extract_pressed_buttons(get_page(browser, event)) == ["I can’t make it"]


@pytest.mark.parametrize(
    ("voted_labels", "expected"),
    [
        ([], "No votes yet"),
        (["Pizza"], "Pizza leads with 1 vote"),
        (["Sushi", "Pizza"], "2 dishes tie with 1 vote"),
    ],
)
def test_menu_summary_names_only_a_sole_leader(
    client, browser, event, own_response, voted_labels, expected
):
    for label in ("Sushi", "Pizza", "Curry"):
        option_id = create_option(client, event, event, label)
        set_vote(client, option_id, own_response, has_voted=label in voted_labels)
    confirm_event(client, event)

    assert f"Menu {expected}" in extract_text(get_page(browser, event))


def test_menu_summary_says_when_there_are_no_dishes(client, browser, event):
    confirm_event(client, event)

    assert "Menu No dishes yet" in extract_text(get_page(browser, event))


@pytest.mark.parametrize("text", ["Are you coming", "Add to calendar"])
@pytest.mark.parametrize(
    ("now", "is_shown"), [("2027-06-10T21:59:59Z", True), ("2027-06-10T22:00:00Z", False)]
)
def test_ticket_actions_end_with_the_confirmed_day(
    client, browser, clock, event, own_response, text, now, is_shown
):
    confirm_event(client, event)
    clock.set_time(now)

    assert (text in extract_text(get_page(browser, event))) is is_shown
