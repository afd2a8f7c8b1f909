from uuid import UUID

from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.meetings.permissions import get_uncancelled_meeting
from minutebook.notes import service
from minutebook.notes.schemas import NoteCreateSchema, NoteDeleteQuerySchema, NoteUpdateSchema

blueprint = Blueprint("notes", __name__, url_prefix=API_PREFIX)


@blueprint.put("/meetings/<uuid:meeting_id>/notes/<uuid:note_id>")
@api_operation(body=NoteCreateSchema, errors=[404, 409], is_queued=True)
def create_note(meeting_id: UUID, note_id: UUID, body: JsonObject) -> None:
    """Create a note, and for a task note its task."""
    user = get_current_user()
    meeting = get_uncancelled_meeting(meeting_id, user)
    service.create_note(meeting, note_id, body, user)


@blueprint.patch("/meetings/<uuid:meeting_id>/notes/<uuid:note_id>")
@api_operation(body=NoteUpdateSchema, errors=[403, 404, 409], is_queued=True)
def update_note(meeting_id: UUID, note_id: UUID, body: JsonObject) -> None:
    """Change the given fields of a note, each unless it has a later edit."""
    user = get_current_user()
    meeting = get_uncancelled_meeting(meeting_id, user)
    note = service.lock_editable_note(meeting, note_id, user)
    service.update_note(meeting, note, body, user)


@blueprint.delete("/meetings/<uuid:meeting_id>/notes/<uuid:note_id>")
@api_operation(query=NoteDeleteQuerySchema, errors=[403, 404, 409], is_queued=True)
def delete_note(meeting_id: UUID, note_id: UUID, query: JsonObject) -> None:
    """Delete a note, and keep, delete or cancel its task."""
    user = get_current_user()
    meeting = get_uncancelled_meeting(meeting_id, user)
    note = service.lock_editable_note(meeting, note_id, user)
    service.delete_note(note, query["task_action"], user)
