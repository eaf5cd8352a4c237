from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.fake_push_gateway import SentMessage
from tests.factories import EVENT_BODY, confirm_event, create_event, create_response, update_event
from tests.notifications.factories import register_device, update_device


@pytest.fixture
def announced_event(client, event):
    register_device(client, event)
    confirm_event(client, event)
    return event


def test_confirm_sends_one_notice_to_a_participant(client, event, collect_notices):
    device = register_device(client, event)
    create_response(client, event, deviceId=device.id)

    assert collect_notices(confirm_event, event) == [
        SentMessage(
            token="push-token",
            title="Team dinner is confirmed",
            body="Thu 10 Jun, 19:00 at Harbour Grill",
            data={"slug": event.slug},
        )
    ]


@pytest.mark.parametrize(
    ("tz", "is_12_hour_clock", "expected_time"),
    [
        ("America/New_York", False, "Thu 10 Jun, 13:00"),
        ("America/New_York", True, "Thu 10 Jun, 1:00 pm"),
        ("Asia/Tokyo", False, "Fri 11 Jun, 02:00"),
        ("Asia/Bangkok", True, "Fri 11 Jun, 12:00 am"),
    ],
)
def test_notice_uses_the_zone_and_clock_format_of_the_device(
    client, event, collect_notices, tz, is_12_hour_clock, expected_time
):
    register_device(client, event, tz=tz, is12HourClock=is_12_hour_clock)

    [notice] = collect_notices(confirm_event, event)

    assert notice.body == f"{expected_time} at Harbour Grill"


def test_confirm_notifies_a_device_that_answered_since_it_registered(
    client, event, collect_notices
):
    create_response(client, event, deviceId=register_device(client).id)

    assert len(collect_notices(confirm_event, event)) == 1


def test_confirm_notifies_a_device_with_reminders_off(client, event, collect_notices):
    register_device(client, event, reminderOn=False)

    assert len(collect_notices(confirm_event, event)) == 1


def test_confirm_does_not_notify_an_organizer_who_answered(client, event, collect_notices):
    create_response(client, event, deviceId=register_device(client, event, role="organizer").id)

    assert collect_notices(confirm_event, event) == []


def test_confirm_does_not_notify_a_participant_of_another_event(client, event, collect_notices):
    register_device(client, create_event(client))

    assert collect_notices(confirm_event, event) == []


def test_confirm_does_not_notify_a_participant_who_left(client, event, collect_notices):
    device = register_device(client, event)
    response = create_response(client, event, deviceId=device.id)
    client.delete(f"/responses/{response.id}", headers=response.headers)
    update_device(client, device, events=[])

    assert collect_notices(confirm_event, event) == []


def test_confirm_does_not_notify_an_unregistered_device(client, event, collect_notices):
    client.delete("/devices/me", headers=register_device(client, event).headers)

    assert collect_notices(confirm_event, event) == []


@pytest.mark.parametrize(
    ("changes", "expected_bodies"),
    [
        ({}, []),
        ({"confirmedDate": "2027-06-11"}, ["Fri 11 Jun, 19:00 at Harbour Grill"]),
        ({"meetTime": "20:30"}, ["Thu 10 Jun, 20:30 at Harbour Grill"]),
        ({"tz": "Europe/London"}, ["Thu 10 Jun, 20:00 at Harbour Grill"]),
    ],
)
def test_reconfirm_notifies_only_of_a_different_instant(
    client, announced_event, collect_notices, changes, expected_bodies
):
    update_event(client, announced_event, status="open")
    body = {"status": "confirmed", "confirmedDate": "2027-06-10"} | changes

    notices = collect_notices(update_event, announced_event, **body)

    assert [notice.body for notice in notices] == expected_bodies


def test_changing_the_place_sends_a_new_notice(announced_event, collect_notices):
    [notice] = collect_notices(update_event, announced_event, place="Luigi’s")

    assert notice.body == "Thu 10 Jun, 19:00 at Luigi’s"


def test_retrying_creation_with_another_place_sends_a_new_notice(announced_event, collect_notices):
    def retry_creation(client):
        client.post(
            "/events", json=EVENT_BODY | {"place": "Luigi’s"}, headers=announced_event.headers
        )

    assert len(collect_notices(retry_creation)) == 1


@pytest.mark.parametrize(
    "changes", [{"title": "Dinner"}, {"extraSeatCount": 2}, {"status": "open"}]
)
def test_other_changes_send_no_notice(announced_event, collect_notices, changes):
    assert collect_notices(update_event, announced_event, **changes) == []


def test_changing_the_place_of_a_past_event_sends_no_notice(
    announced_event, clock, collect_notices
):
    clock.set_time("2027-06-11T12:00Z")

    assert collect_notices(update_event, announced_event, place="Luigi’s") == []


def test_concurrent_confirmations_send_one_notice(client, event, collect_notices):
    register_device(client, event)

    def confirm_concurrently(client):
        with ThreadPoolExecutor(10) as executor:
            list(executor.map(lambda _: confirm_event(client, event), range(10)))

    assert len(collect_notices(confirm_concurrently)) == 1


def test_confirm_replies_before_a_slow_gateway_sends(client, event, gateway):
    register_device(client, event)

    with gateway.delay_messages():
        confirm_event(client, event)
        assert gateway.messages == []

    assert gateway.wait_for_message().token == "push-token"


def test_failing_tokens_do_not_stop_the_notice_to_another_device(client, event, gateway):
    tokens = [f"token-{index}" for index in range(20)]
    for token in tokens:
        register_device(client, event, pushToken=token)
    gateway.failing_tokens.update(tokens[:-1])

    confirm_event(client, event)

    assert gateway.wait_for_message().token == tokens[-1]
