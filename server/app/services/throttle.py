"""Fixed-window attempt counters, kept in PostgreSQL so that all workers share them."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from app.core.database import SessionFactory
from app.core.errors import ThrottledError
from app.models import AttemptCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def get_key(self, subject: str) -> str:
        """Hash `subject`, so that the table holds no readable e-mail or IP address."""
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


LOGIN_PER_EMAIL = RateLimit("login-email", 10, timedelta(minutes=15))
LOGIN_PER_CLIENT = RateLimit("login-client", 100, timedelta(minutes=15))
SIGNUP_PER_CLIENT = RateLimit("signup-client", 100, timedelta(hours=1))
RESET_PER_EMAIL = RateLimit("reset-email", 5, timedelta(hours=1))
RESET_PER_CLIENT = RateLimit("reset-client", 30, timedelta(hours=1))


def record_attempt(*, sessions: SessionFactory, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, and raise ThrottledError if it exceeds `limit`."""
    is_expired = AttemptCounter.expires_at <= func.now()
    window_end = func.now() + limit.window
    increment = (
        insert(AttemptCounter)
        .values(key=limit.get_key(subject), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at, func.now())
    )
    expired_keys = select(AttemptCounter.key).where(is_expired).with_for_update(skip_locked=True)
    with sessions.begin() as session:
        attempt_count, expires_at, now = session.execute(increment).one()
        session.execute(delete(AttemptCounter).where(AttemptCounter.key.in_(expired_keys)))
    if attempt_count > limit.max_attempts:
        raise ThrottledError((expires_at - now).total_seconds())


def clear_attempts(*, sessions: SessionFactory, limit: RateLimit, subject: str) -> None:
    with sessions.begin() as session:
        session.execute(delete(AttemptCounter).where(AttemptCounter.key == limit.get_key(subject)))
