"""References from meetings and tasks to projects and departments."""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select

from minutebook.core.database import JsonObject, db
from minutebook.organizations.models import Category, Department, Project

MODELS_BY_FIELD: dict[str, type[Category]] = {"project_id": Project, "department_id": Department}


def resolve_category_ids(values: JsonObject, organization_id: UUID) -> JsonObject:
    """Return values with a deleted or foreign project_id or department_id replaced by None."""
    resolved = dict(values)
    for field_name, model in MODELS_BY_FIELD.items():
        if values.get(field_name):
            resolved[field_name] = db.session.scalar(
                select(model.id)
                .where(model.id == values[field_name], model.organization_id == organization_id)
                .with_for_update(read=True, key_share=True)
            )
    return resolved


def select_category(
    model: type[Category], category_id: SQLColumnExpression[Any]
) -> ScalarSelect[Any]:
    """The category as CategorySchema shows it, or null."""
    category = func.json_build_object("id", model.id, "name", model.name)
    return select(category).where(model.id == category_id).scalar_subquery()
