"""Validation state of one batch: outlier streaks and rejected rows."""

from collections.abc import Awaitable, Callable, Sequence
from typing import Self, TypeVar

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.ingestion.models import (
    MARKET_SOURCE_CODE,
    OutlierStreakRecord,
    RateRejectionRecord,
    RejectionReason,
)
from app.ingestion.outliers import (
    GAP_CONFIRMATION_ROW_COUNT,
    MAX_DEVIATION_PCT,
    is_confirmed_gap,
    is_outlier,
)
from app.ingestion.schemas import (
    BankRateInput,
    IngestionResult,
    RateInput,
    RejectedRow,
    RowRejectedError,
)
from app.ingestion.validation import StoredRate, UnitRate, validate_rate
from app.market.models import InstrumentRecord
from app.market.prices import calculate_mid

RowT = TypeVar("RowT", bound=RateInput)

# These either belong to no series or are the normal outcome of a replayed batch.
UNRECORDED_REASONS = {
    RejectionReason.UNKNOWN_BANK,
    RejectionReason.DUPLICATE_TIMESTAMP,
}


def get_source_code(row: RateInput | RowRejectedError) -> str:
    return row.bank_code if isinstance(row, BankRateInput) else MARKET_SOURCE_CODE


class BatchValidator:
    def __init__(
        self,
        session: AsyncSession,
        instrument_codes: set[str],
        streaks: Sequence[OutlierStreakRecord],
        skip_deviation_check: bool,
    ) -> None:
        self._session = session
        self._instrument_codes = instrument_codes
        self._streaks = {(streak.source_code, streak.instrument_code): streak for streak in streaks}
        self._skip_deviation_check = skip_deviation_check
        self._now = get_current_time()

    @classmethod
    async def load_state(cls, session: AsyncSession, skip_deviation_check: bool) -> Self:
        instrument_codes = set(await session.exec(select(InstrumentRecord.code)))
        streaks = (await session.exec(select(OutlierStreakRecord))).all()
        return cls(session, instrument_codes, streaks, skip_deviation_check)

    async def process_rows(
        self, rows: Sequence[RowT | RowRejectedError], store_row: Callable[[RowT], Awaitable[None]]
    ) -> IngestionResult:
        """Call `store_row` for each parsed row and collect the `RowRejectedError`s it raises."""
        rejected_rows = []
        # In time order, so that a replay of an unordered batch finds nothing left to accept.
        for index, row in sorted(
            enumerate(rows), key=lambda item: getattr(item[1], "updated_at", self._now)
        ):
            try:
                if isinstance(row, RowRejectedError):
                    raise row
                await store_row(row)
            except RowRejectedError as error:
                rejected_rows.append(
                    RejectedRow(index=index, reason=error.reason, detail=error.detail)
                )
                if (
                    row.instrument_code in self._instrument_codes
                    and error.reason not in UNRECORDED_REASONS
                ):
                    await self._record_rejection(row, error)
        return IngestionResult(
            accepted_count=len(rows) - len(rejected_rows), rejected_rows=rejected_rows
        )

    async def validate_row(self, row: RateInput, stored_rate: StoredRate | None) -> UnitRate:
        if row.instrument_code not in self._instrument_codes:
            raise RowRejectedError(
                RejectionReason.UNKNOWN_INSTRUMENT,
                f"instrumentCode {row.instrument_code!r} is not in the catalogue",
            )
        rate = validate_rate(row, stored_rate, self._now)
        source_code = get_source_code(row)
        if stored_rate and not self._skip_deviation_check and is_outlier(rate, stored_rate):
            streak = self._extend_streak(source_code, rate)
            if not is_confirmed_gap(rate, stored_rate, streak.mids):
                raise RowRejectedError(
                    RejectionReason.OUTLIER,
                    f"{rate.buy}/{rate.sell} is more than {MAX_DEVIATION_PCT}% from the last "
                    f"accepted {stored_rate.buy}/{stored_rate.sell}",
                )
        await self._end_streak(source_code, rate.instrument_code)
        return rate

    def _extend_streak(self, source_code: str, rate: UnitRate) -> OutlierStreakRecord:
        mid = calculate_mid(rate.buy, rate.sell)
        streak = self._streaks.get((source_code, rate.instrument_code))
        if streak is None:
            streak = self._streaks[source_code, rate.instrument_code] = OutlierStreakRecord(
                source_code=source_code,
                instrument_code=rate.instrument_code,
                mids=[mid],
                updated_at=rate.updated_at,
            )
            self._session.add(streak)
        elif rate.updated_at > streak.updated_at:
            streak.mids = [*streak.mids, mid][-GAP_CONFIRMATION_ROW_COUNT:]
            streak.updated_at = rate.updated_at
        return streak

    async def _end_streak(self, source_code: str, instrument_code: str) -> None:
        if streak := self._streaks.pop((source_code, instrument_code), None):
            # A streak that began in this batch must be persisted before it can be deleted.
            await self._session.flush()
            await self._session.delete(streak)

    async def _record_rejection(
        self, row: RateInput | RowRejectedError, error: RowRejectedError
    ) -> None:
        await self._session.merge(
            RateRejectionRecord(
                source_code=get_source_code(row),
                instrument_code=row.instrument_code,
                reason=error.reason,
                detail=error.detail,
                rejected_at=self._now,
            )
        )
