from dataclasses import dataclass
from decimal import Decimal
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

    def fill_placeholders(self, **values: "LocalizedText") -> "LocalizedText":
        return LocalizedText(
            tr=self.tr.format_map({name: value.tr for name, value in values.items()}),
            en=self.en.format_map({name: value.en for name, value in values.items()}),
        )


def read_language(request: Request) -> Language:
    """Return English if it leads the `Accept-Language` header, otherwise Turkish."""
    accept_language = request.headers.get("accept-language", "")
    return Language.EN if accept_language.lower().startswith("en") else Language.TR


def format_number(value: Decimal, decimal_count: int) -> LocalizedText:
    """Return `3.000,00` in Turkish and `3,000.00` in English. `value` must be rounded already."""
    english_text = f"{value:,.{decimal_count}f}"
    return LocalizedText(tr=english_text.translate(str.maketrans(",.", ".,")), en=english_text)
