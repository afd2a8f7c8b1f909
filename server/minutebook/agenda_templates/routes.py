from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.agenda_templates import service
from minutebook.agenda_templates.schemas import TemplateInputSchema, TemplateListSchema
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation

blueprint = Blueprint("agenda_templates", __name__, url_prefix=API_PREFIX)


@blueprint.get("/templates")
@api_operation(response=TemplateListSchema)
def list_templates() -> JsonObject:
    """List the user's templates, newest first."""
    return {"items": service.list_templates(get_current_user())}


@blueprint.put("/templates/<uuid:template_id>")
@api_operation(body=TemplateInputSchema, response=TemplateListSchema, errors=[404, 409])
def save_template(template_id: UUID, body: JsonObject) -> JsonObject:
    """Create or replace a template, and list the user's templates."""
    user = get_current_user()
    service.save_template(template_id, user, body)
    return {"items": service.list_templates(user)}


@blueprint.delete("/templates/<uuid:template_id>")
@api_operation(response=TemplateListSchema, errors=[404])
def delete_template(template_id: UUID) -> JsonObject:
    """Delete a template, and list the remaining ones."""
    user = get_current_user()
    service.delete_template(template_id, user)
    return {"items": service.list_templates(user)}
