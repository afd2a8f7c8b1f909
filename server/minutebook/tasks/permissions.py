from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    bindparam,
    exists,
    func,
    or_,
    select,
    union_all,
)

from minutebook.accounts.models import User
from minutebook.accounts.viewer import VIEWER, Viewer, bind_viewer
from minutebook.agenda.models import CarriedTask
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.organizations.models import Member, Role
from minutebook.tasks.models import Task

Expression = SQLColumnExpression[Any]
MembershipTest = Callable[[Expression, Select[Any]], ColumnElement[bool]]


def is_in_subquery(column: Expression, ids: Select[Any]) -> ColumnElement[bool]:
    return column.in_(ids)


def list_visibility_conditions(user: Viewer, is_in: MembershipTest) -> list[ColumnElement[bool]]:
    """The one rule for who sees a task: any one of these conditions is enough.

    A new condition needs its counterpart in select_related_organization_ids.
    """
    in_visible_meeting = is_in(Task.meeting_id, select_visible_meeting_ids(user))
    return [in_visible_meeting, *list_other_visibility_conditions(user, is_in)]


def list_other_visibility_conditions(
    user: Viewer, is_in: MembershipTest = is_in_subquery
) -> list[ColumnElement[bool]]:
    """The ways to see a task without being in the meeting where it was raised."""
    meeting_ids = select_visible_meeting_ids(user)
    organization_ids = select(Member.organization_id).where(Member.user_id == user.id)
    carried_task_ids = select(CarriedTask.task_id).where(CarriedTask.meeting_id.in_(meeting_ids))
    return [
        Task.owner_email == user.email,
        Task.creator_id == user.id,
        Task.is_standalone & is_in(Task.organization_id, organization_ids),
        is_in(Task.id, carried_task_ids),
    ]


def restrict_to_visible_tasks(
    statement: Select[*tuple[Any, ...]], user: Viewer
) -> CompoundSelect[*tuple[Any, ...]]:
    """For a statement with its own filters. A task is returned once per branch that it matches.

    A union lets each branch use its index; OR would not.
    """
    conditions = list_visibility_conditions(user, is_in_subquery)
    return union_all(*(statement.where(condition) for condition in conditions))


def is_task_visible(user: Viewer, *filters: ColumnElement[bool]) -> ColumnElement[bool]:
    """filters are applied inside each branch, so that fewer ids are joined back to their rows."""
    return Task.id.in_(restrict_to_visible_tasks(select(Task.id).where(*filters), user))


def can_edit_task(user: Viewer) -> ColumnElement[bool]:
    organizes_source_meeting = exists().where(
        Meeting.id == Task.meeting_id, Meeting.organizer_id == user.id
    )
    organizes_later_meeting = exists().where(
        CarriedTask.task_id == Task.id,
        CarriedTask.meeting_id == Meeting.id,
        Meeting.organizer_id == user.id,
    )
    is_admin = exists().where(
        Member.organization_id == Task.organization_id,
        Member.user_id == user.id,
        Member.role == Role.ADMIN,
    )
    return or_(
        Task.owner_email == user.email,
        can_delete_task(user),
        organizes_source_meeting,
        organizes_later_meeting,
        Task.is_standalone & is_admin,
    )


def can_delete_task(user: Viewer) -> ColumnElement[bool]:
    return func.coalesce(Task.creator_id == user.id, False)


IS_VISIBLE_TASK = (Task.id == bindparam("task_id")) & is_task_visible(VIEWER)
LOCKED_TASK = select(Task).where(IS_VISIBLE_TASK).with_for_update(key_share=True, of=Task)
CAN_EDIT_TASK = select(can_edit_task(VIEWER)).where(Task.id == bindparam("task_id"))


def lock_visible_task(task_id: UUID, user: User) -> Task:
    task = db.session.scalar(LOCKED_TASK, bind_viewer(user, task_id=task_id))
    if task is None:
        raise ApiError(404, "not_found", f"task_id={task_id} was not found")
    return task


def require_task_editor(task: Task, user: User) -> None:
    if not db.session.scalar(CAN_EDIT_TASK, bind_viewer(user, task_id=task.id)):
        raise ApiError(403, "forbidden", f"user_id={user.id} cannot edit task_id={task.id}")


def require_task_creator(task: Task, user: User) -> None:
    if not db.session.scalar(select(can_delete_task(user)).where(Task.id == task.id)):
        raise ApiError(403, "forbidden", f"Only its creator can delete task_id={task.id}")
