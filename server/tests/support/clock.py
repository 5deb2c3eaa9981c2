from datetime import UTC, datetime

# A Friday, 12:30 in Istanbul.
NOW = datetime(2025, 1, 10, 9, 30, tzinfo=UTC)
