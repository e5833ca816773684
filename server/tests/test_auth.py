import time
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import jwt
import pytest
from sqlalchemy import func, select, update

from app.models import AttemptCounter, Record, User
from app.services import throttle
from tests.support.device import PASSWORD, build_record, create_email, post_json, post_login


def test_login_ignores_email_case_and_outer_spaces(client, device):
    response = post_login(client, f"  {device.email.upper()} ")
    assert response.json()["userId"] == device.user_id


def test_login_ignores_unicode_composition_of_password(client, device):
    response = post_login(client, device.email, unicodedata.normalize("NFD", PASSWORD))
    assert response.status_code == 200


def test_password_is_stored_as_argon2id(engine, device):
    with engine.connect() as connection:
        password_hash = connection.scalar(select(User.password_hash).filter_by(email=device.email))
    assert password_hash.startswith("$argon2id$")


def test_concurrent_signups_create_one_user(client):
    email = create_email()
    bodies = [{"email": value, "password": PASSWORD} for value in (email, email.upper()) * 2]
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda body: client.post("/auth/signup", json=body), bodies)
    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    ("email", "password", "expected_field", "expected_text"),
    [
        ("no-at-sign", PASSWORD, "email", "e-mail address"),
        ("ayşe@example.com", PASSWORD, "email", "e-mail address"),
        ("a\x00@example.com", PASSWORD, "email", "e-mail address"),
        ("a@\ud800.com", PASSWORD, "email", "e-mail address"),
        ("a@example.com\r\nBcc: b@example.com", PASSWORD, "email", "e-mail address"),
        ("a" * 300 + "@example.com", PASSWORD, "email", "e-mail address"),
        ("a@example.com", "short", "password", "at least 8"),
        ("a@example.com", "x" * 257, "password", "up to 256"),
        ("a@example.com", "password\ud800", "password", "letters, digits and symbols"),
    ],
)
def test_signup_explains_invalid_input(client, email, password, expected_field, expected_text):
    response = post_json(client, "/auth/signup", {"email": email, "password": password})
    assert response.status_code == 422
    assert response.json()["field"] == expected_field
    assert expected_text in response.json()["detail"]


def test_signup_with_registered_email_names_email_field(client, device):
    response = client.post("/auth/signup", json={"email": device.email, "password": PASSWORD})
    assert (response.status_code, response.json()["field"]) == (409, "email")


@pytest.mark.parametrize("email", ["o'neil+tr@mail.example.co.uk", "ayse@örnek.com.tr"])
def test_signup_accepts_symbols_and_international_domain(client, email):
    response = client.post("/auth/signup", json={"email": email, "password": PASSWORD})
    assert response.status_code == 200


@pytest.mark.parametrize("password", ["wrong password", "", "a\x00b", "\ud800", "x" * 5000])
def test_unknown_email_and_wrong_password_get_identical_responses(client, device, password):
    known = post_login(client, device.email, password)
    unknown = post_login(client, create_email(), password)
    assert known.status_code == unknown.status_code == 401
    assert known.content == unknown.content


def test_login_limit_is_shared_by_workers(client, second_client, device):
    max_attempts = throttle.LOGIN_PER_EMAIL.max_attempts
    clients = [client, second_client] * max_attempts
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda item: post_login(item, device.email, "wrong"), clients)
    status_codes = sorted(response.status_code for response in responses)
    assert status_codes == [401] * max_attempts + [429] * max_attempts

    response = post_login(client, device.email)
    assert response.json() == {"detail": "Too many attempts. Try again in 15 minutes."}
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_login_limit_applies_per_client_until_it_expires(client, engine, device):
    post_login(client, device.email)
    with engine.begin() as connection:
        max_attempts = throttle.LOGIN_PER_CLIENT.max_attempts
        connection.execute(update(AttemptCounter).values(attempt_count=max_attempts))
    assert post_login(client, create_email()).status_code == 429

    with engine.begin() as connection:
        connection.execute(update(AttemptCounter).values(expires_at=func.now()))
    assert post_login(client, device.email).status_code == 200


@pytest.mark.parametrize(
    "overrides", [{"exp": int(time.time()) - 60}, {"aud": "website"}, {"ver": 1}, {"sub": "x"}]
)
def test_token_with_invalid_claim_gets_401(device, environment, overrides):
    payload = jwt.decode(device.token, options={"verify_signature": False})
    token = jwt.encode(payload | overrides, environment["JWT_SECRET"])
    assert replace(device, token=token).post_sync().status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_forged_token_gets_401(device, key, algorithm):
    payload = jwt.decode(device.token, options={"verify_signature": False})
    token = jwt.encode(payload, key, algorithm)
    assert replace(device, token=token).post_sync().status_code == 401


def test_missing_token_gets_401(client):
    assert client.post("/sync", json={"since": None, "records": []}).status_code == 401
    assert client.delete("/profile").status_code == 401


def test_deletion_removes_records_and_revokes_tokens(client, engine, device, second_device):
    device.sync(build_record("a"))
    assert client.delete("/profile", headers=device.headers).status_code == 204
    client.post("/auth/signup", json={"email": device.email, "password": PASSWORD})

    assert second_device.post_sync().status_code == 401
    assert client.delete("/profile", headers=device.headers).status_code == 401
    with engine.connect() as connection:
        assert connection.scalar(select(Record.id).filter_by(user_id=device.user_id)) is None
