"""Creates callers through the public API. Each function returns their request headers."""

SIGN_UP = {
    "birthDate": "1990-05-17",
    "hasReadPrivacyNotice": True,
    "hasConsented": True,
    "locale": "en",
    "theme": "system",
}


def create_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")


async def register_guest(client, language="en", platform="ios"):
    body = {"platform": platform, "appVersion": "1.0.0", "language": language}
    return create_headers((await client.post("/v1/devices", json=body)).json()["deviceToken"])


async def sign_in_as(client, email="user@example.com", guest_headers=None):
    response = await client.post(
        "/v1/auth/google",
        json={"idToken": f"test-login:{email}", "signUp": SIGN_UP},
        headers=guest_headers or await register_guest(client),
    )
    return create_headers(response.raise_for_status().json()["sessionToken"])
