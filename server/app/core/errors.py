"""Domain exceptions and the handlers that render every failure as an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.core.database import DATABASE_CONNECTION_ERRORS
from app.core.localization import LocalizedText, read_language
from app.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None

    model_config = ApiModel.model_config | {"json_schema_serialization_defaults_required": False}


class ApiError(Exception):
    """Base class of refusals. A subclass sets `status`, `code` and `message`."""

    status: HTTPStatus
    code: str
    message: LocalizedText

    def __init__(
        self,
        fields: Mapping[str, LocalizedText] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(self.code)
        self.fields = fields or {}
        self.headers = headers


class LocalizedValueError(ValueError):
    """Raised by a Pydantic validator to give its field a message for users."""

    def __init__(self, message: LocalizedText) -> None:
        super().__init__(message.en)
        self.message = message


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = LocalizedText(
        tr="Kimlik bilgileri eksik veya geçersiz.", en="The credentials are missing or invalid."
    )


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = LocalizedText(tr="Aradığınız kayıt bulunamadı.", en="We could not find that.")


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"
    message = LocalizedText(
        tr="Gönderilen bilgiler geçersiz.", en="Some of the details are not valid."
    )


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = LocalizedText(
        tr="Şu anda hizmet veremiyoruz. Biraz sonra tekrar deneyin.",
        en="The service is unavailable right now. Try again shortly.",
    )


async def render_api_error(request: Request, error: ApiError) -> JSONResponse:
    language = read_language(request)
    body = ErrorResponse(
        code=error.code,
        message=error.message.get_text(language),
        fields={name: text.get_text(language) for name, text in error.fields.items()} or None,
    )
    return JSONResponse(body.model_dump(exclude_none=True), error.status, error.headers)


def get_validation_message(detail: Mapping[str, Any]) -> LocalizedText:
    cause = detail.get("ctx", {}).get("error")
    if isinstance(cause, LocalizedValueError):
        return cause.message
    return LocalizedText(tr="Geçersiz değer.", en=detail["msg"])


async def render_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {}
    for detail in error.errors():
        request_part, *path = detail["loc"]
        field_name = ".".join(map(str, path)) or request_part
        fields[field_name] = get_validation_message(detail)
    return await render_api_error(request, InvalidRequestError(fields))


async def render_http_exception(request: Request, exception: HTTPException) -> JSONResponse:
    error_class = NotFoundError if exception.status_code == 404 else InvalidRequestError
    response = await render_api_error(request, error_class(headers=exception.headers))
    response.status_code = exception.status_code
    return response


async def render_connection_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("%s %s failed: %r", request.method, request.url.path, error)
    return await render_api_error(request, ServiceUnavailableError())


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(render_api_error)
    app.exception_handler(RequestValidationError)(render_validation_error)
    app.exception_handler(HTTPException)(render_http_exception)
    for error_class in DATABASE_CONNECTION_ERRORS:
        app.exception_handler(error_class)(render_connection_error)
