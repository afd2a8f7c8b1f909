"""Renders an email's content and assembles the MIME message."""

from dataclasses import dataclass
from email.header import Header
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime
from typing import Any

from email_validator import validate_email
from flask import render_template

from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.mail.mailer import PermanentDeliveryError
from minutebook.mail.models import Email

# Headers stored with set_raw are written unchanged. Refolding would turn a long URL into encoded
# words, and can add or drop spaces in a non-ASCII subject.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit", refold_source="none")
# The email package decodes what follows this in any header value, line breaks included.
ENCODED_WORD_PREFIX = "=?"


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text: str
    html: str
    reply_to: str | None
    unsubscribe_url: str | None = None


def render_email(
    template_name: str,
    subject: str,
    *,
    reply_to: str | None = None,
    unsubscribe_url: str | None = None,
    **context: Any,
) -> EmailContent:
    """Render templates/email/<template_name>.txt and .html. Call it inside use_language."""
    context |= {"subject": subject, "unsubscribe_url": unsubscribe_url}
    return EmailContent(
        subject=" ".join(subject.split()),
        text=render_template(f"email/{template_name}.txt", **context),
        html=render_template(f"email/{template_name}.html", **context),
        reply_to=reply_to,
        unsubscribe_url=unsubscribe_url,
    )


def build_message(email: Email, content: EmailContent) -> EmailMessage:
    if ENCODED_WORD_PREFIX in email.recipient:
        raise PermanentDeliveryError("recipient would be decoded to another address")
    sender = Address("Minutebook", addr_spec=get_settings().mail_from)
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = sender
    message["To"] = encode_address(email.recipient)
    message.set_raw("Subject", encode_subject(content.subject))
    message["Date"] = format_datetime(get_current_time())
    # The id is the same for every attempt, so a mail client can drop a second delivery.
    message["Message-ID"] = f"<{email.id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if content.reply_to and is_portable_address(content.reply_to):
        message["Reply-To"] = encode_address(content.reply_to)
    if content.unsubscribe_url:
        message.set_raw("List-Unsubscribe", f"<{content.unsubscribe_url}>")
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(content.text)
    message.add_alternative(content.html, subtype="html")
    return message


def encode_subject(subject: str) -> str:
    is_plain = subject.isascii() and subject.isprintable() and ENCODED_WORD_PREFIX not in subject
    return Header(subject, "us-ascii" if is_plain else "utf-8", header_name="Subject").encode()


def encode_address(address: str) -> str:
    """Convert an internationalized domain to ASCII, which every SMTP server accepts."""
    if address.isascii():
        return address
    return validate_email(address, check_deliverability=False).ascii_email or address


def is_portable_address(address: str) -> bool:
    return ENCODED_WORD_PREFIX not in address and encode_address(address).isascii()
