"""Account deletion without the app, which Google Play requires."""

from fastapi import APIRouter, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.account.code_form import CodeFormSubmission
from app.account.service import delete_account
from app.auth.users import find_user
from app.core.pages import render_page

TEMPLATE_NAME = "delete_account.html"

router = APIRouter(prefix="/delete-account", include_in_schema=False)


@router.get("")
async def show_deletion_form(request: Request) -> Response:
    return render_page(request, TEMPLATE_NAME)


@router.post("")
async def submit_deletion_form(request: Request, submission: CodeFormSubmission) -> Response:
    async def delete_verified_account(session: AsyncSession, email: str) -> Response:
        user = await find_user(session, email=email)
        if user:
            await delete_account(session, user)
        return render_page(request, TEMPLATE_NAME, outcome="deleted" if user else "not_found")

    return await submission.handle_submission(TEMPLATE_NAME, delete_verified_account)
