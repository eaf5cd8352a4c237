"""Links from the page to the app, to calendars and to maps."""

from urllib.parse import quote, urlencode

from supperday.calendar_export.service import CalendarEntry


def build_app_url(slug: str) -> str:
    return f"supperday://e/{slug}"


def build_private_link(event_url: str, token: str) -> str:
    """Build the link that `parseTokenFragment` in src/utils/eventLinks.ts reads."""
    return f"{event_url}#edit={token}"


def build_directions_url(place: str) -> str:
    return _build_url("https://www.google.com/maps/search/", api="1", query=place)


def build_google_calendar_url(entry: CalendarEntry) -> str:
    return _build_url(
        "https://calendar.google.com/calendar/render",
        action="TEMPLATE",
        text=entry.title,
        dates=f"{entry.starts_at:%Y%m%dT%H%M%SZ}/{entry.ends_at:%Y%m%dT%H%M%SZ}",
        location=entry.location,
        details=entry.url,
    )


def build_outlook_calendar_url(entry: CalendarEntry) -> str:
    return _build_url(
        "https://outlook.live.com/calendar/0/deeplink/compose",
        path="/calendar/action/compose",
        rru="addevent",
        subject=entry.title,
        startdt=f"{entry.starts_at:%Y-%m-%dT%H:%M:%SZ}",
        enddt=f"{entry.ends_at:%Y-%m-%dT%H:%M:%SZ}",
        location=entry.location,
        body=entry.url,
    )


def _build_url(base_url: str, **parameters: str) -> str:
    # Outlook shows "+" literally, so a space is encoded as %20.
    return f"{base_url}?{urlencode(parameters, quote_via=quote)}"
