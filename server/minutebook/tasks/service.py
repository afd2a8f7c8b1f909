"""Task writes. Every change, from the app, a note or an email link, passes through here."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.merge import clamp_to_database_time, merge_fields
from minutebook.organizations.category_references import resolve_category_ids
from minutebook.organizations.known_accounts import record_known_account
from minutebook.organizations.models import Member
from minutebook.reminders.models import OverdueReminder
from minutebook.task_emails import events
from minutebook.tasks.models import Comment, CommentChannel, Task


def create_standalone_task(task_id: UUID, body: JsonObject, user: User) -> None:
    existing_task = db.session.get(Task, task_id)
    if existing_task and existing_task.creator_id == user.id:
        return
    organization_id = body["organization_id"]
    if db.session.get(Member, (organization_id, user.id)) is None:
        raise ApiError(404, "not_found", f"organization_id={organization_id} was not found")

    defaults = {"owner_email": user.email, "remind_days_before": user.default_remind_days_before}
    values: JsonObject = defaults | resolve_category_ids(body, organization_id)
    created_at = clamp_to_database_time(values.pop("updated_at"))
    add_task(Task(id=task_id, is_standalone=True, created_at=created_at, **values), user)


def add_task(task: Task, creator: User) -> None:
    if db.session.get(Task, task.id):
        raise ApiError(409, "conflict", f"task_id={task.id} is in use")
    task.creator_id = creator.id
    task.updated_at = task.created_at
    db.session.add(task)
    events.record_assignment(task, creator.email)


def update_task(task: Task, changes: JsonObject, actor_email: str, edited_at: datetime) -> None:
    """Merge changes into a task whose row the caller has locked."""
    resolved_changes = resolve_category_ids(changes, task.organization_id)
    update_tasks([task], resolved_changes, actor_email, clamp_to_database_time(edited_at))


def update_tasks(
    tasks: Sequence[Task], changes: JsonObject, actor_email: str, edited_at: datetime
) -> None:
    """Like update_task, for changes whose category ids are resolved and a clamped edited_at."""
    previous_values = {task: events.get_tracked_values(task) for task in tasks}
    restarted_ids = []
    for task in tasks:
        if merge_fields(task, changes, edited_at).keys() & {"due_date", "owner_email"}:
            restarted_ids.append(task.id)
    events.record_changes(previous_values, actor_email)
    if restarted_ids:
        db.session.execute(
            delete(OverdueReminder).where(OverdueReminder.task_id.in_(restarted_ids))
        )


def create_comment(task: Task, comment_id: UUID, body: JsonObject, user: User) -> None:
    existing_comment = db.session.get(Comment, comment_id)
    if existing_comment and existing_comment.author_email == user.email:
        return
    if existing_comment:
        raise ApiError(409, "conflict", f"comment_id={comment_id} is in use")
    comment = Comment(
        id=comment_id,
        task_id=task.id,
        author_email=user.email,
        body=body["body"],
        via=CommentChannel.APP,
        created_at=clamp_to_database_time(body["updated_at"]),
    )
    db.session.add(comment)
    record_known_account(user, task.organization_id)
    events.record_comment(task, comment, user.email)
