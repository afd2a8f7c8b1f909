from minutebook.accounts.models import User
from minutebook.documents.models import Document
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import is_organizer


def can_delete_document(document: Document, meeting: Meeting, user: User) -> bool:
    is_uploader = document.uploader_id == user.id
    return not meeting.cancelled_at and (is_uploader or is_organizer(meeting, user))
