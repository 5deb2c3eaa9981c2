import pytest

from app.core.migrations import verify_database
from app.core.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def empty_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def test_missing_secret_exits_with_its_name():
    with pytest.raises(SystemExit, match="FEED_KEY is not set"):
        load_settings(Settings)


@pytest.mark.parametrize("secret", ["changeme", "a" * 64])
def test_weak_secret_exits_with_its_name(monkeypatch, secret):
    monkeypatch.setenv("FEED_KEY", secret)

    with pytest.raises(SystemExit, match="FEED_KEY must be a random value"):
        load_settings(Settings)


def test_other_database_scheme_is_refused(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite:///rayic.db")

    with pytest.raises(SystemExit, match="DATABASE_URL scheme must be postgresql, got 'sqlite'"):
        load_settings(Settings)


async def test_unreachable_database_exits_with_one_line_without_the_password():
    expected_line = r"^Cannot connect .*user:\*\*\*@127.0.0.1:1/rayic .* set DATABASE_URL to .*$"

    with pytest.raises(SystemExit, match=expected_line):
        await verify_database("postgresql://user:secret@127.0.0.1:1/rayic")
