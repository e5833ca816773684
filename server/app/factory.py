"""Builds the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from app.api.router import api_router
from app.core.config import Settings
from app.core.database import create_database_engine, create_session_factory
from app.core.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from app.dependencies import AppContext
from app.error_handlers import HANDLED_EXCEPTIONS, handle_exception
from app.services.live import ChangeListener
from app.services.mail import Mailer
from app.web.rendering import STATIC_DIRECTORY
from app.web.routes import web_router


def create_app(*, settings: Settings, mailer: Mailer) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    change_listener = ChangeListener(settings.database_url)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(change_listener.run())
        yield
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
        engine.dispose()

    # The interactive documentation is disabled because it loads scripts from a CDN.
    app = FastAPI(
        title="Adım",
        version="1",
        lifespan=run_lifespan,
        openapi_url=None,
        separate_input_output_schemas=False,
        exception_handlers=dict.fromkeys(HANDLED_EXCEPTIONS, handle_exception),
    )
    app.state.context = AppContext(
        settings=settings,
        sessions=create_session_factory(engine),
        mailer=mailer,
        change_listener=change_listener,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization"],
    )
    app.include_router(api_router)
    app.include_router(web_router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    if settings.font_directory:
        app.mount("/fonts", StaticFiles(directory=settings.font_directory))
    return app
