from datetime import datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from supperday.errors import InvalidTokenError, MenuFullError
from supperday.events.access import is_organizer
from supperday.events.lifecycle import require_not_expired
from supperday.menu.access import get_option
from supperday.menu.schemas import Menu, MenuOptionTally
from supperday.models import Event, MenuOption, Vote
from supperday.product_limits import MAX_OPTION_COUNT
from supperday.responses.access import require_participant
from supperday.text import fold_case

VOTE_COUNT = select(func.count()).where(Vote.option_id == MenuOption.id).scalar_subquery()
MENU_QUERY = (
    select(MenuOption.id, MenuOption.label, MenuOption.added_by, VOTE_COUNT)
    .where(MenuOption.event_id == bindparam("event_id"))
    .order_by(MenuOption.created_revision)
)


def build_menu(session: Session, event: Event) -> Menu:
    rows = session.execute(MENU_QUERY, {"event_id": event.id})
    return Menu(
        revision=event.revision,
        options=[
            MenuOptionTally(id=option_id, label=label, added_by=added_by, vote_count=count)
            for option_id, label, added_by, count in rows
        ],
    )


def add_option(
    session: Session, event: Event, token: str | None, label: str, now: datetime
) -> bool:
    """Add `label` to the menu. Return False if it is already present in any letter case."""
    author = None if is_organizer(event, token) else require_participant(session, event, token)
    require_not_expired(event, now)
    labels = session.scalars(select(MenuOption.label).where(MenuOption.event_id == event.id)).all()
    if fold_case(label) in map(fold_case, labels):
        return False
    if len(labels) >= MAX_OPTION_COUNT:
        raise MenuFullError(f"slug={event.slug!r} already has {MAX_OPTION_COUNT} menu options")
    session.add(
        MenuOption(
            event_id=event.id,
            label=label,
            added_by=author.id if author else None,
            created_revision=event.revision,
            created_at=now,
        )
    )
    return True


def set_vote(
    session: Session,
    event: Event,
    option_id: str,
    token: str | None,
    has_voted: bool | None,
    now: datetime,
) -> None:
    """Set the vote of the response that `token` owns. `has_voted=None` toggles it."""
    option = get_option(session, event, option_id)
    voter = require_participant(session, event, token)
    require_not_expired(event, now)
    vote = session.get(Vote, (option.id, voter.id))
    if has_voted is None:
        has_voted = vote is None
    if has_voted and vote is None:
        session.add(Vote(option_id=option.id, response_id=voter.id))
    elif not has_voted and vote is not None:
        session.delete(vote)


def delete_option(
    session: Session, event: Event, option_id: str, token: str | None, now: datetime
) -> None:
    option = get_option(session, event, option_id)
    if not is_organizer(event, token):
        participant = require_participant(session, event, token)
        if participant.id != option.added_by:
            raise InvalidTokenError(f"token did not add the menu option with id={option.id!r}")
    require_not_expired(event, now)
    session.delete(option)
