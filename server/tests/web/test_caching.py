import pytest

from supperday.web.assets import get_asset_path
from tests.factories import create_event, create_response
from tests.web.pages import extract_text, get_page


def test_page_is_kept_out_of_shared_caches(browser, event):
    assert get_page(browser, event).headers["cache-control"] == "private, no-cache"


def test_unchanged_page_returns_304(browser, event):
    etag = get_page(browser, event).headers["etag"]

    assert get_page(browser, event, headers={"If-None-Match": etag}).status_code == 304


def test_head_gives_the_revision_and_todays_date(browser, event):
    assert browser.head(f"/e/{event.slug}").headers["x-event-version"] == "1/2027-01-08"


def test_write_replaces_the_cached_page(client, browser, event):
    etag = get_page(browser, event).headers["etag"]

    create_response(client, event, name="Priya")

    assert "Priya" in extract_text(get_page(browser, event, headers={"If-None-Match": etag}))


def test_new_day_replaces_the_cached_page(browser, clock, event):
    get_page(browser, event)

    clock.set_time("2027-06-11T12:00:00Z")

    assert "Thu 10 Jun 19:00 · Passed" in extract_text(get_page(browser, event))


def test_page_is_uncompressed_for_a_client_without_gzip(browser, event):
    get_page(browser, event)

    reply = get_page(browser, event, headers={"Accept-Encoding": "identity"})

    assert "content-encoding" not in reply.headers
    assert "Team dinner" in extract_text(reply)


@pytest.mark.parametrize(("response_count", "is_inline"), [(10, True), (11, False)])
def test_grid_is_inline_up_to_200_cells(client, browser, response_count, is_inline):
    event = create_event(client, endDate="2027-06-29")
    for _ in range(response_count):
        create_response(client, event)

    assert ("<table" in get_page(browser, event).text) is is_inline


@pytest.mark.parametrize("encoding", ["br", "gzip"])
def test_script_is_compressed_and_immutable(browser, encoding):
    reply = browser.get(get_asset_path("web/main.ts"), headers={"Accept-Encoding": encoding})

    assert reply.headers["content-encoding"] == encoding
    assert "javascript" in reply.headers["content-type"]
    assert reply.headers["cache-control"] == "public, max-age=31536000, immutable"
