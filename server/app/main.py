"""The production entry: `uvicorn app.main:app`."""

from app.core.config import Settings
from app.factory import create_app
from app.services.mail import SmtpMailer

settings = Settings()
app = create_app(settings=settings, mailer=SmtpMailer(settings))
