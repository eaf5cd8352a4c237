import pytest

from tests.contract.errors import get_field_errors
from tests.factories import (
    create_event,
    generate_token,
    patch_event,
    post_event,
    put_response,
    read_event,
    update_event,
)


@pytest.mark.parametrize("reply_by_date", ["2027-01-08", "2027-06-12"])
def test_post_event_accepts_reply_by_date_from_today_to_end_date(client, reply_by_date):
    event = create_event(client, replyByDate=reply_by_date)

    assert read_event(client, event)["replyByDate"] == reply_by_date


@pytest.mark.parametrize("reply_by_date", ["2027-01-07", "2027-06-13", "soon"])
def test_post_event_returns_422_for_invalid_reply_by_date(client, reply_by_date):
    reply = post_event(client, generate_token(), replyByDate=reply_by_date)

    assert get_field_errors(reply).keys() == {"replyByDate"}


@pytest.mark.parametrize("reply_by_date", ["2027-06-05", None])
def test_patch_event_replaces_reply_by_date(client, reply_by_date):
    event = create_event(client, replyByDate="2027-06-01")

    assert update_event(client, event, replyByDate=reply_by_date)["replyByDate"] == reply_by_date


def test_patch_event_returns_422_when_range_ends_before_reply_by_date(client):
    event = create_event(client, replyByDate="2027-06-12")

    reply = patch_event(client, event, endDate="2027-06-11")

    assert get_field_errors(reply).keys() == {"replyByDate"}


def test_patch_event_accepts_unchanged_reply_by_date_in_past(client, clock):
    event = create_event(client, replyByDate="2027-06-01")
    clock.set_time("2027-06-05T12:00:00Z")

    assert patch_event(client, event, title="Lunch", replyByDate="2027-06-01").status_code == 200


def test_put_response_returns_200_after_reply_by_date(client, clock):
    event = create_event(client, replyByDate="2027-06-01")
    clock.set_time("2027-06-05T12:00:00Z")

    assert put_response(client, event, generate_token()).status_code == 200
