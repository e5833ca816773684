"""Website helpers."""

import re

import httpx

from tests.support.smtp import SmtpListener


def submit_form(client: httpx.Client, path: str, **fields: str) -> httpx.Response:
    client.get("/sign-in")
    return client.post(path, data={"csrf_token": client.cookies["adim_csrf"], **fields})


def request_reset_token(client: httpx.Client, smtp: SmtpListener, email: str) -> str:
    client.post("/auth/password-reset", json={"email": email}).raise_for_status()
    return re.findall(r"token=(\S+)", smtp.wait_for_message(email).get_content())[0]
