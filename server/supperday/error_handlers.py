"""Renders every refusal as the documented error body."""

from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from supperday.errors import DomainError, ErrorCode, ValidationFailedError
from supperday.schemas import OutputSchema
from supperday.validation import convert_validation_errors


class ErrorBody(OutputSchema):
    code: ErrorCode
    detail: str
    user_message: str
    field_errors: dict[str, str] | None = None


OPENAPI_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused and changed nothing."}
}


def render_error(error: DomainError) -> JSONResponse:
    body = ErrorBody(
        code=error.code,
        detail=error.detail,
        user_message=error.user_message,
        field_errors=error.field_errors,
    )
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_body(_request: Request, error: RequestValidationError) -> JSONResponse:
        return render_error(convert_validation_errors(error.errors()))

    # FastAPI raises a 400 for a body that is not UTF-8 or is nested too deeply to parse.
    @app.exception_handler(400)
    async def handle_unparsable_body(_request: Request, _error: Exception) -> JSONResponse:
        return render_error(ValidationFailedError("body cannot be parsed"))
