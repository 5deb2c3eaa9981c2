"""Request and response handling that all pages of the panel share."""

import math
from collections.abc import Callable, Coroutine, Mapping, Sequence
from http import HTTPStatus
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Query, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute
from pydantic import ValidationError
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.admin.access import SIGN_IN_PATH
from app.core.errors import ApiError, InvalidRequestError, UnauthorizedError, get_validation_message
from app.core.pages import render_page
from app.core.schemas import ApiModel

PAGE_SIZE = 25

ModelT = TypeVar("ModelT", bound=ApiModel)
RecordT = TypeVar("RecordT")

PageNumber = Annotated[int, Query(ge=1, le=100_000)]


def redirect_to(path: str) -> Response:
    return RedirectResponse(path, HTTPStatus.SEE_OTHER)


class PanelRoute(APIRoute):
    """Answers a failure with a page or a redirect to sign-in, where the API would send JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_with_error_page(request: Request) -> Response:
            try:
                return await handle_request(request)
            except UnauthorizedError:
                return redirect_to(SIGN_IN_PATH)
            except ApiError as error:
                return render_page(request, "panel_error.html", error=error)
            except RequestValidationError:
                return render_page(request, "panel_error.html", error=InvalidRequestError())

        return handle_with_error_page


async def read_form(request: Request) -> dict[str, str]:
    return {name: value for name, value in (await request.form()).items() if isinstance(value, str)}


# Left unvalidated, so that a page can show the typed values again beside their errors.
SubmittedForm = Annotated[dict[str, str], Depends(read_form)]


def validate_form(model: type[ModelT], values: Mapping[str, object]) -> ModelT:
    try:
        return model.model_validate(values)
    except ValidationError as error:
        raise InvalidRequestError(
            {
                ".".join(map(str, detail["loc"])): get_validation_message(detail)
                for detail in error.errors()
            }
        ) from None


async def fetch_page(
    session: AsyncSession, statement: SelectOfScalar[RecordT], page: int
) -> tuple[Sequence[RecordT], int]:
    """Return the records of the one-based `page`, and the page count."""
    row_count = (await session.exec(select(func.count()).select_from(statement.subquery()))).one()
    records = await session.exec(statement.offset((page - 1) * PAGE_SIZE).limit(PAGE_SIZE))
    return records.all(), math.ceil(row_count / PAGE_SIZE)
