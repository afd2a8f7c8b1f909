"""The changes that the action page makes. Each adds a comment with via = email."""

from datetime import date, timedelta
from uuid import UUID, uuid4, uuid5

from minutebook.core.clock import get_current_time
from minutebook.core.counting import count_rows
from minutebook.core.database import db
from minutebook.core.date_formats import format_long_date
from minutebook.core.translation import gettext
from minutebook.task_emails.events import record_comment
from minutebook.tasks.models import Comment, CommentChannel, Task, TaskStatus
from minutebook.tasks.service import update_task

MAX_DAILY_ACTIONS = 50


def change_status(task: Task, status: TaskStatus, email: str) -> None:
    body = {
        TaskStatus.OPEN: gettext("Reopened the task."),
        TaskStatus.IN_PROGRESS: gettext("Marked as in progress."),
        TaskStatus.DONE: gettext("Marked as done."),
    }[status]
    change_field(task, "status", status, email, body)


def change_due_date(task: Task, due_date: date, email: str) -> None:
    body = gettext("Changed the due date to %(date)s.") % {"date": format_long_date(due_date)}
    change_field(task, "due_date", due_date, email, body)


def change_field(task: Task, name: str, value: object, email: str, comment_body: str) -> None:
    """Do nothing if the field already has value, so that a double submit adds one comment."""
    if getattr(task, name) == value:
        return
    # This server's clock can be behind the one that stamped the previous edit.
    update_task(task, {name: value}, email, max(get_current_time(), task.updated_at))
    db.session.add(build_comment(task, uuid4(), email, comment_body))


def add_comment(task: Task, form_id: UUID, body: str, email: str) -> None:
    """Add body once per form_id. Other text from the same form, after Back, is a new comment."""
    comment_id = uuid5(form_id, f"{task.id}:{email}:{body}")
    if db.session.get(Comment, comment_id) is None:
        comment = build_comment(task, comment_id, email, body)
        db.session.add(comment)
        record_comment(task, comment, email)


def has_reached_daily_limit(task: Task, email: str) -> bool:
    action_count = count_rows(
        Comment,
        Comment.task_id == task.id,
        Comment.created_at > get_current_time() - timedelta(days=1),
        Comment.author_email == email,
        Comment.via == CommentChannel.EMAIL,
    )
    return action_count >= MAX_DAILY_ACTIONS


def build_comment(task: Task, comment_id: UUID, email: str, body: str) -> Comment:
    return Comment(
        id=comment_id, task_id=task.id, author_email=email, body=body, via=CommentChannel.EMAIL
    )
