"""The email that reports a batch of assignments, changes and comments."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from minutebook.accounts.anonymous import ANONYMOUS_EMAILS
from minutebook.accounts.people import select_person_name
from minutebook.core.database import db
from minutebook.core.translation import gettext, ngettext, use_language
from minutebook.mail.messages import EmailContent
from minutebook.mail.models import Email, EmailStatus
from minutebook.task_emails.activity import NamedEvent, build_section, find_assignment
from minutebook.task_emails.cards import list_task_cards
from minutebook.task_emails.events import list_task_recipients, mark_assignments_sent
from minutebook.task_emails.models import TaskEvent, TaskEventKind
from minutebook.task_emails.opt_outs import accepts_task_email
from minutebook.task_emails.rendering import TaskSection, render_task_email
from minutebook.tasks.models import Task


def render_task_update(email: Email) -> EmailContent | None:
    events_by_task = load_events(email)
    cards = list_task_cards(Task.id.in_(events_by_task), accepts_task_email(email.recipient))
    if not cards:
        return None
    with use_language(cards[0].task.organization.language):
        sections = [
            section
            for card in cards
            if email.recipient in list_task_recipients(card.task)
            and (section := build_section(card, events_by_task[card.task.id]))
        ]
        if not sections:
            return None
        events = [item for section in sections for item in events_by_task[section.card.task.id]]
        subject, heading = build_titles(sections, events)
        actor_email = (find_assignment(events) or events[-1]).event.actor_email
        reply_to = None if actor_email in ANONYMOUS_EMAILS.values() else actor_email
        return render_task_email(email.recipient, subject, heading, sections, reply_to)


def complete_task_update(email: Email) -> None:
    if email.status == EmailStatus.SENT:
        mark_assignments_sent(TaskEvent.email_id == email.id)
    db.session.execute(delete(TaskEvent).where(TaskEvent.email_id == email.id))


def load_events(email: Email) -> dict[UUID, list[NamedEvent]]:
    rows = db.session.execute(
        select(
            TaskEvent,
            select_person_name(TaskEvent.actor_email, Task.meeting_id, Task.organization_id),
        )
        .join(Task, Task.id == TaskEvent.task_id)
        .where(TaskEvent.email_id == email.id)
        .order_by(TaskEvent.id)
    )
    events_by_task = defaultdict(list)
    for event, actor_name in rows:
        events_by_task[event.task_id].append(NamedEvent(event, actor_name or event.actor_email))
    return events_by_task


def build_titles(sections: Sequence[TaskSection], events: Sequence[NamedEvent]) -> tuple[str, str]:
    """Return the subject and the heading. New tasks take precedence over updates."""
    assigned_ids = {
        item.event.task_id for item in events if item.event.kind == TaskEventKind.ASSIGNMENT
    }
    tasks = [section.card.task for section in sections]
    if assigned_ids:
        tasks = [task for task in tasks if task.id in assigned_ids]
        heading = ngettext("You have a new task", "You have %(count)d new tasks", len(tasks))
        single_subject = gettext("New task: %(title)s")
    else:
        heading = ngettext("A task was updated", "%(count)d tasks were updated", len(tasks))
        single_subject = gettext("Task update: %(title)s")
    heading %= {"count": len(tasks)}
    subject = single_subject % {"title": tasks[0].title} if len(tasks) == 1 else heading
    return subject, heading
