"""Readers for text and numbers as people type or export them."""

import re
from decimal import Decimal

TURKISH_LETTERS = "çğıöşüÇĞİÖŞÜ"
ASCII_LETTERS = "cgiosuCGIOSU"

NUMBER_PATTERNS_BY_DECIMAL_MARK = {
    ".": re.compile(r"([0-9]+|[1-9][0-9]{0,2}([,\s][0-9]{3})+)(\.[0-9]+)?(E[+-][0-9]{2})?"),
    ",": re.compile(r"([0-9]+|[1-9][0-9]{0,2}([.\s][0-9]{3})+)(,[0-9]+)?(E[+-][0-9]{2})?"),
}


def fold_text(value: str) -> str:
    """Remove the surrounding spaces, the letter case and Turkish diacritics."""
    return value.strip().translate(str.maketrans(TURKISH_LETTERS, ASCII_LETTERS)).lower()


def parse_number_readings(value: str) -> dict[str, Decimal]:
    """Return the number under each decimal mark that fits: `1.057` has two readings."""
    return {
        mark: Decimal(re.sub(f"[^0-9{mark}E+-]", "", value).replace(mark, "."))
        for mark, pattern in NUMBER_PATTERNS_BY_DECIMAL_MARK.items()
        if pattern.fullmatch(value.strip())
    }
