"""Bank rates that follow the market with a spread of about 2%."""

from random import Random

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.ingestion.schemas import BankRateInput
from app.ingestion.service import ingest_bank_rates
from app.market.models import BankRecord
from app.market.service import list_rates
from dev.demo.market import convert_to_decimal

# The share of banks that quote each instrument. Banks trade no coins or jewellery.
BANK_COVERAGE = {
    **dict.fromkeys(["USD", "EUR", "GBP", "GRAM_GOLD"], 1.0),
    **dict.fromkeys(["CHF", "JPY", "SAR", "CAD", "AUD"], 0.85),
    **dict.fromkeys(["AED", "RUB", "SEK", "NOK", "DKK"], 0.6),
}


async def feed_bank_rates(session: AsyncSession) -> None:
    now = get_current_time()
    rates = await list_rates(session)
    rows = []
    for bank_code in await session.exec(select(BankRecord.code)):
        for rate in rates:
            # Seeded per series, so that a bank keeps its margins from one update to the next.
            random = Random(f"{bank_code}:{rate.instrument_code}")
            if random.random() < BANK_COVERAGE.get(rate.instrument_code, 0):
                rows.append(
                    BankRateInput(
                        bank_code=bank_code,
                        instrument_code=rate.instrument_code,
                        buy=rate.buy * convert_to_decimal(1 - random.uniform(0.006, 0.014)),
                        sell=rate.sell * convert_to_decimal(1 + random.uniform(0.006, 0.014)),
                        updated_at=now,
                    )
                )
    await ingest_bank_rates(session, rows, skip_deviation_check=True)
