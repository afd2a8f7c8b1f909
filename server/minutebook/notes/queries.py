from collections.abc import Sequence

from sqlalchemy import RowMapping, case, select

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_email, select_person_by_user_id
from minutebook.core.database import db
from minutebook.meetings.models import Meeting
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


def list_meeting_notes(meeting: Meeting, user: User) -> Sequence[RowMapping]:
    """Return the rows for NoteSchema, in the order in which they were written."""
    statement = NOTE_ROWS.add_columns(can_edit_note(meeting, user).label("can_edit")).where(
        Note.meeting_id == meeting.id, is_note_visible(user.id)
    )
    return db.session.execute(statement).mappings().all()
