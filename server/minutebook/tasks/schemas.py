from enum import StrEnum

from marshmallow import fields

from minutebook.accounts.schemas import MAX_REMIND_DAYS_BEFORE
from minutebook.core.fields import (
    BoundedInteger,
    CalendarDate,
    Choice,
    EmailAddress,
    Instant,
    Text,
)
from minutebook.core.schemas import (
    PageQuerySchema,
    PageSchema,
    PersonSchema,
    RequestSchema,
    ResponseSchema,
    TimestampedWriteSchema,
)
from minutebook.core.translation import Language
from minutebook.notes.models import MAX_NOTE_LENGTH
from minutebook.organizations.schemas import CategorySchema
from minutebook.tasks.models import MAX_COMMENT_LENGTH, MAX_TITLE_LENGTH, CommentChannel, TaskStatus


class TaskStatusFilter(StrEnum):
    """A status, or ACTIVE for both open and in progress."""

    ACTIVE = "active"
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    CANCELLED = "cancelled"


class TaskMeetingSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    can_open = fields.Boolean()


class TaskSchema(ResponseSchema):
    id = fields.UUID()
    organization_id = fields.UUID()
    title = fields.String()
    description = fields.String(allow_none=True)
    owner = fields.Nested(PersonSchema)
    creator = fields.Nested(PersonSchema, allow_none=True)
    due_date = CalendarDate(allow_none=True)
    status = Choice(TaskStatus)
    reminders_enabled = fields.Boolean()
    remind_days_before = fields.Integer()
    project = fields.Nested(CategorySchema, allow_none=True)
    department = fields.Nested(CategorySchema, allow_none=True)
    meeting = fields.Nested(TaskMeetingSchema, allow_none=True)
    note_id = fields.UUID(allow_none=True)
    is_standalone = fields.Boolean()
    comment_count = fields.Integer()
    created_at = Instant()
    updated_at = Instant()
    can_edit = fields.Boolean()
    can_delete = fields.Boolean()


class CommentSchema(ResponseSchema):
    id = fields.UUID()
    author = fields.Nested(PersonSchema, allow_none=True)
    body = fields.String()
    via = Choice(CommentChannel)
    created_at = Instant()


class TaskDetailSchema(TaskSchema):
    comments = fields.List(fields.Nested(CommentSchema))


class TaskCountsSchema(ResponseSchema):
    """Counts under the person, project and department filters, whatever the status filter."""

    active = fields.Integer()
    overdue = fields.Integer()
    in_progress = fields.Integer()
    done = fields.Integer()
    cancelled = fields.Integer()


class TaskPageSchema(PageSchema):
    items = fields.List(fields.Nested(TaskSchema))
    counts = fields.Nested(TaskCountsSchema)


class TaskFilterSchema(RequestSchema):
    owner_email = EmailAddress()
    project_id = fields.UUID()
    department_id = fields.UUID()
    status = Choice(TaskStatusFilter)
    overdue = fields.Boolean(load_default=False)
    # The device's date, against which a task is overdue.
    today = CalendarDate(required=True)


class TaskListQuerySchema(TaskFilterSchema, PageQuerySchema):
    pass


class TaskExportQuerySchema(TaskFilterSchema):
    # The app's language, which is a setting of the device.
    language = Choice(Language, load_default=Language.ENGLISH)


class TaskFilterOptionsSchema(ResponseSchema):
    owners = fields.List(fields.Nested(PersonSchema))
    projects = fields.List(fields.Nested(CategorySchema))
    departments = fields.List(fields.Nested(CategorySchema))


class TaskUpdateSchema(TimestampedWriteSchema):
    title = Text(MAX_TITLE_LENGTH)
    description = Text(MAX_NOTE_LENGTH, is_multiline=True, allow_none=True)
    owner_email = EmailAddress()
    due_date = CalendarDate(allow_none=True)
    status = Choice(TaskStatus)
    reminders_enabled = fields.Boolean()
    remind_days_before = BoundedInteger(0, MAX_REMIND_DAYS_BEFORE)
    project_id = fields.UUID(allow_none=True)
    department_id = fields.UUID(allow_none=True)


class TaskCreateSchema(TaskUpdateSchema):
    title = Text(MAX_TITLE_LENGTH, required=True)
    # Named by the client, since the user may switch organization while the write is queued.
    organization_id = fields.UUID(required=True)


class CommentCreateSchema(TimestampedWriteSchema):
    body = Text(MAX_COMMENT_LENGTH, is_multiline=True, required=True)
