"""The filtered task list. src/utils/filter-tasks.ts applies the same filters offline."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import (
    ColumnElement,
    RowMapping,
    Select,
    SQLColumnExpression,
    and_,
    func,
    select,
    true,
)

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.core.pagination import fetch_page
from minutebook.tasks.models import ACTIVE_STATUSES, Task, TaskStatus
from minutebook.tasks.permissions import is_task_visible, restrict_to_visible_tasks
from minutebook.tasks.queries import select_task_rows
from minutebook.tasks.schemas import TaskStatusFilter

CLOSED_STATUS_FILTERS = (TaskStatusFilter.DONE, TaskStatusFilter.CANCELLED)


@dataclass(frozen=True)
class TaskOrder:
    name: str
    sort_keys: Sequence[SQLColumnExpression[Any]]
    is_descending: bool


DUE_DATE_ORDER = TaskOrder(
    "tasks", [func.coalesce(Task.due_date, date.max), Task.created_at, Task.id], is_descending=False
)
LAST_CHANGE_ORDER = TaskOrder("closed", [Task.updated_at, Task.id], is_descending=True)


def list_tasks(user: User, query: JsonObject) -> JsonObject:
    order = get_task_order(query)
    page = fetch_page(
        select_filtered_tasks(user, query),
        order.sort_keys,
        query,
        list_name=order.name,
        is_descending=order.is_descending,
    )
    return page | {"counts": count_tasks(user, query)}


def list_all_tasks(user: User, query: JsonObject) -> Sequence[RowMapping]:
    order = get_task_order(query)
    sort_keys = [key.desc() if order.is_descending else key for key in order.sort_keys]
    statement = select_filtered_tasks(user, query).order_by(*sort_keys)
    return db.session.execute(statement).mappings().all()


def get_task_order(query: JsonObject) -> TaskOrder:
    """Order by due date, undated last. Closed tasks come most recently changed first."""
    return LAST_CHANGE_ORDER if query.get("status") in CLOSED_STATUS_FILTERS else DUE_DATE_ORDER


def select_filtered_tasks(user: User, query: JsonObject) -> Select[*tuple[Any, ...]]:
    filters = (match_scope_filters(query), match_status_filters(query))
    return select_task_rows(user).where(is_task_visible(user, *filters))


def match_scope_filters(query: JsonObject) -> ColumnElement[bool]:
    columns = (Task.owner_email, Task.project_id, Task.department_id)
    filters = [column == query[column.key] for column in columns if column.key in query]
    return and_(true(), *filters)


def match_status_filters(query: JsonObject) -> ColumnElement[bool]:
    condition = is_overdue(query["today"]) if query["overdue"] else true()
    if "status" not in query:
        return condition
    if query["status"] == TaskStatusFilter.ACTIVE:
        return condition & Task.status.in_(ACTIVE_STATUSES)
    return condition & (Task.status == TaskStatus(query["status"]))


def is_overdue(today: date) -> ColumnElement[bool]:
    return Task.status.in_(ACTIVE_STATUSES) & (Task.due_date < today)


def count_tasks(user: User, query: JsonObject) -> JsonObject:
    conditions = {
        "active": Task.status.in_(ACTIVE_STATUSES),
        "overdue": is_overdue(query["today"]),
        "in_progress": Task.status == TaskStatus.IN_PROGRESS,
        "done": Task.status == TaskStatus.DONE,
        "cancelled": Task.status == TaskStatus.CANCELLED,
    }
    flags = [condition.label(name) for name, condition in conditions.items()]
    statement = select(Task.id, *flags).where(match_scope_filters(query))
    tasks = select(restrict_to_visible_tasks(statement, user).subquery()).distinct().subquery()
    counts = [func.count().filter(tasks.c[name]).label(name) for name in conditions]
    return dict(db.session.execute(select(*counts)).mappings().one())
