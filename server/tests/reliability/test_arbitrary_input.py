"""The examples of one test share a server, so each runs on the state that the last one left."""

import json
from urllib.parse import quote

import hypothesis
import pytest
from hypothesis import strategies as st

from dev.fake_push_gateway import FakePushGateway
from supperday.main import create_app
from tests.contract.operations import (
    EVENT_OPERATIONS,
    ROUTES,
    VALID_BODIES,
    build_url,
    call_operation,
    create_scenario,
)
from tests.reliability.strategies import JSON_VALUES, build_body_strategy


@pytest.fixture
def app(settings, clock):
    # Without a gateway, a device registration never reaches the database.
    return create_app(settings, clock, FakePushGateway())


def assert_no_server_error(client, operation, argument, strategy, example_count):
    """Call `operation` with each example of `strategy` as the request's `argument`."""
    scenario = create_scenario(client)

    @hypothesis.settings(derandomize=True, deadline=None, max_examples=example_count)
    @hypothesis.given(strategy)
    def check_example(value):
        assert call_operation(client, scenario, operation, **{argument: value}).status_code < 500

    check_example()


@pytest.mark.parametrize("operation", VALID_BODIES)
def test_body_with_arbitrary_field_values_never_returns_500(client, operation):
    bodies = build_body_strategy(operation).map(json.dumps)

    assert_no_server_error(client, operation, "content", bodies, example_count=100)


@pytest.mark.parametrize("operation", ROUTES)
def test_arbitrary_body_never_returns_500(client, operation):
    bodies = JSON_VALUES.map(json.dumps) | st.binary()

    assert_no_server_error(client, operation, "content", bodies, example_count=25)


@pytest.mark.parametrize("operation", EVENT_OPERATIONS)
def test_arbitrary_identifier_never_returns_500(client, operation):
    urls = st.binary(min_size=1).map(lambda identifier: build_url(operation, quote(identifier)))

    assert_no_server_error(client, operation, "url", urls, example_count=10)
