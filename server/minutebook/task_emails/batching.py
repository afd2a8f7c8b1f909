"""Turns the recorded task events into one email per recipient and organization."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, func, select, update

from minutebook.accounts.models import User
from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.core.database import db
from minutebook.mail.models import EmailKind
from minutebook.mail.outbox import count_remaining_recipients, queue_email
from minutebook.task_emails.models import TaskEvent, TaskEventKind
from minutebook.tasks.models import Task

# A discussion that never pauses is emailed after this many times TASK_EMAIL_DELAY_SECONDS.
MAX_DELAY_FACTOR = 4


def queue_task_emails() -> None:
    """Queue each batch that is due, unless the recipient limit defers it."""
    # The lock lasts until the commit. A worker that does not get it leaves the run to the other.
    lock_key = func.hashtextextended("queue_task_emails", 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return
    batches = list_due_batches()
    actor_ids = {actor_id for batch in batches for actor_id in batch.actor_ids}
    actors = {
        user.id: user for user in db.session.scalars(select(User).where(User.id.in_(actor_ids)))
    }
    quotas = {user.id: count_remaining_recipients(user) for user in actors.values()}
    for batch in batches:
        chargeable_ids = [actor_id for actor_id in batch.actor_ids if quotas.get(actor_id)]
        if chargeable_ids:
            quotas[chargeable_ids[0]] -= 1
            queue_batch(batch, actors[chargeable_ids[0]])
        elif None in batch.actor_ids:
            # An email-only owner reaches only the task's creator, and the action page limits them.
            queue_batch(batch, None)


def list_due_batches() -> Sequence[Row[*tuple[Any, ...]]]:
    now = get_current_time()
    delay = get_settings().task_email_delay
    is_recent = TaskEvent.created_at > now - delay
    is_assigning = func.bool_or(is_recent & (TaskEvent.kind == TaskEventKind.ASSIGNMENT))
    is_at_max_delay = func.min(TaskEvent.created_at) <= now - delay * MAX_DELAY_FACTOR
    statement = (
        select(
            TaskEvent.recipient,
            Task.organization_id,
            func.array_agg(TaskEvent.id).label("event_ids"),
            func.array_agg(TaskEvent.actor_id.distinct()).label("actor_ids"),
        )
        .join(Task)
        .group_by(TaskEvent.recipient, Task.organization_id)
        # A batch waits for the previous email, so that no comment precedes its assignment.
        .having(func.count(TaskEvent.email_id) == 0)
        .having(~func.bool_or(is_recent) | (is_at_max_delay & ~is_assigning))
        .order_by(func.min(TaskEvent.created_at))
    )
    return db.session.execute(statement).all()


def queue_batch(batch: Row[*tuple[Any, ...]], caused_by: User | None) -> None:
    payload = {"organization_id": str(batch.organization_id)}
    email_id = queue_email(EmailKind.TASK_UPDATE, batch.recipient, payload, caused_by=caused_by)
    db.session.execute(
        update(TaskEvent).where(TaskEvent.id.in_(batch.event_ids)).values(email_id=email_id)
    )
