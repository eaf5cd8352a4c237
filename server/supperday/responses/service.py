from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from supperday.errors import DatesChangedError, EventFullError
from supperday.events.date_range import list_event_dates
from supperday.events.lifecycle import require_not_expired, require_open
from supperday.models import Event, MenuOption, Response, Vote
from supperday.product_limits import MAX_RESPONSE_COUNT
from supperday.responses.access import (
    count_responses,
    find_response_by_token,
    get_owned_response,
    list_responses,
)
from supperday.responses.schemas import OwnResponse, ResponseInput
from supperday.tokens import hash_token

VOTED_OPTION_IDS_QUERY = (
    select(MenuOption.id)
    .join(Vote)
    .where(Vote.response_id == bindparam("response_id"))
    .order_by(MenuOption.created_revision)
)


def save_response(
    session: Session, event: Event, token: str | None, body: ResponseInput, now: datetime
) -> Response:
    """Create or replace the response that `token` owns in the locked `event`."""
    if body.response_id is None:
        response = find_response_by_token(session, event, token)
    else:
        response = get_owned_response(session, event, body.response_id, token)
    require_open(event)
    require_not_expired(event, now)
    _require_answers_in_range(event, body)

    if response is None:
        response = _add_response(session, event, token)
    response.name = body.name
    response.answers = {key.isoformat(): answer for key, answer in sorted(body.answers.items())}
    response.responded_at = now
    if body.device_id is not None:
        response.device_id_hash = hash_token(body.device_id)
    session.flush()
    return response


def delete_response(session: Session, response: Response) -> None:
    """Delete `response`. Foreign keys delete its votes and clear `added_by` on its options."""
    session.delete(response)
    session.flush()


def drop_answers_outside_range(session: Session, event: Event) -> None:
    date_keys = {event_date.isoformat() for event_date in list_event_dates(event)}
    for response in list_responses(session, event):
        response.answers = {
            key: answer for key, answer in response.answers.items() if key in date_keys
        }


def build_own_response(session: Session, response: Response) -> OwnResponse:
    voted_option_ids = session.scalars(VOTED_OPTION_IDS_QUERY, {"response_id": response.id})
    return OwnResponse(
        id=response.id,
        name=response.name,
        answers=response.answers,
        voted_option_ids=list(voted_option_ids),
    )


def _require_answers_in_range(event: Event, body: ResponseInput) -> None:
    unknown_dates = body.answers.keys() - list_event_dates(event)
    if unknown_dates:
        raise DatesChangedError(
            f"answers has date={min(unknown_dates)}, which is not within "
            f"startDate={event.start_date} to endDate={event.end_date}"
        )


def _add_response(session: Session, event: Event, token: str | None) -> Response:
    if count_responses(session, event) >= MAX_RESPONSE_COUNT:
        raise EventFullError(f"slug={event.slug!r} already has {MAX_RESPONSE_COUNT} responses")
    response = Response(
        event_id=event.id, edit_token_hash=hash_token(token), created_revision=event.revision
    )
    session.add(response)
    return response
