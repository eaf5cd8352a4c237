from typing import Annotated

from pydantic import Field, StrictBool

from supperday.models import Role
from supperday.schemas import InputSchema, OutputSchema, TimeOfDay, TimeZoneName

MAX_DEVICE_EVENT_COUNT = 200
# APNs and FCM tokens are under 200 characters; neither service promises a maximum.
MAX_PUSH_TOKEN_LENGTH = 1024

PushToken = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)]


class DeviceEvent(InputSchema):
    slug: str
    role: Role = "participant"
    has_answered: StrictBool = Field(
        default=False, description="A response saved with this device's ID also counts."
    )


class DeviceRegistration(InputSchema):
    push_token: PushToken | None = None
    tz: TimeZoneName
    reminder_on: StrictBool = True
    reminder_time: TimeOfDay = "18:00"
    is_12_hour_clock: StrictBool = False
    events: list[DeviceEvent] = Field(
        default=[],
        max_length=MAX_DEVICE_EVENT_COUNT,
        description="The events opened and not left. An unknown slug is ignored.",
    )


class PushStatus(OutputSchema):
    push_enabled: bool = Field(
        description="If true, the server sends reminders and notices. If false, the device does."
    )
