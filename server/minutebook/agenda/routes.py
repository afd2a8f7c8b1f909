from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.agenda import service
from minutebook.agenda.models import AgendaItem
from minutebook.agenda.schemas import AgendaItemsCreateSchema
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.meetings.detail import build_meeting_detail
from minutebook.meetings.permissions import lock_editable_meeting
from minutebook.meetings.schemas import MeetingSchema

blueprint = Blueprint("agenda", __name__, url_prefix=API_PREFIX)


@blueprint.post("/meetings/<uuid:meeting_id>/agenda-items")
@api_operation(body=AgendaItemsCreateSchema, response=MeetingSchema, errors=[403, 404, 409])
def add_agenda_items(meeting_id: UUID, body: JsonObject) -> JsonObject:
    """Append items to the agenda."""
    user = get_current_user()
    meeting = lock_editable_meeting(meeting_id, user)
    service.append_agenda_items(meeting, [AgendaItem(**values) for values in body["items"]])
    return build_meeting_detail(meeting, user)
