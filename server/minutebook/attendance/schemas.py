from marshmallow import fields, validate

from minutebook.core.fields import Choice, Text
from minutebook.core.schemas import RequestSchema, TimestampedWriteSchema
from minutebook.meetings.models import MAX_PARTICIPANTS, Attendance
from minutebook.meetings.schemas import MAX_NAME_LENGTH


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
