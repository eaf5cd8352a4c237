from datetime import date, datetime
from typing import Any, ClassVar, Literal

from sqlalchemy import JSON, DateTime, ForeignKey, MetaData, String, UniqueConstraint
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from typing_extensions import TypeAliasType

from supperday.identifiers import generate_record_id, generate_slug

EventStatus = Literal["open", "confirmed", "deleted"]
# TypeAliasType gives each of these a name in the OpenAPI file.
CoverId = TypeAliasType("CoverId", Literal["pizza", "sushi", "ramen", "tacos", "pasta", "dessert"])
Answer = TypeAliasType("Answer", Literal["yes", "maybe", "no"])
Role = TypeAliasType("Role", Literal["organizer", "participant"])
DietaryNeed = TypeAliasType(
    "DietaryNeed",
    Literal[
        "vegetarian",
        "vegan",
        "gluten_free",
        "dairy_free",
        "halal",
        "kosher",
        "nut_allergy",
        "shellfish_allergy",
    ],
)


class Base(DeclarativeBase):
    # Alembic needs named constraints to alter a SQLite table.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        EventStatus: String,
        CoverId: String,
        Role: String,
    }


class Event(Base):
    __tablename__ = "events"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_record_id)
    slug: Mapped[str] = mapped_column(unique=True, default=generate_slug)
    organizer_token_hash: Mapped[str] = mapped_column(unique=True)
    organizer_name: Mapped[str]
    title: Mapped[str]
    place: Mapped[str]
    cover_id: Mapped[CoverId]
    start_date: Mapped[date]
    end_date: Mapped[date]
    meet_time: Mapped[str]
    tz: Mapped[str]
    reply_by_date: Mapped[date | None]
    status: Mapped[EventStatus] = mapped_column(default="open")
    confirmed_date: Mapped[date | None]
    extra_seat_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # Incremented by the UPDATE that locks the event in every write transaction.
    revision: Mapped[int] = mapped_column(default=1)
    # The instant and place of the last confirmation notice.
    last_announcement: Mapped[str | None]
    created_at: Mapped[datetime]
    # For a deleted event, the time of deletion.
    updated_at: Mapped[datetime]
    erased_at: Mapped[datetime | None]


class Response(Base):
    __tablename__ = "responses"
    __table_args__ = (UniqueConstraint("event_id", "edit_token_hash"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_record_id)
    event_id: Mapped[str] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    edit_token_hash: Mapped[str]
    device_id_hash: Mapped[str | None]
    name: Mapped[str]
    # Keyed by the event's date as YYYY-MM-DD. An unanswered date has no key.
    answers: Mapped[dict[str, Answer]] = mapped_column(JSON)
    guest_count: Mapped[int] = mapped_column(default=0, server_default="0")
    dietary_needs: Mapped[list[DietaryNeed]] = mapped_column(
        JSON, default=list, server_default="[]"
    )
    note: Mapped[str] = mapped_column(default="", server_default="")
    # is_attending applies only while attendance_date equals the event's confirmed_date.
    is_attending: Mapped[bool | None]
    attendance_date: Mapped[date | None]
    # The event's revision at insertion: a sort key that, unlike a timestamp, has no ties.
    created_revision: Mapped[int]
    responded_at: Mapped[datetime]


class MenuOption(Base):
    __tablename__ = "menu_options"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_record_id)
    event_id: Mapped[str] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    label: Mapped[str]
    added_by: Mapped[str | None] = mapped_column(
        ForeignKey("responses.id", ondelete="SET NULL"), index=True
    )
    created_revision: Mapped[int]
    created_at: Mapped[datetime]


class Vote(Base):
    __tablename__ = "votes"

    option_id: Mapped[str] = mapped_column(
        ForeignKey("menu_options.id", ondelete="CASCADE"), primary_key=True
    )
    response_id: Mapped[str] = mapped_column(
        ForeignKey("responses.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Device(Base):
    __tablename__ = "devices"

    id_hash: Mapped[str] = mapped_column(primary_key=True)
    push_token: Mapped[str] = mapped_column(index=True)
    tz: Mapped[str]
    is_12_hour_clock: Mapped[bool]
    reminder_on: Mapped[bool]
    reminder_time: Mapped[str]
    # A date in the device's zone.
    last_reminder_date: Mapped[date | None]
    # None while reminders are off.
    next_reminder_at: Mapped[datetime | None] = mapped_column(index=True)


class Subscription(Base):
    """An event that a device has opened and not left."""

    __tablename__ = "subscriptions"

    device_id_hash: Mapped[str] = mapped_column(
        ForeignKey("devices.id_hash", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[str] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    has_answered: Mapped[bool]
