"""Maps exceptions to `ErrorResponse` bodies, or to an error page for browser navigations."""

import logging

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.core.database import UNAVAILABLE_ERRORS
from app.core.errors import FieldError
from app.schemas import ErrorResponse
from app.web.rendering import render_page

UNREADABLE_REQUEST = "The server couldn’t read that request. Check that Adım is up to date."

# Replacements for the technical messages that the framework raises with these status codes.
FRAMEWORK_DETAILS = {
    400: UNREADABLE_REQUEST,
    404: "There is nothing at this address.",
    405: "That can’t be done at this address.",
}

logger = logging.getLogger(__name__)


def convert_exception(error: Exception) -> HTTPException:
    if isinstance(error, HTTPException):
        detail = FRAMEWORK_DETAILS.get(error.status_code, error.detail)
        return HTTPException(error.status_code, detail, error.headers)
    if isinstance(error, RequestValidationError):
        return HTTPException(422, UNREADABLE_REQUEST)
    if isinstance(error, UNAVAILABLE_ERRORS):
        logger.warning("Database unavailable: %s", error)
        return HTTPException(503, "The server isn’t available right now. Try again in a moment.")
    return HTTPException(500, "Something went wrong on our side. Try again in a moment.")


async def handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    if "text/html" in request.headers.get("accept", ""):
        return render_page(request, "error.html", error=error)
    field = exception.field if isinstance(exception, FieldError) else None
    body = ErrorResponse(detail=error.detail, field=field)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


HANDLED_EXCEPTIONS = (HTTPException, RequestValidationError, *UNAVAILABLE_ERRORS, Exception)
