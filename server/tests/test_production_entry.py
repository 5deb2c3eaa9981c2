import subprocess
import sys

import pytest

from app.auth.models import UserRecord
from app.main import create_adapters


@pytest.fixture
def adapters(settings, monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "codes@example.com")
    return create_adapters(settings)


@pytest.mark.parametrize(
    "path", ["/dev/emails", "/dev/pushes", "/dev/simulator", "/dev/fixtures/demo"]
)
async def test_dev_routes_do_not_exist(client, path):
    assert (await client.post(path)).status_code == 404


async def test_test_login_is_refused(client, store_records):
    await store_records(UserRecord(email="moderator@example.com"))

    response = await client.post(
        "/v1/auth/google", json={"idToken": "test-login:moderator@example.com"}
    )

    assert response.status_code == 401


def test_entry_imports_nothing_from_dev():
    script = "import sys, app.main; print('dev' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"
