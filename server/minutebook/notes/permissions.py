from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement

from minutebook.accounts.viewer import Viewer
from minutebook.meetings.models import Meeting
from minutebook.notes.models import Note


def is_note_visible(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """The condition on a note of a meeting that the user sees."""
    return ~Note.is_private | (Note.author_id == user_id)


def can_edit_note(user: Viewer) -> ColumnElement[bool]:
    """The condition on a visible note, joined to its meeting, for editing and deleting it."""
    is_organizer = Meeting.organizer_id.is_not_distinct_from(user.id)
    is_author = Note.author_id.is_not_distinct_from(user.id)
    return Meeting.cancelled_at.is_(None) & (is_organizer | is_author)
