"""Development mail server: accepts SMTP on loopback and shows the mail on an inbox page.

Environment: SMTP_PORT, INBOX_PORT, PUBLIC_URL and DELIVERY_REPORT_SECRET.
"""

import asyncio
import os
from contextlib import suppress
from functools import partial

import uvicorn
from aiosmtpd.smtp import SMTP
from inbox import Inbox
from reports import post_report
from smtp_handler import InboxHandler
from web import create_inbox_app

HOST = "127.0.0.1"


async def run_servers() -> None:
    inbox = Inbox()
    handler = InboxHandler(
        inbox,
        partial(
            post_report,
            api_url=os.environ["PUBLIC_URL"],
            secret=os.environ["DELIVERY_REPORT_SECRET"],
        ),
    )
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True),
        HOST,
        int(os.environ["SMTP_PORT"]),
    )
    config = uvicorn.Config(
        create_inbox_app(inbox), host=HOST, port=int(os.environ["INBOX_PORT"]), log_level="warning"
    )
    try:
        await uvicorn.Server(config).serve()
    finally:
        smtp_server.close()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(run_servers())
