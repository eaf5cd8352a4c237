from datetime import date

import pytest

from supperday.formatting import format_date_range, format_relative_day, format_zone_city
from supperday.web.avatars import get_avatar_color_index, get_initial


@pytest.mark.parametrize(
    ("end_date", "expected"),
    [
        (date(2027, 6, 10), "Thu 10 Jun"),
        (date(2027, 6, 12), "Thu 10 – Sat 12 Jun"),
        (date(2027, 7, 2), "Thu 10 Jun – Fri 2 Jul"),
    ],
)
def test_date_range_names_each_month_once(end_date, expected):
    assert format_date_range(date(2027, 6, 10), end_date) == expected


@pytest.mark.parametrize(
    ("day", "expected"),
    [(8, "2 days ago"), (9, "yesterday"), (10, "today"), (11, "tomorrow"), (12, "in 2 days")],
)
def test_relative_day_counts_from_today(day, expected):
    assert format_relative_day(date(2027, 6, day), today=date(2027, 6, 10)) == expected


@pytest.mark.parametrize(
    ("tz", "expected"),
    [("America/Argentina/Buenos_Aires", "Buenos Aires"), ("Europe/Kiev", "Kyiv"), ("UTC", "UTC")],
)
def test_zone_is_named_by_its_current_city(tz, expected):
    assert format_zone_city(tz) == expected


@pytest.mark.parametrize(
    ("name", "expected"), [("sam", "S"), ("李", "李"), ("🍣 Jo", "🍣"), ("(jo)", "J"), ("…", "?")]
)
def test_initial_skips_punctuation(name, expected):
    assert get_initial(name) == expected


@pytest.mark.parametrize(("name", "expected"), [("Sam", 1), ("Sam (2)", 2), ("Leo", 0)])
def test_avatar_color_follows_the_sum_of_code_points(name, expected):
    assert get_avatar_color_index(name) == expected
