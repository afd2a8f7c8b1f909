from marshmallow import fields

from minutebook.core.schemas import RequestSchema, ResponseSchema


class AnnouncementSchema(RequestSchema):
    # Chosen by the app. A repeated request with the same value sends no second email.
    batch_id = fields.UUID(required=True)


class MailDraftSchema(ResponseSchema):
    recipients = fields.List(fields.String())
    subject = fields.String()
    body = fields.String()
