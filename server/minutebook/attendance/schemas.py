from marshmallow import fields, validate

from minutebook.accounts.schemas import MAX_NAME_LENGTH
from minutebook.core.fields import Choice, Text
from minutebook.core.schemas import RequestSchema, TimestampedWriteSchema
from minutebook.meetings.models import MAX_PARTICIPANTS, Attendance


class AttendanceEntrySchema(RequestSchema):
    participant_id = fields.UUID(required=True)
    attendance = Choice(Attendance, required=True)


class AttendanceUpdateSchema(TimestampedWriteSchema):
    entries = fields.List(
        fields.Nested(AttendanceEntrySchema),
        required=True,
        validate=validate.Length(1, MAX_PARTICIPANTS),
    )


class GuestCreateSchema(RequestSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
