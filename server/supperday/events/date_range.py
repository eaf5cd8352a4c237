"""An event's range of dates and its validation."""

from collections.abc import Set
from datetime import date, datetime, timedelta

from supperday.errors import ValidationFailedError
from supperday.models import Event
from supperday.product_limits import MAX_DATE_COUNT
from supperday.time_zones import get_local_date

MAX_YEARS_AHEAD = 5


def list_event_dates(event: Event) -> list[date]:
    return [event.start_date + timedelta(days=offset) for offset in range(_count_dates(event))]


def validate_event_dates(event: Event, changed_fields: Set[str], now: datetime) -> None:
    """Validate the dates set on `event`. A date not in `changed_fields` may be in the past."""
    today = get_local_date(now, event.tz)
    if "start_date" in changed_fields:
        _validate_start_date(event.start_date, today)
    if changed_fields & {"start_date", "end_date"}:
        _validate_end_date(event, today)
    if event.reply_by_date is not None:
        if "reply_by_date" in changed_fields:
            _require_not_past("replyByDate", event.reply_by_date, today)
        if event.reply_by_date > event.end_date:
            raise ValidationFailedError(
                f"replyByDate={event.reply_by_date} is after endDate={event.end_date}",
                {"replyByDate": "The reply-by date can’t be after the last date"},
            )


def _validate_start_date(start_date: date, today: date) -> None:
    _require_not_past("startDate", start_date, today)
    # Tuples are compared because 29 February does not exist in every year.
    latest_start = (today.year + MAX_YEARS_AHEAD, today.month, today.day)
    if (start_date.year, start_date.month, start_date.day) > latest_start:
        raise ValidationFailedError(
            f"startDate={start_date} is more than {MAX_YEARS_AHEAD} years after today={today}",
            {"startDate": f"Up to {MAX_YEARS_AHEAD} years ahead"},
        )


def _validate_end_date(event: Event, today: date) -> None:
    if event.end_date < event.start_date:
        raise ValidationFailedError(
            f"endDate={event.end_date} is before startDate={event.start_date}",
            {"endDate": "The last date can’t be before the first"},
        )
    if _count_dates(event) > MAX_DATE_COUNT:
        raise ValidationFailedError(
            f"startDate={event.start_date} to endDate={event.end_date} "
            f"is more than {MAX_DATE_COUNT} dates",
            {"endDate": f"Up to {MAX_DATE_COUNT} days"},
        )
    _require_not_past("endDate", event.end_date, today)


def _require_not_past(field: str, value: date, today: date) -> None:
    if value < today:
        raise ValidationFailedError(
            f"{field}={value} is before today={today}", {field: "That date has passed"}
        )


def _count_dates(event: Event) -> int:
    return (event.end_date - event.start_date).days + 1
