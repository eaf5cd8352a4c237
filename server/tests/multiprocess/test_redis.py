"""Two server processes that share a database and the Redis at SUPPERDAY_TEST_REDIS_URL."""

import os
from contextlib import contextmanager

import httpx2
import pytest
from limits.storage import RedisStorage

from supperday.clock import get_system_time
from tests.factories import create_event, create_option, create_response
from tests.servers import run_server_process
from tests.sockets import connect_socket

REDIS_URL = os.environ["SUPPERDAY_TEST_REDIS_URL"]
# The processes run on the system clock.
EVENT_DATE = f"{get_system_time().year + 1}-06-10"


@contextmanager
def connect_to_new_process(database_url):
    environment = {
        "SUPPERDAY_DATABASE_URL": database_url,
        "SUPPERDAY_REDIS_URL": REDIS_URL,
        "SUPPERDAY_MAX_NEW_EVENTS_PER_HOUR": "1",
    }
    with run_server_process(environment) as server, httpx2.Client(base_url=server.url) as client:
        yield client


@pytest.fixture
def clients(database_url):
    RedisStorage(REDIS_URL).reset()
    with (
        connect_to_new_process(database_url) as first,
        connect_to_new_process(database_url) as second,
    ):
        yield first, second


@pytest.fixture
def event(clients):
    return create_event(clients[0], startDate=EVENT_DATE, endDate=EVENT_DATE)


@pytest.mark.anyio
async def test_vote_on_one_process_reaches_a_client_of_another(clients, event):
    response = create_response(clients[0], event, answers={EVENT_DATE: "yes"})
    option_id = create_option(clients[0], event, response)

    async with connect_socket(str(clients[1].base_url), event.slug) as socket:
        menu = clients[0].post(f"/menu/{option_id}/vote", headers=response.headers).json()
        message = await socket.wait_for_message("menu:changed", menu["revision"])

    assert message["options"][0]["voteCount"] == 1


def test_request_to_one_process_counts_towards_the_rate_limit_of_another(clients, event):
    assert clients[1].post("/events").status_code == 429
