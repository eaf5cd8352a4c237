"""When a device's daily reminder is due."""

from datetime import UTC, datetime, timedelta

from supperday.models import Device
from supperday.time_zones import compute_instant, get_local_date


def compute_next_reminder(device: Device, now: datetime) -> datetime | None:
    """Return the first reminder time after `now` on a local date after `last_reminder_date`."""
    if not device.reminder_on:
        return None
    local_date = get_local_date(now, device.tz)
    if has_reminder_time_passed(device, now):
        local_date += timedelta(days=1)
    if device.last_reminder_date is not None:
        local_date = max(local_date, device.last_reminder_date + timedelta(days=1))
    # SQLite stores a datetime without its offset, so only UTC values compare correctly.
    return compute_instant(local_date, device.reminder_time, device.tz).astimezone(UTC)


def has_reminder_time_passed(device: Device, now: datetime) -> bool:
    """Return whether `now` is at or after the reminder time of the device's local date."""
    return compute_instant(get_local_date(now, device.tz), device.reminder_time, device.tz) <= now
