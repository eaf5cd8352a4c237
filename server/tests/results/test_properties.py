from datetime import date
from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from supperday.results.display_names import assign_display_names
from supperday.results.ranking import rank_tallies, recommend_dates, tally_date

DATES = [date(2027, 6, day) for day in range(10, 15)]
POINTS = {"yes": 2, "maybe": 1, "no": 0, None: 0}

ANSWER_MAPS = st.lists(
    st.dictionaries(st.sampled_from(DATES).map(str), st.sampled_from(["yes", "maybe", "no"])),
    max_size=6,
)
TODAY = st.dates(date(2027, 6, 9), date(2027, 6, 15))
# Names that collide with each other and with generated suffixes.
NAMES = st.lists(st.sampled_from(["Sam", "sam", "SAM (2)", "Sam (3)", "Sam (2) (2)", "ß", "SS"]))

derandomized = settings(derandomize=True, deadline=None)


def tally_dates(answer_maps):
    return [tally_date(event_date, answer_maps) for event_date in DATES]


@derandomized
@given(ANSWER_MAPS)
def test_score_is_sum_of_answer_points(answer_maps):
    for tally in tally_dates(answer_maps):
        assert tally.score == sum(POINTS[answers.get(str(tally.date))] for answers in answer_maps)


@derandomized
@given(ANSWER_MAPS, TODAY)
def test_ranking_lists_each_date_once_with_passed_dates_last(answer_maps, today):
    upcoming_dates = [event_date for event_date in DATES if event_date >= today]

    ranked_dates = [tally.date for tally in rank_tallies(tally_dates(answer_maps), today)]

    assert sorted(ranked_dates) == DATES
    assert sorted(ranked_dates[: len(upcoming_dates)]) == upcoming_dates


@derandomized
@given(ANSWER_MAPS)
def test_ranking_orders_by_score_then_no_count_then_date(answer_maps):
    ranked_tallies = rank_tallies(reversed(tally_dates(answer_maps)), today=DATES[0])

    for higher, lower in pairwise(ranked_tallies):
        if higher.score != lower.score:
            assert higher.score > lower.score
        elif higher.no_count != lower.no_count:
            assert higher.no_count < lower.no_count
        else:
            assert higher.date < lower.date


@derandomized
@given(ANSWER_MAPS, TODAY)
def test_recommended_dates_have_top_score_and_fewest_no_answers(answer_maps, today):
    tallies = tally_dates(answer_maps)
    candidates = [tally for tally in tallies if tally.date >= today and tally.score > 0]
    top_score = max((tally.score for tally in candidates), default=None)
    leaders = [tally for tally in candidates if tally.score == top_score]
    min_no_count = min((tally.no_count for tally in leaders), default=None)

    recommended_dates = recommend_dates(rank_tallies(tallies, today), today)

    assert recommended_dates == [tally.date for tally in leaders if tally.no_count == min_no_count]


@derandomized
@given(NAMES)
def test_display_names_are_distinct_ignoring_case(names):
    assert len({name.casefold() for name in assign_display_names(names)}) == len(names)


@derandomized
@given(NAMES)
def test_only_repeated_names_get_suffix(names):
    for index, display_name in enumerate(assign_display_names(names)):
        if names[index].casefold() in map(str.casefold, names[:index]):
            assert display_name.startswith(f"{names[index]} (")
        else:
            assert display_name == names[index]
