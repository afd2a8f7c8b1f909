from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.attendance import service
from minutebook.attendance.schemas import AttendanceUpdateSchema, GuestCreateSchema
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.meetings.permissions import lock_editable_meeting

blueprint = Blueprint("attendance", __name__, url_prefix=API_PREFIX)


@blueprint.patch("/meetings/<uuid:meeting_id>/attendance")
@api_operation(body=AttendanceUpdateSchema, errors=[403, 404, 409], is_queued=True)
def record_attendance(meeting_id: UUID, body: JsonObject) -> None:
    """Set the attendance of the given participants, each unless it has a later edit."""
    service.record_attendance(lock_editable_meeting(meeting_id, get_current_user()), body)


@blueprint.put("/meetings/<uuid:meeting_id>/guests/<uuid:guest_id>")
@api_operation(body=GuestCreateSchema, errors=[403, 404, 409], is_queued=True)
def add_guest(meeting_id: UUID, guest_id: UUID, body: JsonObject) -> None:
    """Add a participant who is present and has no email address."""
    service.add_guest(lock_editable_meeting(meeting_id, get_current_user()), guest_id, body["name"])


@blueprint.delete("/meetings/<uuid:meeting_id>/guests/<uuid:guest_id>")
@api_operation(errors=[403, 404, 409], is_queued=True)
def remove_guest(meeting_id: UUID, guest_id: UUID) -> None:
    """Remove a guest."""
    service.remove_guest(lock_editable_meeting(meeting_id, get_current_user()), guest_id)
