"""The one template of the assignment, update, reminder and replacement link emails."""

from collections.abc import Sequence
from dataclasses import dataclass

from minutebook.action_links.tokens import create_task_link
from minutebook.mail.messages import EmailContent, render_email
from minutebook.task_emails.cards import TaskCard


@dataclass(frozen=True)
class ActivityLine:
    summary: str
    quotation: str | None = None


@dataclass(frozen=True)
class TaskSection:
    card: TaskCard
    # Replaces the line that says whose task it is.
    overline: str | None = None
    activity: Sequence[ActivityLine] = ()
    time_left: str | None = None


def render_task_email(
    recipient: str,
    subject: str,
    heading: str,
    sections: Sequence[TaskSection],
    reply_to: str | None,
) -> EmailContent:
    """Render sections, which belong to one organization. Call it inside use_language."""
    links = {
        section.card.task.id: create_task_link(section.card.task, recipient) for section in sections
    }
    first_task = sections[0].card.task
    return render_email(
        "tasks",
        subject,
        reply_to=reply_to,
        unsubscribe_url=f"{links[first_task.id]}/emails",
        recipient=recipient,
        organization_name=first_task.organization.name,
        title=heading,
        sections=sections,
        links=links,
    )


def get_creator_email(card: TaskCard) -> str | None:
    return card.task.creator.email if card.task.creator else None
