"""Expected failures. Each `detail` is shown to the learner."""

import math
from typing import Literal

from starlette.exceptions import HTTPException

FieldName = Literal["email", "password"]


class FieldError(HTTPException):
    """The refusal of one input. The app shows `detail` beside `field`."""

    def __init__(self, status_code: int, field: FieldName, detail: str) -> None:
        super().__init__(status_code, detail)
        self.field = field


class InvalidInputError(FieldError):
    def __init__(self, field: FieldName, detail: str) -> None:
        super().__init__(422, field, detail)


class InvalidCredentialsError(HTTPException):
    def __init__(self) -> None:
        super().__init__(401, "That e-mail address or password is not right.")


class InvalidTokenError(HTTPException):
    def __init__(self) -> None:
        super().__init__(401, "Please sign in again.", {"WWW-Authenticate": "Bearer"})


class EmailInUseError(FieldError):
    def __init__(self) -> None:
        super().__init__(
            409, "email", "That e-mail address already has a profile. Sign in instead."
        )


class PayloadTooLargeError(HTTPException):
    def __init__(self, limit: str) -> None:
        super().__init__(413, f"That is too much to send at once. The limit is {limit}.")


class ThrottledError(HTTPException):
    def __init__(self, retry_after_seconds: float) -> None:
        minutes = math.ceil(retry_after_seconds / 60)
        delay = "a minute" if minutes <= 1 else f"{minutes} minutes"
        super().__init__(
            429,
            f"Too many attempts. Try again in {delay}.",
            {"Retry-After": str(math.ceil(retry_after_seconds))},
        )
