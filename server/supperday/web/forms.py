"""Converts between the page's form fields and the API's input schemas, which validate them."""

from typing import Annotated, Any, TypeVar

from fastapi import Depends, Request
from pydantic import ValidationError
from starlette.datastructures import FormData

from supperday.models import Response
from supperday.product_limits import MAX_GUEST_COUNT
from supperday.schemas import ISO_DATE_PATTERN, InputSchema
from supperday.validation import convert_validation_errors

# Unvalidated values, keyed like the API's JSON. Templates fill the fields from them.
FormValues = dict[str, Any]
Schema = TypeVar("Schema", bound=InputSchema)

GUEST_COUNTS: dict[object, int] = {str(count): count for count in range(MAX_GUEST_COUNT + 1)}


async def read_form(request: Request) -> FormData:
    return await request.form(max_files=0)


SubmittedForm = Annotated[FormData, Depends(read_form)]


def read_response_values(form: FormData) -> FormValues:
    """Read the name and the answers. Each answer's field is named by its date."""
    answers = {key: value for key, value in form.items() if ISO_DATE_PATTERN.match(key) and value}
    return {"name": form.get("name", ""), "answers": answers}


def read_attendance_values(form: FormData) -> FormValues:
    return {
        "guestCount": GUEST_COUNTS.get(form.get("guestCount", "0")),
        "dietaryNeeds": form.getlist("dietaryNeeds"),
        "note": form.get("note", ""),
    }


def build_saved_values(response: Response | None, default_name: str) -> FormValues:
    return {
        "name": response.name if response else default_name,
        "answers": response.answers if response else {},
        "guestCount": response.guest_count if response else 0,
        "dietaryNeeds": response.dietary_needs if response else [],
        "note": response.note if response else "",
        "label": "",
    }


def validate_values(schema: type[Schema], values: FormValues) -> Schema:
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None
