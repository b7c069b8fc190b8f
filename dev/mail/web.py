"""The inbox page, and the JSON routes that tests and benchmarks read."""

from pathlib import Path

from fastapi import FastAPI, HTTPException, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from inbox import Inbox

PAGE_SIZE = 50

templates = Jinja2Templates(Path(__file__).parent / "templates")


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/")
    async def show_inbox(request: Request, to: str = "") -> HTMLResponse:
        context = {"to": to, "messages": inbox.list_messages(to)[-PAGE_SIZE:][::-1]}
        return templates.TemplateResponse(request, "inbox.html", context)

    @app.get("/messages")
    async def list_messages(
        to: str = "", offset: int = 0, limit: int = 1000
    ) -> list[dict[str, str | None]]:
        return [message.to_json() for message in inbox.list_messages(to)[offset : offset + limit]]

    @app.get("/messages/count")
    async def count_messages(to: str = "") -> int:
        return len(inbox.list_messages(to))

    @app.get("/messages/{index}")
    async def show_message(request: Request, index: int) -> HTMLResponse:
        if not 0 <= index < len(inbox.messages):
            raise HTTPException(404, f"No message has index {index}")
        context = {"message": inbox.messages[index].to_json()}
        return templates.TemplateResponse(request, "message.html", context)

    return app
