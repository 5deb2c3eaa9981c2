"""Local defaults for the settings that production requires."""

from pathlib import Path

from pydantic import SecretStr

from app.core.settings import DatabaseUrl, Settings, StrongSecret


class DevSettings(Settings):
    database_url: DatabaseUrl = "postgresql://postgres:postgres@localhost:5432/rayic_dev"
    session_secret: StrongSecret = SecretStr("dev-session-secret-0123456789-abcdefghij")
    photo_directory: Path = Path("photos")
    feed_key: StrongSecret = SecretStr("dev-feed-key-0123456789-abcdefghijklmnop")
