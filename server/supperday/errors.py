"""Domain exceptions. Each class fixes an HTTP status, an error code and the text for users."""

from enum import StrEnum, auto

from starlette.exceptions import HTTPException


class ErrorCode(StrEnum):
    INVALID_TOKEN = auto()
    EVENT_NOT_FOUND = auto()
    RESPONSE_NOT_FOUND = auto()
    MENU_OPTION_NOT_FOUND = auto()
    EVENT_FULL = auto()
    MENU_FULL = auto()
    EVENT_CONFIRMED = auto()
    EVENT_NOT_CONFIRMED = auto()
    EVENT_PAST = auto()
    DATES_CHANGED = auto()
    EVENT_REMOVED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()


class DomainError(HTTPException):
    """A refused request. `detail` names the parameter and its value, and never holds a token.

    It is an HTTPException because FastAPI replaces any other error raised while it reads a body.
    """

    status_code: int
    code: ErrorCode
    user_message: str

    def __init__(self, detail: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(self.status_code, detail)
        self.field_errors = field_errors


class InvalidTokenError(DomainError):
    status_code = 403
    code = ErrorCode.INVALID_TOKEN
    user_message = "You can’t do that from this device"


class EventNotFoundError(DomainError):
    status_code = 404
    code = ErrorCode.EVENT_NOT_FOUND
    user_message = "Event not found"


class ResponseNotFoundError(DomainError):
    status_code = 404
    code = ErrorCode.RESPONSE_NOT_FOUND
    user_message = "We couldn’t find your answers"


class MenuOptionNotFoundError(DomainError):
    status_code = 404
    code = ErrorCode.MENU_OPTION_NOT_FOUND
    user_message = "That dish is no longer on the menu"


class EventFullError(DomainError):
    status_code = 409
    code = ErrorCode.EVENT_FULL
    user_message = "This event is full"


class MenuFullError(DomainError):
    status_code = 409
    code = ErrorCode.MENU_FULL
    user_message = "The menu is full"


class EventConfirmedError(DomainError):
    status_code = 409
    code = ErrorCode.EVENT_CONFIRMED
    user_message = "The date is confirmed, so this can’t change"


class EventNotConfirmedError(DomainError):
    status_code = 409
    code = ErrorCode.EVENT_NOT_CONFIRMED
    user_message = "The date isn’t confirmed yet"


class EventPastError(DomainError):
    status_code = 409
    code = ErrorCode.EVENT_PAST
    user_message = "This event’s dates have passed"


class DatesChangedError(DomainError):
    status_code = 409
    code = ErrorCode.DATES_CHANGED
    user_message = "The organiser changed the dates. Check your answers and submit again"


class EventRemovedError(DomainError):
    status_code = 410
    code = ErrorCode.EVENT_REMOVED
    user_message = "This event was removed"


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE
    user_message = "That’s too much to send. Shorten it and try again"


class ValidationFailedError(DomainError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED
    user_message = "Check what you entered and try again"


class RateLimitedError(DomainError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
    user_message = "Too many changes from your network. Try again in a little while"

    def __init__(self, detail: str, retry_after_seconds: int) -> None:
        super().__init__(detail)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InvalidValueError(ValueError):
    """Raised by a Pydantic validator. `user_message` becomes the field's entry in `fieldErrors`."""

    def __init__(self, detail: str, user_message: str) -> None:
        super().__init__(detail)
        self.user_message = user_message
