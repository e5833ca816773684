"""Request and response bodies. Field names are camelCase in JSON."""

import math
from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    PlainValidator,
    ValidationError,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from app.core import limits
from app.core.errors import FieldName, PayloadTooLargeError

RecordKey = tuple[str, str]

NO_NUL_PATTERN = r"^[^\x00]*$"


def truncate_timestamp(value: datetime) -> datetime:
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


# UTC with millisecond precision, so that a value survives a round trip through a JavaScript Date.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(truncate_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
]


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorResponse(Schema):
    detail: str
    field: FieldName | None = None


class HealthResponse(Schema):
    status: str


class Credentials(Schema):
    email: str
    password: str


class PasswordResetRequest(Schema):
    email: str


class AuthResponse(Schema):
    user_id: UUID
    token: str


class LiveAuthMessage(Schema):
    token: str


class SyncRecord(Schema):
    type: str = Field(min_length=1, max_length=limits.MAX_TYPE_LENGTH, pattern=NO_NUL_PATTERN)
    id: str = Field(min_length=1, max_length=limits.MAX_ID_LENGTH, pattern=NO_NUL_PATTERN)
    updated_at: Timestamp
    data: dict[str, Any]

    @property
    def key(self) -> RecordKey:
        return (self.type, self.id)


class RejectedRecord(Schema):
    type: str
    id: str
    reason: str


def is_storable(value: object, depth: int = 0) -> bool:
    """JSONB refuses NUL, unpaired surrogates and non-finite numbers, which `json` all accepts."""
    if isinstance(value, str):
        return "\x00" not in value and (value.isascii() or value == replace_surrogates(value))
    if isinstance(value, float):
        return math.isfinite(value)
    if isinstance(value, dict):
        value = [*value, *value.values()]
    if isinstance(value, list):
        return depth < limits.MAX_DATA_DEPTH and all(is_storable(item, depth + 1) for item in value)
    return True


def replace_surrogates(text: str) -> str:
    return text.encode(errors="replace").decode()


def reject_upload(upload: object, reason: str) -> RejectedRecord:
    def get_text(name: str) -> str:
        value = upload.get(name) if isinstance(upload, dict) else None
        return replace_surrogates(value) if isinstance(value, str) else ""

    return RejectedRecord(type=get_text("type"), id=get_text("id"), reason=reason)


def parse_upload(upload: object) -> SyncRecord | RejectedRecord:
    """Validate one uploaded record without raising, so that it cannot fail its batch."""
    try:
        record = SyncRecord.model_validate(upload)
    except ValidationError as error:
        location = error.errors(include_input=False)[0]["loc"]
        field_name = location[0] if location else "format"
        return reject_upload(upload, f"The record’s {field_name} is missing or not valid.")
    if not is_storable(record.data):
        return reject_upload(upload, "The record’s data holds a value that cannot be stored.")
    if len(to_json(record.data)) > limits.MAX_DATA_BYTES:
        return reject_upload(upload, f"The record is over {limits.MAX_DATA_BYTES // 1024} KB.")
    return record


Upload = Annotated[
    SyncRecord | RejectedRecord, PlainValidator(parse_upload, json_schema_input_type=SyncRecord)
]


class SyncRequest(Schema):
    since: Timestamp | None
    records: list[Upload]

    @field_validator("records", mode="before")
    @classmethod
    def check_batch_size(cls, records: object) -> object:
        if isinstance(records, list) and len(records) > limits.MAX_BATCH_RECORDS:
            raise PayloadTooLargeError(f"{limits.MAX_BATCH_RECORDS:,} records")
        return records


class SyncResponse(Schema):
    records: list[SyncRecord]
    last_sync_at: Timestamp
    rejected: list[RejectedRecord]
    has_more: bool
