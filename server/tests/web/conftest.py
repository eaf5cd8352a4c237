import pytest
from fastapi.testclient import TestClient

from tests.factories import create_event, create_response
from tests.web.pages import set_token_cookie


@pytest.fixture
def browser(app):
    """A client that keeps cookies, at the HTTPS origin that they need."""
    return TestClient(app, base_url="https://supperday.example", follow_redirects=False)


@pytest.fixture
def event(client):
    return create_event(client)


@pytest.fixture
def own_response(client, browser, event):
    """A response whose edit token is in the cookie of `browser`."""
    response = create_response(client, event)
    set_token_cookie(browser, event, response.token)
    return response
