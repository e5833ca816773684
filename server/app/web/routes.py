"""The website's pages and form handlers."""

from contextlib import suppress
from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Form, HTTPException, Request, Response
from fastapi.responses import RedirectResponse

from app.core.database import UNAVAILABLE_ERRORS
from app.core.errors import (
    InvalidCredentialsError,
    InvalidInputError,
    InvalidTokenError,
    ThrottledError,
)
from app.core.tokens import Audience, TokenClaims, create_token, decode_token
from app.dependencies import AppContext, ClientHost, Context
from app.models import User
from app.services import accounts, revocation
from app.services.mail import build_deletion_mail, build_reset_mail
from app.web.cookies import get_cookie, set_cookie, verify_csrf_token
from app.web.progress import build_calendar, load_summary
from app.web.rendering import render_page

FORM_ERRORS = (InvalidCredentialsError, InvalidInputError, ThrottledError)

FormText = Annotated[str, Form()]

page_router = APIRouter()
form_router = APIRouter(dependencies=[Depends(verify_csrf_token)])


@dataclass(frozen=True)
class Identity:
    user: User
    claims: TokenClaims


def get_identity(context: AppContext, token: str, audience: Audience) -> Identity:
    claims = decode_token(token=token, audience=audience, secret=context.settings.jwt_secret)
    return Identity(accounts.get_token_user(sessions=context.sessions, claims=claims), claims)


def get_session_identity(request: Request, context: AppContext) -> Identity:
    identity = get_identity(context, get_cookie(request, "session"), "website")
    if revocation.is_session_revoked(sessions=context.sessions, claims=identity.claims):
        raise InvalidTokenError
    return identity


def require_session(request: Request, context: Context) -> Identity:
    try:
        return get_session_identity(request, context)
    except InvalidTokenError as error:
        raise HTTPException(303, error.detail, {"Location": "/sign-in"}) from error


SessionIdentity = Annotated[Identity, Depends(require_session)]


def redirect_without_cookies(request: Request, notice: str) -> Response:
    """Deleting the `csrf` cookie also invalidates the forms in the browser's history."""
    response = RedirectResponse(f"/sign-in?notice={notice}", 303)
    set_cookie(request, response, "session", None)
    set_cookie(request, response, "csrf", None)
    return response


@page_router.get("/")
def show_progress(request: Request, context: Context, identity: SessionIdentity) -> Response:
    summary = load_summary(sessions=context.sessions, user_id=identity.user.id)
    calendar = build_calendar(summary) if summary else []
    return render_page(
        request, "progress.html", user=identity.user, summary=summary, calendar=calendar
    )


@page_router.get("/sign-in")
def show_sign_in(request: Request, notice: str = "") -> Response:
    return render_page(request, "sign_in.html", notice=notice)


@form_router.post("/sign-in")
def sign_in(
    request: Request,
    context: Context,
    client_host: ClientHost,
    email: FormText = "",
    password: FormText = "",
) -> Response:
    try:
        user = accounts.authenticate_user(
            sessions=context.sessions, email=email, password=password, client_host=client_host
        )
    except FORM_ERRORS as error:
        return render_page(request, "sign_in.html", error=error, email=email)
    token = create_token(user=user, audience="website", secret=context.settings.jwt_secret)
    response = RedirectResponse("/", 303)
    set_cookie(request, response, "session", token)
    return response


@form_router.post("/sign-out")
def sign_out(request: Request, context: Context) -> Response:
    """The cookies are deleted even if the database is unreachable."""
    with suppress(InvalidTokenError, *UNAVAILABLE_ERRORS):
        claims = get_session_identity(request, context).claims
        revocation.revoke_session(sessions=context.sessions, claims=claims)
    return redirect_without_cookies(request, "signed-out")


@page_router.get("/forgot-password")
def show_forgot_password(request: Request) -> Response:
    return render_page(request, "forgot_password.html")


@form_router.post("/forgot-password")
def request_password_reset(
    request: Request,
    context: Context,
    client_host: ClientHost,
    tasks: BackgroundTasks,
    email: FormText = "",
) -> Response:
    try:
        user = accounts.start_password_reset(
            sessions=context.sessions, email=email, client_host=client_host
        )
    except FORM_ERRORS as error:
        return render_page(request, "forgot_password.html", error=error, email=email)
    if user is not None:
        tasks.add_task(context.mailer.send, build_reset_mail(user=user, settings=context.settings))
    return RedirectResponse("/forgot-password/sent", 303)


@page_router.get("/forgot-password/sent")
def show_reset_sent(request: Request) -> Response:
    return render_page(request, "reset_sent.html")


@page_router.get("/reset-password")
def show_reset_password(request: Request, context: Context, token: str = "") -> Response:
    """Opening the link does not consume it, because mail scanners open links too."""
    try:
        identity = get_identity(context, token, "password-reset")
    except InvalidTokenError as error:
        return render_page(request, "reset_expired.html", error=error)
    return render_page(request, "reset_password.html", token=token, user=identity.user)


@form_router.post("/reset-password")
def reset_password(
    request: Request, context: Context, token: FormText = "", password: FormText = ""
) -> Response:
    try:
        identity = get_identity(context, token, "password-reset")
        accounts.reset_password(
            sessions=context.sessions, claims=identity.claims, password=password
        )
    except InvalidTokenError as error:
        return render_page(request, "reset_expired.html", error=error)
    except InvalidInputError as error:
        return render_page(
            request, "reset_password.html", error=error, token=token, user=identity.user
        )
    return redirect_without_cookies(request, "password-changed")


@page_router.get("/delete-profile")
def show_delete_profile(request: Request, identity: SessionIdentity) -> Response:
    return render_page(request, "delete_profile.html", user=identity.user)


@form_router.post("/delete-profile")
def delete_profile(
    request: Request,
    context: Context,
    identity: SessionIdentity,
    client_host: ClientHost,
    tasks: BackgroundTasks,
    password: FormText = "",
) -> Response:
    user = identity.user
    try:
        accounts.authenticate_user(
            sessions=context.sessions, email=user.email, password=password, client_host=client_host
        )
    except InvalidCredentialsError:
        password_error = InvalidInputError("password", "That password is not right.")
        return render_page(request, "delete_profile.html", error=password_error, user=user)
    except ThrottledError as error:
        return render_page(request, "delete_profile.html", error=error, user=user)
    email = accounts.delete_user(sessions=context.sessions, claims=identity.claims)
    tasks.add_task(context.mailer.send, build_deletion_mail(email=email))
    return redirect_without_cookies(request, "deleted")


web_router = APIRouter(include_in_schema=False)
web_router.include_router(page_router)
web_router.include_router(form_router)
