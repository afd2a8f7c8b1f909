from enum import StrEnum

from marshmallow import fields

from minutebook.core.fields import Choice, EmailAddress
from minutebook.core.schemas import RequestSchema, ResponseSchema
from minutebook.mail.models import EmailKind


class DeliveryKind(StrEnum):
    """The kinds of email that an organizer sends to every participant."""

    AGENDA = EmailKind.AGENDA
    MEETING_CHANGE = EmailKind.MEETING_CHANGE
    MINUTES = EmailKind.MINUTES


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    # An attempt failed temporarily, and the worker keeps trying.
    DELAYED = "delayed"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"


class DeliverySchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    name = fields.String(allow_none=True)
    status = Choice(DeliveryStatus)
    can_correct_address = fields.Boolean()


class DeliveryListSchema(ResponseSchema):
    items = fields.List(fields.Nested(DeliverySchema))


class DeliveryQuerySchema(RequestSchema):
    kind = Choice(DeliveryKind, required=True)


class DeliveryRetrySchema(RequestSchema):
    # The participant's corrected address.
    email = EmailAddress(load_default=None)
