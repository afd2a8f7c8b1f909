from uuid import UUID

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.documents.models import Document
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import is_organizer, require_not_cancelled


def get_meeting_document(meeting: Meeting, document_id: UUID) -> Document:
    document = db.session.scalar(select(Document).filter_by(id=document_id, meeting_id=meeting.id))
    if document is None:
        raise ApiError(404, "not_found", f"document_id={document_id} was not found")
    return document


def can_delete_document(document: Document, meeting: Meeting, user: User) -> bool:
    is_uploader = document.uploader_id == user.id
    return not meeting.cancelled_at and (is_uploader or is_organizer(meeting, user))


def require_deletable_document(document: Document, meeting: Meeting, user: User) -> None:
    require_not_cancelled(meeting)
    if not can_delete_document(document, meeting, user):
        message = f"Only the uploader or the organizer can delete document_id={document.id}"
        raise ApiError(403, "forbidden", message)
