"""The two-step web form that proves an email address: ask for a code, then enter it."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Form, Request, Response
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.account.schemas import EmailCodeRequest
from app.auth.email_codes import CodeSender, WrongCodeError, consume_email_code
from app.core.database import AppDatabase
from app.core.errors import ApiError, InvalidRequestError
from app.core.localization import LocalizedText
from app.core.pages import render_page
from app.core.schemas import ApiModel
from app.core.settings import AppSettings


class InvalidEmailError(InvalidRequestError):
    code = "invalid_email"
    message = LocalizedText(
        tr="Geçerli bir e-posta adresi girin.", en="Enter a valid email address."
    )


class CodeForm(ApiModel):
    email: str = ""
    # Absent in the first step.
    code: str | None = None


@dataclass
class CodeFormHandler:
    """A FastAPI dependency that runs whichever step was submitted."""

    request: Request
    database: AppDatabase
    settings: AppSettings
    code_sender: CodeSender
    form: Annotated[CodeForm, Form()]

    async def handle_submission(
        self, template_name: str, on_verified: Callable[[AsyncSession, str], Awaitable[Response]]
    ) -> Response:
        """Render the next step, or return `on_verified(session, email)` for a correct code."""
        try:
            email = self._parse_email()
            if self.form.code is None:
                await self.code_sender.send_code(email)
                return render_page(self.request, template_name, email=email, is_code_step=True)
            async with self.database.begin_transaction() as session:
                code = "".join(self.form.code.split())
                await consume_email_code(session, self.settings.session_secret, email, code)
                return await on_verified(session, email)
        except ApiError as error:
            return render_page(
                self.request,
                template_name,
                email=self.form.email,
                is_code_step=isinstance(error, WrongCodeError),
                error=error,
            )

    def _parse_email(self) -> str:
        try:
            return EmailCodeRequest(email=self.form.email).email
        except ValidationError:
            raise InvalidEmailError from None


CodeFormSubmission = Annotated[CodeFormHandler, Depends()]
