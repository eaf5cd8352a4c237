"""Conversions between instants and dates in IANA time zones."""

import zoneinfo
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from supperday.errors import InvalidValueError

# The system's zone data can be stale. An empty search path leaves only the tzdata package.
zoneinfo.reset_tzpath([])
TIME_ZONE_NAMES = frozenset(zoneinfo.available_timezones() - {"Factory", "localtime"})


def validate_time_zone(tz: str) -> str:
    if tz not in TIME_ZONE_NAMES:
        raise InvalidValueError("expected an IANA time zone name", "Choose a time zone")
    return tz


def get_local_date(instant: datetime, tz: str) -> date:
    return instant.astimezone(ZoneInfo(tz)).date()


def compute_instant(local_date: date, time_of_day: str, tz: str) -> datetime:
    """Return `local_date` at `time_of_day` (HH:mm) in `tz`.

    A skipped time moves forward by the gap. A repeated time is its first occurrence.
    """
    zone = ZoneInfo(tz)
    wall_clock_time = datetime.combine(local_date, time.fromisoformat(time_of_day), zone)
    # The round trip through UTC resolves a skipped time.
    return wall_clock_time.astimezone(UTC).astimezone(zone)
