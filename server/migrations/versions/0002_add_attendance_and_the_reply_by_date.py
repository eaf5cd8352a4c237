"""Add attendance and the reply-by date."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    with op.batch_alter_table("events", schema=None) as batch_op:
        batch_op.add_column(sa.Column("reply_by_date", sa.Date(), nullable=True))
        batch_op.add_column(
            sa.Column("extra_seat_count", sa.Integer(), server_default="0", nullable=False)
        )

    with op.batch_alter_table("responses", schema=None) as batch_op:
        batch_op.add_column(
            sa.Column("guest_count", sa.Integer(), server_default="0", nullable=False)
        )
        batch_op.add_column(
            sa.Column("dietary_needs", sa.JSON(), server_default="[]", nullable=False)
        )
        batch_op.add_column(sa.Column("note", sa.String(), server_default="", nullable=False))
        batch_op.add_column(sa.Column("is_attending", sa.Boolean(), nullable=True))
        batch_op.add_column(sa.Column("attendance_date", sa.Date(), nullable=True))


def downgrade() -> None:
    with op.batch_alter_table("responses", schema=None) as batch_op:
        batch_op.drop_column("attendance_date")
        batch_op.drop_column("is_attending")
        batch_op.drop_column("note")
        batch_op.drop_column("dietary_needs")
        batch_op.drop_column("guest_count")

    with op.batch_alter_table("events", schema=None) as batch_op:
        batch_op.drop_column("extra_seat_count")
        batch_op.drop_column("reply_by_date")
