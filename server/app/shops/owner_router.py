"""No route takes a shop id: each one acts on the shop of the signed-in user."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Query, UploadFile

from app.auth.dependencies import CurrentUser, require_user
from app.core.database import RequestSession
from app.core.settings import AppSettings
from app.market.schemas import CatalogueCode
from app.shops import autopilot, manual_quotes, ownership, photos
from app.shops.models import CitySide, ShopRecord
from app.shops.owner_schemas import (
    MAX_PHOTO_COUNT,
    AutopilotInput,
    AutopilotPreview,
    OwnerShop,
    Pin,
    QuoteInput,
    ShopInput,
)
from app.shops.service import ShopNotFoundError

router = APIRouter(prefix="/v1/owner/shop")


async def require_owned_shop(session: RequestSession, user: CurrentUser) -> ShopRecord:
    shop = await ownership.find_owned_shop(session, user.id)
    if shop is None:
        raise ShopNotFoundError
    return shop


OwnedShop = Annotated[ShopRecord, Depends(require_owned_shop)]


@router.get("", tags=["owner"])
async def get_owner_shop(session: RequestSession, user: CurrentUser) -> OwnerShop | None:
    shop = await ownership.find_owned_shop(session, user.id)
    return await ownership.describe_owned_shop(session, shop) if shop else None


@router.post("", status_code=HTTPStatus.CREATED)
async def create_owner_shop(
    session: RequestSession, user: CurrentUser, body: ShopInput
) -> OwnerShop:
    shop = await ownership.create_shop(session, user.id, body)
    return await ownership.describe_owned_shop(session, shop)


@router.put("", tags=["shops"])
async def update_owner_shop(session: RequestSession, shop: OwnedShop, body: ShopInput) -> OwnerShop:
    ownership.update_shop(shop, body)
    return await ownership.describe_owned_shop(session, shop)


@router.get("/side", tags=["owner"], dependencies=[Depends(require_user)])
async def get_city_side(pin: Annotated[Pin, Query()]) -> CitySide:
    return ownership.require_city_side(pin)


@router.put("/quotes", tags=["shops"])
async def save_quotes(
    session: RequestSession, shop: OwnedShop, body: Annotated[list[QuoteInput], Body(max_length=64)]
) -> OwnerShop:
    await manual_quotes.save_manual_quotes(session, shop, body)
    return await ownership.describe_owned_shop(session, shop)


@router.delete("/quotes/{code}", tags=["shops"])
async def withdraw_quote(
    session: RequestSession, shop: OwnedShop, code: CatalogueCode
) -> OwnerShop:
    await manual_quotes.withdraw_quote(session, shop, code)
    return await ownership.describe_owned_shop(session, shop)


@router.put("/autopilot", tags=["shops"])
async def save_autopilot(
    session: RequestSession, shop: OwnedShop, body: AutopilotInput
) -> OwnerShop:
    await autopilot.save_autopilot(session, shop, body)
    return await ownership.describe_owned_shop(session, shop)


@router.post("/autopilot/preview", dependencies=[Depends(require_user)])
async def preview_autopilot(
    session: RequestSession, body: AutopilotInput
) -> list[AutopilotPreview]:
    return await autopilot.preview_rules(session, body.rules)


@router.post("/photos", tags=["shops"], max_body_size=photos.MAX_UPLOAD_BYTES)
async def upload_photo(
    session: RequestSession, settings: AppSettings, shop: OwnedShop, file: UploadFile
) -> OwnerShop:
    await photos.add_photo(shop, settings.photo_directory, await file.read())
    return await ownership.describe_owned_shop(session, shop)


@router.put("/photos", tags=["shops"])
async def reorder_photos(
    session: RequestSession,
    shop: OwnedShop,
    body: Annotated[list[str], Body(max_length=MAX_PHOTO_COUNT)],
) -> OwnerShop:
    photos.reorder_photos(shop, body)
    return await ownership.describe_owned_shop(session, shop)


@router.delete("/photos/{name}", tags=["shops"])
async def remove_photo(session: RequestSession, shop: OwnedShop, name: str) -> OwnerShop:
    photos.remove_photos(session, shop, [f"{photos.PHOTO_URL_PREFIX}/{name}"])
    return await ownership.describe_owned_shop(session, shop)
