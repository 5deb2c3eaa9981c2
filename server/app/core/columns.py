"""Column definitions that several tables share."""

from enum import StrEnum
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field


def create_enum_field(enum_class: type[StrEnum], **field_options: Any) -> Any:
    """Store enum values as VARCHAR, so that a new member needs no migration."""
    enum_type = sa.Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_column=sa.Column(enum_type, nullable=False), **field_options)


def create_json_list_field() -> Any:
    """In-place mutation is not tracked: assign a new list to persist a change."""
    return Field(default_factory=list, sa_column=sa.Column(JSONB, nullable=False))


def create_price_field() -> Any:
    return Field(max_digits=18, decimal_places=6)
