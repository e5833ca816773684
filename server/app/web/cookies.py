"""The website's cookies and its cross-site request check."""

import secrets
from typing import Annotated, Literal

from fastapi import Form, HTTPException, Request, Response

from app.dependencies import get_context

CookieName = Literal["session", "csrf"]


def get_full_name(request: Request, name: CookieName) -> str:
    """Over HTTPS, the `__Host-` prefix prevents sibling subdomains from setting the cookie."""
    return f"__Host-adim_{name}" if get_context(request).settings.is_https else f"adim_{name}"


def get_cookie(request: Request, name: CookieName) -> str:
    return request.cookies.get(get_full_name(request, name), "")


def set_cookie(request: Request, response: Response, name: CookieName, value: str | None) -> None:
    """A `value` of None deletes the cookie."""
    response.set_cookie(
        get_full_name(request, name),
        value or "",
        max_age=None if value else 0,
        secure=get_context(request).settings.is_https,
        httponly=True,
        samesite="lax",
    )


def verify_csrf_token(request: Request, csrf_token: Annotated[str, Form()] = "") -> None:
    """Require a form field equal to the `csrf` cookie, and same-origin fetch metadata if sent."""
    expected_token = get_cookie(request, "csrf")
    is_same_origin = request.headers.get("sec-fetch-site", "none") in ("same-origin", "none")
    is_match = secrets.compare_digest(csrf_token.encode(errors="replace"), expected_token.encode())
    if not (expected_token and is_match and is_same_origin):
        raise HTTPException(403, "That form has expired. Open the page again and have another go.")
