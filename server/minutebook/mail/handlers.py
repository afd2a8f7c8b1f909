"""What delivery does for each kind of email."""

from collections.abc import Callable
from dataclasses import dataclass

from minutebook.accounts.emails import render_verification_email
from minutebook.action_links.emails import render_replacement_link
from minutebook.announcements.emails import (
    record_agenda_delivery,
    render_agenda_email,
    render_change_email,
)
from minutebook.hand_over.emails import render_hand_over_email
from minutebook.mail.messages import EmailContent
from minutebook.mail.models import Email, EmailKind
from minutebook.minutes.emails import complete_minutes_email, render_minutes_email
from minutebook.organizations.emails import render_invitation_email
from minutebook.reminders.emails import record_overdue_reminders, render_reminder
from minutebook.task_emails.emails import complete_task_update, render_task_update


@dataclass(frozen=True)
class EmailHandler:
    # Returns None when the email no longer applies. Rows that it adds, such as a token's hash,
    # are committed before SMTP is called.
    render: Callable[[Email], EmailContent | None]
    # Runs in the transaction that records the email as sent, failed or skipped.
    on_completed: Callable[[Email], None] | None = None


HANDLERS: dict[EmailKind, EmailHandler] = {
    EmailKind.VERIFICATION_CODE: EmailHandler(render_verification_email),
    EmailKind.INVITATION: EmailHandler(render_invitation_email),
    EmailKind.AGENDA: EmailHandler(render_agenda_email, record_agenda_delivery),
    EmailKind.MEETING_CHANGE: EmailHandler(render_change_email),
    EmailKind.HAND_OVER: EmailHandler(render_hand_over_email),
    EmailKind.MINUTES: EmailHandler(render_minutes_email, complete_minutes_email),
    EmailKind.TASK_UPDATE: EmailHandler(render_task_update, complete_task_update),
    EmailKind.REMINDER: EmailHandler(render_reminder, record_overdue_reminders),
    EmailKind.REPLACEMENT_LINK: EmailHandler(render_replacement_link),
}
