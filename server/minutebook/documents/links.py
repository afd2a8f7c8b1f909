"""Signed download links, with which a participant needs no account."""

from dataclasses import dataclass
from datetime import timedelta

from itsdangerous import BadData, URLSafeTimedSerializer
from sqlalchemy import select

from minutebook.core.config import get_settings
from minutebook.core.database import db
from minutebook.documents.models import Document
from minutebook.documents.queries import list_documents
from minutebook.meetings.models import Meeting, Participant

LINK_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class DocumentLink:
    file_name: str
    url: str


def create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key, salt="document-link")


def list_document_links(meeting: Meeting, recipient: str) -> list[DocumentLink]:
    """Return a link to each document that works while the address recipient is a participant."""
    serializer = create_serializer()
    base_url = f"{get_settings().public_url}/documents"
    return [
        DocumentLink(each.file_name, f"{base_url}/{serializer.dumps([each.id.hex, recipient])}")
        for each in list_documents(meeting)
    ]


def find_linked_document(token: str) -> Document | None:
    try:
        document_id, recipient = create_serializer().loads(
            token, max_age=int(LINK_LIFETIME.total_seconds())
        )
    except BadData:
        return None
    return db.session.scalar(
        select(Document)
        .join(Participant, Participant.meeting_id == Document.meeting_id)
        .where(Document.id == document_id, Participant.email == recipient)
    )
