"""Create the market and shop tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "bank",
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("code"),
    )
    op.create_table(
        "instrument",
        sa.Column("code", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("currency", "gold", name="instrumentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "unit",
            sa.Enum(
                "unit",
                "gram",
                "piece",
                "ounce",
                name="instrumentunit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name_tr", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("weight_grams", sa.Float(), nullable=True),
        sa.Column("karat", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("code"),
    )
    op.create_table(
        "job_run",
        sa.Column("job_name", sa.String(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name"),
    )
    op.create_table(
        "shop",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("exchange", "jeweler", name="shoptype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("european", "anatolian", name="cityside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("whatsapp", sa.String(), nullable=True),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photos", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "active", "suspended", name="shopstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("autopilot", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "autopilot_rule",
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("buy_margin_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("sell_margin_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shop.id"],
        ),
        sa.PrimaryKeyConstraint("instrument_code", "shop_id"),
    )
    op.create_index(op.f("ix_autopilot_rule_shop_id"), "autopilot_rule", ["shop_id"], unique=False)
    op.create_table(
        "bank_rate",
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("bank_code", sa.String(), nullable=False),
        sa.Column("buy", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column("sell", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["bank_code"],
            ["bank.code"],
        ),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("instrument_code", "bank_code"),
    )
    op.create_table(
        "manual_quote",
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("buy", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column("sell", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shop.id"],
        ),
        sa.PrimaryKeyConstraint("instrument_code", "shop_id"),
    )
    op.create_index(op.f("ix_manual_quote_shop_id"), "manual_quote", ["shop_id"], unique=False)
    op.create_table(
        "market_rate",
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("buy", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column("sell", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column("prev_close", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("instrument_code"),
    )
    op.create_table(
        "outlier_streak",
        sa.Column("source_code", sa.String(), nullable=False),
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("mids", sa.ARRAY(sa.Numeric(precision=18, scale=6)), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("source_code", "instrument_code"),
    )
    op.create_table(
        "rate_point",
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mid", sa.Numeric(precision=18, scale=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("instrument_code", "ts"),
    )
    op.create_table(
        "rate_rejection",
        sa.Column("source_code", sa.String(), nullable=False),
        sa.Column("instrument_code", sa.String(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "malformed_row",
                "unknown_instrument",
                "unknown_bank",
                "invalid_price",
                "buy_above_sell",
                "duplicate_timestamp",
                "outdated_timestamp",
                "future_timestamp",
                "outlier",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("detail", sa.String(), nullable=False),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["instrument_code"],
            ["instrument.code"],
        ),
        sa.PrimaryKeyConstraint("source_code", "instrument_code"),
    )


def downgrade() -> None:
    op.drop_table("rate_rejection")
    op.drop_table("rate_point")
    op.drop_table("outlier_streak")
    op.drop_table("market_rate")
    op.drop_index(op.f("ix_manual_quote_shop_id"), table_name="manual_quote")
    op.drop_table("manual_quote")
    op.drop_table("bank_rate")
    op.drop_index(op.f("ix_autopilot_rule_shop_id"), table_name="autopilot_rule")
    op.drop_table("autopilot_rule")
    op.drop_table("shop")
    op.drop_table("job_run")
    op.drop_table("instrument")
    op.drop_table("bank")
