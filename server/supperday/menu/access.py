"""Finds menu options."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from supperday.errors import MenuOptionNotFoundError
from supperday.identifiers import is_record_id, quote_record_id
from supperday.models import Event, MenuOption

SLUG_QUERY = select(Event.slug).join(MenuOption).where(MenuOption.id == bindparam("id"))


def get_option_slug(session: Session, option_id: str) -> str:
    """Return the slug of the event that holds the option."""
    slug = session.scalar(SLUG_QUERY, {"id": option_id}) if is_record_id(option_id) else None
    if slug is None:
        raise _create_not_found_error(option_id)
    return slug


def get_option(session: Session, event: Event, option_id: str) -> MenuOption:
    option = session.get(MenuOption, option_id) if is_record_id(option_id) else None
    if option is None or option.event_id != event.id:
        raise _create_not_found_error(option_id)
    return option


def _create_not_found_error(option_id: str) -> MenuOptionNotFoundError:
    return MenuOptionNotFoundError(f"no menu option has id={quote_record_id(option_id)}")
