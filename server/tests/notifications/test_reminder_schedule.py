"""When the reminder is sent. Devices register at 13:00 on 2027-01-08 in Europe/Berlin."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest
from fastapi.testclient import TestClient

from dev.fake_push_gateway import FakePushGateway
from supperday.main import create_app
from supperday.notifications.dispatcher import PushDispatcher
from supperday.notifications.reminders import send_due_reminders
from tests.fakes import FakeClock
from tests.notifications.factories import register_device, update_device


@pytest.fixture
def device(client, event):
    return register_device(client, event)


@pytest.mark.parametrize(
    ("tz", "reminder_time", "start_date", "expected_times"),
    [
        ("Europe/Berlin", "18:00", "2027-01-09", ["01-09 17:00", "01-10 17:00", "01-11 17:00"]),
        ("Asia/Kolkata", "00:00", "2027-01-09", ["01-09 18:30", "01-10 18:30", "01-11 18:30"]),
        # 02:30 is skipped on 03-28.
        ("Europe/Berlin", "02:30", "2027-03-27", ["03-27 01:30", "03-28 01:30", "03-29 00:30"]),
        # 02:30 is repeated on 04-04.
        ("Australia/Sydney", "02:30", "2027-04-02", ["04-02 15:30", "04-03 15:30", "04-04 16:30"]),
    ],
)
def test_job_reminds_once_per_local_day(
    client, event, clock, run_reminder_job, tz, reminder_time, start_date, expected_times
):
    clock.set_time(f"{start_date}T00:00Z")
    register_device(client, event, tz=tz, reminderTime=reminder_time)
    half_hours = [clock() + timedelta(minutes=30 * index) for index in range(3 * 48)]

    utc_times = [
        f"{instant:%m-%d %H:%M}"
        for instant in half_hours
        for _reminder in run_reminder_job(instant.isoformat())
    ]

    assert utc_times == expected_times


def test_job_sends_nothing_with_reminders_off(client, device, run_reminder_job):
    update_device(client, device, reminderOn=False)

    assert run_reminder_job() == []


def test_job_sends_nothing_on_the_day_of_a_registration_after_the_reminder_time(
    client, event, run_reminder_job
):
    register_device(client, event, reminderTime="09:00")

    assert run_reminder_job("2027-01-08T13:01+01:00") == []


def test_job_sends_one_reminder_after_an_outage_of_several_days(device, run_reminder_job):
    assert len(run_reminder_job("2027-01-12T20:00+01:00")) == 1


def test_job_drops_a_reminder_that_was_missed_yesterday(device, run_reminder_job):
    assert run_reminder_job("2027-01-09T03:00+01:00") == []


def test_job_follows_a_changed_reminder_time(client, device, run_reminder_job):
    update_device(client, device, reminderTime="14:00")

    assert len(run_reminder_job("2027-01-08T14:00+01:00")) == 1


@pytest.mark.parametrize("changes", [{"reminderTime": "20:00"}, {"tz": "Europe/London"}])
def test_changing_the_schedule_sends_no_second_reminder_that_day(
    client, device, run_reminder_job, changes
):
    run_reminder_job("2027-01-08T18:00+01:00")

    update_device(client, device, **changes)

    assert run_reminder_job("2027-01-08T23:00+01:00") == []


def test_setting_the_system_clock_back_sends_no_second_reminder(device, run_reminder_job):
    run_reminder_job("2027-01-08T18:00+01:00")
    run_reminder_job("2027-01-08T17:00+01:00")

    assert run_reminder_job("2027-01-08T18:00+01:00") == []


def test_registering_again_keeps_a_reminder_that_is_due(settings, device, run_reminder_job):
    # Outside a `with` block, TestClient does not start the scheduler.
    client = TestClient(create_app(settings, FakeClock("2027-01-08T17:00:01Z"), FakePushGateway()))

    update_device(client, device)

    assert len(run_reminder_job("2027-01-08T17:00:02Z")) == 1


def test_concurrent_jobs_remind_each_device_once(client, event, gateway, session_factory):
    tokens = [f"token-{index:02}" for index in range(20)]
    for token in tokens:
        register_device(client, event, pushToken=token)
    dispatcher = PushDispatcher(gateway)
    clocks = [FakeClock("2027-01-08T18:00+01:00")] * 4

    with ThreadPoolExecutor(len(clocks)) as executor:
        list(executor.map(partial(send_due_reminders, session_factory, dispatcher), clocks))
    dispatcher.close()

    assert sorted(message.token for message in gateway.messages) == tokens


def test_starting_the_server_sends_a_reminder_that_is_due(settings, device, gateway):
    with TestClient(create_app(settings, FakeClock("2027-01-08T18:05+01:00"), gateway)):
        assert gateway.wait_for_message().title == "A plan is waiting for you"
