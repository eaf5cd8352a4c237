import datetime

from supperday.models import Answer
from supperday.schemas import OutputSchema


class DateTally(OutputSchema):
    date: datetime.date
    yes_count: int
    maybe_count: int
    no_count: int
    score: int


class ResultsRow(OutputSchema):
    id: str
    name: str
    display_name: str
    answers: dict[str, Answer]


class Results(OutputSchema):
    revision: int
    dates: list[DateTally]
    ranked_dates: list[datetime.date]
    recommended_dates: list[datetime.date]
    responses: list[ResultsRow]
