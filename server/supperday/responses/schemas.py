from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field

from supperday.errors import InvalidValueError
from supperday.models import Answer
from supperday.schemas import InputSchema, IsoDate, OutputSchema, PersonName, Token


def _require_answers(answers: dict[date, Answer]) -> dict[date, Answer]:
    if not answers:
        raise InvalidValueError("expected at least one answer", "Answer at least one date")
    return answers


class ResponseInput(InputSchema):
    name: PersonName
    answers: Annotated[dict[IsoDate, Answer], AfterValidator(_require_answers)]
    response_id: str | None = Field(default=None, description="If set, the token must own it.")
    device_id: Token | None = Field(default=None, description="If omitted, it is unchanged.")


class OwnResponse(OutputSchema):
    id: str
    name: str
    answers: dict[str, Answer]
    voted_option_ids: list[str]
