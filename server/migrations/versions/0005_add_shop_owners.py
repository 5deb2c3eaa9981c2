"""Add the owner and the suspension reason to shops"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("shop", sa.Column("owner_id", sa.Uuid(), nullable=True))
    op.add_column("shop", sa.Column("status_reason", sa.String(), nullable=True))
    op.create_index(op.f("ix_shop_owner_id"), "shop", ["owner_id"], unique=True)
    op.create_foreign_key("shop_owner_id_fkey", "shop", "app_user", ["owner_id"], ["id"])


def downgrade() -> None:
    op.drop_constraint("shop_owner_id_fkey", "shop", type_="foreignkey")
    op.drop_index(op.f("ix_shop_owner_id"), table_name="shop")
    op.drop_column("shop", "status_reason")
    op.drop_column("shop", "owner_id")
