import os
import subprocess

import pytest
from alembic import command
from pydantic import ValidationError

from app.core.config import Settings
from tools.databases import SERVER_DIRECTORY, create_temporary_database, get_alembic_config
from tools.workers import STARTUP_TIMEOUT_SECONDS, UVICORN_COMMAND


def test_server_refuses_to_start_without_secret(database_url):
    result = subprocess.run(
        [*UVICORN_COMMAND, "--port=0"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url, "JWT_SECRET": ""},
        capture_output=True,
        text=True,
        timeout=STARTUP_TIMEOUT_SECONDS,
    )
    assert result.returncode != 0
    assert "jwt_secret" in result.stderr


@pytest.mark.parametrize("secret", ["0123456789abcdef", "changeme" * 8])
def test_weak_secret_is_refused_without_being_logged(secret):
    with pytest.raises(ValidationError, match="JWT_SECRET must be") as exception_info:
        Settings(database_url="postgresql://", jwt_secret=secret)
    assert secret not in str(exception_info.value)


def test_migrations_are_reversible_and_match_models():
    with create_temporary_database() as database_url:
        config = get_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)


@pytest.mark.parametrize(
    ("origin", "expected_code"), [("http://two.example.com", 200), ("http://example.org", 400)]
)
def test_cors_allows_only_configured_origins(client, origin, expected_code):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization,content-type",
    }
    assert client.options("/sync", headers=headers).status_code == expected_code


def test_unknown_path_gets_readable_error(client):
    assert client.get("/unknown").json() == {"detail": "There is nothing at this address."}
