import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import update

from app.core import limits
from app.models import User
from tests.support.device import build_record, post_json

any_text = st.text(st.characters(exclude_categories=()), max_size=8)
any_json = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(any_text, children),
    max_leaves=6,
)
any_record = st.fixed_dictionaries(
    {
        "type": st.just("cards") | any_json,
        "id": any_text,
        "updatedAt": st.datetimes().map(lambda value: f"{value.isoformat()}+23:59") | any_json,
        "data": st.dictionaries(any_text, any_json, max_size=3) | any_json,
    }
)
share_fixtures = settings(
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)


@pytest.mark.parametrize(
    "fields",
    [
        {"type": ""},
        {"id": "x" * (limits.MAX_ID_LENGTH + 1)},
        {"id": "a\x00"},
        {"updatedAt": "yesterday"},
        {"updatedAt": "2026-01-01T00:00:00"},
        {"updatedAt": "0001-01-01T00:00:00.000+10:00"},
        {"data": [1]},
        {"data": {"text": "\x00"}},
        {"data": {"\ud800": 1}},
        {"data": {"number": float("nan")}},
        {"data": {"nested": json.loads("[" * 300 + "]" * 300)}},
        {"data": {"text": "x" * limits.MAX_DATA_BYTES}},
    ],
)
def test_invalid_record_is_rejected_without_blocking_batch(device, second_device, fields):
    record = build_record("invalid", **fields)
    [rejection] = device.sync(build_record("a"), record, build_record("b"))["rejected"]
    assert (rejection["type"], rejection["id"]) == (record["type"], record["id"])
    assert rejection["reason"].startswith("The record")
    assert second_device.download_all().keys() == {"a", "b"}


def test_full_profile_rejects_new_records_and_accepts_edits(engine, device, second_device):
    with engine.begin() as connection:
        statement = update(User).filter_by(id=device.user_id)
        connection.execute(statement.values(record_count=limits.MAX_USER_RECORDS - 2))
    device.sync(build_record("a"))
    body = device.sync(build_record("b"), build_record("c"), build_record("a", 1))
    assert [rejection["id"] for rejection in body["rejected"]] == ["c"]
    assert "full" in device.sync(build_record("c"))["rejected"][0]["reason"]
    assert second_device.download_all() == {"a": build_record("a", 1), "b": build_record("b")}


def test_oversized_batch_gets_413(device):
    response = device.post_sync(*[build_record("a")] * (limits.MAX_BATCH_RECORDS + 1))
    assert response.status_code == 413
    assert "5,000 records" in response.json()["detail"]


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_gets_413(client, is_chunked):
    body = b" " * (limits.MAX_BODY_BYTES + 1)
    response = client.post("/auth/login", content=iter([body]) if is_chunked else body)
    assert response.status_code == 413
    assert "4 MB" in response.json()["detail"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff", b"[" * 50_000, b"9" * 5_000, b'{"since": "x", "records": []}', b"{}"],
    ids=["empty", "truncated", "not-utf8", "deep", "long-integer", "invalid-since", "no-fields"],
)
def test_malformed_body_gets_readable_error(client, device, content):
    headers = {"Content-Type": "application/json", **device.headers}
    response = client.post("/sync", content=content, headers=headers)
    assert response.status_code in (400, 422)
    assert "couldn’t read" in response.json()["detail"]


@share_fixtures
@given(records=st.lists(any_record | any_json, max_size=5))
def test_arbitrary_records_never_fail_batch(device, records):
    assert device.post_sync(*records).status_code == 200


@share_fixtures
@given(
    path=st.sampled_from(["/auth/signup", "/auth/login", "/auth/password-reset"]),
    email=any_text.map("{}@example.com".format) | any_text.map("a@{}.com".format) | any_json,
    password=any_text.map("password{}".format) | any_json,
)
def test_arbitrary_credentials_never_get_500(client, path, email, password):
    response = post_json(client, path, {"email": email, "password": password})
    assert response.status_code < 500
    assert response.is_success or isinstance(response.json()["detail"], str)
