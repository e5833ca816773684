"""The last-write-wins record store. docs/server.md describes the protocol."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, DateTime, Text, cast, column, func, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.orm import Session
from sqlalchemy.sql.expression import TableValuedAlias

from app.core import limits
from app.core.database import SessionFactory
from app.core.errors import InvalidTokenError
from app.core.tokens import TokenClaims
from app.models import Record, User
from app.schemas import RecordKey, RejectedRecord, SyncRecord, SyncRequest, SyncResponse
from app.services.live import publish_change

RecordsByKey = dict[RecordKey, SyncRecord]

RECORD_COLUMNS = (Record.type, Record.id, Record.updated_at, Record.data)
QUOTA_REASON = f"Your profile is full. It can hold {limits.MAX_USER_RECORDS:,} records."


def sync_records(
    *, sessions: SessionFactory, claims: TokenClaims, request: SyncRequest
) -> SyncResponse:
    """Apply the uploads and read one page of changes, in a single transaction."""
    user_id = claims.user_id
    valid_uploads = [upload for upload in request.records if isinstance(upload, SyncRecord)]
    rejected = [upload for upload in request.records if isinstance(upload, RejectedRecord)]
    uploads = _deduplicate_uploads(valid_uploads)

    with sessions.begin() as session:
        timestamp, record_count = _advance_timestamp(session, claims)
        stored_records = _find_records(session, user_id, uploads)

        new_keys = [key for key in uploads if key not in stored_records]
        capacity = max(0, limits.MAX_USER_RECORDS - record_count)
        for key in new_keys[capacity:]:
            del uploads[key]
            rejected.append(RejectedRecord(type=key[0], id=key[1], reason=QUOTA_REASON))

        winners = {
            key: upload
            for key, upload in uploads.items()
            if key not in stored_records or upload.updated_at > stored_records[key].updated_at
        }
        if winners:
            _write_records(session, user_id, winners.values(), timestamp)
            _add_to_record_count(session, user_id, min(len(new_keys), capacity))
            publish_change(session=session, user_id=user_id, source_token_id=claims.token_id)

        records, page_end = _read_page(session, user_id, request.since, timestamp)

    current_records = stored_records | winners
    for upload in valid_uploads:
        current_record = current_records.get(upload.key)
        if current_record is not None and current_record is not upload:
            records[upload.key] = current_record

    return SyncResponse(
        records=list(records.values()),
        last_sync_at=page_end or timestamp,
        rejected=rejected,
        has_more=page_end is not None,
    )


def _deduplicate_uploads(uploads: list[SyncRecord]) -> RecordsByKey:
    """Keep the newest upload of each key. The first one wins a tie."""
    newest: RecordsByKey = {}
    for upload in uploads:
        if upload.updated_at > newest.setdefault(upload.key, upload).updated_at:
            newest[upload.key] = upload
    return newest


def _advance_timestamp(session: Session, claims: TokenClaims) -> tuple[datetime, int]:
    """Lock the user's row. Return this sync's server timestamp and the user's record count.

    The lock is held until commit, so a user's timestamps become visible in increasing order. With
    now() or a sequence, a slow transaction could commit behind a cursor that was already returned.
    """
    next_timestamp = func.greatest(
        func.date_trunc("milliseconds", func.clock_timestamp()),
        User.last_sync_at + timedelta(milliseconds=1),
    )
    row = session.execute(
        update(User)
        .where(User.matches_token(claims.user_id, claims.token_version))
        .values(last_sync_at=next_timestamp)
        .returning(User.last_sync_at, User.record_count)
        .execution_options(synchronize_session=False)
    ).one_or_none()
    if row is None:
        raise InvalidTokenError
    return row.last_sync_at, row.record_count


def _build_recordset(rows: list[dict[str, object]]) -> TableValuedAlias:
    """Expose `rows` as a table through one JSON parameter, so the SQL is the same for any count."""
    return (
        func.jsonb_to_recordset(cast(literal(to_json(rows).decode()), JSONB))
        .table_valued(
            column("type", Text),
            column("id", Text),
            column("updated_at", DateTime(timezone=True)),
            column("data", JSONB),
        )
        .render_derived(name="recordset", with_types=True)
    )


def _find_records(session: Session, user_id: UUID, keys: Collection[RecordKey]) -> RecordsByKey:
    if not keys:
        return {}
    recordset = _build_recordset([{"type": type_name, "id": id_} for type_name, id_ in keys])
    # LIMIT keeps this one primary-key lookup per key. Given a plain join and outdated statistics,
    # the planner scans all of the user's records instead.
    match = (
        select(*RECORD_COLUMNS)
        .where(Record.user_id == user_id)
        .where(Record.type == recordset.c.type, Record.id == recordset.c.id)
        .limit(1)
        .lateral()
    )
    rows = session.execute(select(match).select_from(recordset.join(match, literal(True))))
    return {(row.type, row.id): SyncRecord(**row._asdict()) for row in rows}


def _write_records(
    session: Session, user_id: UUID, records: Collection[SyncRecord], timestamp: datetime
) -> None:
    recordset = _build_recordset([vars(record) for record in records])
    statement = insert(Record).from_select(
        [*RECORD_COLUMNS, Record.user_id, Record.server_timestamp],
        select(recordset, literal(user_id), literal(timestamp)),
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Record.user_id, Record.type, Record.id],
            set_={
                "updated_at": statement.excluded.updated_at,
                "server_timestamp": statement.excluded.server_timestamp,
                "data": statement.excluded.data,
            },
        )
    )


def _add_to_record_count(session: Session, user_id: UUID, added_count: int) -> None:
    if added_count:
        session.execute(
            update(User)
            .where(User.id == user_id)
            .values(record_count=User.record_count + added_count)
            .execution_options(synchronize_session=False)
        )


def _read_page(
    session: Session, user_id: UUID, since: datetime | None, timestamp: datetime
) -> tuple[RecordsByKey, datetime | None]:
    """Return the records written after `since` and before `timestamp`, up to the page size.

    The second value is the page's last server timestamp if more records follow, else None.
    """
    conditions: list[ColumnElement[bool]] = [
        Record.user_id == user_id,
        Record.server_timestamp < timestamp,
    ]
    # This database never issued a `since` at or after `timestamp`, so it cannot be trusted.
    if since is not None and since < timestamp:
        conditions.append(Record.server_timestamp > since)
    rows = session.execute(
        select(*RECORD_COLUMNS, Record.server_timestamp)
        .where(*conditions)
        .order_by(Record.server_timestamp)
        .fetch(limits.PAGE_RECORDS, with_ties=True)
    ).all()
    records = {(row.type, row.id): SyncRecord(**row._asdict()) for row in rows}
    if len(rows) < limits.PAGE_RECORDS:
        return records, None
    page_end: datetime = rows[-1].server_timestamp
    remainder = select(Record.id).where(*conditions, Record.server_timestamp > page_end)
    return records, page_end if session.scalar(select(remainder.exists())) else None
