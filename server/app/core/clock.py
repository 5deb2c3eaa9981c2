from datetime import UTC, date, datetime, timedelta, timezone

# Türkiye has used a fixed offset, without daylight saving time, since 2016.
ISTANBUL_TIMEZONE = timezone(timedelta(hours=3))


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_istanbul_date(timestamp: datetime) -> date:
    return timestamp.astimezone(ISTANBUL_TIMEZONE).date()
