"""The filtered task list. src/utils/filter-tasks.ts applies the same filters offline."""

from datetime import date

from sqlalchemy import ColumnElement, and_, func, select, true

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.core.pagination import fetch_page
from minutebook.tasks.models import ACTIVE_STATUSES, Task, TaskStatus
from minutebook.tasks.permissions import is_task_visible
from minutebook.tasks.queries import select_task_rows
from minutebook.tasks.schemas import TaskStatusFilter

CLOSED_STATUS_FILTERS = (TaskStatusFilter.DONE, TaskStatusFilter.CANCELLED)


def list_tasks(user: User, query: JsonObject) -> JsonObject:
    """Return a page by due date, undated last. Closed tasks come most recently changed first."""
    scope = match_scope_filters(user, query)
    statement = select_task_rows(user).where(scope, match_status_filters(query))
    if query.get("status") in CLOSED_STATUS_FILTERS:
        page = fetch_page(
            statement, [Task.updated_at, Task.id], query, list_name="closed", is_descending=True
        )
    else:
        due_date = func.coalesce(Task.due_date, date.max)
        page = fetch_page(statement, [due_date, Task.created_at, Task.id], query, list_name="tasks")
    return page | {"counts": count_tasks(scope, query["today"])}


def match_scope_filters(user: User, query: JsonObject) -> ColumnElement[bool]:
    columns = (Task.owner_email, Task.project_id, Task.department_id)
    filters = [column == query[column.key] for column in columns if column.key in query]
    return and_(is_task_visible(user), *filters)


def match_status_filters(query: JsonObject) -> ColumnElement[bool]:
    condition = is_overdue(query["today"]) if query["overdue"] else true()
    if "status" not in query:
        return condition
    if query["status"] == TaskStatusFilter.ACTIVE:
        return condition & Task.status.in_(ACTIVE_STATUSES)
    return condition & (Task.status == TaskStatus(query["status"]))


def is_overdue(today: date) -> ColumnElement[bool]:
    return Task.status.in_(ACTIVE_STATUSES) & (Task.due_date < today)


def count_tasks(scope: ColumnElement[bool], today: date) -> JsonObject:
    conditions = {
        "active": Task.status.in_(ACTIVE_STATUSES),
        "overdue": is_overdue(today),
        "in_progress": Task.status == TaskStatus.IN_PROGRESS,
        "done": Task.status == TaskStatus.DONE,
        "cancelled": Task.status == TaskStatus.CANCELLED,
    }
    counts = [func.count().filter(condition).label(name) for name, condition in conditions.items()]
    return dict(db.session.execute(select(*counts).where(scope)).mappings().one())
