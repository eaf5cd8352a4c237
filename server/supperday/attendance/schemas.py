from typing import Annotated, Literal

from pydantic import Field, StrictBool, StrictInt

from supperday.models import DietaryNeed
from supperday.product_limits import MAX_GUEST_COUNT, MAX_NOTE_LENGTH
from supperday.schemas import InputSchema, OutputSchema
from supperday.text import create_text_validator

AttendanceStatus = Literal["attending", "maybe", "absent"]


class AttendanceInput(InputSchema):
    guest_count: Annotated[StrictInt, Field(ge=0, le=MAX_GUEST_COUNT)]
    dietary_needs: list[DietaryNeed]
    note: Annotated[str, create_text_validator(MAX_NOTE_LENGTH, empty_message=None)]
    is_attending: StrictBool | None = Field(
        default=None,
        description="Overrides the answer for the confirmed date. "
        "Null removes the override; if omitted, it is unchanged.",
    )


class Attendance(OutputSchema):
    """Private: for the response's owner and the organizer only."""

    guest_count: int
    dietary_needs: list[DietaryNeed]
    note: str
    is_attending: bool | None


class Attendee(Attendance):
    id: str
    name: str
    display_name: str
    status: AttendanceStatus | None = Field(description="Null until the event is confirmed.")


class HeadCount(OutputSchema):
    total: int = Field(description="attendingCount + guestCount + extraSeatCount")
    attending_count: int
    guest_count: int = Field(description="Guests of those who are attending.")
    extra_seat_count: int
    maybe_count: int


class DietaryTotal(OutputSchema):
    need: DietaryNeed
    count: int


class BookingSummary(OutputSchema):
    revision: int
    head_count: HeadCount | None = Field(description="Null until the event is confirmed.")
    dietary_totals: list[DietaryTotal] = Field(
        description="Of everyone while the event is open; of those attending once it is confirmed."
    )
    attendees: list[Attendee]
