from datetime import UTC, date, datetime, timedelta, timezone

# Türkiye has used a fixed offset, without daylight saving time, since 2016.
ISTANBUL_TIMEZONE = timezone(timedelta(hours=3))


# How far ahead of the server's clock a timestamp from a feed or a phone may be.
MAX_CLOCK_SKEW = timedelta(seconds=60)
MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_istanbul_date(timestamp: datetime) -> date:
    return timestamp.astimezone(ISTANBUL_TIMEZONE).date()
