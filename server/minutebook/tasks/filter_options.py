"""The values that the person, project and department filters offer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, SQLColumnExpression, func, select

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_name
from minutebook.core.database import JsonObject, db
from minutebook.organizations.models import Category, Department, Project
from minutebook.tasks.models import Task
from minutebook.tasks.permissions import is_task_visible


def get_filter_options(user: User) -> JsonObject:
    return {
        "owners": list_owners(user),
        "projects": list_categories(Project, Task.project_id, user),
        "departments": list_categories(Department, Task.department_id, user),
    }


def list_owners(user: User) -> Sequence[RowMapping]:
    """Return one row per address, named as on that owner's newest task from a meeting."""
    newest_first = (Task.meeting_id.is_(None), Task.created_at.desc())
    rank = func.row_number().over(partition_by=Task.owner_email, order_by=newest_first)
    tasks = (
        select(Task.owner_email, Task.meeting_id, rank.label("rank"))
        .where(is_task_visible(user))
        .subquery()
    )
    name = select_person_name(tasks.c.owner_email, tasks.c.meeting_id)
    statement = (
        select(tasks.c.owner_email.label("email"), name.label("name"))
        .where(tasks.c.rank == 1)
        .order_by(tasks.c.owner_email)
    )
    return db.session.execute(statement).mappings().all()


def list_categories(
    model: type[Category], category_id: SQLColumnExpression[UUID | None], user: User
) -> Sequence[Category]:
    used_ids = select(category_id).where(is_task_visible(user))
    statement = select(model).where(model.id.in_(used_ids))
    return db.session.scalars(statement.order_by(func.lower(model.name), model.id)).all()
