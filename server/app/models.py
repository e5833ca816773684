"""Database tables. A change here needs an Alembic migration."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, DateTime, ForeignKey, Index, Text, and_, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Incrementing this revokes every token of the user.
    token_version: Mapped[int] = mapped_column(server_default="0")
    # The server timestamp of the latest sync. It increases strictly.
    last_sync_at: Mapped[datetime | None]
    record_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @classmethod
    def matches_token(cls, user_id: UUID, token_version: int) -> ColumnElement[bool]:
        return and_(cls.id == user_id, cls.token_version == token_version)


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (Index("ix_records_server_timestamp", "user_id", "server_timestamp"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # Assigned by the device. It decides conflicts.
    updated_at: Mapped[datetime]
    # Assigned by the server. It decides what a download includes.
    server_timestamp: Mapped[datetime]
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)


class RevokedSession(Base):
    __tablename__ = "revoked_sessions"

    token_id: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
