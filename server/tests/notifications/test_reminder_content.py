"""Which events a reminder names, and its text."""

from dev.fake_push_gateway import SentMessage
from tests.factories import confirm_event, create_event, create_response
from tests.notifications.factories import register_device, update_device


def test_job_reminds_a_participant_who_has_not_answered(client, event, run_reminder_job):
    register_device(client, event)
    create_response(client, event, name="Someone else")

    assert run_reminder_job() == [
        SentMessage(
            token="push-token",
            title="A plan is waiting for you",
            body="Answer Team dinner",
            data={"slug": event.slug},
        )
    ]


def test_job_reminds_an_organizer_who_has_not_confirmed(client, event, run_reminder_job):
    register_device(client, event, role="organizer", has_answered=True)

    [reminder] = run_reminder_job()

    assert reminder.body == "Confirm a date for Team dinner"


def test_reminder_names_the_reply_by_date(client, run_reminder_job):
    register_device(client, create_event(client, replyByDate="2027-06-08"))

    [reminder] = run_reminder_job()

    assert reminder.body == "Answer Team dinner (reply by Tue 8 Jun)"


def test_reminder_names_three_events_and_counts_the_rest(client, run_reminder_job):
    register_device(client, *(create_event(client, title=title) for title in "ABCDE"))

    [reminder] = run_reminder_job()

    assert [reminder.title, *reminder.body.splitlines()] == [
        "5 plans are waiting for you",
        "Answer A",
        "Answer B",
        "Answer C",
        "and 2 more",
    ]


def test_reminder_opens_the_event_with_the_earliest_deadline(client, event, run_reminder_job):
    urgent_event = create_event(client, title="Urgent dinner", replyByDate="2027-02-01")
    register_device(client, event, urgent_event)

    [reminder] = run_reminder_job()

    assert reminder.data == {"slug": urgent_event.slug}


def test_job_skips_an_event_that_the_device_reports_as_answered(client, event, run_reminder_job):
    register_device(client, event, has_answered=True)

    assert run_reminder_job() == []


def test_job_skips_an_event_with_a_response_from_the_device(client, event, run_reminder_job):
    create_response(client, event, deviceId=register_device(client, event).id)

    assert run_reminder_job() == []


def test_job_skips_a_confirmed_event(client, event, run_reminder_job):
    register_device(client, event)
    confirm_event(client, event)

    assert run_reminder_job() == []


def test_job_skips_a_past_event(client, event, run_reminder_job):
    register_device(client, event)

    assert run_reminder_job("2027-06-13T18:00+02:00") == []


def test_job_skips_a_removed_event(client, event, run_reminder_job):
    register_device(client, event)
    client.delete(event.path, headers=event.headers)

    assert run_reminder_job() == []


def test_job_skips_an_event_that_the_device_left(client, event, run_reminder_job):
    update_device(client, register_device(client, event), events=[])

    assert run_reminder_job() == []
