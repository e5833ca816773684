"""The tests run against two uvicorn processes that share one temporary database."""

import secrets
from collections.abc import Iterator
from threading import Thread

import httpx
import pytest
from hypothesis import settings
from sqlalchemy import Engine, delete

from app.core.database import create_database_engine
from app.models import AttemptCounter
from tests.support.device import Device, log_in, sign_up
from tests.support.smtp import SmtpListener
from tools.databases import create_temporary_database
from tools.workers import run_worker

REQUEST_TIMEOUT_SECONDS = 30

settings.register_profile("adim", max_examples=60, deadline=None, derandomize=True, database=None)
settings.load_profile("adim")


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url: str) -> Iterator[Engine]:
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def smtp() -> Iterator[SmtpListener]:
    with SmtpListener() as listener:
        Thread(target=listener.serve_forever, daemon=True).start()
        yield listener
        listener.shutdown()


@pytest.fixture(scope="session")
def environment(smtp: SmtpListener) -> dict[str, str]:
    return {
        "JWT_SECRET": secrets.token_hex(32),
        "PUBLIC_URL": "http://adim.example.com",
        "CORS_ORIGINS": "http://one.example.com, http://two.example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp.port),
        "SMTP_SECURITY": "none",
    }


@pytest.fixture(scope="session")
def client(database_url: str, environment: dict[str, str]) -> Iterator[httpx.Client]:
    with (
        run_worker(database_url=database_url, **environment) as base_url,
        httpx.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS) as client,
    ):
        yield client


@pytest.fixture(scope="session")
def second_client(database_url: str, environment: dict[str, str]) -> Iterator[httpx.Client]:
    """A client of the second worker, which is configured for HTTPS."""
    environment = {**environment, "PUBLIC_URL": "https://adim.example.com"}
    with (
        run_worker(database_url=database_url, **environment) as base_url,
        httpx.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS) as client,
    ):
        yield client


@pytest.fixture(autouse=True)
def reset_state(engine: Engine, client: httpx.Client) -> None:
    client.cookies.clear()
    with engine.begin() as connection:
        connection.execute(delete(AttemptCounter))


@pytest.fixture
def device(client: httpx.Client) -> Device:
    return sign_up(client)


@pytest.fixture
def second_device(second_client: httpx.Client, device: Device) -> Device:
    """Another device of the same user, connected to the second worker."""
    return log_in(second_client, device.email)
