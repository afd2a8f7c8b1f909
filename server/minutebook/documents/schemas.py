from marshmallow import ValidationError, fields, validates
from werkzeug.datastructures import FileStorage

from minutebook.core.fields import Instant, Text, UploadedFile
from minutebook.core.schemas import PersonSchema, RequestSchema, ResponseSchema


class DocumentSchema(ResponseSchema):
    id = fields.UUID()
    file_name = fields.String()
    size_bytes = fields.Integer()
    mime = fields.String()
    uploader = fields.Nested(PersonSchema, allow_none=True)
    created_at = Instant()
    can_delete = fields.Boolean()


class DocumentUploadSchema(RequestSchema):
    # React Native percent-encodes the name in the file's own part, so it is a separate field.
    file_name = Text(255, required=True)
    file = UploadedFile(required=True)

    @validates("file")
    def validate_file(self, value: object, data_key: str) -> None:
        if not isinstance(value, FileStorage):
            raise ValidationError(f"The part {data_key} has no filename parameter.")
