"""Add devices, notices and erasure."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id_hash", sa.String(), nullable=False),
        sa.Column("push_token", sa.String(), nullable=False),
        sa.Column("tz", sa.String(), nullable=False),
        sa.Column("is_12_hour_clock", sa.Boolean(), nullable=False),
        sa.Column("reminder_on", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sa.String(), nullable=False),
        sa.Column("last_reminder_date", sa.Date(), nullable=True),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id_hash", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_next_reminder_at"), "devices", ["next_reminder_at"])
    op.create_index(op.f("ix_devices_push_token"), "devices", ["push_token"])

    op.create_table(
        "subscriptions",
        sa.Column("device_id_hash", sa.String(), nullable=False),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("role", sa.String(), nullable=False),
        sa.Column("has_answered", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id_hash"],
            ["devices.id_hash"],
            name=op.f("fk_subscriptions_device_id_hash"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_subscriptions_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id_hash", "event_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_event_id"), "subscriptions", ["event_id"])

    op.add_column("events", sa.Column("last_announcement", sa.String(), nullable=True))
    op.add_column("events", sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    with op.batch_alter_table("events", schema=None) as batch_op:
        batch_op.drop_column("erased_at")
        batch_op.drop_column("last_announcement")

    op.drop_table("subscriptions")
    op.drop_table("devices")
