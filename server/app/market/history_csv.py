"""Reads one instrument's daily closing prices from a CSV file."""

import csv
import re
import time
from collections.abc import Iterator
from contextlib import suppress
from datetime import date
from decimal import Decimal
from io import StringIO
from typing import NamedTuple

from app.core.clock import get_current_time, get_istanbul_date
from app.core.errors import InvalidRequestError
from app.core.localization import LocalizedText
from app.core.text import NUMBER_PATTERNS_BY_DECIMAL_MARK, fold_text, parse_number_readings
from app.market.prices import MAX_PRICE, MIN_PRICE

DATE_HEADERS = {"date", "tarih"}
PRICE_HEADERS = {"mid", "close", "simdi", "kapanis"}
DATE_FORMATS = ("%Y-%m-%d", "%d-%m-%Y", "%d-%m-%y", "%d-%b-%Y", "%d-%b-%y")
MIN_DATE = date(1970, 1, 1)
MAX_TITLE_LINE_COUNT = 50

NOT_UTF8 = LocalizedText(
    tr="dosya UTF-8 değil; “CSV UTF-8” olarak kaydedin",
    en="the file is not UTF-8; save it as “CSV UTF-8”",
)
NO_HEADER = LocalizedText(
    tr="tek tarih (Tarih, date) ve tek fiyat (Şimdi, Kapanış, close, mid) sütunu bulunamadı",
    en="no header has one date (date, Tarih) and one price (mid, close, Şimdi, Kapanış) column",
)
NO_ROWS = LocalizedText(
    tr="bugünden önceki bir güne ait satır yok", en="there is no row for a day before today"
)
DAMAGED_ROW = LocalizedText(
    tr="hücreler başlıkla eşleşmiyor", en="the cells do not match the header"
)
INVALID_DATE = LocalizedText(
    tr="“{value}” geçmiş bir tarih değil; gün.ay.yıl veya yıl-ay-gün kullanın",
    en="“{value}” is not a past date; use day.month.year or year-month-day",
)
INVALID_PRICE = LocalizedText(
    tr="“{value}” geçerli bir fiyat değil", en="“{value}” is not a valid price"
)
MIXED_MARKS = LocalizedText(
    tr="“{value}” öncekilerden farklı bir ondalık ayracı kullanıyor",
    en="“{value}” has a different decimal mark from the rows above",
)
AMBIGUOUS_PRICE = LocalizedText(
    tr="“{value}” içindeki ayraç binlik de ondalık da olabilir; dört ondalıkla kaydedin",
    en="“{value}” could be thousands or decimals; save the prices with four decimals",
)
CONFLICTING_DATE = LocalizedText(
    tr="{value} için iki farklı fiyat var", en="{value} has two different prices"
)


class HistoryFileError(InvalidRequestError):
    code = "invalid_history_file"

    def __init__(self, line_number: int, cause: LocalizedText, value: str = "") -> None:
        super().__init__()
        cause = cause.fill_placeholders(value=LocalizedText(value[:40], value[:40]))
        self.message = LocalizedText(
            tr=f"Satır {line_number}: {cause.tr}.", en=f"Line {line_number}: {cause.en}."
        )


class HistoryRow(NamedTuple):
    line_number: int
    date_text: str
    price_text: str
    cells: list[str]


def find_header(lines: list[str]) -> tuple[int, str, list[str]]:
    """Return the header's line number, the delimiter, and the folded column names."""
    for line_number, line in enumerate(lines[:MAX_TITLE_LINE_COUNT], start=1):
        for delimiter in ",;\t":
            with suppress(csv.Error):
                names = [
                    fold_text(name)
                    for name in next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
                ]
                if all(
                    sum(name in headers for name in names) == 1
                    for headers in (DATE_HEADERS, PRICE_HEADERS)
                ):
                    return line_number, delimiter, names
    raise HistoryFileError(1, NO_HEADER)


def is_aligned(cells: list[str], names: list[str], last_used_index: int) -> bool:
    """A truncated row has too few cells, and an unquoted decimal comma gives one too many."""
    if any(names[last_used_index + 1 :]):
        return last_used_index + 1 < len(cells) <= len(names)
    return len(cells) > last_used_index and not "".join(cells[last_used_index + 1 :]).strip()


def read_rows(content: bytes) -> Iterator[HistoryRow]:
    try:
        lines = StringIO(content.decode("utf-8-sig"), newline="").readlines()
    except UnicodeDecodeError as error:
        raise HistoryFileError(content.count(b"\n", 0, error.start) + 1, NOT_UTF8) from None
    header_line_number, delimiter, names = find_header(lines)
    date_index, price_index = (
        names.index(headers.intersection(names).pop()) for headers in (DATE_HEADERS, PRICE_HEADERS)
    )

    reader = csv.reader(
        lines[header_line_number:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        for cells in reader:
            if not "".join(cells).strip():
                continue
            if not is_aligned(cells, names, max(date_index, price_index)):
                raise csv.Error
            yield HistoryRow(
                header_line_number + reader.line_num,
                cells[date_index].strip(),
                cells[price_index],
                cells,
            )
    except csv.Error:
        raise HistoryFileError(header_line_number + reader.line_num, DAMAGED_ROW) from None


def parse_date(row: HistoryRow, today: date) -> date:
    date_without_time = re.sub(r"[T ]\d\d?:.*", "", row.date_text)
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            day = date(*time.strptime(re.sub("[./ ]", "-", date_without_time), date_format)[:3])
            if MIN_DATE <= day <= today:
                return day
    raise HistoryFileError(row.line_number, INVALID_DATE, row.date_text)


def find_decimal_mark(rows: list[HistoryRow]) -> str:
    """One mark must fit every price. Where both do, the other columns decide."""
    marks = set(NUMBER_PATTERNS_BY_DECIMAL_MARK)
    ambiguous_row = None
    for row in rows:
        readings = parse_number_readings(row.price_text)
        marks &= readings.keys()
        if not marks:
            raise HistoryFileError(
                row.line_number, MIXED_MARKS if readings else INVALID_PRICE, row.price_text
            )
        if len(set(readings.values())) > 1:
            ambiguous_row = ambiguous_row or row

    if len(marks) > 1 and ambiguous_row:
        other_readings = (
            parse_number_readings(cell.strip("%+- ")) for row in rows for cell in row.cells
        )
        marks.intersection_update(*filter(None, other_readings))
        if len(marks) != 1:
            raise HistoryFileError(
                ambiguous_row.line_number, AMBIGUOUS_PRICE, ambiguous_row.price_text
            )
    return marks.pop()


def parse_history_csv(content: bytes) -> dict[date, Decimal]:
    """Return the prices, oldest first. Today's row is left out, because it is not a close yet."""
    today = get_istanbul_date(get_current_time())
    rows = list(read_rows(content))
    decimal_mark = find_decimal_mark(rows)
    prices: dict[date, Decimal] = {}
    for row in rows:
        price = parse_number_readings(row.price_text)[decimal_mark]
        if not MIN_PRICE <= price <= MAX_PRICE:
            raise HistoryFileError(row.line_number, INVALID_PRICE, row.price_text)
        if prices.setdefault(parse_date(row, today), price) != price:
            raise HistoryFileError(row.line_number, CONFLICTING_DATE, row.date_text)
    prices.pop(today, None)
    if not prices:
        raise HistoryFileError(1, NO_ROWS)
    return dict(sorted(prices.items()))
