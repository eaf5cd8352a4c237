import pytest

from tests.factories import confirm_event, create_event
from tests.web.pages import extract_link_query, extract_open_graph, get_page

PLACE = "Fish & Chips, 12 Quay St #2"


@pytest.fixture
def confirmed_page(client, browser):
    event = create_event(client, place=PLACE)
    confirm_event(client, event)
    return get_page(browser, event)


def test_google_calendar_link_has_two_hours_and_the_place(confirmed_page):
    query = extract_link_query(confirmed_page, "calendar.google.com")

    assert (query["dates"], query["location"]) == ("20270610T170000Z/20270610T190000Z", PLACE)


def test_outlook_link_has_two_hours_and_the_place(confirmed_page):
    query = extract_link_query(confirmed_page, "outlook.live.com")

    assert (query["startdt"], query["enddt"]) == ("2027-06-10T17:00:00Z", "2027-06-10T19:00:00Z")
    assert query["location"] == PLACE


def test_directions_link_searches_for_the_place(confirmed_page):
    assert extract_link_query(confirmed_page, "www.google.com")["query"] == PLACE


def test_preview_has_the_title_place_and_dates(browser, event):
    preview = extract_open_graph(get_page(browser, event))

    assert preview["title"] == "Team dinner"
    assert preview["description"] == "Harbour Grill · Thu 10 – Sat 12 Jun, 19:00 Berlin time"


def test_preview_names_the_confirmed_date(confirmed_page):
    assert "Confirmed for Thu 10 Jun, 19:00" in extract_open_graph(confirmed_page)["description"]


def test_preview_image_is_the_cover_as_png(client, browser):
    image_url = extract_open_graph(get_page(browser, create_event(client, coverId="ramen")))[
        "image"
    ]

    assert image_url.startswith("https://supperday.example/static/ramen-")
    assert browser.get(image_url).headers["content-type"] == "image/png"


def test_viewers_app_link_has_no_token(browser, event):
    assert f'href="supperday://e/{event.slug}"' in get_page(browser, event).text
