import asyncio
from contextlib import suppress

import psycopg
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from twinleaf.auth.sessions import Member, Principal, authenticate_token
from twinleaf.core.context import AppContext, ContextDep
from twinleaf.core.errors import ApiError
from twinleaf.couples.cursor import decode_cursor
from twinleaf.events.schemas import SubscribeMessage

SUBSCRIBE_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
            message = SubscribeMessage.model_validate_json(await receive_frame(websocket))
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(forward_events(websocket, context, message))
            # Reading is what detects a disconnect.
            while True:
                await receive_frame(websocket)
    except* WebSocketDisconnect:
        pass
    except* (ApiError, ValidationError, TimeoutError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* (SQLAlchemyError, psycopg.OperationalError):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def forward_events(
    websocket: WebSocket, context: AppContext, message: SubscribeMessage
) -> None:
    user_id = (await authenticate_token(context, message.token)).user_id
    with context.subscriptions.subscribe_user(user_id) as queue:
        # This second read follows the subscription, so no change or revocation is missed.
        principal = await authenticate_token(context, message.token)
        if message.cursor is not None and not is_cursor_current(message.cursor, principal):
            queue.put_nowait("records_changed")
        while True:
            event_type = await queue.get()
            if event_type == "sessions_revoked":
                await authenticate_token(context, message.token)
            else:
                await websocket.send_json({"type": event_type})


def is_cursor_current(text: str, principal: Principal) -> bool:
    if not isinstance(principal, Member):
        return text == ""
    cursor = decode_cursor(text)
    return cursor is not None and cursor.is_current(principal.checkpoint_id)


async def receive_frame(websocket: WebSocket) -> str:
    """Return the text of the next frame, or "" for a binary frame."""
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    return frame.get("text") or ""


async def close_socket(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)
