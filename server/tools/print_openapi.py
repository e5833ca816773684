"""Prints the OpenAPI document. It does not connect to a database."""

import json
import secrets

from pydantic import SecretStr

from app.core.config import Settings
from app.factory import create_app
from app.services.mail import SmtpMailer

if __name__ == "__main__":
    settings = Settings(database_url="postgresql://", jwt_secret=SecretStr(secrets.token_hex(32)))
    app = create_app(settings=settings, mailer=SmtpMailer(settings))
    print(json.dumps(app.openapi(), indent=2))
