"""Add alarms, spike subscriptions, push tokens and the outbox"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "push_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("collapse_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_push_outbox_next_attempt_at"), "push_outbox", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "alarm",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("buy", "sell", name="priceside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum("above", "below", name="alarmdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "triggered",
                "paused",
                "deleted",
                name="alarmstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("triggered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_alarm_active",
        "alarm",
        ["instrument_code", "side", "direction", "target"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(op.f("ix_alarm_owner_id"), "alarm", ["owner_id"], unique=False)
    op.create_table(
        "push_token",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "environment",
            sa.Enum("production", "sandbox", name="pushenvironment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["device_id"], ["device.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("device_id"),
    )
    op.create_index(op.f("ix_push_token_token"), "push_token", ["token"], unique=False)
    op.create_table(
        "spike_cooldown",
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("instrument_code"),
    )
    op.create_table(
        "spike_subscription",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("owner_id", "instrument_code"),
    )
    op.create_index(
        op.f("ix_spike_subscription_instrument_code"),
        "spike_subscription",
        ["instrument_code"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_spike_subscription_instrument_code"), table_name="spike_subscription")
    op.drop_table("spike_subscription")
    op.drop_table("spike_cooldown")
    op.drop_index(op.f("ix_push_token_token"), table_name="push_token")
    op.drop_table("push_token")
    op.drop_index(op.f("ix_alarm_owner_id"), table_name="alarm")
    op.drop_index(
        "ix_alarm_active", table_name="alarm", postgresql_where=sa.text("state = 'active'")
    )
    op.drop_table("alarm")
    op.drop_index(op.f("ix_push_outbox_next_attempt_at"), table_name="push_outbox")
    op.drop_table("push_outbox")
