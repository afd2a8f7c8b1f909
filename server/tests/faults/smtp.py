"""Adds TLS, and control over single deliveries, to the SMTP server of the other tests."""

import ssl
import subprocess
from email import message_from_bytes, policy

from tests.faults.processes import HOST
from tests.support.smtp_server import SmtpHandler, SmtpServer

SMTP_PASSWORD = "smtp-password"


def create_certificate(directory, name):
    """Write a self-signed certificate for HOST. Return its path and a server context with it."""
    certificate_path, key_path = directory / f"{name}.crt", directory / f"{name}.key"
    command = [
        *("openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "1"),
        *("-subj", f"/CN={name}", "-addext", f"subjectAltName=IP:{HOST}"),
        *("-keyout", key_path, "-out", certificate_path),
    ]
    subprocess.run(command, check=True, capture_output=True)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return certificate_path, context


class TlsHandler(SmtpHandler):
    def send_reply(self, command):
        if command == "CONNECT" and self.server.scheme == "smtps":
            self.start_tls()
        # The test can change the replies as soon as it sees the command.
        super().send_reply(command)
        self.server.commands.append((command, isinstance(self.request, ssl.SSLSocket)))
        if command == "STAR":
            self.start_tls()

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()


class TlsSmtpServer(SmtpServer):
    def __init__(self):
        super().__init__()
        self.RequestHandlerClass = TlsHandler
        self.replies |= {"EHLO": "250-hello\r\n250-STARTTLS\r\n250 AUTH PLAIN", "STAR": "220 ready"}
        self.scheme = "smtp"
        self.tls_context = None
        # Pairs of a command's first four letters and whether it arrived encrypted.
        self.commands = []

    def get_url(self):
        return f"{self.scheme}://user:{SMTP_PASSWORD}@{HOST}:{self.server_address[1]}"

    def has_received(self, command):
        return any(name == command for name, _ in self.commands)

    def list_messages(self):
        return [message_from_bytes(each, policy=policy.default) for each in self.messages]

    def list_recipients(self):
        return sorted(message["To"] for message in self.list_messages())
