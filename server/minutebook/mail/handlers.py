"""What delivery does for each kind of email."""

from collections.abc import Callable
from dataclasses import dataclass

from minutebook.accounts.emails import render_verification_email
from minutebook.mail.messages import EmailContent
from minutebook.mail.models import Email, EmailKind


@dataclass(frozen=True)
class EmailHandler:
    # Returns None when the email no longer applies. Rows that it adds, such as a token's hash,
    # are committed before SMTP is called.
    render: Callable[[Email], EmailContent | None]
    # Runs in the transaction that records the email as sent, failed or skipped.
    on_completed: Callable[[Email], None] | None = None


HANDLERS: dict[EmailKind, EmailHandler] = {
    EmailKind.VERIFICATION_CODE: EmailHandler(render_verification_email),
}
