from marshmallow import fields

from minutebook.core.fields import Instant
from minutebook.core.schemas import PersonSchema, ResponseSchema


class DocumentSchema(ResponseSchema):
    id = fields.UUID()
    file_name = fields.String()
    size_bytes = fields.Integer()
    mime = fields.String()
    uploader = fields.Nested(PersonSchema, allow_none=True)
    created_at = Instant()
    can_delete = fields.Boolean()
