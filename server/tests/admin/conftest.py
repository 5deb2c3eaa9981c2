import html
import re

import pytest

from app.admin.grant_moderator import grant_moderator


class PanelClient:
    def __init__(self, client, adapters):
        self._client = client
        self._adapters = adapters

    async def sign_in(self, email):
        await self._client.post("/admin/sign-in", data={"email": email})
        code = self._adapters.email_sender.sent_emails[-1].subject[-6:]
        return await self._client.post("/admin/sign-in", data={"email": email, "code": code})

    async def get_page(self, path):
        return (await self._client.get(f"/admin{path}")).raise_for_status().text

    @staticmethod
    def read_field(page, name):
        return html.unescape(re.search(f'name="{name}" value="([^"]*)"', page)[1])

    async def submit_form(self, path, files=None, **fields):
        csrf_token = self.read_field(await self.get_page("/history"), "csrfToken")
        return await self._client.post(
            f"/admin{path}", data={"csrfToken": csrf_token} | fields, files=files
        )


@pytest.fixture
def signed_out_panel(client, adapters):
    return PanelClient(client, adapters)


@pytest.fixture
async def panel(signed_out_panel, database_url):
    await grant_moderator(database_url, "moderator@example.com")
    await signed_out_panel.sign_in("moderator@example.com")
    return signed_out_panel
