from datetime import timedelta
from decimal import Decimal
from io import BytesIO
from uuid import uuid4

from PIL import Image

from app.core.clock import get_current_time
from app.polls.models import PollRecord
from app.shops.models import (
    AutopilotRuleRecord,
    CitySide,
    ManualQuoteRecord,
    ShopRecord,
    ShopStatus,
    ShopType,
)
from app.shops.owner_schemas import ShopInput
from dev.demo.shops import create_weekly_hours
from tests.support.clock import NOW


def create_rate_row(code="USD", buy=34.05, sell=34.12, updated_at=None, **fields):
    timestamp = (updated_at or get_current_time()).isoformat()
    return {"instrumentCode": code, "buy": buy, "sell": sell, "updatedAt": timestamp, **fields}


def create_shop(**overrides):
    defaults = {
        "type": ShopType.EXCHANGE,
        "name": "Lale Döviz",
        "address": "Kapalıçarşı, Fatih",
        "lat": 41.0106,
        "lng": 28.9681,
        "side": CitySide.EUROPEAN,
        "phone": "+902125550101",
        "hours": create_weekly_hours("09:00", "19:00", {6}),
        "status": ShopStatus.ACTIVE,
    }
    return ShopRecord(**defaults | overrides)


def create_manual_quote(shop, code="USD", buy="34.00", sell="34.20"):
    return ManualQuoteRecord(
        shop_id=shop.id,
        instrument_code=code,
        buy=Decimal(buy),
        sell=Decimal(sell),
        updated_at=get_current_time(),
    )


def create_autopilot_rule(shop, code="USD", buy_margin="1", sell_margin="1", enabled=True):
    return AutopilotRuleRecord(
        shop_id=shop.id,
        instrument_code=code,
        buy_margin_pct=Decimal(buy_margin),
        sell_margin_pct=Decimal(sell_margin),
        enabled=enabled,
    )


def create_shop_input(**overrides):
    return create_shop().model_dump(mode="json", include=set(ShopInput.model_fields)) | overrides


def create_image_bytes(size=(40, 20), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("L", size).save(output, image_format, **save_options)
    return output.getvalue()


def create_poll(**overrides):
    options = [{"id": str(uuid4()), "label_tr": label, "label_en": label} for label in "ABC"]
    defaults = {
        "date": NOW.date(),
        "category": "gold",
        "question_tr": "Soru",
        "question_en": "Question",
        "options": options,
        "closes_at": NOW + timedelta(hours=1),
    }
    return PollRecord(**defaults | overrides)
