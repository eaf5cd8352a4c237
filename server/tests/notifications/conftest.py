import pytest
from fastapi.testclient import TestClient

from dev.fake_push_gateway import FakePushGateway
from supperday.main import create_app
from supperday.notifications.dispatcher import PushDispatcher
from supperday.notifications.reminders import send_due_reminders
from tests.factories import create_event
from tests.fakes import FakeClock


@pytest.fixture
def gateway():
    return FakePushGateway()


@pytest.fixture
def app(settings, clock, gateway):
    return create_app(settings, clock, gateway)


@pytest.fixture
def event(client):
    return create_event(client)


@pytest.fixture
def collect_notices(settings, clock):
    """Run `action(client, ...)` on a new server, stop it, and return every message that it sent."""

    def run_action(action, *args, **kwargs):
        gateway = FakePushGateway()
        with TestClient(create_app(settings, clock, gateway)) as client:
            action(client, *args, **kwargs)
        return gateway.messages

    return run_action


@pytest.fixture
def run_reminder_job(session_factory, clock):
    """Run the job at an instant, as a new process would, and return the messages that it sent."""

    def run_job(iso_instant="2027-01-08T18:00+01:00"):
        gateway = FakePushGateway()
        dispatcher = PushDispatcher(gateway)
        send_due_reminders(session_factory, dispatcher, FakeClock(iso_instant))
        dispatcher.close()
        # Set last, so that the application's own scheduler finds nothing due.
        clock.set_time(iso_instant)
        return gateway.messages

    return run_job
