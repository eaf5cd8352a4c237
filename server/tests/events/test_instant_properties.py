from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from supperday.time_zones import TIME_ZONE_NAMES, compute_instant

# Random dates rarely have a change of offset, so these are drawn separately.
TRANSITIONS = [
    ("Europe/Berlin", "2027-03-28T02:00"),
    ("Europe/Berlin", "2027-10-31T02:00"),
    ("America/Santiago", "2027-04-03T23:00"),
    ("America/Santiago", "2027-09-05T00:00"),
    ("America/Nuuk", "2027-03-27T23:00"),
    ("Australia/Lord_Howe", "2027-04-04T01:30"),
    ("Australia/Lord_Howe", "2027-10-03T02:00"),
]


@st.composite
def draw_any_time(draw):
    local_date = draw(st.dates(date(2027, 1, 1), date(2040, 12, 31)))
    time_of_day = draw(st.times()).replace(second=0, microsecond=0)
    return draw(st.sampled_from(sorted(TIME_ZONE_NAMES))), datetime.combine(local_date, time_of_day)


@st.composite
def draw_time_near_transition(draw):
    tz, transition = draw(st.sampled_from(TRANSITIONS))
    return tz, datetime.fromisoformat(transition) + timedelta(minutes=draw(st.integers(-1, 61)))


@settings(derandomize=True, deadline=None, max_examples=300)
@given(draw_any_time() | draw_time_near_transition())
def test_instant_is_first_occurrence_or_moves_forward_by_gap(zoned_time):
    tz, wall_time = zoned_time
    zone = ZoneInfo(tz)
    # The wall-clock time read with the previous day's offset, then with the next day's.
    candidates = [
        wall_time.replace(tzinfo=UTC) - zone.utcoffset(wall_time + timedelta(days=day_offset))
        for day_offset in (-1, 1)
    ]
    occurrences = [
        candidate
        for candidate in candidates
        if candidate.astimezone(zone).replace(tzinfo=None) == wall_time
    ]
    expected_instant = min(occurrences, default=candidates[0])

    instant = compute_instant(wall_time.date(), f"{wall_time:%H:%M}", tz)

    assert instant.isoformat() == expected_instant.astimezone(zone).isoformat()
