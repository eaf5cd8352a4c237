import pytest

from tests.factories import (
    confirm_event,
    create_event,
    create_option,
    create_response,
    read_results,
    save_attendance,
)
from tests.web.pages import ANSWER_FORM, get_page, post_form, set_token_cookie

READ_SUBPATHS = ["", "/fragments/grid", "/fragments/menu", "/dates/2027-06-10", "/leave"]
NOTE = "I need a step-free entrance"


@pytest.mark.parametrize("is_confirmed", [False, True])
@pytest.mark.parametrize("subpath", READ_SUBPATHS)
def test_anothers_note_and_needs_change_nothing_on_a_page(
    client, browser, event, own_response, subpath, is_confirmed
):
    author = create_response(client, event, name="Ana")
    if is_confirmed:
        confirm_event(client, event)

    def read_pages():
        """Return what a viewer and a participant see, without the event's revision."""
        revision = f'data-revision="{read_results(client, event)["revision"]}"'
        replies = [get_page(caller, event, subpath) for caller in (client, browser)]
        return [reply.raise_for_status().text.replace(revision, "") for reply in replies]

    pages_before = read_pages()

    save_attendance(client, author, dietaryNeeds=["kosher"], note=NOTE)

    assert read_pages() == pages_before


def test_cached_page_with_a_note_reaches_only_its_author(client, browser, event, own_response):
    other_token = create_response(client, event).token
    save_attendance(client, own_response, note=NOTE)
    assert NOTE in get_page(browser, event).text

    set_token_cookie(browser, event, other_token)

    assert NOTE not in get_page(browser, event).text
    assert NOTE not in get_page(client, event).text


@pytest.mark.parametrize("subpath", READ_SUBPATHS)
def test_page_holds_no_edit_token(browser, event, own_response, subpath):
    assert own_response.token not in get_page(browser, event, subpath).raise_for_status().text


def test_private_link_is_never_stored(browser, event, own_response):
    reply = post_form(browser, event, "/private-link")

    assert own_response.token in reply.text
    assert reply.headers["cache-control"] == "no-store"


def test_viewer_gets_no_private_link(browser, event):
    assert post_form(browser, event, "/private-link").status_code == 403


@pytest.mark.parametrize("subpath", READ_SUBPATHS)
def test_markup_in_users_text_is_escaped(client, browser, subpath):
    markup = "'\"><img src=x>"
    event = create_event(client, title=markup, place=markup, organizerName=markup)
    create_option(client, event, create_response(client, event, name=markup), markup)

    page_html = get_page(browser, event, subpath).text

    assert "&lt;img src=x&gt;" in page_html
    assert "<img src=x>" not in page_html


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("https://supperday.example", 303),
        ("https://other.example", 403),
        ("https://other.supperday.example", 403),
        ("null", 403),
    ],
)
def test_form_is_accepted_only_from_its_own_origin(browser, event, origin, expected_status):
    reply = post_form(browser, event, "/response", ANSWER_FORM, headers={"Origin": origin})

    assert reply.status_code == expected_status


@pytest.mark.parametrize("path", ["/", "/e/{slug}", "/e/unknown"])
def test_page_has_the_security_headers(browser, event, path):
    headers = browser.get(path.format(slug=event.slug)).headers

    assert headers["content-security-policy"].startswith("default-src 'none'; script-src 'self';")
    assert "unsafe" not in headers["content-security-policy"]
    assert headers["referrer-policy"] == "same-origin"
    assert headers["x-robots-tag"] == "noindex"
