from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.agenda_templates.models import MAX_TEMPLATES, Template
from minutebook.core.counting import count_rows
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError


def list_templates(owner: User) -> Sequence[Template]:
    statement = select(Template).where(Template.owner_id == owner.id)
    return db.session.scalars(statement.order_by(Template.created_at.desc(), Template.id)).all()


def get_owned_template(template_id: UUID, owner: User) -> Template:
    template = db.session.get(Template, template_id)
    if template is None or template.owner_id != owner.id:
        raise ApiError(404, "not_found", f"template_id={template_id} was not found")
    return template


def save_template(template_id: UUID, owner: User, values: JsonObject) -> None:
    # The lock serializes the owner's writes, so concurrent requests cannot exceed the limit.
    db.session.refresh(owner, with_for_update={"key_share": True})
    if db.session.get(Template, template_id) is None:
        require_template_capacity(owner)
        db.session.add(Template(id=template_id, owner_id=owner.id, **values))
        return
    template = get_owned_template(template_id, owner)
    template.name = values["name"]
    template.items = values["items"]


def require_template_capacity(owner: User) -> None:
    template_count = count_rows(Template, Template.owner_id == owner.id)
    if template_count >= MAX_TEMPLATES:
        message = f"template_count={template_count} has reached {MAX_TEMPLATES}"
        raise ApiError(409, "template_limit", message)


def delete_template(template_id: UUID, owner: User) -> None:
    db.session.delete(get_owned_template(template_id, owner))
