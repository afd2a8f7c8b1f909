from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.meetings import listing, service
from minutebook.meetings.detail import build_meeting_detail
from minutebook.meetings.etag import compute_meeting_etag
from minutebook.meetings.permissions import get_visible_meeting
from minutebook.meetings.schemas import (
    MeetingCreateSchema,
    MeetingListQuerySchema,
    MeetingPageSchema,
    MeetingSchema,
)

blueprint = Blueprint("meetings", __name__, url_prefix=API_PREFIX)


@blueprint.get("/meetings")
@api_operation(query=MeetingListQuerySchema, response=MeetingPageSchema)
def list_meetings(query: JsonObject) -> JsonObject:
    """List the user's upcoming, past or draft meetings."""
    return listing.list_meetings(get_current_user(), query)


@blueprint.post("/meetings")
@api_operation(body=MeetingCreateSchema, response=MeetingSchema, status=201, errors=[403, 409])
def create_meeting(body: JsonObject) -> JsonObject:
    """Create a meeting in the user's current organization."""
    user = get_current_user()
    return build_meeting_detail(service.create_meeting(body, user), user)


def get_meeting_etag(meeting_id: UUID) -> str:
    user = get_current_user()
    return compute_meeting_etag(get_visible_meeting(meeting_id, user), user)


@blueprint.get("/meetings/<uuid:meeting_id>")
@api_operation(response=MeetingSchema, errors=[404], get_etag=get_meeting_etag)
def get_meeting(meeting_id: UUID) -> JsonObject:
    """Return the meeting with its participants, agenda, notes, tasks and documents."""
    user = get_current_user()
    return build_meeting_detail(get_visible_meeting(meeting_id, user), user)
