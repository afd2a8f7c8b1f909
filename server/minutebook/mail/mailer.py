"""The boundary to SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

from flask import current_app

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class PermanentDeliveryError(Exception):
    """The server refused this recipient or message; another attempt would fail too."""


class TemporaryDeliveryError(Exception):
    """The server is unreachable, misconfigured or busy."""


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, smtp_url: str, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self.url = urlsplit(smtp_url)
        self.timeout_seconds = timeout_seconds

    def send_message(self, message: EmailMessage) -> None:
        try:
            with closing(self.connect()) as connection:
                self.authenticate(connection)
                submit_message(connection, message)
        except OSError as error:  # SMTPException is a subclass.
            raise TemporaryDeliveryError(type(error).__name__) from error

    def connect(self) -> smtplib.SMTP:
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
        connection.send_message(message)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        raise classify_reply(reply_code) from error
    except smtplib.SMTPDataError as error:
        raise classify_reply(error.smtp_code) from error
    except smtplib.SMTPNotSupportedError as error:
        raise PermanentDeliveryError("The address requires SMTPUTF8") from error
    # The message is accepted at this point, so a failed QUIT must not cause a second delivery.
    with suppress(OSError):
        connection.quit()


def classify_reply(reply_code: int) -> Exception:
    error_type = PermanentDeliveryError if reply_code >= 500 else TemporaryDeliveryError
    return error_type(f"reply_code={reply_code}")


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["mailer"]
    return mailer
