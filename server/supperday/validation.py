"""Converts Pydantic's errors to a ValidationFailedError."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails

from supperday.errors import InvalidValueError, ValidationFailedError

SECRET_FIELDS = frozenset({"deviceId", "pushToken"})
MAX_QUOTED_VALUE_LENGTH = 80


def convert_validation_errors(errors: Iterable[ErrorDetails]) -> ValidationFailedError:
    """Keep the first error of each top-level field."""
    details: list[str] = []
    field_errors: dict[str, str] = {}
    for error in errors:
        field = _get_field_name(error)
        if field not in field_errors:
            details.append(_format_detail(field, error))
            field_errors[field] = _get_user_message(error)
    return ValidationFailedError("; ".join(details), field_errors)


def _get_field_name(error: ErrorDetails) -> str:
    names = (part for part in error["loc"] if isinstance(part, str) and part != "body")
    return next(names, "body")


def _format_detail(field: str, error: ErrorDetails) -> str:
    value = error["input"]
    # A container, the whole body or an unknown field can hold a token.
    can_quote_value = (
        isinstance(value, str | int | float | None)
        and field not in {*SECRET_FIELDS, "body"}
        and error["type"] != "extra_forbidden"
    )
    if can_quote_value:
        return f"{field}={ascii(value)[:MAX_QUOTED_VALUE_LENGTH]}: {error['msg']}"
    return f"{field}: {error['msg']}"


def _get_user_message(error: ErrorDetails) -> str:
    cause = error.get("ctx", {}).get("error")
    if isinstance(cause, InvalidValueError):
        return cause.user_message
    return "This is required" if error["type"] == "missing" else "This doesn’t look right"
