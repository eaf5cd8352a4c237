from supperday.tokens import is_token
from tests.factories import create_response, generate_token
from tests.web.pages import get_page, post_form, set_token_cookie


def test_first_visit_sets_a_protected_cookie_for_400_days(browser, event):
    _value, *attributes = get_page(browser, event).headers["set-cookie"].split("; ")

    expected = {"HttpOnly", "Max-Age=34560000", f"Path=/e/{event.slug}", "SameSite=lax", "Secure"}
    assert set(attributes) == expected


def test_each_browser_gets_its_own_token(client, browser, event):
    cookies = {get_page(caller, event).headers["set-cookie"] for caller in (client, browser)}

    assert len(cookies) == 2


def test_later_visit_renews_the_same_token(browser, event, own_response):
    assert get_page(browser, event).cookies["edit_token"] == own_response.token


def test_malformed_token_is_replaced(browser, event):
    set_token_cookie(browser, event, "malformed")

    assert is_token(get_page(browser, event).cookies["edit_token"])


def test_refresh_by_the_script_sets_no_cookie(browser, event, own_response):
    reply = get_page(browser, event, headers={"X-Requested-With": "fetch"})

    assert "set-cookie" not in reply.headers


def test_private_link_sets_its_token(client, browser, event):
    token = create_response(client, event).token

    assert post_form(browser, event, "/identity", {"token": token}).cookies["edit_token"] == token


def test_unconfirmed_private_link_replaces_no_participant(client, browser, event, own_response):
    token = create_response(client, event, name="Ana").token

    reply = post_form(browser, event, "/identity", {"token": token})

    assert "Continue as Ana?" in reply.text
    assert "set-cookie" not in reply.headers


def test_private_link_with_an_unknown_token_returns_403(browser, event):
    assert post_form(browser, event, "/identity", {"token": generate_token()}).status_code == 403


def test_private_link_with_the_organizer_token_returns_403(browser, event):
    assert post_form(browser, event, "/identity", {"token": event.token}).status_code == 403
