"""An SMTP server that a test can stop, start again, and make withhold its replies."""

import asyncio
import re

from aiosmtpd.controller import Controller

from tests.delivery.outbox import Outbox, find_free_port
from tests.polling import wait_until


class MailServer(Outbox):
    def __init__(self):
        super().__init__()
        self.port = find_free_port()
        # The numbers of the mails, counted from 1, that are stored but get no reply yet.
        self.withheld_numbers = range(0)
        self._controller = None

    def start(self):
        self._controller = Controller(
            self, "127.0.0.1", self.port, server_hostname="localhost", ready_timeout=60
        )
        self._controller.start()

    def stop(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def withhold_replies(self, *, after_count, count):
        """Answer `after_count` more mails, then withhold the replies to the next `count`."""
        first_number = len(self.mails) + after_count + 1
        self.withheld_numbers = range(first_number, first_number + count)

    def wait_until_withheld(self):
        wait_until(lambda: len(self.mails) >= self.withheld_numbers[-1])

    def release_replies(self):
        self.withheld_numbers = range(0)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        reply = await super().handle_DATA(server, session, envelope)
        number = len(self.mails)
        while number in self.withheld_numbers:  # noqa: ASYNC110 (another thread releases it)
            await asyncio.sleep(0.01)
        return reply

    def find_last_match(self, recipient, pattern):
        """Return the last match of `pattern` in the mail to `recipient`, or None."""
        text = "\n".join(mail.text for mail in self.mails if mail.to == recipient)
        matches = re.findall(pattern, text)
        return matches[-1] if matches else None

    def wait_for_token(self, recipient, link_name):
        pattern = rf"/l/{link_name}#(\S+)"
        wait_until(lambda: self.find_last_match(recipient, pattern))
        return self.find_last_match(recipient, pattern)
