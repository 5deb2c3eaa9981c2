from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AwareDatetime,
    Field,
    InstanceOf,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WithJsonSchema,
    WrapValidator,
)
from pydantic.json_schema import SkipJsonSchema

from app.core.schemas import ApiModel
from app.ingestion.models import RejectionReason
from app.market.schemas import CatalogueCode

MAX_BATCH_ROW_COUNT = 1000

# NaN and infinity pass parsing, so that validation can reject them with their own reason.
FeedPrice = Annotated[Decimal, Field(allow_inf_nan=True), WithJsonSchema({"type": "number"})]


class RateInput(ApiModel):
    instrument_code: CatalogueCode
    buy: FeedPrice
    sell: FeedPrice
    updated_at: AwareDatetime
    unit_count: int = Field(
        default=1, ge=1, le=1_000_000, description="Number of units that the prices refer to."
    )


class MarketRateInput(RateInput):
    prev_close: FeedPrice | None = None


class BankRateInput(RateInput):
    bank_code: CatalogueCode


class RowRejectedError(Exception):
    def __init__(self, reason: RejectionReason, detail: str, instrument_code: str = "") -> None:
        super().__init__(detail)
        self.reason = reason
        self.detail = detail
        # Set for a malformed market row, which has no parsed input to take the code from.
        self.instrument_code = instrument_code


def capture_parse_error(value: Any, parse_row: ValidatorFunctionWrapHandler) -> object:
    """Return a row's parse error as its value, so that it does not fail the whole batch."""
    try:
        return parse_row(value)
    except ValidationError as error:
        detail = error.errors()[0]
        field_name = ".".join(map(str, detail["loc"])) or "row"
        is_market_row = isinstance(value, dict) and "bankCode" not in value
        code = str(value.get("instrumentCode")).strip().upper() if is_market_row else ""
        return RowRejectedError(
            RejectionReason.MALFORMED_ROW, f"{field_name}: {detail['msg']}", code
        )


MalformedRow = SkipJsonSchema[InstanceOf[RowRejectedError]]
MarketRateRow = Annotated[MarketRateInput, WrapValidator(capture_parse_error)] | MalformedRow
BankRateRow = Annotated[BankRateInput, WrapValidator(capture_parse_error)] | MalformedRow


class RejectedRow(ApiModel):
    index: int = Field(description="Zero-based index of the row in the request.")
    reason: RejectionReason
    detail: str


class IngestionResult(ApiModel):
    accepted_count: int
    rejected_rows: list[RejectedRow]
