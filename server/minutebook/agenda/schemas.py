from marshmallow import fields, validate

from minutebook.agenda.models import MAX_AGENDA_ITEMS, AgendaItemKind
from minutebook.core.fields import BoundedInteger, Choice, Text
from minutebook.core.schemas import PersonSchema, RequestSchema, ResponseSchema

MAX_ITEM_TITLE_LENGTH = 200
MAX_PRESENTER_LENGTH = 120
MAX_ITEM_MINUTES = 240


class AgendaItemSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(AgendaItemKind)
    title = fields.String()
    presenter = fields.String(allow_none=True)
    minutes = fields.Integer()
    is_deferred = fields.Boolean()
    carried_task_ids = fields.List(fields.UUID())
    minutes_version_id = fields.UUID(allow_none=True)


class AgendaProposalSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    proposer = fields.Nested(PersonSchema)


class AgendaItemCreateSchema(RequestSchema):
    title = Text(MAX_ITEM_TITLE_LENGTH, required=True)
    presenter = Text(MAX_PRESENTER_LENGTH, allow_none=True)
    minutes = BoundedInteger(0, MAX_ITEM_MINUTES)


class AgendaItemsCreateSchema(RequestSchema):
    items = fields.List(
        fields.Nested(AgendaItemCreateSchema),
        required=True,
        validate=validate.Length(1, MAX_AGENDA_ITEMS),
    )
