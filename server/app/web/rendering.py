"""Template rendering."""

import secrets
from pathlib import Path

from fastapi import Request, Response
from fastapi.templating import Jinja2Templates
from starlette.exceptions import HTTPException

from app.core import limits
from app.dependencies import get_context
from app.web.cookies import get_cookie, set_cookie

STATIC_DIRECTORY = Path(__file__).parent / "static"

templates = Jinja2Templates(Path(__file__).parent / "templates")
templates.env.globals["limits"] = limits
templates.env.filters["thousands"] = "{:,}".format


def render_page(
    request: Request, template_name: str, *, error: HTTPException | None = None, **values: object
) -> Response:
    """Render a template with `values`. An `error` supplies the status code and the message."""
    csrf_token = get_cookie(request, "csrf") or secrets.token_urlsafe(32)
    response = templates.TemplateResponse(
        request,
        template_name,
        {
            "csrf_token": csrf_token,
            "has_fonts": get_context(request).settings.font_directory is not None,
            "error": error.detail if error else None,
            **values,
        },
        status_code=error.status_code if error else 200,
        headers=error.headers if error else None,
    )
    set_cookie(request, response, "csrf", csrf_token)
    return response
