"""Production entry: `python -m app.main`."""

import asyncio

from app.auth.email_sender import SmtpEmailSender, SmtpSettings
from app.auth.google import GoogleAuthVerifier
from app.core.migrations import verify_database
from app.core.server import run_server
from app.core.settings import Settings, load_settings
from app.factory import Adapters, create_app


def create_adapters(settings: Settings) -> Adapters:
    google_client_ids = [settings.google_web_client_id, settings.google_ios_client_id]
    return Adapters(
        email_sender=SmtpEmailSender(load_settings(SmtpSettings)),
        google_verifier=GoogleAuthVerifier(list(filter(None, google_client_ids))),
    )


def main() -> None:
    settings = load_settings(Settings)
    app = create_app(settings, create_adapters(settings))
    asyncio.run(verify_database(settings.database_url))
    run_server(app, settings)


if __name__ == "__main__":
    main()
