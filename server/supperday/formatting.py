"""Dates, zones and counts as text for users, for the web page and notifications."""

from datetime import date, datetime

from supperday.attendance.schemas import HeadCount

# Equal to CURRENT_CITY_NAMES in src/utils/timeZones.ts.
CURRENT_CITY_NAMES = {
    "Calcutta": "Kolkata",
    "Godthab": "Nuuk",
    "Katmandu": "Kathmandu",
    "Kiev": "Kyiv",
    "Rangoon": "Yangon",
    "Saigon": "Ho Chi Minh",
}


def format_day(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b}"


def format_date_range(start_date: date, end_date: date) -> str:
    if start_date == end_date:
        return format_day(start_date)
    if start_date.month == end_date.month:
        return f"{start_date:%a} {start_date.day} – {format_day(end_date)}"
    return f"{format_day(start_date)} – {format_day(end_date)}"


def format_instant(instant: datetime, pattern: str) -> str:
    """Fill `pattern`, whose fields are those of InstantLabels in src/utils/localTime.ts."""
    return pattern.format(
        day=format_day(instant),
        longDay=f"{instant:%A} {instant.day} {instant:%B}",
        weekday=f"{instant:%a}",
        dayOfMonth=instant.day,
        shortMonth=f"{instant:%b}",
        time=f"{instant:%H:%M}",
    )


def format_relative_day(day: date, today: date) -> str:
    day_count = (day - today).days
    if abs(day_count) <= 1:
        return {-1: "yesterday", 0: "today", 1: "tomorrow"}[day_count]
    return f"in {day_count} days" if day_count > 0 else f"{-day_count} days ago"


def format_zone_city(tz: str) -> str:
    city = tz.rpartition("/")[2].replace("_", " ")
    return CURRENT_CITY_NAMES.get(city, city)


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_head_count(head_count: HeadCount) -> str:
    parts = [f"{head_count.attending_count} yes"]
    if head_count.guest_count:
        parts.append(format_count(head_count.guest_count, "guest"))
    if head_count.extra_seat_count:
        parts.append(format_count(head_count.extra_seat_count, "extra seat"))
    if head_count.maybe_count:
        parts.append(f"{head_count.maybe_count} maybe")
    return ", ".join(parts)
