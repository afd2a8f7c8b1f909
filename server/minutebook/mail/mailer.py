"""The boundary to SMTP."""

import smtplib
import ssl
from contextlib import suppress
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

from flask import current_app

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}

AUTHENTICATION_REQUIRED_REPLY_CODE = 530
# RFC 3463 codes for a bad sender address and for a policy refusal, such as relaying denied.
SENDER_STATUS_PREFIXES = (b"5.1.7", b"5.1.8", b"5.7.")


class PermanentDeliveryError(Exception):
    """The server refused this recipient or message; another attempt would fail too."""


class TemporaryDeliveryError(Exception):
    """A later attempt can succeed."""


class ServerUnavailableError(TemporaryDeliveryError):
    """The server is unreachable or rejects the login or sender, so no message can be sent."""


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...

    def close(self) -> None: ...


class SmtpMailer:
    """Sends every message over one connection until close is called. Not thread-safe."""

    def __init__(self, smtp_url: str, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self.url = urlsplit(smtp_url)
        self.timeout_seconds = timeout_seconds
        self.connection: smtplib.SMTP | None = None

    def send_message(self, message: EmailMessage) -> None:
        try:
            if self.connection is None:
                self.connection = self.open_connection()
                self.authenticate(self.connection)
            submit_message(self.connection, message)
        except OSError as error:  # SMTPException is a subclass.
            self.close()
            raise ServerUnavailableError(type(error).__name__) from error

    def close(self) -> None:
        if self.connection:
            with suppress(OSError):
                self.connection.quit()
            self.connection.close()
            self.connection = None

    def open_connection(self) -> smtplib.SMTP:
        host = self.url.hostname or "localhost"
        port = self.url.port or DEFAULT_PORTS[self.url.scheme]
        if self.url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=self.timeout_seconds, context=context)
        return smtplib.SMTP(host, port, timeout=self.timeout_seconds)

    def authenticate(self, connection: smtplib.SMTP) -> None:
        if self.url.scheme == "smtp+starttls":
            connection.starttls(context=ssl.create_default_context())
        if self.url.username:
            connection.login(unquote(self.url.username), unquote(self.url.password or ""))


def submit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        if message["To"].isascii():
            # send_message would rewrite each line that starts with "From " as ">From ".
            connection.sendmail(message["From"], message["To"], message.as_bytes())
        else:
            connection.send_message(message)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, reply_text)] = error.recipients.values()
        raise classify_reply(reply_code, reply_text) from error
    except smtplib.SMTPDataError as error:
        raise classify_reply(error.smtp_code, error.smtp_error) from error
    except smtplib.SMTPNotSupportedError as error:
        raise PermanentDeliveryError("The address requires SMTPUTF8") from error


def classify_reply(reply_code: int, reply_text: bytes | str) -> Exception:
    """Some servers, such as Postfix, report a rejected login or sender only after RCPT."""
    is_sender_refused = reply_code == AUTHENTICATION_REQUIRED_REPLY_CODE or (
        isinstance(reply_text, bytes) and reply_text.startswith(SENDER_STATUS_PREFIXES)
    )
    is_permanent = reply_code >= 500 and not is_sender_refused
    error_type = PermanentDeliveryError if is_permanent else TemporaryDeliveryError
    return error_type(f"reply_code={reply_code}")


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["mailer"]
    return mailer
