from enum import StrEnum

from marshmallow import fields

from minutebook.core.fields import Choice, Instant, Text
from minutebook.core.schemas import RequestSchema, ResponseSchema
from minutebook.minutes.document import ParagraphKind

MAX_SUMMARY_LENGTH = 4000


class ApprovalStatus(StrEnum):
    """The state of the minutes that an agenda item asks to approve."""

    NOT_FINISHED = "notFinished"
    NOT_SENT = "notSent"
    PENDING = "pending"
    APPROVED = "approved"


class MinutesParagraphSchema(ResponseSchema):
    kind = Choice(ParagraphKind)
    label = fields.String(allow_none=True)
    text = fields.String()
    detail = fields.String(allow_none=True)


class MinutesTaskRowSchema(ResponseSchema):
    title = fields.String()
    owner = fields.String()
    due = fields.String()
    status = fields.String(allow_none=True)


class MinutesTaskTableSchema(ResponseSchema):
    header = fields.Nested(MinutesTaskRowSchema)
    rows = fields.List(fields.Nested(MinutesTaskRowSchema))


class MinutesSectionSchema(ResponseSchema):
    heading = fields.String()
    paragraphs = fields.List(fields.Nested(MinutesParagraphSchema))
    table = fields.Nested(MinutesTaskTableSchema, allow_none=True)


class AttendanceLineSchema(ResponseSchema):
    label = fields.String()
    text = fields.String()


class MinutesDocumentSchema(ResponseSchema):
    organization_name = fields.String(allow_none=True)
    title = fields.String()
    details = fields.String()
    attendance = fields.List(fields.Nested(AttendanceLineSchema))
    summary_heading = fields.String()
    summary = fields.String()
    sections = fields.List(fields.Nested(MinutesSectionSchema))
    approval = fields.String(allow_none=True)


class MinutesVersionSummarySchema(ResponseSchema):
    id = fields.UUID()
    sent_at = Instant(allow_none=True)
    approved_at = Instant(allow_none=True)


class MinutesVersionSchema(MinutesVersionSummarySchema):
    document = fields.Nested(MinutesDocumentSchema)


class MinutesSchema(ResponseSchema):
    document = fields.Nested(MinutesDocumentSchema)
    fingerprint = fields.String()
    # The sent and approved versions, newest first.
    versions = fields.List(fields.Nested(MinutesVersionSummarySchema))
    is_summary_edited = fields.Boolean()
    has_changed_since_sent = fields.Boolean()
    # How many emails sending would queue now.
    unsent_recipient_count = fields.Integer()
    can_edit = fields.Boolean()
    can_send = fields.Boolean()


class MinutesUpdateSchema(RequestSchema):
    summary = Text(MAX_SUMMARY_LENGTH, min_length=0, is_multiline=True, required=True)


class MinutesConfirmationSchema(RequestSchema):
    # That of the previewed minutes. The request is refused if they have changed since.
    fingerprint = Text(64, load_default=None)


class ApprovalSchema(ResponseSchema):
    status = Choice(ApprovalStatus)
    # The previous meeting, if the user can share, correct and approve its minutes.
    managed_meeting_id = fields.UUID(allow_none=True)
