from dataclasses import dataclass
from enum import StrEnum

from fastapi import Request


class Language(StrEnum):
    TR = "tr"
    EN = "en"


@dataclass(frozen=True)
class LocalizedText:
    """User-facing text in both languages."""

    tr: str
    en: str

    def get_text(self, language: Language) -> str:
        return self.en if language is Language.EN else self.tr


def read_language(request: Request) -> Language:
    """Return English if it leads the `Accept-Language` header, otherwise Turkish."""
    accept_language = request.headers.get("accept-language", "")
    return Language.EN if accept_language.lower().startswith("en") else Language.TR
