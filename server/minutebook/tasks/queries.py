"""Reads that return rows for TaskSchema and CommentSchema."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, RowMapping, Select, func, select, union_all

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_email, select_person_by_user_id
from minutebook.accounts.viewer import VIEWER, Viewer, bind_viewer
from minutebook.agenda.models import CarriedTask
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import MEETING_ID, select_visible_meeting_ids
from minutebook.organizations.category_references import select_category
from minutebook.organizations.models import Department, Project
from minutebook.tasks.models import Comment, Task
from minutebook.tasks.permissions import (
    IS_VISIBLE_TASK,
    can_delete_task,
    can_edit_task,
)

TASK_ROWS = select(
    Task.id,
    Task.organization_id,
    Task.title,
    Task.description,
    Task.due_date,
    Task.status,
    Task.reminders_enabled,
    Task.remind_days_before,
    Task.note_id,
    Task.is_standalone,
    Task.created_at,
    Task.updated_at,
    select_person_by_email(Task.owner_email, Task.meeting_id, Task.organization_id).label("owner"),
    select_person_by_user_id(Task.creator_id, Task.meeting_id).label("creator"),
    select_category(Project, Task.project_id).label("project"),
    select_category(Department, Task.department_id).label("department"),
    select(func.count()).where(Comment.task_id == Task.id).label("comment_count"),
)

COMMENT_ROWS = (
    select(
        Comment.id,
        Comment.body,
        Comment.via,
        Comment.created_at,
        select_person_by_email(Comment.author_email, Task.meeting_id, Task.organization_id).label(
            "author"
        ),
    )
    .join(Task, Task.id == Comment.task_id)
    .order_by(Comment.created_at, Comment.id)
)


def select_task_rows(user: Viewer) -> Select[*tuple[Any, ...]]:
    """Select every task as user sees it. The caller restricts the rows to visible ones."""
    can_open = select_visible_meeting_ids(user).filter_by(meeting_id=Meeting.id).exists()
    meeting = func.json_build_object("id", Meeting.id, "title", Meeting.title, "can_open", can_open)
    return TASK_ROWS.add_columns(
        select(meeting).where(Meeting.id == Task.meeting_id).label("meeting"),
        can_edit_task(user).label("can_edit"),
        can_delete_task(user).label("can_delete"),
    )


TASK_DETAIL = select_task_rows(VIEWER).where(IS_VISIBLE_TASK)


def get_task_detail(task_id: UUID, user: User) -> JsonObject:
    row = db.session.execute(TASK_DETAIL, bind_viewer(user, task_id=task_id)).mappings().first()
    if row is None:
        raise ApiError(404, "not_found", f"task_id={task_id} was not found")
    return {**row, "comments": list_comments(task_id)}


def list_comments(task_id: UUID) -> Sequence[RowMapping]:
    return db.session.execute(COMMENT_ROWS.where(Comment.task_id == task_id)).mappings().all()


def is_meeting_task(meeting_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """The condition on a task that was raised in the meeting or carried into it."""
    return Task.id.in_(
        union_all(
            select(Task.id).where(Task.meeting_id == meeting_id),
            select(CarriedTask.task_id).where(CarriedTask.meeting_id == meeting_id),
        )
    )


MEETING_TASKS = (
    select_task_rows(VIEWER).where(is_meeting_task(MEETING_ID)).order_by(Task.created_at, Task.id)
)


def list_meeting_tasks(meeting: Meeting, user: User) -> Sequence[RowMapping]:
    parameters = bind_viewer(user, meeting_id=meeting.id)
    return db.session.execute(MEETING_TASKS, parameters).mappings().all()
