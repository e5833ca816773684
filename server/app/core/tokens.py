"""Signed tokens. The audience claim restricts each token to one purpose."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt
from pydantic import SecretStr

from app.core.errors import InvalidTokenError
from app.models import User

Audience = Literal["api", "website", "password-reset"]

ALGORITHM = "HS256"
LIFETIMES: dict[Audience, timedelta] = {
    "api": timedelta(days=180),
    "website": timedelta(hours=12),
    "password-reset": timedelta(hours=1),
}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_version: int
    token_id: str


def create_token(*, user: User, audience: Audience, secret: SecretStr) -> str:
    payload = {
        "sub": str(user.id),
        "ver": user.token_version,
        "jti": secrets.token_hex(8),
        "aud": audience,
        "exp": datetime.now(UTC) + LIFETIMES[audience],
    }
    return jwt.encode(payload, secret.get_secret_value(), ALGORITHM)


def decode_token(*, token: str, audience: Audience, secret: SecretStr) -> TokenClaims:
    """Verify signature, audience and expiry. `User.matches_token` checks revocation."""
    try:
        payload = jwt.decode(
            token,
            secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require": ["sub", "ver", "jti", "exp"]},
        )
        return TokenClaims(UUID(payload["sub"]), int(payload["ver"]), payload["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise InvalidTokenError from error
