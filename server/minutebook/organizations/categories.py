"""Projects and departments. The caller of a write has locked the organization."""

from collections.abc import Sequence
from unicodedata import normalize
from uuid import UUID

from sqlalchemy import func, select

from minutebook.core.counting import count_rows
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.meetings.models import Meeting
from minutebook.organizations.models import MAX_CATEGORIES, Category, Department, Member, Project
from minutebook.organizations.permissions import is_admin
from minutebook.organizations.schemas import CategoryKind
from minutebook.tasks.models import Task

MODELS_BY_KIND: dict[CategoryKind, type[Category]] = {
    CategoryKind.PROJECT: Project,
    CategoryKind.DEPARTMENT: Department,
}


def list_categories(model: type[Category], organization_id: UUID) -> Sequence[Category]:
    statement = select(model).filter_by(organization_id=organization_id)
    return db.session.scalars(statement.order_by(func.fold_text(model.name), model.name)).all()


def describe_categories(member: Member) -> JsonObject:
    return {
        "projects": list_categories(Project, member.organization_id),
        "departments": list_categories(Department, member.organization_id),
        "can_edit": is_admin(member),
    }


def get_category(member: Member, category_id: UUID) -> Category:
    for model in MODELS_BY_KIND.values():
        category = db.session.get(model, category_id)
        if category and category.organization_id == member.organization_id:
            return category
    raise ApiError(404, "not_found", f"category_id={category_id} was not found")


def create_category(member: Member, kind: CategoryKind, name: str) -> Category:
    model = MODELS_BY_KIND[kind]
    if count_rows(model, model.organization_id == member.organization_id) >= MAX_CATEGORIES:
        message = f"organization_id={member.organization_id} has {MAX_CATEGORIES} of kind={kind}"
        raise ApiError(409, "category_limit", message)
    category = model(organization_id=member.organization_id)
    rename_category(category, name)
    db.session.add(category)
    return category


def rename_category(category: Category, name: str) -> None:
    normalized_name = " ".join(normalize("NFC", name).split())
    # PostgreSQL's lower(), which the unique index uses, covers only ASCII in some locales.
    if any(
        each is not category and each.name.lower() == normalized_name.lower()
        for each in list_categories(type(category), category.organization_id)
    ):
        message = f"organization_id={category.organization_id} has a category with that name"
        raise ApiError(409, "duplicate_name", message, {"name": message})
    category.name = normalized_name


def count_usage(category: Category) -> JsonObject:
    """Count every meeting and task that a deletion would change, whoever can see it."""

    def count_records(model: type[Meeting | Task]) -> int:
        column = model.project_id if isinstance(category, Project) else model.department_id
        return count_rows(model, column == category.id)

    return {"meeting_count": count_records(Meeting), "task_count": count_records(Task)}
