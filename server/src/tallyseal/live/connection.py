"""Relays an organisation's events from Redis to one WebSocket.

The client's first message is `{"token": <session token>}`, which keeps the token out of URLs and
logs. The server answers `{"kind": "ready"}` once it is subscribed. It then sends the events, and
`{"kind": "heartbeat"}` while there are none. It closes with code 1008 when the session is not, or
no longer, valid, and with 1013 when Redis or PostgreSQL is unavailable.
"""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.exc import OperationalError

from tallyseal.access.models import Role
from tallyseal.access.sessions import find_session_account
from tallyseal.core.database import open_session
from tallyseal.core.redis import REDIS_TIMEOUT_SECONDS
from tallyseal.core.schemas import RequestSchema
from tallyseal.core.settings import get_settings
from tallyseal.core.tokens import Token
from tallyseal.live.events import EventKind, LiveEvent, build_channel_name

GREETING_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
# Equal events within this time are sent once: a mailing publishes one for every recipient.
BATCH_WINDOW_SECONDS = 0.25

_BOARD_EVENT_KINDS = {
    EventKind.ELECTION_CHANGED,
    EventKind.BOARD_CHANGED,
    EventKind.CEREMONY_STARTED,
    EventKind.RESULT_PUBLISHED,
    EventKind.TEAM_CHANGED,
}
EVENT_KINDS_BY_ROLE = {
    Role.ORGANISER: set(EventKind),
    Role.OBSERVER: _BOARD_EVENT_KINDS | {EventKind.ROLL_CHANGED, EventKind.NOTICES_CHANGED},
    Role.BOARD: _BOARD_EVENT_KINDS,
}


class Greeting(RequestSchema):
    token: Token


@dataclass(frozen=True)
class Subscriber:
    token: str
    organisation_id: UUID
    role: Role


async def serve_connection(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        subscriber = await run_in_threadpool(
            _authenticate_subscriber, await _receive_token(websocket)
        )
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_relay_events, websocket, subscriber)
            # The client sends nothing more, so this waits for it to disconnect.
            await websocket.receive()
            task_group.cancel_scope.cancel()
    except* WebSocketDisconnect:
        pass
    except* (WebSocketException, ValidationError, TimeoutError):
        await _close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* (RedisError, OperationalError):
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def _receive_token(websocket: WebSocket) -> str:
    with anyio.fail_after(GREETING_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return Greeting.model_validate_json(message.get("text") or "").token


def _authenticate_subscriber(token: str) -> Subscriber:
    with open_session() as session:
        account = find_session_account(session, token)
    if account is None or account.organisation_id is None or account.role is None:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION)
    return Subscriber(token, account.organisation_id, account.role)


async def _relay_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    # No silent reconnection: the client must learn of a gap in the events, and refetch.
    redis = Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
    subscription = redis.pubsub()
    try:
        await subscription.subscribe(build_channel_name(subscriber.organisation_id))
        await subscription.get_message(timeout=None)  # Redis confirms the subscription.
        await websocket.send_json({"kind": "ready"})
        while True:
            await _relay_next_batch(websocket, subscriber, subscription)
    finally:
        with anyio.CancelScope(shield=True):
            await redis.aclose()


async def _relay_next_batch(
    websocket: WebSocket, subscriber: Subscriber, subscription: PubSub
) -> None:
    events = await _receive_events(subscription, EVENT_KINDS_BY_ROLE[subscriber.role])
    if await run_in_threadpool(_authenticate_subscriber, subscriber.token) != subscriber:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION)
    for message in [event.model_dump(mode="json") for event in events] or [{"kind": "heartbeat"}]:
        await websocket.send_json(message)


async def _receive_events(subscription: PubSub, kinds: set[EventKind]) -> list[LiveEvent]:
    """Return the next batch of distinct events of `kinds`. It is empty if a heartbeat is due."""
    events: list[LiveEvent] = []
    deadline = anyio.current_time() + HEARTBEAT_INTERVAL_SECONDS
    while (timeout := deadline - anyio.current_time()) > 0:
        message = await subscription.get_message(ignore_subscribe_messages=True, timeout=timeout)
        if message is None:
            continue
        event = LiveEvent.model_validate_json(message["data"])
        if event.kind in kinds and event not in events:
            events.append(event)
            deadline = min(deadline, anyio.current_time() + BATCH_WINDOW_SECONDS)
    return events
