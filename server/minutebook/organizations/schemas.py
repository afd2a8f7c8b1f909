from enum import StrEnum

from marshmallow import ValidationError, fields

from minutebook.core.fields import Choice, EmailAddress, Text
from minutebook.core.schemas import PersonSchema, RequestSchema, ResponseSchema
from minutebook.core.translation import Language
from minutebook.organizations.models import Role
from minutebook.organizations.time_zones import list_time_zones

MAX_ORGANIZATION_NAME_LENGTH = 120
MAX_CATEGORY_NAME_LENGTH = 60


class CategoryKind(StrEnum):
    PROJECT = "project"
    DEPARTMENT = "department"


def validate_time_zone(name: str) -> None:
    if name not in list_time_zones():
        raise ValidationError("Not an IANA time zone.")


class OrganizationSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(allow_none=True)
    time_zone = fields.String()
    language = Choice(Language)


class MemberSchema(PersonSchema):
    id = fields.UUID()
    role = Choice(Role)


class SentInvitationSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()


class OrganizationSchema(OrganizationSummarySchema):
    members = fields.List(fields.Nested(MemberSchema))
    # Empty unless the user is an admin.
    invitations = fields.List(fields.Nested(SentInvitationSchema))
    can_edit = fields.Boolean()
    can_leave = fields.Boolean()
    # Whether the user is the only admin of an organization with other members.
    needs_successor = fields.Boolean()


class OrganizationUpdateSchema(RequestSchema):
    name = Text(MAX_ORGANIZATION_NAME_LENGTH, allow_none=True)
    time_zone = fields.String(validate=validate_time_zone)
    language = Choice(Language)


class MembershipSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(allow_none=True)
    role = Choice(Role)
    member_count = fields.Integer()


class MembershipListSchema(ResponseSchema):
    items = fields.List(fields.Nested(MembershipSchema))


class MemberUpdateSchema(RequestSchema):
    role = Choice(Role, required=True)


class DepartureSchema(RequestSchema):
    # The member who becomes an admin. Required when the user is the only one.
    successor_id = fields.UUID(load_default=None)


class InvitationCreateSchema(RequestSchema):
    email = EmailAddress(required=True)


class ReceivedInvitationSchema(ResponseSchema):
    id = fields.UUID()
    organization_name = fields.String(attribute="organization.name", allow_none=True)
    inviter = fields.Nested(PersonSchema)


class ReceivedInvitationListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ReceivedInvitationSchema))


class TimeZoneQuerySchema(RequestSchema):
    language = Choice(Language, load_default=Language.ENGLISH)


class TimeZoneSchema(ResponseSchema):
    id = fields.String()
    city = fields.String()
    country = fields.String(allow_none=True)
    # A search term, such as "Central European Time".
    name = fields.String()
    # The current offset, such as "UTC+05:30".
    offset = fields.String()


class TimeZoneListSchema(ResponseSchema):
    items = fields.List(fields.Nested(TimeZoneSchema))


class CategorySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class CategoryListSchema(ResponseSchema):
    projects = fields.List(fields.Nested(CategorySchema))
    departments = fields.List(fields.Nested(CategorySchema))
    # Whether the user can rename and delete. Every member can add.
    can_edit = fields.Boolean()


class CategoryUpdateSchema(RequestSchema):
    name = Text(MAX_CATEGORY_NAME_LENGTH, required=True)


class CategoryCreateSchema(CategoryUpdateSchema):
    kind = Choice(CategoryKind, required=True)


class CategoryUsageSchema(ResponseSchema):
    meeting_count = fields.Integer()
    task_count = fields.Integer()
