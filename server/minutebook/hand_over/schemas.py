from marshmallow import fields

from minutebook.core.schemas import RequestSchema


class HandOverSchema(RequestSchema):
    participant_id = fields.UUID(required=True)
