"""The pairing WebSocket.

The TV sends `{"deviceSecret": ...}` and receives `{"state": ...}` for the current state and for
each change. After `approved` it polls for its token, which a broken socket therefore cannot lose.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress
from datetime import UTC, datetime

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from ritma.core.tokens import hash_token
from ritma.dependencies import SessionFactory
from ritma.tv.listener import ApprovalListener
from ritma.tv.pairings import lock_pairing
from ritma.tv.schemas import TvPairingSecret, TvPairingState

SECRET_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_approval_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.approval_listener = ApprovalListener(app.state.settings.database_url)
    async with aclosing(app.state.approval_listener):
        yield


router = APIRouter(lifespan=run_approval_listener)


@router.websocket("/events")
async def stream_pairing_events(websocket: WebSocket, session_factory: SessionFactory) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        secret_hash = hash_token(await receive_device_secret(websocket))
        final_state = await wait_for_final_state(websocket, session_factory, secret_hash)
        await websocket.send_json({"state": final_state})
        await websocket.close()


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_device_secret(websocket: WebSocket) -> str:
    try:
        text = await asyncio.wait_for(receive_text(websocket), SECRET_TIMEOUT_SECONDS)
        return TvPairingSecret.model_validate_json(text).device_secret
    except (TimeoutError, ValidationError):
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, "The first message must be JSON with a deviceSecret."
        ) from None


async def wait_for_final_state(
    websocket: WebSocket, session_factory: SessionFactory, secret_hash: str
) -> TvPairingState:
    """Return `APPROVED` or `EXPIRED`. Send `PENDING` once if the pairing is neither yet."""
    listener: ApprovalListener = websocket.app.state.approval_listener
    has_sent_pending = False
    with listener.watch_pairing(secret_hash) as change_event:
        while True:
            change_event.clear()
            async with session_factory() as database:
                pairing = await lock_pairing(database, secret_hash)
            if pairing is None:
                return TvPairingState.EXPIRED
            if pairing.user_id is not None:
                return TvPairingState.APPROVED
            if not has_sent_pending:
                await websocket.send_json({"state": TvPairingState.PENDING})
                has_sent_pending = True
            await wait_for_change(websocket, change_event, deadline=pairing.expires_at)


async def wait_for_change(
    websocket: WebSocket, change_event: asyncio.Event, *, deadline: datetime
) -> None:
    """Wait for `change_event` or `deadline`. Raise `WebSocketDisconnect` if the TV disconnects."""
    change = asyncio.create_task(change_event.wait())
    disconnection = asyncio.create_task(wait_for_disconnection(websocket))
    try:
        completed, _ = await asyncio.wait(
            [change, disconnection],
            timeout=max(1, (deadline - datetime.now(UTC)).total_seconds()),
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        change.cancel()
        disconnection.cancel()
    if disconnection in completed:
        raise WebSocketDisconnect


async def wait_for_disconnection(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await receive_text(websocket)
