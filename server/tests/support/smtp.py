"""A local SMTP listener that records the messages it receives."""

from contextlib import suppress
from email import message_from_bytes, policy
from email.message import EmailMessage
from socketserver import StreamRequestHandler, ThreadingTCPServer

from tests.support.polling import wait_until


class SmtpHandler(StreamRequestHandler):
    def handle(self) -> None:
        with suppress(ConnectionError):
            self.process_commands()

    def process_commands(self) -> None:
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line.strip().upper()
            if command == b"QUIT":
                self.wfile.write(b"221 Closing\r\n")
                return
            if command == b"DATA":
                self.wfile.write(b"354 Send the message\r\n")
                lines = iter(self.rfile.readline, b".\r\n")
                content = b"".join(line.removeprefix(b".") for line in lines)
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.wfile.write(b"250 OK\r\n")


class SmtpListener(ThreadingTCPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.messages: list[EmailMessage] = []

    def list_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if message["To"] == recipient]

    def wait_for_message(self, recipient: str) -> EmailMessage:
        return wait_until(lambda: self.list_messages(recipient))[-1]
