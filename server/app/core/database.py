"""Engine construction."""

from sqlalchemy import URL, Engine, create_engine, exc, make_url
from sqlalchemy.orm import Session, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10

# Raised when the database is down or the pool is exhausted.
UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

# Services open their own short transactions, so no connection is held while a password is
# hashed, mail is sent or a WebSocket is idle.
SessionFactory = sessionmaker[Session]


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with psycopg as its driver, whichever scheme it names."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)
