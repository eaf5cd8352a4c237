import pytest

from tests.web.pages import ANSWER_FORM, extract_text, post_form


@pytest.fixture
def settings(settings):
    """Allow one write, which creating the event uses."""
    return settings.model_copy(update={"rate_limit_enabled": True, "max_writes_per_minute": 1})


def test_rate_limited_form_returns_429_page_with_retry_after(browser, event):
    reply = post_form(browser, event, "/response", ANSWER_FORM)

    assert reply.status_code == 429
    assert int(reply.headers["retry-after"]) > 0
    assert "Too many changes" in extract_text(reply)
