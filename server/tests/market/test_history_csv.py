from datetime import date
from decimal import Decimal

import pytest

from app.market.history_csv import HistoryFileError, parse_history_csv


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("date,mid\n2024-03-18,1057.5\n2024-03-19,983.335", id="plain"),
        pytest.param(
            "Tarih;Kapanış\r\n19.03.2024;983,335\r\n18.03.2024;1.057,50\r\n",
            id="semicolons, newest first",
        ),
        pytest.param(
            '\ufeff"Tarih","Şimdi","Hac."\n"18.03.2024","1.057,500",""\n"19.03.2024","983,335",""',
            id="BOM and quotes",
        ),
        pytest.param(
            "Altın, 2024;\n;\nKAPANIŞ;TARİH\n1057,5;18/3/24\n\n983,335;19/3/24\n;\n",
            id="title, empty rows, price first",
        ),
        pytest.param(
            " Date , Close \n2024-03-18 00:00:00, 1057.5 \n2024-03-19T00:00,983.335",
            id="spaces and times",
        ),
        pytest.param(
            "date,mid\n2024-03-18,1057.5\n2024-03-19,983.335\n2025-01-10,990", id="row for today"
        ),
    ],
)
def test_variants_give_the_same_prices(content):
    assert list(parse_history_csv(content.encode()).items()) == [
        (date(2024, 3, 18), Decimal("1057.5")),
        (date(2024, 3, 19), Decimal("983.335")),
    ]


def test_other_columns_settle_an_ambiguous_decimal_mark():
    assert list(parse_history_csv(b"date;close;change\n18.03.2024;983,335;-0,80%").values()) == [
        Decimal("983.335")
    ]


@pytest.mark.parametrize(
    ("content", "expected_start"),
    [
        (b"", "Line 1: no header"),
        (b"date,mid,close\n2024-03-18,1,2", "Line 1: no header"),
        (b"date,mid\n", "Line 1: there is no row"),
        ("date,mid\n2024-03-18,1\nşubat".encode("cp1254"), "Line 3: the file is not UTF-8"),
        (b"date,mid\n2024-03-18,1.057", "Line 2: “1.057” could be thousands or decimals"),
        (b"date;mid\n2024-03-18;6.47\n2024-03-19;6,54", "Line 3: “6,54” has a different"),
        (b"date,mid\n2024-03-18,6,4752", "Line 2: the cells do not match"),
        (b"date,mid\n2024-03-18,6.47\n2024-03-19", "Line 3: the cells do not match"),
        (b'date,mid,note\n2024-03-18,6.47,"a\n2024-03-19,6.5,b', "Line 3: the cells do not match"),
        (b'date,mid\n"2024-03-18","98', "Line 2: the cells do not match"),
        (b"date,mid,volume\n2024-03-18,6,4752,", "Line 2: the cells do not match"),
        (b"date,mid,volume\n2024-03-18,98", "Line 2: the cells do not match"),
        (b"date,mid\n03/18/2024,6.47", "Line 2: “03/18/2024” is not a past date"),
        (b"date,mid\n2025-01-11,6.47", "Line 2: “2025-01-11” is not a past date"),
        (b"date,mid\n2024-03-18,0", "Line 2: “0” is not a valid price"),
        (b"date,mid\n2024-03-18,6\n18.03.2024,7", "Line 3: 18.03.2024 has two different prices"),
    ],
)
def test_damaged_file_is_refused_with_the_line_and_the_cause(content, expected_start):
    with pytest.raises(HistoryFileError) as error_info:
        parse_history_csv(content)

    assert error_info.value.message.en.startswith(expected_start)
