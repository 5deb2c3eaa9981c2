from datetime import time

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time, get_istanbul_date
from app.polls.editing import save_poll
from app.polls.models import PollCategory
from app.polls.schemas import PollInput, PollOptionInput
from app.polls.service import list_todays_polls

DEMO_POLLS = (
    (
        PollCategory.CURRENCY,
        ("Dolar bugünü nasıl kapatır?", "Where will the dollar close today?"),
        [("Yükselir", "Higher"), ("Yatay kalır", "Flat"), ("Düşer", "Lower")],
    ),
    (
        PollCategory.GOLD,
        ("Gram altın bu hafta ₺3.000’i geçer mi?", "Will gram gold pass ₺3,000 this week?"),
        [("Evet", "Yes"), ("Hayır", "No")],
    ),
    (
        PollCategory.EVENT,
        ("Sıradaki faiz kararı ne olur?", "What will the next interest rate decision be?"),
        [("İndirim", "A cut"), ("Değişmez", "No change"), ("Artış", "A rise")],
    ),
)


async def load_todays_polls(session: AsyncSession) -> None:
    """Does nothing if today has polls already."""
    if await list_todays_polls(session, user_id=None):
        return
    for category, (question_tr, question_en), labels in DEMO_POLLS:
        poll_input = PollInput(
            date=get_istanbul_date(get_current_time()),
            category=category,
            question_tr=question_tr,
            question_en=question_en,
            options=[PollOptionInput(label_tr=tr, label_en=en) for tr, en in labels],
            closing_time=time.max,
        )
        await save_poll(session, poll_input, poll_id=None)
