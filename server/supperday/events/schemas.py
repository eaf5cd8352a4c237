import datetime
from typing import Annotated, Literal

from pydantic import Field, StrictInt, ValidationInfo, field_validator

from supperday.attendance.schemas import HeadCount
from supperday.errors import InvalidValueError
from supperday.models import CoverId
from supperday.product_limits import MAX_EXTRA_SEAT_COUNT, MAX_PLACE_LENGTH, MAX_TITLE_LENGTH
from supperday.schemas import (
    InputSchema,
    IsoDate,
    OutputSchema,
    PersonName,
    TimeOfDay,
    TimeZoneName,
)
from supperday.text import create_text_validator

Title = Annotated[str, create_text_validator(MAX_TITLE_LENGTH, "Enter a title")]
Place = Annotated[str, create_text_validator(MAX_PLACE_LENGTH, "Enter a place")]
ExtraSeatCount = Annotated[StrictInt, Field(ge=0, le=MAX_EXTRA_SEAT_COUNT)]
VisibleStatus = Literal["open", "confirmed"]


class EventCreate(InputSchema):
    title: Title
    place: Place
    start_date: IsoDate
    end_date: IsoDate
    meet_time: TimeOfDay = "19:00"
    tz: TimeZoneName
    organizer_name: PersonName
    cover_id: CoverId = "pizza"
    reply_by_date: IsoDate | None = None


class EventUpdate(InputSchema):
    """An omitted field is unchanged. Only `replyByDate` and `confirmedDate` accept null."""

    title: Title | None = None
    place: Place | None = None
    start_date: IsoDate | None = None
    end_date: IsoDate | None = None
    meet_time: TimeOfDay | None = None
    tz: TimeZoneName | None = None
    organizer_name: PersonName | None = None
    cover_id: CoverId | None = None
    reply_by_date: IsoDate | None = None
    extra_seat_count: ExtraSeatCount | None = None
    status: VisibleStatus | None = None
    confirmed_date: IsoDate | None = None

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.field_name not in {"reply_by_date", "confirmed_date"}:
            raise InvalidValueError("expected a value, got null", "This is required")
        return value


class EventDate(OutputSchema):
    date: datetime.date
    starts_at: datetime.datetime
    is_past: bool


class EventDetails(OutputSchema):
    slug: str
    title: str
    place: str
    start_date: datetime.date
    end_date: datetime.date
    meet_time: str
    tz: str
    organizer_name: str
    cover_id: CoverId
    reply_by_date: datetime.date | None
    status: VisibleStatus
    confirmed_date: datetime.date | None
    is_past: bool
    is_full: bool
    response_count: int
    head_count: HeadCount | None = Field(description="Null until the event is confirmed.")
    share_url: str
    revision: int
    dates: list[EventDate]
