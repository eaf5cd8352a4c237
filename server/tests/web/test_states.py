import pytest
from sqlalchemy import text

from tests.factories import (
    confirm_event,
    create_event,
    create_option,
    create_response,
    update_event,
)
from tests.web.pages import ANSWER_FORM, extract_text, get_page, post_form


@pytest.fixture
def full_event(client, event):
    for _ in range(100):
        create_response(client, event)
    return event


def test_home_page_says_what_supperday_is(browser):
    assert "Find the evening that suits everyone" in extract_text(browser.get("/"))


@pytest.mark.parametrize("slug", ["0123456789", "short", "%F0%9F%8D%A3", "%00"])
def test_unknown_slug_returns_404_page(browser, slug):
    reply = browser.get(f"/e/{slug}")

    assert reply.status_code == 404
    assert "Event not found" in extract_text(reply)


@pytest.mark.parametrize("path", ["/e", "/e/", "/about", "/events"])
def test_unmatched_path_returns_404_page_to_a_browser(browser, path):
    reply = browser.get(path, headers={"Accept": "text/html,*/*;q=0.8"})

    assert reply.status_code == 404
    assert "Page not found" in extract_text(reply)


def test_unmatched_path_returns_json_to_other_clients(client):
    assert client.get("/about").json() == {"detail": "Not Found"}


def test_api_refusal_stays_json_for_a_browser(browser):
    reply = browser.get("/events/0123456789", headers={"Accept": "text/html"})

    assert reply.json()["code"] == "event_not_found"


@pytest.mark.parametrize(
    ("method", "subpath"),
    [("GET", ""), ("GET", "/fragments/menu"), ("POST", "/response"), ("POST", "/leave")],
)
def test_deleted_event_returns_410_page(client, browser, event, method, subpath):
    client.delete(event.path, headers=event.headers)

    reply = browser.request(method, f"/e/{event.slug}{subpath}")

    assert reply.status_code == 410
    assert "This event was removed" in extract_text(reply)


def test_full_event_shows_a_notice_instead_of_the_form(browser, full_event):
    page_text = extract_text(get_page(browser, full_event))

    assert "This event is full" in page_text
    assert "Submit" not in page_text


def test_answering_a_full_event_returns_409(browser, full_event):
    assert post_form(browser, full_event, "/response", ANSWER_FORM).status_code == 409


def test_past_event_is_read_only(client, browser, clock, event, own_response):
    create_option(client, event, own_response)
    clock.set_time("2027-06-13T12:00:00Z")

    reply = get_page(browser, event)

    assert "This event’s dates have passed" in extract_text(reply)
    assert "Submit" not in extract_text(reply)
    assert "/vote" not in reply.text


def test_latecomer_is_told_to_contact_the_organizer(client, browser, event):
    confirm_event(client, event)

    assert "If you’d like to come, let Maya know" in extract_text(get_page(browser, event))


def test_only_no_answers_recommend_no_date(client, browser, event):
    create_response(client, event, answers={"2027-06-10": "no"})

    assert "No date works yet" in extract_text(get_page(browser, event))


def test_banner_waits_for_answers_when_all_were_dropped(client, browser, event):
    create_response(client, event)
    update_event(client, event, startDate="2027-06-11")

    assert "Waiting for answers" in extract_text(get_page(browser, event))


def test_returning_guest_is_told_that_they_have_answered(browser, event, own_response):
    assert "You’ve answered as Sam" in extract_text(get_page(browser, event))


def test_guest_whose_answers_were_all_dropped_is_told_why(client, browser, event, own_response):
    update_event(client, event, startDate="2027-06-11")

    page_text = extract_text(get_page(browser, event))

    assert "The organiser changed the dates" in page_text
    assert "You’ve answered" not in page_text


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-06-01T12:00:00Z", "Reply by Tue 1 Jun"),
        ("2027-06-02T12:00:00Z", "Replies were due Tue 1 Jun"),
    ],
)
def test_page_shows_the_reply_by_date(client, browser, clock, now, expected):
    event = create_event(client, replyByDate="2027-06-01")
    clock.set_time(now)

    assert expected in extract_text(get_page(browser, event))


@pytest.mark.parametrize("date_key", ["2027-06-13", "tomorrow"])
def test_date_outside_the_range_returns_404_page(browser, event, date_key):
    reply = get_page(browser, event, f"/dates/{date_key}")

    assert reply.status_code == 404
    assert "That date isn’t part of this event" in extract_text(reply)


@pytest.mark.parametrize("suffix", [".", ").", "”", "’", "…", "*", "/", "/response"])
def test_link_with_a_suffix_redirects_to_the_event(browser, event, suffix):
    assert get_page(browser, event, suffix).headers["location"] == f"/e/{event.slug}"


def test_link_in_capitals_redirects_to_lower_case(browser):
    assert browser.get("/e/K3M9X2P7QA").headers["location"] == "/e/k3m9x2p7qa"


def test_database_error_returns_500_page(browser, event, session_factory):
    with session_factory.begin() as session:
        session.execute(text("DROP TABLE votes"))

    reply = get_page(browser, event)

    assert reply.status_code == 500
    assert "Something went wrong" in extract_text(reply)
