from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.deliveries import recovery
from minutebook.deliveries.schemas import (
    DeliveryListSchema,
    DeliveryQuerySchema,
    DeliveryRetrySchema,
)
from minutebook.deliveries.service import describe_latest_batch
from minutebook.mail.models import EmailKind
from minutebook.meetings.permissions import get_organized_meeting, lock_organized_meeting

blueprint = Blueprint("deliveries", __name__, url_prefix=API_PREFIX)


@blueprint.get("/meetings/<uuid:meeting_id>/deliveries")
@api_operation(query=DeliveryQuerySchema, response=DeliveryListSchema, errors=[403, 404])
def list_deliveries(meeting_id: UUID, query: JsonObject) -> JsonObject:
    """List the result for each recipient of the meeting's latest emails of one kind."""
    meeting = get_organized_meeting(meeting_id, get_current_user())
    return describe_latest_batch(meeting, EmailKind(query["kind"]))


@blueprint.post("/meetings/<uuid:meeting_id>/deliveries/<uuid:delivery_id>/retry")
@api_operation(body=DeliveryRetrySchema, response=DeliveryListSchema, errors=[403, 404, 409, 429])
def retry_delivery(meeting_id: UUID, delivery_id: UUID, body: JsonObject) -> JsonObject:
    """Attempt an undelivered email again, after correcting the participant's address if given."""
    email = recovery.lock_delivery(meeting_id, delivery_id)
    user = get_current_user()
    meeting = lock_organized_meeting(meeting_id, user)
    recovery.retry_delivery(email, meeting, body["email"], user)
    return describe_latest_batch(meeting, email.kind)


@blueprint.post("/meetings/<uuid:meeting_id>/deliveries/<uuid:delivery_id>/skip")
@api_operation(response=DeliveryListSchema, errors=[403, 404])
def skip_delivery(meeting_id: UUID, delivery_id: UUID) -> JsonObject:
    """Stop attempting an undelivered email."""
    email = recovery.lock_delivery(meeting_id, delivery_id)
    meeting = lock_organized_meeting(meeting_id, get_current_user())
    recovery.skip_delivery(email)
    return describe_latest_batch(meeting, email.kind)
