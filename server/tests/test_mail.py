import time
from dataclasses import replace

import jwt
import pytest

from app.core.config import Settings
from app.services import throttle
from app.services.mail import SmtpMailer, build_deletion_mail
from tests.support.browser import request_reset_token, submit_form
from tests.support.device import create_email, post_login

NEW_PASSWORD = "a new password"


def test_reset_link_uses_public_url_instead_of_host_header(client, smtp, device):
    headers = {"Host": "other.example.com", "X-Forwarded-Host": "other.example.com"}
    client.post("/auth/password-reset", json={"email": device.email}, headers=headers)
    message = smtp.wait_for_message(device.email)
    assert message["Subject"] == "Reset your Adım password"
    assert "http://adim.example.com/reset-password?token=" in message.get_content()


def test_reset_does_not_reveal_whether_email_is_known(client, smtp, device):
    max_attempts = throttle.RESET_PER_EMAIL.max_attempts
    unknown_email = create_email()
    for email in (unknown_email, device.email):
        status_codes = [
            client.post("/auth/password-reset", json={"email": email}).status_code
            for _ in range(max_attempts + 1)
        ]
        assert status_codes == [202] * max_attempts + [429]
    smtp.wait_for_message(device.email)
    assert smtp.list_messages(unknown_email) == []


def test_reset_changes_password_and_signs_out_devices(client, smtp, device):
    token = request_reset_token(client, smtp, device.email)
    submit_form(client, "/reset-password", token=token, password=NEW_PASSWORD)
    assert device.post_sync().status_code == 401
    assert post_login(client, device.email).status_code == 401
    assert post_login(client, device.email, NEW_PASSWORD).status_code == 200


def test_reset_token_is_consumed_only_by_a_successful_reset(client, smtp, device):
    token = request_reset_token(client, smtp, device.email)
    assert client.get("/reset-password", params={"token": token}).status_code == 200
    status_codes = [
        submit_form(client, "/reset-password", token=token, password=password).status_code
        for password in ("short", NEW_PASSWORD, "another password")
    ]
    assert status_codes == [422, 303, 401]


def test_reset_token_expires_within_an_hour(client, smtp, device, environment):
    token = request_reset_token(client, smtp, device.email)
    payload = jwt.decode(token, options={"verify_signature": False})
    assert payload["exp"] <= time.time() + 3600
    token = jwt.encode(payload | {"exp": payload["exp"] - 3660}, environment["JWT_SECRET"])
    response = submit_form(client, "/reset-password", token=token, password=NEW_PASSWORD)
    assert "This link has expired" in response.text


def test_reset_and_api_tokens_are_not_interchangeable(client, smtp, device):
    reset_token = request_reset_token(client, smtp, device.email)
    assert replace(device, token=reset_token).post_sync().status_code == 401
    response = submit_form(client, "/reset-password", token=device.token, password=NEW_PASSWORD)
    assert response.status_code == 401


def test_deletion_sends_notice(client, smtp, device):
    client.delete("/profile", headers=device.headers)
    assert smtp.wait_for_message(device.email)["Subject"] == "Your Adım profile has been deleted"


@pytest.mark.parametrize("smtp_security", ["starttls", "tls"])
def test_mailer_logs_failure_without_plaintext_fallback(smtp, environment, caplog, smtp_security):
    settings = Settings(
        database_url="postgresql://",
        jwt_secret=environment["JWT_SECRET"],
        smtp_host="127.0.0.1",
        smtp_port=smtp.port,
        smtp_security=smtp_security,
    )
    email = create_email()
    SmtpMailer(settings).send(build_deletion_mail(email=email))
    assert "SMTP delivery" in caplog.text
    assert smtp.list_messages(email) == []
