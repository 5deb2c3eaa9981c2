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


async def list_active_shops(session: AsyncSession) -> list[Shop]:
    records = await session.exec(
        select(ShopRecord)
        .where(ShopRecord.status == ShopStatus.ACTIVE)
        .order_by(col(ShopRecord.id))
    )
    return [Shop.model_validate(record) for record in records]


async def get_active_shop(session: AsyncSession, shop_id: UUID) -> Shop:
    record = await session.get(ShopRecord, shop_id)
    if record is None or record.status is not ShopStatus.ACTIVE:
        raise ShopNotFoundError
    return Shop.model_validate(record)
