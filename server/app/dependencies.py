"""Request dependencies, shared by the API and the website."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.core.config import Settings
from app.core.database import SessionFactory
from app.core.errors import InvalidTokenError
from app.core.tokens import TokenClaims, decode_token
from app.services.live import ChangeListener
from app.services.mail import Mailer


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    sessions: SessionFactory
    mailer: Mailer
    change_listener: ChangeListener


def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


def get_client_host(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


Context = Annotated[AppContext, Depends(get_context)]
ClientHost = Annotated[str, Depends(get_client_host)]


async def get_bearer_claims(
    context: Context,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> TokenClaims:
    """Revocation is not checked here: each service does so inside its own transaction."""
    if credentials is None:
        raise InvalidTokenError
    return decode_token(
        token=credentials.credentials, audience="api", secret=context.settings.jwt_secret
    )


BearerClaims = Annotated[TokenClaims, Depends(get_bearer_claims)]
