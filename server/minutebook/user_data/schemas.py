from marshmallow import fields

from minutebook.accounts.schemas import Password
from minutebook.core.schemas import RequestSchema, ResponseSchema
from minutebook.organizations.schemas import MemberSchema


class SuccessionSchema(ResponseSchema):
    """An organization whose only admin is the user."""

    id = fields.UUID()
    name = fields.String(allow_none=True)
    candidates = fields.List(fields.Nested(MemberSchema))


class DeletionPreviewSchema(ResponseSchema):
    meeting_count = fields.Integer()
    # The deleted meetings that a hand-over to another account holder would preserve.
    transferable_meeting_count = fields.Integer()
    task_count = fields.Integer()
    document_count = fields.Integer()
    private_note_count = fields.Integer()
    template_count = fields.Integer()
    kept_meeting_count = fields.Integer()
    # The kept meetings that the user organizes, and whose minutes participants cannot read yet.
    unsent_minutes_count = fields.Integer()
    successions = fields.List(fields.Nested(SuccessionSchema))


class SuccessorSchema(RequestSchema):
    organization_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)


class AccountDeletionSchema(RequestSchema):
    password = Password()
    successors = fields.List(fields.Nested(SuccessorSchema), load_default=list)
