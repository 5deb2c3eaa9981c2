"""Server-rendered HTML, shared by the account deletion page and the moderator panel."""

from http import HTTPStatus
from pathlib import Path

from fastapi import Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

from app.core.localization import LocalizedText, read_language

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


def render_page(
    request: Request, template_name: str, status: int = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    """In a template, `t(turkish, english)` selects the text of the request's language."""
    language = read_language(request)

    def translate_text(tr: str, en: str) -> str:
        return LocalizedText(tr, en).get_text(language)

    context |= {"language": language, "t": translate_text}
    return templates.TemplateResponse(request, template_name, context, status, PAGE_HEADERS)
