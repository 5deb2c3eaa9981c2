import json
from datetime import timedelta
from unittest.mock import Mock

import pytest
import requests
from jose import jwt

from app.auth.google import GoogleAuthVerifier, GoogleIdentity, InvalidGoogleTokenError
from app.core.errors import ServiceUnavailableError
from tests.support.clock import NOW
from tests.support.keys import RSA_KEYS

CLIENT_IDS = ["web-client", "ios-client"]


@pytest.fixture
def http_session():
    """Answers the certificate download with the local key."""
    response = Mock(status_code=200, content=json.dumps({"key": RSA_KEYS.public_pem}).encode())
    return Mock(request=Mock(return_value=response))


def create_id_token(**overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "123",
        "email": "User@gmail.com",
        "email_verified": True,
        "iat": NOW - timedelta(minutes=5),
        "exp": NOW + timedelta(minutes=55),
    }
    return jwt.encode(claims | overrides, RSA_KEYS.private_pem, "RS256", headers={"kid": "key"})


@pytest.mark.parametrize(
    ("overrides", "expected_identity"),
    [
        ({}, GoogleIdentity("123", "user@gmail.com", True)),
        ({"email": "user@example.com"}, GoogleIdentity("123", "user@example.com", False)),
        (
            {"email": "user@example.com", "hd": "example.com"},
            GoogleIdentity("123", "user@example.com", True),
        ),
    ],
)
async def test_valid_token_gives_its_identity(http_session, overrides, expected_identity):
    verifier = GoogleAuthVerifier(CLIENT_IDS, http_session)

    assert await verifier.verify_id_token(create_id_token(**overrides)) == expected_identity


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "other-client"},
        {"exp": NOW - timedelta(seconds=11)},
        {"email_verified": False},
        {"iss": "https://example.com"},
    ],
)
async def test_invalid_claim_is_refused(http_session, overrides):
    with pytest.raises(InvalidGoogleTokenError):
        await GoogleAuthVerifier(CLIENT_IDS, http_session).verify_id_token(
            create_id_token(**overrides)
        )


async def test_no_token_is_accepted_without_client_ids(http_session):
    with pytest.raises(InvalidGoogleTokenError):
        await GoogleAuthVerifier([], http_session).verify_id_token(create_id_token())


async def test_failed_certificate_download_is_reported_as_unavailable(http_session):
    http_session.request.side_effect = requests.ConnectionError

    with pytest.raises(ServiceUnavailableError):
        await GoogleAuthVerifier(CLIENT_IDS, http_session).verify_id_token(create_id_token())
