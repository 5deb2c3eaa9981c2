"""Creation and profile of the one shop that a user can own."""

from http import HTTPStatus
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import acquire_advisory_lock
from app.core.errors import ApiError, InvalidRequestError
from app.core.localization import LocalizedText
from app.shops.autopilot import get_applied_codes, list_autopilot_rules
from app.shops.geography import derive_city_side
from app.shops.models import CitySide, ShopRecord, ShopStatus
from app.shops.owner_schemas import OwnerShop, Pin, ShopIdentity, ShopInput
from app.shops.quotes import list_quotes


class PinOutsideIstanbulError(InvalidRequestError):
    code = "pin_outside_istanbul"
    message = LocalizedText(
        tr="Bu nokta denizde veya İstanbul dışında. İşareti dükkânınızın üzerine taşıyın.",
        en="That point is at sea or outside Istanbul. Move the pin to your shop.",
    )


class ShopExistsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "shop_exists"
    message = LocalizedText(tr="Zaten bir işletmeniz var.", en="You already have a shop.")


class IdentityLockedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "shop_identity_locked"
    message = LocalizedText(
        tr="İncelenen işletmenin adını, türünü ve konumunu yalnızca moderatör değiştirebilir.",
        en="After review, only a moderator can change a shop’s name, type and pin.",
    )


def require_city_side(pin: Pin) -> CitySide:
    side = derive_city_side(pin.lat, pin.lng)
    if side is None:
        raise PinOutsideIstanbulError
    return side


async def find_owned_shop(session: AsyncSession, owner_id: UUID) -> ShopRecord | None:
    """Lock the row, which serialises the changes to one shop."""
    return (
        await session.exec(select(ShopRecord).filter_by(owner_id=owner_id).with_for_update())
    ).first()


async def create_shop(session: AsyncSession, owner_id: UUID, shop_input: ShopInput) -> ShopRecord:
    await acquire_advisory_lock(session, f"create_shop:{owner_id}")
    if await find_owned_shop(session, owner_id):
        raise ShopExistsError
    shop = ShopRecord(
        **shop_input.model_dump(), side=require_city_side(shop_input), owner_id=owner_id
    )
    session.add(shop)
    return shop


def update_shop(shop: ShopRecord, shop_input: ShopInput) -> None:
    is_identity_changed = any(
        getattr(shop, name) != getattr(shop_input, name) for name in ShopIdentity.model_fields
    )
    if is_identity_changed and shop.status is not ShopStatus.PENDING:
        raise IdentityLockedError
    shop.sqlmodel_update(shop_input.model_dump(), update={"side": require_city_side(shop_input)})


async def describe_owned_shop(session: AsyncSession, shop: ShopRecord) -> OwnerShop:
    quotes = await list_quotes(session, col(ShopRecord.id) == shop.id)
    rules = await list_autopilot_rules(session, shop)
    return OwnerShop(
        **shop.model_dump(),
        quotes=quotes,
        rules=rules,
        withheld_codes=sorted(
            get_applied_codes(shop, rules) - {quote.instrument_code for quote in quotes}
        ),
    )
