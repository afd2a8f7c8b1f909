from marshmallow import fields

from minutebook.core.fields import Choice
from minutebook.core.schemas import ResponseSchema
from minutebook.core.translation import Language


class OrganizationSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(allow_none=True)
    time_zone = fields.String()
    language = Choice(Language)


class CategorySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
