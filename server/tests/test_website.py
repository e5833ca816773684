import pytest

from tests.support.browser import submit_form
from tests.support.device import PASSWORD, build_record

FORM_PATHS = ["/sign-in", "/sign-out", "/forgot-password", "/reset-password", "/delete-profile"]
SUMMARY = {
    "date": "2026-03-13",
    "streak": 2,
    "level": "A2",
    "lessonCount": 47,
    "totalLessonCount": 226,
    "wordCount": 118,
    "totalXp": 640,
    "xpGoal": 30,
    "xpByDate": {"2026-03-13": 60, "2026-03-12": 30, "2026-03-10": 29, "2026-03-14": 5},
}


@pytest.fixture
def browser(client, device):
    """`client` with a website session."""
    submit_form(client, "/sign-in", email=device.email, password=PASSWORD)
    return client


@pytest.mark.parametrize("path", ["/", "/delete-profile"])
def test_private_page_redirects_to_sign_in(client, path):
    response = client.get(path)
    assert (response.status_code, response.headers["Location"]) == (303, "/sign-in")


def test_calendar_covers_17_weeks_up_to_summary_date(browser, device):
    device.sync(build_record("summary", type="summary", data=SUMMARY))
    page = browser.get("/").text
    assert 'day doubled" title="13 March 2026: 60 XP' in page
    assert 'day met" title="12 March 2026: 30 XP' in page
    assert 'day partial" title="10 March 2026: 29 XP' in page
    assert "17 November 2025" in page
    assert "16 November 2025" not in page
    assert "14 March 2026" not in page


def test_calendar_uses_goal_in_force_on_each_day(browser, device):
    data = SUMMARY | {"goalByDate": {"2026-03-10": 20, "2026-03-12": 50}}
    device.sync(build_record("summary", type="summary", data=data))
    page = browser.get("/").text
    assert 'day met" title="10 March 2026: 29 XP' in page
    assert 'day partial" title="12 March 2026: 30 XP' in page


@pytest.mark.parametrize(
    "fields",
    [
        {"level": "<b>A1</b>"},
        {"date": "0001-01-01"},
        {"streak": -1},
        {"totalXp": 10**400},
        {"xpGoal": 0},
        {"xpByDate": {"today": 1}},
        {"xpByDate": None},
    ],
)
def test_invalid_summary_shows_empty_state(browser, device, fields):
    device.sync(build_record("summary", type="summary", data=SUMMARY | fields))
    assert "Nothing to show yet" in browser.get("/").text


def test_form_input_is_escaped(client):
    response = submit_form(client, "/sign-in", email='"><b>', password="x")
    assert response.status_code == 422
    assert "<b>" not in response.text


@pytest.mark.parametrize("path", FORM_PATHS)
def test_form_requires_csrf_token_and_same_origin(browser, path):
    fields = {"csrf_token": browser.cookies["adim_csrf"], "password": PASSWORD}
    responses = [
        browser.post(path, data=fields | {"csrf_token": ""}),
        browser.post(path, data=fields | {"csrf_token": "yanlış"}),
        browser.post(path, data=fields, headers={"Sec-Fetch-Site": "cross-site"}),
    ]
    browser.cookies.delete("adim_csrf")
    responses.append(browser.post(path, data=fields | {"csrf_token": ""}))
    assert [response.status_code for response in responses] == [403] * 4


def test_session_cookie_does_not_authorize_api(browser):
    assert browser.delete("/profile").status_code == 401


def test_sign_out_deletes_all_cookies(browser):
    submit_form(browser, "/sign-out")
    assert dict(browser.cookies) == {}


def test_sign_out_revokes_session_cookie(browser):
    headers = {"Cookie": f"adim_session={browser.cookies['adim_session']}"}
    assert browser.get("/", headers=headers).status_code == 200
    submit_form(browser, "/sign-out")
    assert browser.get("/", headers=headers).status_code == 303


def test_sign_out_keeps_other_sessions_and_devices(browser, device):
    headers = {"Cookie": f"adim_session={browser.cookies['adim_session']}"}
    submit_form(browser, "/sign-in", email=device.email, password=PASSWORD)
    submit_form(browser, "/sign-out")
    assert browser.get("/", headers=headers).status_code == 200
    assert device.post_sync().status_code == 200


def test_sign_out_without_session_redirects_to_sign_in(client):
    assert submit_form(client, "/sign-out").headers["Location"] == "/sign-in?notice=signed-out"


def test_deletion_requires_password(browser, device, smtp):
    assert submit_form(browser, "/delete-profile", password="wrong").status_code == 422
    assert device.post_sync().status_code == 200
    assert submit_form(browser, "/delete-profile", password=PASSWORD).status_code == 303
    assert device.post_sync().status_code == 401
    assert "deleted" in smtp.wait_for_message(device.email)["Subject"]


def test_https_deployment_sets_secure_cookies(second_client):
    cookie = second_client.get("/sign-in").headers["Set-Cookie"]
    assert cookie.startswith("__Host-")
    assert {"Secure", "HttpOnly", "SameSite=lax"} <= set(cookie.split("; "))


def test_pages_are_not_cached_or_framed(browser):
    headers = browser.get("/").headers
    assert headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
