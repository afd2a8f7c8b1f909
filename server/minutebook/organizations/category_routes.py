from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject, db
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.organizations import categories
from minutebook.organizations.models import Category
from minutebook.organizations.permissions import get_member, lock_admin_membership, lock_membership
from minutebook.organizations.schemas import (
    CategoryCreateSchema,
    CategoryListSchema,
    CategorySchema,
    CategoryUpdateSchema,
    CategoryUsageSchema,
)

blueprint = Blueprint(
    "categories", __name__, url_prefix=f"{API_PREFIX}/organizations/<uuid:organization_id>"
)


@blueprint.get("/categories")
@api_operation(response=CategoryListSchema, errors=[404])
def list_categories(organization_id: UUID) -> JsonObject:
    """List the organization's projects and departments by name."""
    return categories.describe_categories(get_member(organization_id, get_current_user().id))


@blueprint.post("/categories")
@api_operation(body=CategoryCreateSchema, response=CategorySchema, status=201, errors=[404, 409])
def create_category(organization_id: UUID, body: JsonObject) -> Category:
    """Add a project or a department. Names are unique, ignoring case."""
    return categories.create_category(lock_membership(organization_id, get_current_user()), **body)


@blueprint.patch("/categories/<uuid:category_id>")
@api_operation(body=CategoryUpdateSchema, errors=[403, 404, 409])
def rename_category(organization_id: UUID, category_id: UUID, body: JsonObject) -> None:
    """Rename a project or a department."""
    admin = lock_admin_membership(organization_id, get_current_user())
    categories.rename_category(categories.get_category(admin, category_id), body["name"])


@blueprint.get("/categories/<uuid:category_id>/usage")
@api_operation(response=CategoryUsageSchema, errors=[403, 404])
def get_category_usage(organization_id: UUID, category_id: UUID) -> JsonObject:
    """Count the meetings and tasks that use a project or a department."""
    admin = lock_admin_membership(organization_id, get_current_user())
    return categories.count_usage(categories.get_category(admin, category_id))


@blueprint.delete("/categories/<uuid:category_id>")
@api_operation(errors=[403, 404])
def delete_category(organization_id: UUID, category_id: UUID) -> None:
    """Delete a project or a department. The meetings and tasks that use it are kept."""
    admin = lock_admin_membership(organization_id, get_current_user())
    db.session.delete(categories.get_category(admin, category_id))
