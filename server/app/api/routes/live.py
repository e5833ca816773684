import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from app.core.database import UNAVAILABLE_ERRORS
from app.core.errors import InvalidTokenError
from app.core.tokens import TokenClaims, decode_token
from app.dependencies import AppContext, Context
from app.schemas import LiveAuthMessage
from app.services import accounts

AUTH_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, context: Context) -> None:
    """Receive `{token}`, then send `{type: "changed"}` after each write by another device."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await relay_changes(websocket, context, await receive_token(websocket))
        except InvalidTokenError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.detail)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "Expected {token} as JSON")
        except UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTH_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return LiveAuthMessage.model_validate_json(message.get("text") or "").token


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def verify_token(context: AppContext, token: str) -> TokenClaims:
    claims = decode_token(token=token, audience="api", secret=context.settings.jwt_secret)
    await run_in_threadpool(accounts.get_token_user, sessions=context.sessions, claims=claims)
    return claims


async def relay_changes(websocket: WebSocket, context: AppContext, token: str) -> None:
    claims = await verify_token(context, token)
    with context.change_listener.subscribe(claims) as event:
        disconnection = asyncio.create_task(wait_for_disconnect(websocket))
        disconnection.add_done_callback(lambda _: event.set())
        try:
            while await event.wait() and not disconnection.done():
                event.clear()
                # The token may have expired or been revoked since the previous message.
                await verify_token(context, token)
                await websocket.send_json({"type": "changed"})
        finally:
            disconnection.cancel()
