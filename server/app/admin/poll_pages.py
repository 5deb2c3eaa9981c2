from collections.abc import Mapping
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlmodel import col, select

from app.admin.forms import (
    PageNumber,
    PanelRoute,
    SubmittedForm,
    fetch_page,
    redirect_to,
    validate_form,
)
from app.core.clock import ISTANBUL_TIMEZONE, get_current_time, get_istanbul_date
from app.core.database import RequestSession
from app.core.errors import ApiError, InvalidRequestError
from app.core.localization import LocalizedText
from app.core.pages import render_page
from app.polls import editing
from app.polls.models import PollRecord
from app.polls.results import describe_poll
from app.polls.schemas import MAX_OPTION_COUNT, MIN_OPTION_COUNT, Poll, PollInput

DEFAULT_CLOSING_TIME = "23:59"
LABEL_NAMES = ("labelTr", "labelEn")

router = APIRouter(prefix="/polls", route_class=PanelRoute)


class IncompleteOptionsError(InvalidRequestError):
    code = "incomplete_options"
    message = LocalizedText(
        tr="En az iki seçenek girin ve her birini iki dilde de yazın.",
        en="Enter at least two options, each in both languages.",
    )


def convert_to_form(poll: Poll) -> dict[str, object]:
    form = poll.model_dump()
    for index, option in enumerate(form.pop("options")):
        form |= {f"options.{index}.{name}": option[name] for name in LABEL_NAMES}
    return form | {"closingTime": f"{poll.closes_at.astimezone(ISTANBUL_TIMEZONE):%H:%M}"}


def convert_to_input(form: dict[str, str]) -> PollInput:
    rows = [
        {name: form.get(f"options.{index}.{name}", "").strip() for name in LABEL_NAMES}
        for index in range(MAX_OPTION_COUNT)
    ]
    options = [row for row in rows if any(row.values())]
    if len(options) < MIN_OPTION_COUNT or not all(all(option.values()) for option in options):
        raise IncompleteOptionsError
    return validate_form(PollInput, form | {"options": options})


def render_poll_form(
    request: Request, form: Mapping[str, object], error: ApiError | None = None
) -> Response:
    return render_page(
        request, "poll_form.html", error=error, form=form, option_count=MAX_OPTION_COUNT
    )


@router.get("")
async def show_polls(request: Request, session: RequestSession, page: PageNumber = 1) -> Response:
    statement = select(PollRecord).order_by(col(PollRecord.date).desc(), col(PollRecord.id))
    records, page_count = await fetch_page(session, statement, page)
    polls = [await describe_poll(session, record, is_moderator=True) for record in records]
    now = get_current_time()
    return render_page(
        request,
        "polls.html",
        polls=polls,
        now=now,
        today=get_istanbul_date(now),
        page=page,
        page_count=page_count,
    )


@router.get("/form")
async def show_poll_form(
    request: Request,
    session: RequestSession,
    edit: UUID | None = None,
    duplicate: UUID | None = None,
) -> Response:
    form: dict[str, object] = {}
    if source_id := edit or duplicate:
        form = convert_to_form(
            await describe_poll(session, await editing.lock_poll(session, source_id))
        )
    if not edit:
        form |= {"date": get_istanbul_date(get_current_time()), "closingTime": DEFAULT_CLOSING_TIME}
    return render_poll_form(request, form)


@router.post("/form")
async def submit_poll_form(
    request: Request, session: RequestSession, form: SubmittedForm, edit: UUID | None = None
) -> Response:
    try:
        await editing.save_poll(session, convert_to_input(form), edit)
    except ApiError as error:
        return render_poll_form(request, form, error)
    return redirect_to("/admin/polls?saved")


@router.post("/{poll_id}/close")
async def close_poll(session: RequestSession, poll_id: UUID) -> Response:
    await editing.close_poll(session, poll_id)
    return redirect_to("/admin/polls?saved")
