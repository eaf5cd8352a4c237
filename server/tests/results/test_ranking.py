import pytest

from tests.factories import create_event, create_response, read_results

DATE_A, DATE_B, DATE_C = "2027-06-10", "2027-06-11", "2027-06-12"


def create_answered_event(client, *answer_maps):
    event = create_event(client)
    for answers in answer_maps:
        create_response(client, event, answers=answers)
    return event


def test_highest_score_is_recommended(client):
    event = create_answered_event(
        client,
        {DATE_A: "yes", DATE_B: "yes"},
        {DATE_A: "yes", DATE_B: "yes"},
        {DATE_A: "maybe", DATE_B: "yes"},
    )

    assert read_results(client, event)["recommendedDates"] == [DATE_B]


def test_fewer_no_answers_break_tie(client):
    event = create_answered_event(
        client, {DATE_A: "yes", DATE_B: "yes"}, {DATE_A: "yes", DATE_B: "yes"}, {DATE_A: "no"}
    )

    assert read_results(client, event)["recommendedDates"] == [DATE_B]


def test_score_is_2_per_yes_and_1_per_maybe(client):
    event = create_answered_event(
        client, {DATE_A: "yes", DATE_B: "no"}, {DATE_A: "yes", DATE_B: "maybe"}, {DATE_A: "maybe"}
    )

    assert read_results(client, event)["dates"] == [
        {"date": DATE_A, "yesCount": 2, "maybeCount": 1, "noCount": 0, "score": 5},
        {"date": DATE_B, "yesCount": 0, "maybeCount": 1, "noCount": 1, "score": 1},
        {"date": DATE_C, "yesCount": 0, "maybeCount": 0, "noCount": 0, "score": 0},
    ]


def test_dates_equal_in_score_and_no_count_are_all_recommended_earliest_first(client):
    event = create_answered_event(client, {DATE_B: "maybe", DATE_C: "yes"}, {DATE_B: "maybe"})

    assert read_results(client, event)["recommendedDates"] == [DATE_B, DATE_C]


def test_dates_rank_by_score_before_no_count(client):
    event = create_answered_event(client, {DATE_A: "no", DATE_C: "maybe"}, {DATE_C: "no"})

    assert read_results(client, event)["rankedDates"] == [DATE_C, DATE_B, DATE_A]


@pytest.mark.parametrize("answer_maps", [[], [{DATE_A: "no"}]], ids=["no_responses", "only_no"])
def test_no_date_is_recommended_when_top_score_is_0(client, answer_maps):
    event = create_answered_event(client, *answer_maps)

    assert read_results(client, event)["recommendedDates"] == []


def test_passed_date_ranks_last(client, clock):
    event = create_answered_event(client, {DATE_A: "yes", DATE_B: "no", DATE_C: "maybe"})
    clock.set_time("2027-06-11T12:00:00Z")

    assert read_results(client, event)["rankedDates"] == [DATE_C, DATE_B, DATE_A]


@pytest.mark.parametrize(
    ("instant", "expected_dates"),
    [
        ("2027-06-10T21:59:59Z", [DATE_A, DATE_B]),
        ("2027-06-10T22:00:00Z", [DATE_B]),
        ("2027-06-12T12:00:00Z", []),
        ("2027-06-13T12:00:00Z", []),
    ],
)
def test_passed_date_is_never_recommended(client, clock, instant, expected_dates):
    event = create_answered_event(client, {DATE_A: "yes", DATE_B: "yes"})
    clock.set_time(instant)

    assert read_results(client, event)["recommendedDates"] == expected_dates


def test_passed_date_still_counts_new_answers(client, clock):
    event = create_event(client)
    clock.set_time("2027-06-11T12:00:00Z")

    create_response(client, event, answers={DATE_A: "yes"})

    assert [tally["score"] for tally in read_results(client, event)["dates"]] == [2, 0, 0]
