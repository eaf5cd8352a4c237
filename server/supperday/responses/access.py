"""Finds responses and checks edit tokens."""

from collections.abc import Sequence

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from supperday.errors import InvalidTokenError, ResponseNotFoundError
from supperday.identifiers import is_record_id, quote_record_id
from supperday.models import Event, Response
from supperday.tokens import hash_token

IS_IN_EVENT = Response.event_id == bindparam("event_id")
LIST_QUERY = select(Response).where(IS_IN_EVENT).order_by(Response.created_revision)
COUNT_QUERY = select(func.count()).where(IS_IN_EVENT)
TOKEN_QUERY = select(Response).where(
    IS_IN_EVENT, Response.edit_token_hash == bindparam("token_hash")
)
SLUG_QUERY = select(Event.slug).join(Response).where(Response.id == bindparam("id"))


def list_responses(session: Session, event: Event) -> Sequence[Response]:
    """Return the event's responses in the order of first submission."""
    return session.scalars(LIST_QUERY, {"event_id": event.id}).all()


def count_responses(session: Session, event: Event) -> int:
    return session.execute(COUNT_QUERY, {"event_id": event.id}).scalar_one()


def find_response_by_token(session: Session, event: Event, token: str | None) -> Response | None:
    return session.scalar(TOKEN_QUERY, {"event_id": event.id, "token_hash": hash_token(token)})


def require_participant(session: Session, event: Event, token: str | None) -> Response:
    """Return the response that `token` owns in `event`."""
    response = find_response_by_token(session, event, token)
    if response is None:
        raise InvalidTokenError(f"token is not an edit token of slug={event.slug!r}")
    return response


def get_response_slug(session: Session, response_id: str) -> str:
    """Return the slug of the event that holds the response."""
    slug = session.scalar(SLUG_QUERY, {"id": response_id}) if is_record_id(response_id) else None
    if slug is None:
        raise _create_not_found_error(response_id)
    return slug


def get_owned_response(
    session: Session, event: Event, response_id: str, token: str | None
) -> Response:
    """Return the response with `response_id`, which `token` must own in `event`."""
    response = session.get(Response, response_id) if is_record_id(response_id) else None
    if response is None:
        raise _create_not_found_error(response_id)
    if response.event_id != event.id or response.edit_token_hash != hash_token(token):
        raise InvalidTokenError(f"token is not the edit token of response id={response_id!r}")
    return response


def _create_not_found_error(response_id: str) -> ResponseNotFoundError:
    return ResponseNotFoundError(f"no response has id={quote_record_id(response_id)}")
