import email.policy
from contextlib import contextmanager
from email import message_from_bytes

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class Inbox:
    def __init__(self, port):
        self.port = port
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def start_smtp_server():
    inbox = Inbox(find_free_port())
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port, ready_timeout=30)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
