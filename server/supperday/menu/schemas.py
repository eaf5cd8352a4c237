from typing import Annotated

from pydantic import Field, StrictBool

from supperday.product_limits import MAX_OPTION_LABEL_LENGTH
from supperday.schemas import InputSchema, OutputSchema
from supperday.text import create_text_validator


class MenuOptionInput(InputSchema):
    label: Annotated[str, create_text_validator(MAX_OPTION_LABEL_LENGTH, "Enter a dish")]


class VoteInput(InputSchema):
    has_voted: StrictBool | None = Field(default=None, description="If omitted, the vote toggles.")


class MenuOptionTally(OutputSchema):
    id: str
    label: str
    added_by: str | None = Field(description="The author's response ID, if there is one.")
    vote_count: int


class Menu(OutputSchema):
    revision: int
    options: list[MenuOptionTally]
