"""The real adapter against a local server that speaks HTTP/1.1 and cleartext HTTP/2."""

import asyncio
import json
import socket
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from hypercorn.asyncio import serve
from hypercorn.config import Config
from jose import jwt

from app.core.errors import InvalidRequestError
from app.push.apns import ApnsSettings, ApnsTransport
from app.push.fcm import FcmTransport
from app.push.platform_sender import PlatformPushSender
from app.push.schemas import PushPayload, PushToken
from app.push.sender import PushRejectedError, PushUnavailableError, TokenUnregisteredError
from dev.server_process import find_free_port
from tests.support.keys import EC_KEYS, RSA_KEYS

PAYLOAD = PushPayload(title="Title", body="Body", instrument_code="USD", collapse_id="spike:USD")
IOS_TOKEN = PushToken(token="ab12", platform="ios", environment="sandbox")
ANDROID_TOKEN = PushToken(token="fcm:token", platform="android", environment="production")


class MockTransportServer:
    def __init__(self, origin):
        self.origin = origin
        self.requests = []
        self.response = JSONResponse({})
        self.app = FastAPI()
        self.app.post("/token")(lambda: {"access_token": "access-token", "expires_in": 3600})
        self.app.post("/{path:path}")(self.record_request)

    async def record_request(self, request: Request):
        self.requests.append((request, await request.json()))
        return self.response


@pytest.fixture
async def mock_server():
    listener = socket.create_server(("127.0.0.1", 0))
    server = MockTransportServer(f"http://127.0.0.1:{listener.getsockname()[1]}")
    config = Config.from_mapping(bind=[f"fd://{listener.detach()}"], graceful_timeout=0)
    shutdown = asyncio.Event()
    task = asyncio.create_task(serve(server.app, config, shutdown_trigger=shutdown.wait))
    yield server
    shutdown.set()
    await task


@pytest.fixture
def sender(mock_server, tmp_path):
    key_file, account_file = tmp_path / "key.p8", tmp_path / "account.json"
    key_file.write_text(EC_KEYS.private_pem)
    account = {
        "project_id": "rayic",
        "client_email": "push@example.com",
        "private_key": RSA_KEYS.private_pem,
        "token_uri": f"{mock_server.origin}/token",
    }
    account_file.write_text(json.dumps(account))
    settings = ApnsSettings(key_file=key_file, key_id="KEY", team_id="TEAM", bundle_id="app.rayic")
    origins = {"sandbox": mock_server.origin, "production": f"http://127.0.0.1:{find_free_port()}"}
    return PlatformPushSender(
        ApnsTransport(settings, origins), FcmTransport(account_file, mock_server.origin)
    )


async def test_apns_request_has_the_documented_form(sender, mock_server):
    await sender.send(IOS_TOKEN, PAYLOAD)

    [(request, body)] = mock_server.requests
    assert (request.scope["http_version"], request.url.path) == ("2", "/3/device/ab12")
    assert {name: value for name, value in request.headers.items() if name.startswith("apns")} == {
        "apns-topic": "app.rayic",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": "1736587800",
        "apns-collapse-id": "spike:USD",
    }
    assert body == {
        "aps": {"alert": {"title": "Title", "body": "Body"}, "sound": "default"},
        "body": {"instrumentCode": "USD"},
    }


async def test_apns_provider_token_is_signed_with_the_team_key(sender, mock_server):
    await sender.send(IOS_TOKEN, PAYLOAD)

    token = mock_server.requests[0][0].headers["authorization"].removeprefix("bearer ")
    assert jwt.get_unverified_header(token)["kid"] == "KEY"
    assert jwt.decode(token, EC_KEYS.public_pem, ["ES256"]) == {"iss": "TEAM", "iat": 1736501400}


async def test_apns_provider_token_is_renewed_between_20_and_60_minutes(sender, mock_server, clock):
    for _ in range(3):
        await sender.send(IOS_TOKEN, PAYLOAD)
        clock.shift(timedelta(minutes=25))

    first, second, third = (request.headers["authorization"] for request, _ in mock_server.requests)
    assert first == second != third


async def test_fcm_request_has_the_documented_form(sender, mock_server):
    await sender.send(ANDROID_TOKEN, PAYLOAD)

    [(request, body)] = mock_server.requests
    assert request.url.path == "/v1/projects/rayic/messages:send"
    assert request.headers["authorization"] == "Bearer access-token"
    assert body["message"] == {
        "token": "fcm:token",
        "notification": {"title": "Title", "body": "Body"},
        "data": {"body": '{"instrumentCode": "USD"}', "tag": "spike:USD"},
        "android": {
            "priority": "high",
            "ttl": "86400s",
            "notification": {"channel_id": "prices", "tag": "spike:USD"},
        },
    }


@pytest.mark.parametrize(
    ("token", "status", "body", "expected_error"),
    [
        (IOS_TOKEN, 410, {"reason": "Unregistered"}, TokenUnregisteredError),
        (IOS_TOKEN, 400, {"reason": "BadDeviceToken"}, PushRejectedError),
        (IOS_TOKEN, 403, {"reason": "ExpiredProviderToken"}, PushUnavailableError),
        (
            ANDROID_TOKEN,
            404,
            {"error": {"details": [{"errorCode": "UNREGISTERED"}]}},
            TokenUnregisteredError,
        ),
        (ANDROID_TOKEN, 403, {}, PushRejectedError),
        (ANDROID_TOKEN, 503, {}, PushUnavailableError),
    ],
)
async def test_error_response_is_classified(
    sender, mock_server, token, status, body, expected_error
):
    mock_server.response = JSONResponse(body, status)

    with pytest.raises(expected_error):
        await sender.send(token, PAYLOAD)


@pytest.mark.parametrize(
    ("token", "status", "headers", "expected_seconds"),
    [
        (IOS_TOKEN, 503, {}, 900),
        (ANDROID_TOKEN, 429, {}, 60),
        (ANDROID_TOKEN, 429, {"Retry-After": "120"}, 120),
    ],
)
async def test_minimum_retry_delay(sender, mock_server, token, status, headers, expected_seconds):
    mock_server.response = JSONResponse({}, status, headers)

    with pytest.raises(PushUnavailableError) as error_info:
        await sender.send(token, PAYLOAD)

    assert error_info.value.min_delay.total_seconds() == expected_seconds


async def test_refused_connection_is_retryable(sender):
    with pytest.raises(PushUnavailableError):
        await sender.send(IOS_TOKEN.model_copy(update={"environment": "production"}), PAYLOAD)


async def test_non_hexadecimal_apns_token_is_refused(sender):
    with pytest.raises(InvalidRequestError):
        await sender.register(uuid4(), IOS_TOKEN.model_copy(update={"token": ".."}))
