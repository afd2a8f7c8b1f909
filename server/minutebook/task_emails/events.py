"""Records what a task's owner and creator have to be told, in the transaction of the write."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, insert, select

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.task_emails.models import TaskEvent, TaskEventKind
from minutebook.tasks.models import Comment, Task

CHANGE_KINDS = (TaskEventKind.STATUS, TaskEventKind.DUE_DATE, TaskEventKind.OWNER)

TrackedValues = dict[TaskEventKind, str | None]


def get_tracked_values(task: Task) -> TrackedValues:
    values = {kind: getattr(task, kind) for kind in CHANGE_KINDS}
    return {kind: str(value) if value else None for kind, value in values.items()}


def list_task_recipients(task: Task) -> set[str]:
    """Return the addresses that are emailed about task and whose links to it work."""
    return {task.owner_email, task.creator.email} if task.creator else {task.owner_email}


def record_assignment(task: Task, actor_email: str) -> None:
    insert_events(task, actor_email, {task.owner_email}, kind=TaskEventKind.ASSIGNMENT)


def record_changes(task: Task, previous_values: TrackedValues, actor_email: str) -> None:
    for kind, new_value in get_tracked_values(task).items():
        if new_value == previous_values[kind]:
            continue
        recipients = list_task_recipients(task)
        if kind == TaskEventKind.OWNER:
            delete_former_owner_events(task, recipients)
            record_assignment(task, actor_email)
            recipients.remove(task.owner_email)
        values = {"previous_value": previous_values[kind], "new_value": new_value}
        insert_events(task, actor_email, recipients, kind=kind, **values)


def record_comment(task: Task, comment: Comment, actor_email: str) -> None:
    recipients = list_task_recipients(task)
    insert_events(task, actor_email, recipients, kind=TaskEventKind.COMMENT, comment_id=comment.id)


def mark_tasks_delivered(task_ids: Collection[UUID], recipient: str) -> None:
    """Cancel the assignment emails of tasks that another email has delivered to recipient.

    The changes made since an assignment go with it, because that email showed their result.
    """
    assigned_task_ids = select(TaskEvent.task_id).where(
        TaskEvent.task_id.in_(task_ids),
        TaskEvent.recipient == recipient,
        TaskEvent.kind == TaskEventKind.ASSIGNMENT,
    )
    db.session.execute(
        delete(TaskEvent).where(
            TaskEvent.task_id.in_(assigned_task_ids.correlate(None)),
            TaskEvent.recipient == recipient,
            TaskEvent.kind != TaskEventKind.COMMENT,
        )
    )


def delete_former_owner_events(task: Task, recipients: set[str]) -> None:
    is_obsolete = TaskEvent.recipient.not_in(recipients) | (
        TaskEvent.kind == TaskEventKind.ASSIGNMENT
    )
    db.session.execute(delete(TaskEvent).where(TaskEvent.task_id == task.id, is_obsolete))


def insert_events(task: Task, actor_email: str, recipients: set[str], **values: object) -> None:
    actor_id = select(User.id).where(User.email == actor_email).scalar_subquery()
    rows: list[JsonObject] = [
        {"task_id": task.id, "recipient": recipient, "actor_email": actor_email, **values}
        for recipient in sorted(recipients - {actor_email})
    ]
    if rows:
        db.session.execute(insert(TaskEvent).values([row | {"actor_id": actor_id} for row in rows]))
