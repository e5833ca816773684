"""Account e-mail: the messages and their SMTP transport."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from app.core.config import Settings
from app.core.tokens import create_token
from app.models import User

SMTP_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, mail: Mail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send(self, mail: Mail) -> None:
        """Log a failure instead of raising: the response has already been sent."""
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.smtp_username:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(self._build_message(mail))
        except OSError:
            logger.exception(
                "SMTP delivery to %s:%d failed", settings.smtp_host, settings.smtp_port
            )

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(mail.body, cte="quoted-printable")
        return message


def build_reset_mail(*, user: User, settings: Settings) -> Mail:
    token = create_token(user=user, audience="password-reset", secret=settings.jwt_secret)
    link = f"{str(settings.public_url).rstrip('/')}/reset-password?token={token}"
    return Mail(
        recipient=user.email,
        subject="Reset your Adım password",
        body=(
            "Merhaba,\n\n"
            f"Open this link to choose a new password for your Adım profile:\n\n{link}\n\n"
            "It works once, within an hour. Changing your password signs out all your devices, "
            "and their progress is kept.\n\n"
            "If you didn’t ask for this, ignore this message. Nothing has changed.\n"
        ),
    )


def build_deletion_mail(*, email: str) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Adım profile has been deleted",
        body=(
            "Merhaba,\n\n"
            "Your Adım profile and all the progress stored with it have been deleted.\n\n"
            "The progress on your phone is still there, and you can keep learning without a "
            "profile.\n"
        ),
    )
