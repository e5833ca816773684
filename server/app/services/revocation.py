"""Revocation of single website sessions. `User.token_version` revokes all of a user's tokens."""

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from app.core.database import SessionFactory
from app.core.tokens import LIFETIMES, TokenClaims
from app.models import RevokedSession


def revoke_session(*, sessions: SessionFactory, claims: TokenClaims) -> None:
    """Also deletes the rows of tokens that have expired since their revocation."""
    statement = insert(RevokedSession).values(
        token_id=claims.token_id, expires_at=func.now() + LIFETIMES["website"]
    )
    with sessions.begin() as session:
        session.execute(delete(RevokedSession).where(RevokedSession.expires_at <= func.now()))
        session.execute(statement.on_conflict_do_nothing())


def is_session_revoked(*, sessions: SessionFactory, claims: TokenClaims) -> bool:
    with sessions() as session:
        return session.get(RevokedSession, claims.token_id) is not None
