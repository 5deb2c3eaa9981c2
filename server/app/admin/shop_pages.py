from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from pydantic import Field
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.admin.access import Moderator
from app.admin.forms import (
    PageNumber,
    PanelRoute,
    SubmittedForm,
    fetch_page,
    redirect_to,
    validate_form,
)
from app.auth.models import UserRecord
from app.core.database import RequestSession
from app.core.errors import ApiError, NotFoundError
from app.core.pages import render_page
from app.core.schemas import ApiModel, SingleLineText
from app.shops import moderation
from app.shops.models import ModerationAction, ModerationLogRecord, ShopRecord, ShopStatus
from app.shops.owner_schemas import Pin, ShopIdentity

router = APIRouter(prefix="/shops", route_class=PanelRoute)


class SuspensionForm(ApiModel):
    reason: SingleLineText = Field(max_length=300)


async def lock_shop(session: RequestSession, shop_id: UUID) -> ShopRecord:
    shop = await session.get(ShopRecord, shop_id, with_for_update=True)
    if shop is None:
        raise NotFoundError
    return shop


SelectedShop = Annotated[ShopRecord, Depends(lock_shop)]


async def render_shop(
    request: Request,
    session: AsyncSession,
    shop: ShopRecord,
    form: dict[str, str],
    error: ApiError | None = None,
) -> Response:
    log_entries = await session.exec(
        select(ModerationLogRecord, col(UserRecord.email))
        .join(UserRecord)
        .where(ModerationLogRecord.shop_id == shop.id)
        .order_by(col(ModerationLogRecord.created_at).desc())
    )
    owner = await session.get(UserRecord, shop.owner_id) if shop.owner_id else None
    return render_page(
        request,
        "shop.html",
        error=error,
        shop=shop,
        owner=owner,
        log_entries=log_entries.all(),
        form=shop.model_dump() | form,
    )


@router.get("")
async def show_shops(
    request: Request,
    session: RequestSession,
    query: Annotated[str, Query(pattern=r"^[^\x00]*$")] = "",
    status: ShopStatus | Literal[""] = "",
    page: PageNumber = 1,
) -> Response:
    shops, page_count = await fetch_page(
        session, moderation.build_shop_search(query, status or None), page
    )
    return render_page(
        request,
        "shops.html",
        shops=shops,
        page=page,
        page_count=page_count,
        form=request.query_params,
    )


@router.get("/{shop_id}")
async def show_shop(request: Request, session: RequestSession, shop: SelectedShop) -> Response:
    return await render_shop(request, session, shop, form={})


@router.post("/{shop_id}")
async def moderate_shop(
    request: Request,
    session: RequestSession,
    moderator: Moderator,
    shop: SelectedShop,
    action: Annotated[ModerationAction, Form()],
    form: SubmittedForm,
) -> Response:
    try:
        if action is ModerationAction.CORRECT:
            pin = {name: form.get(name, "").replace(",", ".") for name in Pin.model_fields}
            moderation.correct_shop(
                session, shop, moderator, validate_form(ShopIdentity, form | pin)
            )
        else:
            reason = (
                validate_form(SuspensionForm, form).reason
                if action is ModerationAction.SUSPEND
                else None
            )
            await moderation.change_shop_status(session, shop, moderator, action, reason)
    except ApiError as error:
        return await render_shop(request, session, shop, form, error)
    return redirect_to(f"/admin/shops/{shop.id}?saved")
