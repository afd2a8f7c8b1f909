from uuid import uuid4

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


class AgendaItemAppendSchema(AgendaItemCreateSchema):
    # A request that repeats an id creates no second item.
    id = fields.UUID(load_default=uuid4)


class AgendaItemsCreateSchema(RequestSchema):
    items = fields.List(
        fields.Nested(AgendaItemAppendSchema),
        required=True,
        validate=validate.Length(1, MAX_AGENDA_ITEMS),
    )


class AgendaItemUpdateSchema(AgendaItemCreateSchema):
    title = Text(MAX_ITEM_TITLE_LENGTH)
    is_deferred = fields.Boolean()


class AgendaItemMoveSchema(RequestSchema):
    # Null moves the item to the start of the agenda.
    after_item_id = fields.UUID(required=True, allow_none=True)


class AgendaProposalCreateSchema(RequestSchema):
    # A request that repeats the id of an unanswered proposal creates no second one.
    id = fields.UUID(load_default=uuid4)
    title = Text(MAX_ITEM_TITLE_LENGTH, required=True)
