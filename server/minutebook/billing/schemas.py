from marshmallow import fields

from minutebook.accounts.models import Plan
from minutebook.core.fields import Choice, Instant, Text
from minutebook.core.schemas import RequestSchema, ResponseSchema

MAX_RECEIPT_LENGTH = 100_000


class SubscriptionSchema(ResponseSchema):
    plan = Choice(Plan)
    trial_ends_at = Instant(allow_none=True)
    is_trial_available = fields.Boolean()
    is_purchase_available = fields.Boolean()
    support_email = fields.String()


class ReceiptSchema(RequestSchema):
    receipt = Text(MAX_RECEIPT_LENGTH, required=True)
