"""Named data sets that replace the whole database."""

from enum import StrEnum

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database import delete_all_data
from dev.demo.acceptance import load_fixed_shops
from dev.demo.banks import feed_bank_rates
from dev.demo.logins import load_test_logins
from dev.demo.market import STARTING_RATES, load_history, load_starting_rates
from dev.demo.polls import load_todays_polls
from dev.demo.shops import load_shops


class FixtureName(StrEnum):
    DEMO = "demo"
    ACCEPTANCE = "acceptance"
    EMPTY = "empty"


async def load_fixture(session: AsyncSession, name: FixtureName) -> None:
    await delete_all_data(session)
    if name is FixtureName.EMPTY:
        return
    is_demo = name is FixtureName.DEMO
    await load_history(session, set(STARTING_RATES) if is_demo else {"USD", "EUR", "GRAM_GOLD"})
    await load_starting_rates(session)
    await feed_bank_rates(session)
    await (load_shops(session) if is_demo else load_fixed_shops(session))
    await load_test_logins(session)
    await load_todays_polls(session)
