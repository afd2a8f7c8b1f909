"""The email that replaces an expired link."""

from uuid import UUID

from minutebook.core.translation import gettext, use_language
from minutebook.mail.messages import EmailContent
from minutebook.mail.models import Email, EmailKind
from minutebook.mail.outbox import queue_email
from minutebook.task_emails.cards import TaskCard, find_task_card
from minutebook.task_emails.events import list_task_recipients
from minutebook.task_emails.rendering import TaskSection, get_creator_email, render_task_email


def queue_replacement_link(card: TaskCard, recipient: str) -> None:
    """Queue at most one email per task, recipient and local date."""
    kind = EmailKind.REPLACEMENT_LINK
    key = f"{kind}:{card.task.id}:{recipient}:{card.today}"
    queue_email(kind, recipient, {"task_id": str(card.task.id)}, deduplication_key=key)


def render_replacement_link(email: Email) -> EmailContent | None:
    card = find_task_card(UUID(email.payload["task_id"]))
    if card is None or email.recipient not in list_task_recipients(card.task):
        return None
    with use_language(card.task.organization.language):
        subject = gettext("Your new link: %(title)s") % {"title": card.task.title}
        heading = gettext("Here is your new link")
        sections = [TaskSection(card)]
        return render_task_email(
            email.recipient, subject, heading, sections, get_creator_email(card)
        )
