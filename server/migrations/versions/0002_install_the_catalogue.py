"""Install the catalogue of instruments and banks"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

INSTRUMENT_COLUMNS = ("code", "kind", "unit", "name_tr", "name_en", "weight_grams", "karat")
INSTRUMENTS = (
    ("USD", "currency", "unit", "ABD Doları", "US Dollar", None, None),
    ("EUR", "currency", "unit", "Euro", "Euro", None, None),
    ("GBP", "currency", "unit", "İngiliz Sterlini", "British Pound", None, None),
    ("CHF", "currency", "unit", "İsviçre Frangı", "Swiss Franc", None, None),
    ("JPY", "currency", "unit", "Japon Yeni", "Japanese Yen", None, None),
    ("SAR", "currency", "unit", "Suudi Riyali", "Saudi Riyal", None, None),
    ("AED", "currency", "unit", "BAE Dirhemi", "UAE Dirham", None, None),
    ("RUB", "currency", "unit", "Rus Rublesi", "Russian Ruble", None, None),
    ("CAD", "currency", "unit", "Kanada Doları", "Canadian Dollar", None, None),
    ("AUD", "currency", "unit", "Avustralya Doları", "Australian Dollar", None, None),
    ("SEK", "currency", "unit", "İsveç Kronu", "Swedish Krona", None, None),
    ("NOK", "currency", "unit", "Norveç Kronu", "Norwegian Krone", None, None),
    ("DKK", "currency", "unit", "Danimarka Kronu", "Danish Krone", None, None),
    ("GRAM_GOLD", "gold", "gram", "Gram Altın", "Gram Gold", None, 24),
    ("QUARTER_GOLD", "gold", "piece", "Çeyrek Altın", "Quarter Gold", 1.75, 22),
    ("HALF_GOLD", "gold", "piece", "Yarım Altın", "Half Gold", 3.51, 22),
    ("FULL_GOLD", "gold", "piece", "Tam Altın", "Full Gold", 7.02, 22),
    ("REPUBLIC_GOLD", "gold", "piece", "Cumhuriyet Altını", "Republic Gold", 7.22, 22),
    ("BRACELET_22K", "gold", "gram", "22 Ayar Bilezik", "22K Bracelet", None, 22),
    ("OUNCE_GOLD", "gold", "ounce", "Ons Altın", "Gold Ounce", 31.10, None),
    ("FINE_GOLD", "gold", "gram", "Has Altın", "Fine Gold", None, 24),
    ("GOLD_18K", "gold", "gram", "18 Ayar Altın", "18K Gold", None, 18),
    ("GOLD_14K", "gold", "gram", "14 Ayar Altın", "14K Gold", None, 14),
    ("OLD_QUARTER_GOLD", "gold", "piece", "Eski Çeyrek", "Old Quarter", 1.75, 22),
    ("OLD_HALF_GOLD", "gold", "piece", "Eski Yarım", "Old Half", 3.51, 22),
    ("OLD_FULL_GOLD", "gold", "piece", "Eski Tam", "Old Full", 7.02, 22),
    ("ATA_GOLD", "gold", "piece", "Ata Altın", "Ata Gold", 7.22, 22),
    ("RESAT_GOLD", "gold", "piece", "Reşat Altın", "Reşat Gold", 7.22, 22),
    ("HAMIT_GOLD", "gold", "piece", "Hamit Altın", "Hamit Gold", 7.22, 22),
    ("GREMSE_GOLD", "gold", "piece", "Gremse Altın", "Gremse Gold", 17.54, 22),
    ("TWO_AND_HALF_GOLD", "gold", "piece", "İkibuçuk Altın", "Two-and-a-Half", 18.04, 22),
    ("QUINTUPLE_GOLD", "gold", "piece", "Beşli Altın", "Quintuple Gold", 36.08, 22),
)

BANK_COLUMNS = ("code", "name")
BANKS = (
    ("ZIRAAT", "Ziraat"),
    ("HALKBANK", "Halkbank"),
    ("VAKIFBANK", "VakıfBank"),
    ("IS_BANKASI", "İş Bankası"),
    ("GARANTI_BBVA", "Garanti BBVA"),
    ("AKBANK", "Akbank"),
    ("YAPI_KREDI", "Yapı Kredi"),
    ("QNB", "QNB"),
    ("DENIZBANK", "DenizBank"),
    ("TEB", "TEB"),
    ("ING", "ING"),
    ("HSBC", "HSBC"),
    ("KUVEYT_TURK", "Kuveyt Türk"),
    ("ALBARAKA_TURK", "Albaraka Türk"),
    ("TURKIYE_FINANS", "Türkiye Finans"),
    ("FIBABANKA", "Fibabanka"),
)


def insert_ordered_rows(
    table_name: str, column_names: tuple[str, ...], rows: tuple[tuple[object, ...], ...]
) -> None:
    op.bulk_insert(
        sa.table(table_name, *map(sa.column, (*column_names, "order"))),
        [dict(zip(column_names, row, strict=True), order=index) for index, row in enumerate(rows)],
    )


def upgrade() -> None:
    insert_ordered_rows("instrument", INSTRUMENT_COLUMNS, INSTRUMENTS)
    insert_ordered_rows("bank", BANK_COLUMNS, BANKS)


def downgrade() -> None:
    op.execute("TRUNCATE instrument, bank CASCADE")
