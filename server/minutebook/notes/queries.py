from collections.abc import Sequence

from sqlalchemy import RowMapping, case, select

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_email, select_person_by_user_id
from minutebook.accounts.viewer import VIEWER, bind_viewer
from minutebook.core.database import db
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import MEETING_ID
from minutebook.notes.models import Note, NoteKind
from minutebook.notes.permissions import can_edit_note, is_note_visible
from minutebook.tasks.models import Task

is_task_note = Note.kind == NoteKind.TASK

NOTE_ROWS = (
    select(
        Note.id,
        Note.agenda_item_id,
        Note.kind,
        Note.text,
        Note.is_private,
        Note.created_at,
        Note.updated_at,
        Task.id.label("task_id"),
        select_person_by_user_id(Note.author_id, Note.meeting_id).label("author"),
        case((is_task_note, select_person_by_email(Note.owner_email, Note.meeting_id))).label(
            "owner"
        ),
        case((is_task_note, Note.due_date)).label("due_date"),
        case((Note.kind == NoteKind.DECISION, Note.motion)).label("motion"),
    )
    .outerjoin(Task, Task.note_id == Note.id)
    .order_by(Note.created_at, Note.id)
)

MEETING_NOTES = (
    NOTE_ROWS.add_columns(can_edit_note(VIEWER).label("can_edit"))
    .join(Meeting, Meeting.id == Note.meeting_id)
    .where(Note.meeting_id == MEETING_ID, is_note_visible(VIEWER.id))
)


def list_meeting_notes(meeting: Meeting, user: User) -> Sequence[RowMapping]:
    """Return the rows for NoteSchema, in the order in which they were written."""
    parameters = bind_viewer(user, meeting_id=meeting.id)
    return db.session.execute(MEETING_NOTES, parameters).mappings().all()
