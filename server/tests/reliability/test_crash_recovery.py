import signal
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Semaphore

import httpx2

from tests.factories import create_event, create_response, put_response, read_results
from tests.servers import run_server_process

WRITER_COUNT = 16
ACKNOWLEDGEMENTS_BEFORE_KILL = 300
TIMEOUT = 30  # Seconds.
# A subprocess runs on the system clock.
EVENT_DATE = str(datetime.now(UTC).date() + timedelta(days=7))
ANSWERS = {EVENT_DATE: "yes"}


def write_until_disconnected(client, event, response, acknowledgements):
    """Rename `response` to "1", "2" and so on. Return the last number that was acknowledged."""
    number = 1
    while True:
        try:
            reply = put_response(client, event, response.token, name=str(number), answers=ANSWERS)
        except httpx2.TransportError:
            return number - 1
        reply.raise_for_status()
        acknowledgements.release()
        number += 1


def kill_during_writes(server, client, event):
    """Send SIGKILL while every writer is active, and return each one's last acknowledged number."""
    responses = [
        create_response(client, event, name="0", answers=ANSWERS) for _ in range(WRITER_COUNT)
    ]
    acknowledgements = Semaphore(0)
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [
            executor.submit(write_until_disconnected, client, event, response, acknowledgements)
            for response in responses
        ]
        try:
            for _ in range(ACKNOWLEDGEMENTS_BEFORE_KILL):
                assert acknowledgements.acquire(timeout=TIMEOUT)
        finally:
            server.process.send_signal(signal.SIGKILL)
    return [writer.result() for writer in writers]


def test_every_acknowledged_write_survives_sigkill_under_load(database_url):
    environment = {"SUPPERDAY_DATABASE_URL": database_url, "SUPPERDAY_RATE_LIMIT_ENABLED": "false"}
    with (
        run_server_process(environment) as server,
        httpx2.Client(base_url=server.url, timeout=TIMEOUT) as client,
    ):
        event = create_event(client, startDate=EVENT_DATE, endDate=EVENT_DATE)
        acknowledged_numbers = kill_during_writes(server, client, event)

    with run_server_process(environment) as server, httpx2.Client(base_url=server.url) as client:
        results = read_results(client, event)

    stored_numbers = [int(row["name"]) for row in results["responses"]]
    for stored, acknowledged in zip(stored_numbers, acknowledged_numbers, strict=True):
        # The write in flight may have committed without a reply.
        assert stored in {acknowledged, acknowledged + 1}
    # Each write increments the revision once, so a partial transaction would break this sum.
    assert results["revision"] == 1 + WRITER_COUNT + sum(stored_numbers)
