from collections.abc import Sequence

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.documents.models import Document
from minutebook.documents.permissions import can_delete_document
from minutebook.meetings.models import Meeting
from minutebook.meetings.people import describe_person
from minutebook.meetings.permissions import MEETING_ID

DOCUMENTS = (
    select(Document)
    .where(Document.meeting_id == MEETING_ID)
    .order_by(Document.created_at, Document.id)
)


def list_documents(meeting: Meeting) -> Sequence[Document]:
    return db.session.scalars(DOCUMENTS, {"meeting_id": meeting.id}).all()


def describe_document(document: Document, meeting: Meeting, user: User) -> JsonObject:
    """Return the values for DocumentSchema."""
    return {
        "id": document.id,
        "file_name": document.file_name,
        "size_bytes": document.size_bytes,
        "mime": document.mime,
        "uploader": describe_person(document.uploader, meeting) if document.uploader else None,
        "created_at": document.created_at,
        "can_delete": can_delete_document(document, meeting, user),
    }
