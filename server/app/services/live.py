"""Change notifications, relayed between workers by PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from app.core.tokens import TokenClaims

CHANNEL = "user_changes"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def publish_change(*, session: Session, user_id: UUID, source_token_id: str = "") -> None:
    """Notify the user's subscribers on commit, except those that use `source_token_id`."""
    session.execute(select(func.pg_notify(CHANNEL, f"{user_id}:{source_token_id}")))


class ChangeListener:
    """Fans one LISTEN connection out to the WebSockets of this worker."""

    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        # User id -> subscriber's event -> subscriber's token id.
        self._subscribers: dict[str, dict[asyncio.Event, str]] = {}

    @contextmanager
    def subscribe(self, claims: TokenClaims) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each change. Consecutive changes coalesce."""
        user_id, event = str(claims.user_id), asyncio.Event()
        self._subscribers.setdefault(user_id, {})[event] = claims.token_id
        try:
            yield event
        finally:
            del self._subscribers[user_id][event]
            if not self._subscribers[user_id]:
                del self._subscribers[user_id]

    async def run(self) -> None:
        """Listen until cancelled, reconnecting after connection failures."""
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications published while disconnected are lost, so every subscriber must sync.
            for user_id in self._subscribers:
                self._notify_subscribers(user_id, source_token_id="")
            async for notification in connection.notifies():
                user_id, _, source_token_id = notification.payload.partition(":")
                self._notify_subscribers(user_id, source_token_id)

    def _notify_subscribers(self, user_id: str, source_token_id: str) -> None:
        for event, token_id in self._subscribers.get(user_id, {}).items():
            if token_id != source_token_id:
                event.set()
