"""The server's dev entry. It prepares the database and prints mail instead of sending it."""

import argparse
import signal
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import uvicorn
from pydantic import HttpUrl, SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DBAPIError

from app.core.config import Settings
from app.core.database import create_database_engine
from app.core.passwords import hash_password
from app.factory import create_app
from app.models import User
from app.services.mail import Mail
from tools.databases import (
    SERVER_DIRECTORY,
    LocalDatabaseSettings,
    create_temporary_database,
    prepare_database,
)

JWT_SECRET = SecretStr("development-only-secret-0123456789abcdef")
TEST_EMAIL = "learner@example.com"
TEST_PASSWORD = "merhaba123"
FONT_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules/@expo-google-fonts/nunito"


class PrintingMailer:
    def send(self, mail: Mail) -> None:
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}")


def create_test_login(database_url: str) -> None:
    statement = insert(User).values(email=TEST_EMAIL, password_hash=hash_password(TEST_PASSWORD))
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(statement.on_conflict_do_nothing())
    engine.dispose()


@contextmanager
def open_database(*, is_temporary: bool) -> Iterator[str]:
    if is_temporary:
        with create_temporary_database() as database_url:
            yield database_url
    else:
        database_url = LocalDatabaseSettings().database_url
        prepare_database(database_url)
        create_test_login(database_url)
        print(f"Test login: {TEST_EMAIL} / {TEST_PASSWORD}")
        yield database_url


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--public-url", required=True)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    # uvicorn re-raises SIGTERM after shutdown, and the default handler would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        try:
            database_url = stack.enter_context(
                open_database(is_temporary=arguments.temporary_database)
            )
        except DBAPIError as error:
            reason = str(error.orig).splitlines()[0]
            sys.exit(f"The API is off: PostgreSQL is not usable; see .env.example ({reason})")
        settings = Settings(
            database_url=database_url,
            jwt_secret=JWT_SECRET,
            public_url=HttpUrl(arguments.public_url),
            cors_origins=["*"],
            font_directory=FONT_DIRECTORY,
        )
        app = create_app(settings=settings, mailer=PrintingMailer())
        print(f"API and website: {arguments.public_url}")
        uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()
