"""Creates and migrates local databases for development, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from pydantic_settings import SettingsConfigDict
from sqlalchemy import Connection, NullPool, create_engine, text

from app.core.config import DatabaseSettings
from app.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class LocalDatabaseSettings(DatabaseSettings):
    """Also reads the repository's .env. The default is the local socket, as the OS user."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env")

    database_url: str = "postgresql:///adim_dev"


def get_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        parse_database_url(database_url).set(database="postgres"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        yield connection


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply all migrations."""
    name = str(parse_database_url(database_url).database)
    with connect_to_cluster(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    command.upgrade(get_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database in the local cluster, and drop it on exit."""
    name = f"adim_test_{secrets.token_hex(6)}"
    url = parse_database_url(LocalDatabaseSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_cluster(database_url) as connection:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
