"""Account operations, shared by the API and the website."""

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import Delete, Update, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from app.core import limits
from app.core.database import SessionFactory
from app.core.errors import (
    EmailInUseError,
    InvalidCredentialsError,
    InvalidInputError,
    InvalidTokenError,
)
from app.core.passwords import hash_password, verify_password
from app.core.tokens import TokenClaims
from app.models import User
from app.schemas import replace_surrogates
from app.services import throttle
from app.services.live import publish_change


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form of `email`, or raise InvalidInputError."""
    input_error = InvalidInputError("email", "Enter an e-mail address such as name@example.com.")
    email = email.strip()
    if len(email) > limits.MAX_EMAIL_LENGTH:
        raise input_error
    try:
        result = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise input_error from error
    return str(result.ascii_email).lower()


def is_hashable_password(password: str) -> bool:
    return len(password) <= limits.MAX_PASSWORD_LENGTH and password == replace_surrogates(password)


def check_new_password(password: str) -> None:
    if len(password) < limits.MIN_PASSWORD_LENGTH:
        raise InvalidInputError(
            "password", f"Choose a password of at least {limits.MIN_PASSWORD_LENGTH} characters."
        )
    if not is_hashable_password(password):
        raise InvalidInputError(
            "password",
            f"Choose a password of up to {limits.MAX_PASSWORD_LENGTH} letters, digits and symbols.",
        )


def find_user(*, sessions: SessionFactory, email: str) -> User | None:
    with sessions() as session:
        return session.scalar(select(User).where(User.email == email))


def get_token_user(*, sessions: SessionFactory, claims: TokenClaims) -> User:
    """Raise InvalidTokenError if the token is revoked or its user is deleted."""
    with sessions() as session:
        user = session.scalar(
            select(User).where(User.matches_token(claims.user_id, claims.token_version))
        )
    if user is None:
        raise InvalidTokenError
    return user


def create_user(*, sessions: SessionFactory, email: str, password: str, client_host: str) -> User:
    email = normalize_email(email)
    check_new_password(password)
    throttle.record_attempt(
        sessions=sessions, limit=throttle.SIGNUP_PER_CLIENT, subject=client_host
    )
    statement = (
        insert(User)
        .values(email=email, password_hash=hash_password(password))
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    with sessions.begin() as session:
        user = session.scalar(statement)
    if user is None:
        raise EmailInUseError
    return user


def authenticate_user(
    *, sessions: SessionFactory, email: str, password: str, client_host: str
) -> User:
    email = normalize_email(email)
    # Attempts are counted before verification, so that parallel requests cannot exceed a limit.
    throttle.record_attempt(sessions=sessions, limit=throttle.LOGIN_PER_CLIENT, subject=client_host)
    throttle.record_attempt(sessions=sessions, limit=throttle.LOGIN_PER_EMAIL, subject=email)
    user = find_user(sessions=sessions, email=email)
    password_hash = user.password_hash if user else None
    is_valid = is_hashable_password(password) and verify_password(password, password_hash)
    if user is None or not is_valid:
        raise InvalidCredentialsError
    throttle.clear_attempts(sessions=sessions, limit=throttle.LOGIN_PER_EMAIL, subject=email)
    return user


def start_password_reset(*, sessions: SessionFactory, email: str, client_host: str) -> User | None:
    """Return the user to mail. Known and unknown addresses are throttled identically."""
    email = normalize_email(email)
    throttle.record_attempt(sessions=sessions, limit=throttle.RESET_PER_CLIENT, subject=client_host)
    throttle.record_attempt(sessions=sessions, limit=throttle.RESET_PER_EMAIL, subject=email)
    return find_user(sessions=sessions, email=email)


def _write_token_user(
    *, sessions: SessionFactory, claims: TokenClaims, statement: Update | Delete
) -> str:
    """Apply `statement` to the user of `claims` and notify their devices. Return their address."""
    is_token_user = User.matches_token(claims.user_id, claims.token_version)
    with sessions.begin() as session:
        email: str | None = session.scalar(statement.where(is_token_user).returning(User.email))
        if email is None:
            raise InvalidTokenError
        publish_change(session=session, user_id=claims.user_id)
    return email


def reset_password(*, sessions: SessionFactory, claims: TokenClaims, password: str) -> None:
    """Set the password and revoke all tokens, including the reset token of `claims`."""
    check_new_password(password)
    statement = update(User).values(
        password_hash=hash_password(password), token_version=User.token_version + 1
    )
    email = _write_token_user(sessions=sessions, claims=claims, statement=statement)
    throttle.clear_attempts(sessions=sessions, limit=throttle.LOGIN_PER_EMAIL, subject=email)


def delete_user(*, sessions: SessionFactory, claims: TokenClaims) -> str:
    """Delete the user and, by cascade, their records. Return their e-mail address."""
    return _write_token_user(sessions=sessions, claims=claims, statement=delete(User))
