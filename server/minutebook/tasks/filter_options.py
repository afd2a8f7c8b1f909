"""The values that the person, project and department filters offer."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, any_, func, select

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_email
from minutebook.accounts.viewer import VIEWER, bind_viewer
from minutebook.core.database import JsonObject, db
from minutebook.core.planner import use_index_plans
from minutebook.organizations.models import Category, Department, Project
from minutebook.tasks.models import Task
from minutebook.tasks.scanning import select_all_visible_tasks

# One CTE, so that the three lists share one read of the visible tasks.
tasks = select_all_visible_tasks(
    VIEWER,
    Task.owner_email,
    Task.organization_id,
    Task.meeting_id,
    Task.created_at,
    Task.project_id,
    Task.department_id,
)


def select_owners() -> ScalarSelect[Any]:
    """One person per address, named as on that owner's newest task from a meeting."""
    # An ordered aggregate would sort every task, which takes several times longer.
    has_meeting = tasks.c.meeting_id.is_not(None)
    newest_index = func.array_position(
        func.array_agg(tasks.c.created_at).filter(has_meeting),
        func.max(tasks.c.created_at).filter(has_meeting),
    )
    meeting_id = func.array_agg(tasks.c.meeting_id).filter(has_meeting)[newest_index]
    owners = (
        select(tasks.c.owner_email, meeting_id.label("meeting_id"))
        .add_columns(func.array_agg(tasks.c.organization_id).label("organization_ids"))
        .group_by(tasks.c.owner_email)
        .subquery()
    )
    person = select_person_by_email(
        owners.c.owner_email, owners.c.meeting_id, any_(owners.c.organization_ids)
    )
    return select(person).order_by(owners.c.owner_email).scalar_subquery()


def select_categories(model: type[Category], category_id: ColumnElement[UUID]) -> ScalarSelect[Any]:
    used_ids = select(category_id).distinct().subquery()
    return (
        select(func.json_build_object("id", model.id, "name", model.name))
        .join_from(used_ids, model, model.id == used_ids.c[0])
        .order_by(func.lower(model.name), model.id)
        .scalar_subquery()
    )


FILTER_OPTIONS = select(
    func.array(select_owners()).label("owners"),
    func.array(select_categories(Project, tasks.c.project_id)).label("projects"),
    func.array(select_categories(Department, tasks.c.department_id)).label("departments"),
)


def get_filter_options(user: User) -> JsonObject:
    use_index_plans()
    return dict(db.session.execute(FILTER_OPTIONS, bind_viewer(user)).mappings().one())
