from fastapi import APIRouter, WebSocket

from tallyseal.live.connection import serve_connection

router = APIRouter()


@router.websocket("/live")
async def stream_events(websocket: WebSocket) -> None:
    await serve_connection(websocket)
