"""Argon2id password hashes."""

import unicodedata

from passlib.context import CryptContext

_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def _normalize_password(password: str) -> str:
    """Keyboards encode letters such as ş either precomposed or with a combining mark."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return str(_context.hash(_normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails after a dummy verification of the same duration."""
    return bool(_context.verify(_normalize_password(password), password_hash))
