"""Base classes and field types shared by the request and reply schemas."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from supperday.errors import InvalidValueError
from supperday.product_limits import MAX_NAME_LENGTH
from supperday.text import create_text_validator
from supperday.time_zones import validate_time_zone
from supperday.tokens import TOKEN_PATTERN

ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class InputSchema(BaseModel):
    """A request body with camelCase keys. An unknown key is an error, so a typo is never lost."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class OutputSchema(BaseModel):
    """A reply body, constructed with snake_case names and serialised with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def _require_iso_date(value: object) -> object:
    # Pydantic alone would also accept Unix timestamps and datetimes.
    if not (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        raise InvalidValueError("expected a date as YYYY-MM-DD", "Choose a date")
    return value


IsoDate = Annotated[date, BeforeValidator(_require_iso_date)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Token = Annotated[str, Field(pattern=TOKEN_PATTERN.pattern)]
PersonName = Annotated[str, create_text_validator(MAX_NAME_LENGTH, "Enter your name")]
