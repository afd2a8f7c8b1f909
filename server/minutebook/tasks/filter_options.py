"""The values that the person, project and department filters offer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_name
from minutebook.core.database import JsonObject, db
from minutebook.organizations.models import Category, Department, Project
from minutebook.tasks.models import Task
from minutebook.tasks.permissions import restrict_to_visible_tasks


def get_filter_options(user: User) -> JsonObject:
    return {
        "owners": list_owners(user),
        "projects": list_categories(Project, Task.project_id, user),
        "departments": list_categories(Department, Task.department_id, user),
    }


def list_owners(user: User) -> Sequence[RowMapping]:
    """Return one row per address, named as on that owner's newest task from a meeting."""
    columns = select(Task.owner_email, Task.meeting_id, Task.created_at)
    tasks = restrict_to_visible_tasks(columns, user).subquery()
    meeting_ids = func.array_agg(aggregate_order_by(tasks.c.meeting_id, tasks.c.created_at.desc()))
    newest_meeting_id = meeting_ids.filter(tasks.c.meeting_id.is_not(None))[1]
    owners = (
        select(tasks.c.owner_email.label("email"), newest_meeting_id.label("meeting_id"))
        .group_by(tasks.c.owner_email)
        .subquery()
    )
    name = select_person_name(owners.c.email, owners.c.meeting_id)
    statement = select(owners.c.email, name.label("name")).order_by(owners.c.email)
    return db.session.execute(statement).mappings().all()


def list_categories(
    model: type[Category], category_id: SQLColumnExpression[UUID | None], user: User
) -> Sequence[Category]:
    used_ids = restrict_to_visible_tasks(select(category_id).distinct(), user)
    statement = select(model).where(model.id.in_(used_ids))
    return db.session.scalars(statement.order_by(func.lower(model.name), model.id)).all()
