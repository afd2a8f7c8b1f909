"""The filtered task list. src/utils/tasks/filter-tasks.ts applies the same filters offline."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cache
from itertools import chain
from typing import Any

from sqlalchemy import (
    ColumnElement,
    RowMapping,
    Select,
    and_,
    bindparam,
    func,
    or_,
    select,
    true,
)

from minutebook.accounts.models import User
from minutebook.accounts.viewer import VIEWER, bind_viewer
from minutebook.core.database import JsonObject, db
from minutebook.core.pagination import (
    Paging,
    Rows,
    SortKeys,
    fetch_page,
    limit_to_page,
    select_page,
)
from minutebook.core.planner import use_index_plans
from minutebook.tasks.models import ACTIVE_STATUSES, Task, TaskStatus
from minutebook.tasks.permissions import is_task_visible
from minutebook.tasks.queries import select_task_rows
from minutebook.tasks.scanning import select_all_visible_tasks
from minutebook.tasks.schemas import TaskStatusFilter

CLOSED_STATUS_FILTERS = (TaskStatusFilter.DONE, TaskStatusFilter.CANCELLED)
SCOPE_FIELDS = ("owner_email", "project_id", "department_id")

# Task, or the columns of a CTE that selects from it.
TaskColumns = Any


@dataclass(frozen=True)
class TaskFilters:
    """What determines a statement. Today's date and the scope's values are its parameters."""

    scope_fields: tuple[str, ...]
    status: TaskStatusFilter | None
    is_overdue_only: bool

    @property
    def lists_closed_tasks(self) -> bool:
        return self.status in CLOSED_STATUS_FILTERS


def parse_query(user: User, query: JsonObject) -> tuple[TaskFilters, JsonObject]:
    """Return the filters and their parameters."""
    scope = {name: query[name] for name in SCOPE_FIELDS if name in query}
    filters = TaskFilters(tuple(scope), query.get("status"), query["overdue"])
    return filters, bind_viewer(user, today=query["today"], **scope)


def list_tasks(user: User, query: JsonObject) -> JsonObject:
    filters, parameters = parse_query(user, query)
    is_closed = filters.lists_closed_tasks
    paging = Paging(
        "closed" if is_closed else "tasks",
        is_descending=is_closed,
        has_cursor=bool(query["cursor"]),
    )
    use_index_plans()
    page = fetch_page(select_task_page(filters, paging), paging, query, parameters)
    if page["items"]:
        return page | {"counts": page["items"][0]["counts"]}
    counts = db.session.scalar(select_counts(select_tasks_in_scope(filters)), parameters)
    return page | {"counts": counts}


def list_all_tasks(user: User, query: JsonObject) -> Sequence[RowMapping]:
    filters, parameters = parse_query(user, query)
    is_listed = is_task_visible(VIEWER, match_scope(Task, filters), match_status(Task, filters))
    sort_keys = list_sort_keys(Task, filters)
    ordering = (key.desc() if filters.lists_closed_tasks else key for key in sort_keys)
    statement = select_task_rows(VIEWER).where(is_listed).order_by(*ordering)
    return db.session.execute(statement, parameters).mappings().all()


@cache
def select_task_page(filters: TaskFilters, paging: Paging) -> Rows:
    """Each row carries the counts, so that one read of the visible tasks serves both."""
    tasks = select_tasks_in_scope(filters)
    task_ids = select(tasks.id).where(match_status(tasks, filters))
    page_ids = limit_to_page(task_ids, list_sort_keys(tasks, filters), paging)
    rows = select_task_rows(VIEWER).add_columns(select_counts(tasks).label("counts"))
    return select_page(rows.where(Task.id.in_(page_ids)), list_sort_keys(Task, filters), paging)


def select_tasks_in_scope(filters: TaskFilters) -> TaskColumns:
    columns = (Task.id, Task.status, Task.due_date, Task.created_at, Task.updated_at)
    scope_columns = (getattr(Task, name) for name in filters.scope_fields)
    tasks = select_all_visible_tasks(VIEWER, *columns, *scope_columns)
    return select(tasks).where(match_scope(tasks.c, filters)).subquery().c


def list_sort_keys(tasks: TaskColumns, filters: TaskFilters) -> SortKeys:
    """Order by due date, undated last. Closed tasks come most recently changed first."""
    if filters.lists_closed_tasks:
        return [tasks.updated_at, tasks.id]
    return [func.coalesce(tasks.due_date, date.max), tasks.created_at, tasks.id]


def match_scope(tasks: TaskColumns, filters: TaskFilters) -> ColumnElement[bool]:
    return and_(true(), *(getattr(tasks, name) == bindparam(name) for name in filters.scope_fields))


def match_status(tasks: TaskColumns, filters: TaskFilters) -> ColumnElement[bool]:
    condition = is_overdue(tasks) if filters.is_overdue_only else true()
    if filters.status is None:
        return condition
    if filters.status == TaskStatusFilter.ACTIVE:
        return and_(condition, is_active(tasks))
    return and_(condition, tasks.status == TaskStatus(filters.status))


def is_active(tasks: TaskColumns) -> ColumnElement[bool]:
    """With IN, a prepared statement would build an array of the statuses for every row."""
    return or_(*(tasks.status == status for status in ACTIVE_STATUSES))


def is_overdue(tasks: TaskColumns) -> ColumnElement[bool]:
    return and_(is_active(tasks), tasks.due_date < bindparam("today"))


def select_counts(tasks: TaskColumns) -> Select[Any]:
    """Select one JSON object, for TaskCountsSchema."""
    conditions = {
        "active": is_active(tasks),
        "overdue": is_overdue(tasks),
        "in_progress": tasks.status == TaskStatus.IN_PROGRESS,
        "done": tasks.status == TaskStatus.DONE,
        "cancelled": tasks.status == TaskStatus.CANCELLED,
    }
    pairs = ((name, func.count().filter(condition)) for name, condition in conditions.items())
    return select(func.json_build_object(*chain.from_iterable(pairs)))
