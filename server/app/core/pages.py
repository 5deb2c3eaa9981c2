"""Server-rendered HTML, shared by the account deletion page and the moderator panel."""

import re
from datetime import datetime
from decimal import Decimal
from http import HTTPStatus
from pathlib import Path

from fastapi import Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

from app.core.clock import ISTANBUL_TIMEZONE
from app.core.errors import ApiError
from app.core.localization import Language, LocalizedText, format_number, read_language

APP_DIRECTORY = Path(__file__).parents[1]
STATIC_DIRECTORY = APP_DIRECTORY / "core/static"

PAGE_HEADERS = {
    # The pages have no scripts and load nothing from another origin.
    "content-security-policy": (
        "default-src 'self'; script-src 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "cache-control": "no-store",
}

templates = Jinja2Templates(sorted(APP_DIRECTORY.glob("*/templates")))


def format_istanbul_time(timestamp: datetime) -> str:
    return f"{timestamp.astimezone(ISTANBUL_TIMEZONE):%d.%m.%Y %H:%M}"


def format_stored_price(price: Decimal, language: Language) -> str:
    """Show every stored decimal, but no trailing zeros beyond the second."""
    return re.sub("0{1,4}$", "", format_number(price, 6).get_text(language))


templates.env.filters |= {"istanbul_time": format_istanbul_time, "price": format_stored_price}


def render_page(
    request: Request, template_name: str, error: ApiError | None = None, **context: object
) -> HTMLResponse:
    """In a template, `t(turkish, english)` selects the text of the request's language."""
    language = read_language(request)

    def translate_text(tr: str, en: str) -> str:
        return LocalizedText(tr, en).get_text(language)

    context |= {"language": language, "t": translate_text, "error": error}
    status = error.status if error else HTTPStatus.OK
    return templates.TemplateResponse(request, template_name, context, status, PAGE_HEADERS)
