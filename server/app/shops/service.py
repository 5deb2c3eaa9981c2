"""Public reads of shops."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import NotFoundError
from app.core.localization import LocalizedText
from app.shops.models import ShopRecord, ShopStatus
from app.shops.schemas import Shop


class ShopNotFoundError(NotFoundError):
    code = "shop_not_found"
    message = LocalizedText(tr="Bu işletme listede yok.", en="That shop is not listed.")


async def list_active_shops(session: AsyncSession) -> list[dict[str, object]]:
    """Return the fields of `Shop` as plain rows: building models is most of this read's cost."""
    columns = [
        getattr(ShopRecord, name).label(field.alias) for name, field in Shop.model_fields.items()
    ]
    rows = await session.exec(
        select(*columns).where(ShopRecord.status == ShopStatus.ACTIVE).order_by(col(ShopRecord.id))
    )
    return [row._asdict() for row in rows]


async def get_active_shop(session: AsyncSession, shop_id: UUID) -> Shop:
    record = await session.get(ShopRecord, shop_id)
    if record is None or record.status is not ShopStatus.ACTIVE:
        raise ShopNotFoundError
    return Shop.model_validate(record)
