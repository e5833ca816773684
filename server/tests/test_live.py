import json
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from tests.support.browser import request_reset_token, submit_form
from tests.support.device import Device, build_record, sign_up
from tests.support.polling import TIMEOUT_SECONDS, wait_until

IDLE_TIMEOUT_SECONDS = 0.3


@contextmanager
def open_socket(device: Device, first_message: str | bytes) -> Iterator[ClientConnection]:
    url = device.client.base_url.copy_with(scheme="ws", path="/sync/live")
    with connect(str(url), proxy=None) as websocket:
        websocket.send(first_message)
        yield websocket


def receive_message(websocket: ClientConnection, timeout: float) -> dict[str, str] | None:
    try:
        return json.loads(websocket.recv(timeout))
    except TimeoutError:
        return None


def receive_close_code(websocket: ClientConnection) -> int:
    with pytest.raises(ConnectionClosed) as exception_info:
        websocket.recv(TIMEOUT_SECONDS)
    return exception_info.value.rcvd.code


@pytest.fixture
def websocket(device, second_device) -> Iterator[ClientConnection]:
    """The subscribed and drained socket of `second_device`."""
    with open_socket(second_device, json.dumps({"token": second_device.token})) as websocket:

        def check_subscription() -> bool:
            device.sync(build_record(uuid4().hex))
            return receive_message(websocket, IDLE_TIMEOUT_SECONDS) is not None

        wait_until(check_subscription)
        wait_until(lambda: receive_message(websocket, IDLE_TIMEOUT_SECONDS) is None)
        yield websocket


def test_write_notifies_device_on_another_worker(device, websocket):
    device.sync(build_record("a"))
    assert receive_message(websocket, TIMEOUT_SECONDS) == {"type": "changed"}


def test_own_write_sends_no_notification(second_device, websocket):
    second_device.sync(build_record("a"))
    assert receive_message(websocket, IDLE_TIMEOUT_SECONDS) is None


def test_sync_without_changes_sends_no_notification(device, second_device, websocket):
    second_device.sync(build_record("a", 1))
    device.sync()
    device.sync(build_record("a", 1), build_record("a", 0), "invalid")
    assert receive_message(websocket, IDLE_TIMEOUT_SECONDS) is None


def test_write_by_other_user_sends_no_notification(client, websocket):
    sign_up(client).sync(build_record("a"))
    assert receive_message(websocket, IDLE_TIMEOUT_SECONDS) is None


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "x"}', 4401), ("text", 1008), (b"\x00", 1008)]
)
def test_invalid_first_message_closes_socket(device, message, expected_code):
    with open_socket(device, message) as websocket:
        assert receive_close_code(websocket) == expected_code


def test_deletion_closes_socket(client, device, websocket):
    client.delete("/profile", headers=device.headers)
    assert receive_close_code(websocket) == 4401


def test_password_reset_closes_socket(client, smtp, device, websocket):
    token = request_reset_token(client, smtp, device.email)
    submit_form(client, "/reset-password", token=token, password="a new password")
    assert receive_close_code(websocket) == 4401


def test_listener_reconnection_notifies_subscribers(engine, websocket):
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )
    assert receive_message(websocket, TIMEOUT_SECONDS) == {"type": "changed"}
