from fastapi import APIRouter, BackgroundTasks, Response

from app.core.config import Settings
from app.core.tokens import create_token
from app.dependencies import ClientHost, Context
from app.models import User
from app.schemas import AuthResponse, Credentials, PasswordResetRequest
from app.services import accounts
from app.services.mail import build_reset_mail

router = APIRouter(prefix="/auth")


def build_auth_response(user: User, settings: Settings) -> AuthResponse:
    token = create_token(user=user, audience="api", secret=settings.jwt_secret)
    return AuthResponse(user_id=user.id, token=token)


@router.post("/signup")
def sign_up(body: Credentials, context: Context, client_host: ClientHost) -> AuthResponse:
    """Create a profile. Responds 409 if `email` already has one."""
    user = accounts.create_user(
        sessions=context.sessions, email=body.email, password=body.password, client_host=client_host
    )
    return build_auth_response(user, context.settings)


@router.post("/login")
def log_in(body: Credentials, context: Context, client_host: ClientHost) -> AuthResponse:
    """Issue a token. An unknown `email` and a wrong `password` get the same 401."""
    user = accounts.authenticate_user(
        sessions=context.sessions, email=body.email, password=body.password, client_host=client_host
    )
    return build_auth_response(user, context.settings)


@router.post("/password-reset", status_code=202, response_class=Response)
def request_password_reset(
    body: PasswordResetRequest, context: Context, client_host: ClientHost, tasks: BackgroundTasks
) -> None:
    """Mail a reset link. Responds 202 whether or not `email` has a profile."""
    user = accounts.start_password_reset(
        sessions=context.sessions, email=body.email, client_host=client_host
    )
    if user is not None:
        tasks.add_task(context.mailer.send, build_reset_mail(user=user, settings=context.settings))
