"""Records what a task's owner and creator have to be told, in the transaction of the write."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, insert, select, tuple_, update

from minutebook.accounts.models import User
from minutebook.core.clock import get_current_time
from minutebook.core.database import JsonObject, db
from minutebook.task_emails.models import TaskEvent, TaskEventKind
from minutebook.tasks.models import Comment, Task

CHANGE_KINDS = (TaskEventKind.STATUS, TaskEventKind.DUE_DATE, TaskEventKind.OWNER)

TrackedValues = dict[TaskEventKind, str | None]

# Without render_nulls, rows whose null columns differ would need separate statements.
INSERT_EVENTS = (
    insert(TaskEvent)
    .values(actor_id=select(User.id).filter_by(email=bindparam("account_email")).scalar_subquery())
    .execution_options(render_nulls=True)
)


def get_tracked_values(task: Task) -> TrackedValues:
    values = {kind: getattr(task, kind) for kind in CHANGE_KINDS}
    return {kind: str(value) if value else None for kind, value in values.items()}


def list_task_recipients(task: Task) -> set[str]:
    """Return the addresses that are emailed about task and whose links to it work."""
    return {task.owner_email, task.creator.email} if task.creator else {task.owner_email}


def record_assignment(task: Task, actor_email: str) -> None:
    insert_events([build_event(task, task.owner_email, TaskEventKind.ASSIGNMENT)], actor_email)


def record_changes(previous_values: Mapping[Task, TrackedValues], actor_email: str) -> None:
    """Record how each task in previous_values differs from its value there."""
    delete_former_owner_events(
        [
            task
            for task, values in previous_values.items()
            if task.owner_email != values[TaskEventKind.OWNER]
        ]
    )
    rows = [row for task, values in previous_values.items() for row in list_changes(task, values)]
    insert_events(rows, actor_email)


def list_changes(task: Task, previous_values: TrackedValues) -> list[JsonObject]:
    rows = []
    for kind, new_value in get_tracked_values(task).items():
        if new_value == previous_values[kind]:
            continue
        recipients = list_task_recipients(task)
        if kind == TaskEventKind.OWNER:
            rows.append(build_event(task, task.owner_email, TaskEventKind.ASSIGNMENT))
            recipients.remove(task.owner_email)
        values = {"previous_value": previous_values[kind], "new_value": new_value}
        rows += [build_event(task, recipient, kind) | values for recipient in recipients]
    return rows


def record_comment(task: Task, comment: Comment, actor_email: str) -> None:
    rows = [
        build_event(task, recipient, TaskEventKind.COMMENT) | {"comment_id": comment.id}
        for recipient in list_task_recipients(task)
    ]
    insert_events(rows, actor_email)


def mark_tasks_delivered(task_ids: Collection[UUID], recipient: str) -> None:
    """Cancel the assignment emails of tasks that another email has delivered to recipient.

    The changes made since an assignment go with it, because that email showed their result.
    """
    is_delivered = TaskEvent.task_id.in_(task_ids) & (TaskEvent.recipient == recipient)
    mark_assignments_sent(is_delivered)
    db.session.execute(
        delete(TaskEvent).where(
            TaskEvent.task_id.in_(select_assigned_task_ids(is_delivered)),
            TaskEvent.recipient == recipient,
            TaskEvent.kind != TaskEventKind.COMMENT,
        )
    )


def mark_assignments_sent(is_sent: ColumnElement[bool]) -> None:
    """Record the time on the tasks whose assignment event meets is_sent.

    A task that is being edited is skipped and may get one more reminder. Waiting for its lock
    could deadlock, which would repeat the email that SMTP has just accepted.
    """
    unlocked_ids = (
        select(Task.id)
        .where(Task.id.in_(select_assigned_task_ids(is_sent)))
        .with_for_update(key_share=True, skip_locked=True)
        .correlate(None)
    )
    statement = update(Task).where(Task.id.in_(unlocked_ids))
    db.session.execute(statement.values(assignment_sent_at=get_current_time()))


def select_assigned_task_ids(condition: ColumnElement[bool]) -> Select[UUID]:
    is_assignment = TaskEvent.kind == TaskEventKind.ASSIGNMENT
    return select(TaskEvent.task_id).where(condition, is_assignment).correlate(None)


def delete_former_owner_events(tasks: Collection[Task]) -> None:
    if not tasks:
        return
    recipient_keys = [(task.id, each) for task in tasks for each in list_task_recipients(task)]
    is_former_recipient = tuple_(TaskEvent.task_id, TaskEvent.recipient).not_in(recipient_keys)
    db.session.execute(
        delete(TaskEvent).where(
            TaskEvent.task_id.in_(task.id for task in tasks),
            is_former_recipient | (TaskEvent.kind == TaskEventKind.ASSIGNMENT),
        )
    )


def build_event(task: Task, recipient: str, kind: TaskEventKind) -> JsonObject:
    """Rows that are inserted together need the same keys."""
    defaults = dict.fromkeys(("previous_value", "new_value", "comment_id"))
    return {"task_id": task.id, "recipient": recipient, "kind": kind, **defaults}


def insert_events(rows: Sequence[JsonObject], actor_email: str) -> None:
    """Nobody is told about their own action."""
    actor = {"actor_email": actor_email, "account_email": actor_email}
    if reported_rows := [row | actor for row in rows if row["recipient"] != actor_email]:
        db.session.execute(INSERT_EVENTS, reported_rows)
