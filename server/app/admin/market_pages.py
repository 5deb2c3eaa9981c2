from decimal import Decimal

from fastapi import APIRouter, Request, Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.admin.forms import PanelRoute, SubmittedForm, redirect_to, validate_form
from app.core.clock import get_current_time
from app.core.database import RequestSession
from app.core.errors import ApiError, InvalidRequestError
from app.core.localization import LocalizedText
from app.core.pages import render_page
from app.core.text import parse_number_readings
from app.ingestion import service as ingestion
from app.ingestion.models import RateRejectionRecord
from app.ingestion.schemas import BankRateInput, IngestionResult, MarketRateInput, RejectedRow
from app.market.models import BankRecord
from app.market.service import list_instruments, load_market_snapshot

UNREADABLE_PRICE = LocalizedText(
    tr="Fiyatı 34,05 veya 2.986,40 gibi girin.", en="Enter a price such as 34.05 or 2,986.40."
)
AMBIGUOUS_PRICE = LocalizedText(
    tr="Ayraç binlik de ondalık da olabilir. İki veya dört ondalıkla yazın.",
    en="That could be thousands or decimals. Write it with two or four decimals.",
)

router = APIRouter(prefix="/market", route_class=PanelRoute)


def parse_prices(form: dict[str, str]) -> dict[str, Decimal]:
    readings = {
        name: set(parse_number_readings(form.get(name, "")).values()) for name in ("buy", "sell")
    }
    if errors := {
        name: AMBIGUOUS_PRICE if values else UNREADABLE_PRICE
        for name, values in readings.items()
        if len(values) != 1
    }:
        raise InvalidRequestError(errors)
    return {name: values.pop() for name, values in readings.items()}


async def ingest_form(session: AsyncSession, form: dict[str, str]) -> IngestionResult:
    values = {**form, **parse_prices(form), "updatedAt": get_current_time()}
    is_confirmed = "confirmed" in form
    if form.get("bankCode"):
        return await ingestion.ingest_bank_rates(
            session, [validate_form(BankRateInput, values)], is_confirmed
        )
    return await ingestion.ingest_rates(
        session, [validate_form(MarketRateInput, values)], is_confirmed
    )


async def render_market(
    request: Request,
    session: AsyncSession,
    form: dict[str, str],
    error: ApiError | None = None,
    rejected_row: RejectedRow | None = None,
) -> Response:
    banks = await session.exec(select(BankRecord).order_by(col(BankRecord.order)))
    rejections = await session.exec(
        select(RateRejectionRecord).order_by(col(RateRejectionRecord.rejected_at))
    )
    return render_page(
        request,
        "market.html",
        error=error,
        form=form,
        rejected_row=rejected_row,
        banks=banks.all(),
        instruments=await list_instruments(session),
        rates=(await load_market_snapshot(session)).rates,
        last_rejections={rejection.instrument_code: rejection for rejection in rejections},
    )


@router.get("")
async def show_market(request: Request, session: RequestSession) -> Response:
    return await render_market(request, session, form={})


@router.post("")
async def submit_rate(request: Request, session: RequestSession, form: SubmittedForm) -> Response:
    savepoint = await session.begin_nested()
    try:
        result = await ingest_form(session, form)
    except ApiError as error:
        return await render_market(request, session, form, error)
    if result.rejected_rows:
        # A typing error must not count towards the feed's outlier streak or its diagnostics.
        await savepoint.rollback()
        return await render_market(request, session, form, rejected_row=result.rejected_rows[0])
    return redirect_to("/admin/market?saved")
