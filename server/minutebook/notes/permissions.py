from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, false, true

from minutebook.accounts.models import User
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import is_organizer
from minutebook.notes.models import Note


def is_note_visible(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """The condition on a note of a meeting that the user sees."""
    return ~Note.is_private | (Note.author_id == user_id)


def can_edit_note(meeting: Meeting, user: User) -> ColumnElement[bool]:
    """The condition on a visible note for editing and deleting it."""
    if meeting.cancelled_at:
        return false()
    if is_organizer(meeting, user):
        return true()
    return Note.author_id.is_not_distinct_from(user.id)
