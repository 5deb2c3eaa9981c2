import asyncio
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response, UploadFile
from sqlmodel.ext.asyncio.session import AsyncSession

from app.admin.forms import PanelRoute, SubmittedForm, redirect_to
from app.core.database import RequestSession
from app.core.errors import ApiError, InvalidRequestError
from app.core.localization import LocalizedText
from app.core.pages import render_page
from app.market.history import import_closing_prices
from app.market.history_csv import parse_history_csv
from app.market.schemas import CatalogueCode
from app.market.service import get_instrument, list_instruments

MAX_FILE_BYTES = 10 * 1024 * 1024
# Above the file limit, so that a file somewhat over it gets a page instead of a bare 413.
MAX_REQUEST_BYTES = 3 * MAX_FILE_BYTES

router = APIRouter(prefix="/history", route_class=PanelRoute, max_body_size=MAX_REQUEST_BYTES)

InstrumentCodeField = Annotated[CatalogueCode, Form(alias="instrumentCode")]


class FileTooLargeError(InvalidRequestError):
    code = "file_too_large"
    message = LocalizedText(
        tr="Dosya en fazla 10 MB olabilir.", en="The file can be at most 10 MB."
    )


async def render_upload_form(
    request: Request, session: AsyncSession, form: dict[str, str], error: ApiError | None = None
) -> Response:
    return render_page(
        request, "history.html", error=error, form=form, instruments=await list_instruments(session)
    )


@router.get("")
async def show_upload_form(request: Request, session: RequestSession) -> Response:
    return await render_upload_form(request, session, form={})


@router.post("")
async def preview_import(
    request: Request,
    session: RequestSession,
    form: SubmittedForm,
    instrument_code: InstrumentCodeField,
    file: UploadFile,
) -> Response:
    content = await file.read()
    try:
        if len(content) > MAX_FILE_BYTES:
            raise FileTooLargeError
        prices = await asyncio.to_thread(parse_history_csv, content)
    except ApiError as error:
        return await render_upload_form(request, session, form, error)
    return render_page(
        request,
        "history_preview.html",
        instrument=await get_instrument(session, instrument_code),
        rows=list(prices.items()),
    )


@router.post("/confirm")
async def confirm_import(
    session: RequestSession,
    instrument_code: InstrumentCodeField,
    normalized_csv: Annotated[str, Form(alias="normalizedCsv")],
) -> Response:
    """The preview page carries the parsed rows, so the server keeps nothing between the steps."""
    prices = await asyncio.to_thread(parse_history_csv, normalized_csv.encode())
    await import_closing_prices(session, instrument_code, prices)
    return redirect_to("/admin/history?saved")
