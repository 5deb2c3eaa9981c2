"""A moderator's view of shops and actions on them. Every action is logged."""

from http import HTTPStatus

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.auth.models import UserRecord, UserRole
from app.core.errors import ApiError
from app.core.localization import LocalizedText
from app.core.text import ASCII_LETTERS, TURKISH_LETTERS, fold_text
from app.shops.models import ModerationAction, ModerationLogRecord, ShopRecord, ShopStatus
from app.shops.owner_schemas import ShopIdentity
from app.shops.ownership import require_city_side

# The statuses from which each action is allowed, and the status that it leads to.
STATUS_TRANSITIONS = {
    ModerationAction.APPROVE: ({ShopStatus.PENDING}, ShopStatus.ACTIVE),
    ModerationAction.SUSPEND: ({ShopStatus.PENDING, ShopStatus.ACTIVE}, ShopStatus.SUSPENDED),
    ModerationAction.REINSTATE: ({ShopStatus.SUSPENDED}, ShopStatus.ACTIVE),
}


class StatusChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "shop_status_changed"
    message = LocalizedText(
        tr="İşletmenin durumu bu arada değişti.",
        en="The shop’s status has changed in the meantime.",
    )


class OwnerDeletedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "owner_deleted"
    message = LocalizedText(
        tr="Sahibi hesabını sildiği için bu işletme yayına alınamaz.",
        en="This shop cannot be listed, because its owner deleted their account.",
    )


def build_shop_search(query: str, status: ShopStatus | None) -> SelectOfScalar[ShopRecord]:
    """Pending shops come first, oldest first."""
    searched_text = func.translate(
        ShopRecord.name + " " + ShopRecord.address, TURKISH_LETTERS, ASCII_LETTERS
    )
    statement = (
        select(ShopRecord)
        .where(searched_text.icontains(fold_text(query), autoescape=True))
        .order_by(
            col(ShopRecord.status) != ShopStatus.PENDING,
            col(ShopRecord.created_at),
            col(ShopRecord.id),
        )
    )
    return statement.filter_by(status=status) if status else statement


async def change_shop_status(
    session: AsyncSession,
    shop: ShopRecord,
    moderator: UserRecord,
    action: ModerationAction,
    reason: str | None = None,
) -> None:
    allowed_statuses, new_status = STATUS_TRANSITIONS[action]
    if shop.status not in allowed_statuses:
        raise StatusChangedError
    if new_status is ShopStatus.ACTIVE and shop.owner_id:
        owner = await session.get_one(UserRecord, shop.owner_id)
        if owner.deleted_at:
            raise OwnerDeletedError
        if owner.role is UserRole.USER:
            owner.role = UserRole.OWNER
    shop.status = new_status
    shop.status_reason = reason
    session.add(
        ModerationLogRecord(
            shop_id=shop.id, moderator_id=moderator.id, action=action, detail=reason
        )
    )


def correct_shop(
    session: AsyncSession, shop: ShopRecord, moderator: UserRecord, identity: ShopIdentity
) -> None:
    changes = [
        f"{getattr(shop, name)} › {value}"
        for name, value in identity
        if getattr(shop, name) != value
    ]
    shop.sqlmodel_update(dict(identity), update={"side": require_city_side(identity)})
    if changes:
        session.add(
            ModerationLogRecord(
                shop_id=shop.id,
                moderator_id=moderator.id,
                action=ModerationAction.CORRECT,
                detail=", ".join(changes),
            )
        )
