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
task_id = select(Task.id).where(Task.note_id == Note.id).scalar_subquery()

NOTES_WITHOUT_AUTHOR = select(
    Note.id,
    Note.agenda_item_id,
    Note.kind,
    Note.text,
    Note.is_private,
    Note.created_at,
    Note.updated_at,
    case((is_task_note, task_id)).label("task_id"),
    case((is_task_note, select_person_by_email(Note.owner_email, Note.meeting_id))).label("owner"),
    case((is_task_note, Note.due_date)).label("due_date"),
    case((Note.kind == NoteKind.DECISION, Note.motion)).label("motion"),
).order_by(Note.created_at, Note.id)

NOTE_ROWS = NOTES_WITHOUT_AUTHOR.add_columns(
    select_person_by_user_id(Note.author_id, Note.meeting_id).label("author")
)

# Looks up each author once, instead of once for each note.
author_ids = select(Note.author_id).where(Note.meeting_id == MEETING_ID).distinct().subquery()
author = select_person_by_user_id(author_ids.c.author_id, MEETING_ID)
authors = select(author_ids, author.label("author")).cte().prefix_with("MATERIALIZED")

MEETING_NOTES = (
    NOTES_WITHOUT_AUTHOR.add_columns(authors.c.author, can_edit_note(VIEWER).label("can_edit"))
    .join(Meeting, Meeting.id == Note.meeting_id)
    .outerjoin(authors, authors.c.author_id == Note.author_id)
    .where(Note.meeting_id == MEETING_ID, is_note_visible(VIEWER.id))
)


def list_meeting_notes(meeting: Meeting, user: User) -> Sequence[RowMapping]:
    """Return the rows for NoteSchema, in the order in which they were written."""
    parameters = bind_viewer(user, meeting_id=meeting.id)
    return db.session.execute(MEETING_NOTES, parameters).mappings().all()
