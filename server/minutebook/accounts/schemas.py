from marshmallow import fields

from minutebook.accounts.models import Plan
from minutebook.core.fields import Choice, EmailAddress, Instant
from minutebook.core.schemas import RequestSchema, ResponseSchema
from minutebook.organizations.schemas import OrganizationSummarySchema


class UserSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    name = fields.String(allow_none=True)
    plan = Choice(Plan)
    trial_ends_at = Instant(allow_none=True)
    default_remind_days_before = fields.Integer()
    organization = fields.Nested(OrganizationSummarySchema)


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)


class SignInSchema(RequestSchema):
    email = EmailAddress(required=True)
    password = fields.String(required=True)
