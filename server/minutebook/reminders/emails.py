"""The daily email that lists an owner's due tasks."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert

from minutebook.core.database import db
from minutebook.core.translation import gettext, ngettext, use_language
from minutebook.mail.messages import EmailContent
from minutebook.mail.models import Email, EmailStatus
from minutebook.reminders.models import OverdueReminder
from minutebook.reminders.rules import is_reminder_due
from minutebook.task_emails.cards import TaskCard, list_task_cards
from minutebook.task_emails.rendering import TaskSection, get_creator_email, render_task_email
from minutebook.tasks.models import Task


def render_reminder(email: Email) -> EmailContent | None:
    local_date = date.fromisoformat(email.payload["local_date"])
    cards = list_task_cards(
        Task.organization_id == email.payload["organization_id"],
        Task.owner_email == email.recipient,
        is_reminder_due(local_date),
    )
    # Every task of an undelivered reminder is due a reminder on the next day, which replaces it.
    if not cards or cards[0].today > local_date:
        return None
    overdue_due_dates = {
        str(card.task.id): str(card.task.due_date) for card in cards if card.is_overdue
    }
    email.payload = email.payload | {"overdue_due_dates": overdue_due_dates}
    with use_language(cards[0].task.organization.language):
        heading = ngettext(
            "A task needs your attention", "%(count)d tasks need your attention", len(cards)
        ) % {"count": len(cards)}
        summary = cards[0].task.title if len(cards) == 1 else heading
        subject = gettext("Reminder: %(summary)s") % {"summary": summary}
        sections = [TaskSection(card, time_left=describe_time_left(card)) for card in cards]
        creator_emails = {get_creator_email(card) for card in cards}
        reply_to = creator_emails.pop() if len(creator_emails) == 1 else None
        return render_task_email(email.recipient, subject, heading, sections, reply_to)


def record_overdue_reminders(email: Email) -> None:
    """End the sequence of each overdue task in email, unless it has restarted since rendering."""
    due_dates = email.payload.get("overdue_due_dates")
    if email.status == EmailStatus.SKIPPED or not due_dates:
        return
    keys = [
        (UUID(task_id), date.fromisoformat(due_date)) for task_id, due_date in due_dates.items()
    ]
    task_ids = (
        select(Task.id)
        .where(tuple_(Task.id, Task.due_date).in_(keys), Task.owner_email == email.recipient)
        .with_for_update(read=True)
    )
    statement = insert(OverdueReminder).from_select([OverdueReminder.task_id], task_ids)
    db.session.execute(statement.on_conflict_do_nothing())


def describe_time_left(card: TaskCard) -> str:
    day_count = ((card.task.due_date or card.today) - card.today).days
    if day_count == 0:
        return gettext("Due today")
    if day_count == 1:
        return gettext("Due tomorrow")
    if day_count > 0:
        message = ngettext("Due in %(count)d day", "Due in %(count)d days", day_count)
    else:
        message = ngettext("%(count)d day late", "%(count)d days late", -day_count)
    return message % {"count": abs(day_count)}
