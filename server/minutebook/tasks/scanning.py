"""Reads every task that a user sees, by the access path that is cheaper for that user."""

from typing import Any

from sqlalchemy import CTE, ColumnElement, Select, any_, func, or_, select, union_all

from minutebook.accounts.viewer import Viewer
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.organizations.related import select_related_organization_ids
from minutebook.tasks.models import Task
from minutebook.tasks.permissions import Expression, is_in_subquery, list_visibility_conditions

# With 2,000 meetings, the scan takes half as long as the lookups. With few meetings, the lookups
# are fast, and unlike the scan they do not depend on the size of the user's organizations.
MIN_SCAN_MEETING_COUNT = 400


def select_all_visible_tasks(user: Viewer, *columns: Expression) -> CTE:
    """Select each visible task once. Call use_index_plans before executing.

    columns must be among those of ix_tasks_organization_id_created_at, which the scan reads alone.
    MATERIALIZED keeps the caller's filters from selecting another index.
    """
    meeting_count = select_visible_meeting_ids(user).with_only_columns(func.count())
    has_many_meetings = meeting_count.scalar_subquery() >= MIN_SCAN_MEETING_COUNT
    scanned = select(*columns).where(
        has_many_meetings,
        is_in_array(Task.organization_id, select(select_related_organization_ids(user).subquery())),
        or_(*list_visibility_conditions(user, is_in_subquery)),
    )
    # Each condition needs an index that matches it exactly, or every row searches the arrays.
    looked_up = select(*columns).where(
        ~has_many_meetings, or_(*list_visibility_conditions(user, is_in_array))
    )
    return union_all(scanned, looked_up).cte().prefix_with("MATERIALIZED")


def is_in_array(column: Expression, ids: Select[Any]) -> ColumnElement[bool]:
    """Unlike IN, this can use an index inside OR. Without an index it is a linear search."""
    return column == any_(func.array(ids.scalar_subquery()))
