"""Renders an email's content and assembles the MIME message."""

from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime
from typing import Any

from flask import render_template

from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.mail.models import Email


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text: str
    html: str
    reply_to: str | None


def render_email(
    template_name: str, subject: str, *, reply_to: str | None = None, **context: Any
) -> EmailContent:
    """Render templates/email/<template_name>.txt and .html. Call it inside use_language."""
    return EmailContent(
        subject=" ".join(subject.split()),
        text=render_template(f"email/{template_name}.txt", subject=subject, **context),
        html=render_template(f"email/{template_name}.html", subject=subject, **context),
        reply_to=reply_to,
    )


def build_message(email: Email, content: EmailContent) -> EmailMessage:
    sender = Address("Minutebook", addr_spec=get_settings().mail_from)
    message = EmailMessage(SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = content.subject
    message["Date"] = format_datetime(get_current_time())
    # The id is the same for every attempt, so a mail client can drop a second delivery.
    message["Message-ID"] = f"<{email.id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if content.reply_to:
        message["Reply-To"] = content.reply_to
    message.set_content(content.text)
    message.add_alternative(content.html, subtype="html")
    return message
