"""Production entry: `python -m app.main`."""

import asyncio

from app.auth.email_sender import SmtpEmailSender, SmtpSettings
from app.auth.google import GoogleAuthVerifier
from app.core.migrations import verify_database
from app.core.server import run_server
from app.core.settings import Settings, load_settings
from app.factory import Adapters, create_app
from app.push.apns import ApnsSettings, ApnsTransport
from app.push.fcm import FcmTransport
from app.push.platform_sender import PlatformPushSender


def create_adapters(settings: Settings) -> Adapters:
    google_client_ids = [settings.google_web_client_id, settings.google_ios_client_id]
    fcm_file = settings.fcm_service_account_file
    return Adapters(
        email_sender=SmtpEmailSender(load_settings(SmtpSettings)),
        google_verifier=GoogleAuthVerifier(list(filter(None, google_client_ids))),
        push_sender=PlatformPushSender(
            apns=ApnsTransport(load_settings(ApnsSettings)) if settings.apns_key_file else None,
            fcm=FcmTransport(fcm_file) if fcm_file else None,
        ),
    )


def main() -> None:
    settings = load_settings(Settings)
    app = create_app(settings, create_adapters(settings))
    asyncio.run(verify_database(settings.database_url))
    run_server(app, settings)


if __name__ == "__main__":
    main()
