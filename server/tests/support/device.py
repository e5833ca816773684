"""A minimal sync client."""

import json
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

import httpx

PASSWORD = "merhaba dünya"


def create_email() -> str:
    return f"{uuid4().hex}@example.com"


def build_record(record_id: str, revision: int = 0, /, **fields: Any) -> dict[str, Any]:
    """A higher `revision` gives a later `updatedAt`."""
    updated_at = datetime(2026, 1, 1, tzinfo=UTC) + timedelta(milliseconds=revision)
    return {
        "type": "cards",
        "id": record_id,
        "updatedAt": updated_at.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        "data": {"revision": revision},
        **fields,
    }


def post_json(client: httpx.Client, path: str, body: Any, **headers: str) -> httpx.Response:
    """Unlike httpx's `json` argument, this can encode NaN and unpaired surrogates."""
    headers = {"Content-Type": "application/json", **headers}
    return client.post(path, content=json.dumps(body), headers=headers)


def post_login(client: httpx.Client, email: str, password: str = PASSWORD) -> httpx.Response:
    return post_json(client, "/auth/login", {"email": email, "password": password})


@dataclass
class Device:
    client: httpx.Client
    email: str
    user_id: str
    token: str
    since: str | None = None
    downloads: dict[str, dict[str, Any]] = field(default_factory=dict)

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def post_sync(self, *records: Any) -> httpx.Response:
        body = {"since": self.since, "records": records}
        return post_json(self.client, "/sync", body, **self.headers)

    def sync(self, *records: Any) -> dict[str, Any]:
        body = self.post_sync(*records).raise_for_status().json()
        self.since = body["lastSyncAt"]
        self.downloads |= {record["id"]: record for record in body["records"]}
        return body

    def download_all(self) -> dict[str, dict[str, Any]]:
        while self.sync()["hasMore"]:
            pass
        return self.downloads


def sign_up(client: httpx.Client) -> Device:
    email = create_email()
    response = client.post("/auth/signup", json={"email": email, "password": PASSWORD})
    body = response.raise_for_status().json()
    return Device(client, email, body["userId"], body["token"])


def log_in(client: httpx.Client, email: str) -> Device:
    body = post_login(client, email).raise_for_status().json()
    return Device(client, email, body["userId"], body["token"])
