"""The moderator panel. Every page but sign-in is behind `require_moderator`."""

from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.account.code_form import CodeFormSubmission
from app.admin import history_pages, market_pages, poll_pages, shop_pages
from app.admin.access import (
    PANEL_PATH,
    SESSION_COOKIE_NAME,
    SIGN_IN_PATH,
    refuse_cross_site_post,
    require_moderator,
)
from app.admin.forms import PanelRoute, redirect_to
from app.auth.models import UserRole, UserSessionRecord
from app.auth.sessions import create_session_token, revoke_sessions
from app.auth.users import find_user
from app.core.database import RequestSession
from app.core.errors import ApiError
from app.core.localization import LocalizedText
from app.core.pages import render_page
from app.core.settings import AppSettings

SIGN_IN_TEMPLATE = "panel_sign_in.html"


class NotModeratorError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "not_moderator"
    message = LocalizedText(
        tr="Bu adresin moderatör yetkisi yok.", en="This address does not belong to a moderator."
    )


router = APIRouter(
    prefix=PANEL_PATH,
    route_class=PanelRoute,
    dependencies=[Depends(refuse_cross_site_post)],
    include_in_schema=False,
)

for pages in (shop_pages, poll_pages, market_pages, history_pages):
    router.include_router(pages.router, dependencies=[Depends(require_moderator)])


@router.get("", dependencies=[Depends(require_moderator)])
async def show_start_page() -> Response:
    return redirect_to("/admin/shops")


@router.get("/sign-in")
async def show_sign_in_form(request: Request) -> Response:
    return render_page(request, SIGN_IN_TEMPLATE)


@router.post("/sign-in")
async def submit_sign_in_form(settings: AppSettings, submission: CodeFormSubmission) -> Response:
    async def start_session(session: AsyncSession, email: str) -> Response:
        user = await find_user(session, email=email)
        if user is None or user.role is not UserRole.MODERATOR:
            raise NotModeratorError
        token = await create_session_token(session, settings.session_secret, user.id)
        response = redirect_to(PANEL_PATH)
        response.set_cookie(
            SESSION_COOKIE_NAME, token, path=PANEL_PATH, secure=True, httponly=True, samesite="lax"
        )
        return response

    return await submission.handle_submission(SIGN_IN_TEMPLATE, start_session)


@router.post("/sign-out", dependencies=[Depends(require_moderator)])
async def end_session(request: Request, session: RequestSession) -> Response:
    await revoke_sessions(session, col(UserSessionRecord.id) == request.state.session_id)
    response = redirect_to(SIGN_IN_PATH)
    response.delete_cookie(SESSION_COOKIE_NAME, path=PANEL_PATH)
    return response
