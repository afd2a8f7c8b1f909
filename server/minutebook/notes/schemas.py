from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from minutebook.core.database import JsonObject
from minutebook.core.fields import (
    BoundedInteger,
    CalendarDate,
    Choice,
    EmailAddress,
    Instant,
    Text,
)
from minutebook.core.schemas import (
    PersonSchema,
    RequestSchema,
    ResponseSchema,
    TimestampedWriteSchema,
)
from minutebook.notes.models import MAX_NOTE_LENGTH, MotionOutcome, NoteKind

MAX_VOTES = 100_000


class TaskAction(StrEnum):
    """What happens to a note's task when the note is deleted or changes kind."""

    KEEP = "keep"
    DELETE = "delete"
    CANCEL = "cancel"


class MotionSchema(RequestSchema):
    mover = Text(254, required=True)
    seconder = Text(254, required=True, allow_none=True)
    votes_for = BoundedInteger(0, MAX_VOTES, required=True, allow_none=True)
    votes_against = BoundedInteger(0, MAX_VOTES, required=True, allow_none=True)
    abstentions = BoundedInteger(0, MAX_VOTES, required=True, allow_none=True)
    outcome = Choice(MotionOutcome, required=True)


class NoteSchema(ResponseSchema):
    id = fields.UUID()
    agenda_item_id = fields.UUID(allow_none=True)
    kind = Choice(NoteKind)
    text = fields.String()
    is_private = fields.Boolean()
    author = fields.Nested(PersonSchema, allow_none=True)
    owner = fields.Nested(PersonSchema, allow_none=True)
    due_date = CalendarDate(allow_none=True)
    task_id = fields.UUID(allow_none=True)
    motion = fields.Nested(MotionSchema, allow_none=True)
    created_at = Instant()
    updated_at = Instant()
    can_edit = fields.Boolean()


class NoteWriteSchema(TimestampedWriteSchema):
    agenda_item_id = fields.UUID(allow_none=True)
    owner_email = EmailAddress(allow_none=True)
    due_date = CalendarDate(allow_none=True)
    motion = fields.Nested(MotionSchema, allow_none=True)
    task_id = fields.UUID()

    @validates_schema
    def validate_task_id(self, data: JsonObject, **kwargs: Any) -> None:
        if data.get("kind") == NoteKind.TASK and "task_id" not in data:
            raise ValidationError("Required when kind is task.", "taskId")


class NoteCreateSchema(NoteWriteSchema):
    kind = Choice(NoteKind, required=True)
    text = Text(MAX_NOTE_LENGTH, is_multiline=True, required=True)
    is_private = fields.Boolean(load_default=False)


class NoteUpdateSchema(NoteWriteSchema):
    kind = Choice(NoteKind)
    text = Text(MAX_NOTE_LENGTH, is_multiline=True)
    task_action = Choice(TaskAction, load_default=TaskAction.KEEP)


class NoteDeleteQuerySchema(RequestSchema):
    task_action = Choice(TaskAction, load_default=TaskAction.KEEP)
