"""Signed bearer tokens and keyed hashes, both derived from SESSION_SECRET."""

import hmac
from datetime import timedelta
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from jose import JWTError, jwt
from pydantic import SecretStr

from app.core.clock import get_current_time
from app.core.errors import UnauthorizedError

ALGORITHM = "HS256"
# An upper bound only: a session expires through its database row.
TOKEN_LIFETIME = timedelta(days=3650)


class TokenKind(StrEnum):
    SESSION = "session"
    DEVICE = "device"


class TokenClaims(NamedTuple):
    kind: TokenKind
    subject_id: UUID


def encode_token(secret: SecretStr, kind: TokenKind, subject_id: UUID) -> str:
    claims = {"kind": kind, "sub": str(subject_id), "exp": get_current_time() + TOKEN_LIFETIME}
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def decode_token(secret: SecretStr, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [ALGORITHM], options={"require_exp": True}
        )
    except JWTError:
        raise UnauthorizedError from None
    return TokenClaims(TokenKind(claims["kind"]), UUID(claims["sub"]))


def calculate_keyed_hash(secret: SecretStr, message: str) -> str:
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
