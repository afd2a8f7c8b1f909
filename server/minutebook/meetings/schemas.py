from enum import StrEnum
from uuid import uuid4

from marshmallow import fields, validate

from minutebook.accounts.schemas import MAX_NAME_LENGTH
from minutebook.agenda.models import MAX_AGENDA_ITEMS
from minutebook.agenda.schemas import (
    AgendaItemCreateSchema,
    AgendaItemSchema,
    AgendaProposalSchema,
)
from minutebook.core.fields import BoundedInteger, Choice, EmailAddress, Instant, Text
from minutebook.core.schemas import (
    PageQuerySchema,
    PageSchema,
    PersonSchema,
    RequestSchema,
    ResponseSchema,
)
from minutebook.documents.schemas import DocumentSchema
from minutebook.meetings.models import MAX_PARTICIPANTS, Attendance, MeetingStatus
from minutebook.notes.schemas import NoteSchema
from minutebook.organizations.schemas import CategorySchema
from minutebook.tasks.schemas import TaskSchema

MAX_TITLE_LENGTH = 120
DURATION_RANGE = (5, 600)
MAX_CALENDAR_REF_LENGTH = 1000


class MeetingScope(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    DRAFTS = "drafts"
    # The meetings that the user can follow up.
    ORGANIZED = "organized"


class ParticipantSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String(allow_none=True)
    name = fields.String(allow_none=True)
    attendance = Choice(Attendance, allow_none=True)
    has_account = fields.Boolean()
    is_guest = fields.Boolean()
    is_organizer = fields.Boolean()
    updated_at = Instant()


class MeetingLinkSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    starts_at = Instant(allow_none=True)


class MeetingHeaderSchema(MeetingLinkSchema):
    duration_min = fields.Integer()
    location = fields.String(allow_none=True)
    video_link = fields.String(allow_none=True)
    status = Choice(MeetingStatus)
    project = fields.Nested(CategorySchema, allow_none=True)
    is_organizer = fields.Boolean()


class MeetingSummarySchema(MeetingHeaderSchema):
    agenda_item_count = fields.Integer()
    open_task_count = fields.Integer()


class MeetingPageSchema(PageSchema):
    items = fields.List(fields.Nested(MeetingSummarySchema))
    draft_count = fields.Integer()
    # Whether any scope has a meeting.
    has_meetings = fields.Boolean()


class ImportedMeetingSchema(MeetingLinkSchema):
    calendar_event_ref = fields.String()
    calendar_series_ref = fields.String(allow_none=True)


class ImportedMeetingListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ImportedMeetingSchema))


class ContactListSchema(ResponseSchema):
    items = fields.List(fields.Nested(PersonSchema))


class MeetingSchema(MeetingHeaderSchema):
    organization_id = fields.UUID()
    description = fields.String(allow_none=True)
    department = fields.Nested(CategorySchema, allow_none=True)
    quorum = fields.Integer(allow_none=True)
    agenda_sent_at = Instant(allow_none=True)
    # For the organizer: the meeting was rescheduled, cancelled or restored since the last email.
    has_unannounced_change = fields.Boolean()
    finished_at = Instant(allow_none=True)
    minutes_sent_at = Instant(allow_none=True)
    # Only those meetings of the chain that the user sees.
    previous_meeting = fields.Nested(MeetingLinkSchema, allow_none=True)
    next_meetings = fields.List(fields.Nested(MeetingLinkSchema))
    # The previous meeting's open tasks that the user can still carry into this one.
    newer_task_count = fields.Integer()
    participants = fields.List(fields.Nested(ParticipantSchema))
    agenda_items = fields.List(fields.Nested(AgendaItemSchema))
    proposals = fields.List(fields.Nested(AgendaProposalSchema))
    notes = fields.List(fields.Nested(NoteSchema))
    # Both the tasks raised in this meeting and those carried into it.
    tasks = fields.List(fields.Nested(TaskSchema))
    documents = fields.List(fields.Nested(DocumentSchema))
    can_edit = fields.Boolean()
    can_delete = fields.Boolean()
    # Whether the user can add notes and documents.
    can_contribute = fields.Boolean()
    can_read_minutes = fields.Boolean()
    has_approved_minutes = fields.Boolean()


class MeetingListQuerySchema(PageQuerySchema):
    scope = Choice(MeetingScope, required=True)
    # The device's last midnight: today's meetings are upcoming all day.
    day_start = Instant(required=True)


class ParticipantUpdateSchema(RequestSchema):
    email = EmailAddress()
    name = Text(MAX_NAME_LENGTH, allow_none=True)


class ParticipantInputSchema(ParticipantUpdateSchema):
    # Identifies an existing participant whose email is being corrected.
    id = fields.UUID(load_default=None)
    email = EmailAddress(required=True)


class MeetingUpdateSchema(RequestSchema):
    title = Text(MAX_TITLE_LENGTH)
    description = Text(10_000, is_multiline=True, allow_none=True)
    starts_at = Instant(allow_none=True)
    duration_min = BoundedInteger(*DURATION_RANGE)
    location = Text(200, allow_none=True)
    video_link = Text(
        2000, allow_none=True, validate=validate.URL(schemes={"http", "https"}, require_tld=False)
    )
    quorum = BoundedInteger(1, MAX_PARTICIPANTS, allow_none=True)
    project_id = fields.UUID(allow_none=True)
    department_id = fields.UUID(allow_none=True)
    # Replaces every participant except the organizer and guests.
    participants = fields.List(
        fields.Nested(ParticipantInputSchema), validate=validate.Length(max=MAX_PARTICIPANTS)
    )


class MeetingCreateSchema(MeetingUpdateSchema):
    # A request that repeats an id creates no second meeting.
    id = fields.UUID(load_default=uuid4)
    title = Text(MAX_TITLE_LENGTH, required=True)
    duration_min = BoundedInteger(*DURATION_RANGE, required=True)
    calendar_event_ref = Text(MAX_CALENDAR_REF_LENGTH, allow_none=True)
    calendar_series_ref = Text(MAX_CALENDAR_REF_LENGTH, allow_none=True)
    previous_meeting_id = fields.UUID(load_default=None)
    # For a follow-up: copy the whole previous agenda, not only its deferred items.
    repeats_agenda = fields.Boolean(load_default=False)
    # For a follow-up: add the item "Approve the previous minutes".
    approves_minutes = fields.Boolean(load_default=False)
    agenda_items = fields.List(
        fields.Nested(AgendaItemCreateSchema),
        load_default=list,
        validate=validate.Length(max=MAX_AGENDA_ITEMS),
    )
