from typing import Any

from marshmallow import ValidationError, fields, validate

from minutebook.accounts.codes import CODE_LENGTH
from minutebook.accounts.models import Plan
from minutebook.core.fields import (
    NUL_OR_SURROGATE,
    BoundedInteger,
    Choice,
    EmailAddress,
    Instant,
    Text,
)
from minutebook.core.schemas import RequestSchema, ResponseSchema
from minutebook.core.translation import Language
from minutebook.organizations.schemas import OrganizationSummarySchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_NAME_LENGTH = 120
MAX_REMIND_DAYS_BEFORE = 30


class Password(fields.String):
    """A required password. It is not trimmed, since spaces are part of it."""

    def __init__(self, min_length: int = 1) -> None:
        super().__init__(required=True, validate=validate.Length(min_length, MAX_PASSWORD_LENGTH))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        password = super()._deserialize(value, *args, **kwargs)
        if NUL_OR_SURROGATE.search(password):
            raise ValidationError("Contains a NUL character or a lone surrogate.")
        return password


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
    password = Password()


class CodeRequestSchema(RequestSchema):
    email = EmailAddress(required=True)
    language = Choice(Language, load_default=Language.ENGLISH)


class PasswordResetSchema(RequestSchema):
    email = EmailAddress(required=True)
    code = Text(CODE_LENGTH, min_length=CODE_LENGTH, required=True)
    password = Password(MIN_PASSWORD_LENGTH)


class SignUpSchema(PasswordResetSchema):
    name = Text(MAX_NAME_LENGTH, load_default=None)
    # Any string is accepted: a name that is not an IANA time zone becomes UTC.
    time_zone = fields.String(load_default="UTC")
    language = Choice(Language, load_default=Language.ENGLISH)


class PasswordChangeSchema(RequestSchema):
    current_password = Password()
    new_password = Password(MIN_PASSWORD_LENGTH)


class UserUpdateSchema(RequestSchema):
    name = Text(MAX_NAME_LENGTH, allow_none=True)
    default_remind_days_before = BoundedInteger(0, MAX_REMIND_DAYS_BEFORE)
