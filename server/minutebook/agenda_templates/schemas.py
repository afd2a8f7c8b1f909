from marshmallow import fields, validate

from minutebook.agenda.models import MAX_AGENDA_ITEMS
from minutebook.agenda.schemas import MAX_ITEM_MINUTES, MAX_ITEM_TITLE_LENGTH
from minutebook.core.fields import BoundedInteger, Text
from minutebook.core.schemas import RequestSchema, ResponseSchema

MAX_TEMPLATE_NAME_LENGTH = 120


class TemplateItemSchema(RequestSchema):
    title = Text(MAX_ITEM_TITLE_LENGTH, required=True)
    minutes = BoundedInteger(0, MAX_ITEM_MINUTES, required=True)


class TemplateSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    items = fields.List(fields.Nested(TemplateItemSchema))


class TemplateListSchema(ResponseSchema):
    items = fields.List(fields.Nested(TemplateSchema))


class TemplateInputSchema(RequestSchema):
    name = Text(MAX_TEMPLATE_NAME_LENGTH, required=True)
    items = fields.List(
        fields.Nested(TemplateItemSchema),
        required=True,
        validate=validate.Length(1, MAX_AGENDA_ITEMS),
    )
