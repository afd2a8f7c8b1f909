from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.hand_over import service
from minutebook.hand_over.schemas import HandOverSchema
from minutebook.meetings.detail import build_meeting_detail
from minutebook.meetings.participants import get_participant
from minutebook.meetings.permissions import lock_editable_meeting
from minutebook.meetings.schemas import MeetingSchema

blueprint = Blueprint("hand_over", __name__, url_prefix=API_PREFIX)


@blueprint.post("/meetings/<uuid:meeting_id>/hand-over")
@api_operation(body=HandOverSchema, response=MeetingSchema, errors=[403, 404, 409])
def hand_over_meeting(meeting_id: UUID, body: JsonObject) -> JsonObject:
    """Make a participant with a known account the organizer. The user stays a participant."""
    user = get_current_user()
    meeting = lock_editable_meeting(meeting_id, user)
    service.hand_over_meeting(meeting, get_participant(meeting, body["participant_id"]), user)
    return build_meeting_detail(meeting, user)
