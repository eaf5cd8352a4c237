"""Scores, ranks and recommends dates."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from datetime import date

from supperday.models import Answer
from supperday.results.schemas import DateTally


def tally_date(event_date: date, answer_maps: Iterable[Mapping[str, Answer]]) -> DateTally:
    date_key = event_date.isoformat()
    counts = Counter(answers.get(date_key) for answers in answer_maps)
    return DateTally(
        date=event_date,
        yes_count=counts["yes"],
        maybe_count=counts["maybe"],
        no_count=counts["no"],
        score=2 * counts["yes"] + counts["maybe"],
    )


def rank_tallies(tallies: Iterable[DateTally], today: date) -> list[DateTally]:
    """Sort by score, then fewer no answers, then the earlier date. Past dates rank last."""
    return sorted(
        tallies, key=lambda tally: (tally.date < today, -tally.score, tally.no_count, tally.date)
    )


def recommend_dates(ranked_tallies: Sequence[DateTally], today: date) -> list[date]:
    """Return the first ranked date and those equal to it in both score and no count."""
    best = ranked_tallies[0]
    if best.score == 0:
        return []
    return [
        tally.date
        for tally in ranked_tallies
        if tally.date >= today and (tally.score, tally.no_count) == (best.score, best.no_count)
    ]
