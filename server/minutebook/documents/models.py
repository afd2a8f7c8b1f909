from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.accounts.models import User
from minutebook.core.database import Base, CreationTime, UuidPrimaryKey

MAX_DOCUMENTS = 100
MAX_DOCUMENT_BYTES = 25 * 1024 * 1024


class Document(Base):
    __tablename__ = "documents"

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    # Null after the uploader's account is deleted.
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    mime: Mapped[str]
    storage_key: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]

    uploader: Mapped[User | None] = relationship(lazy="joined")


class StoredObject(Base):
    """Tracks an object in storage from before its upload until after its deletion.

    However a document's row is deleted, PostgreSQL clears document_id, and the worker then
    deletes the object. The same happens to the object of an upload whose process has died.
    """

    __tablename__ = "stored_objects"

    key: Mapped[str] = mapped_column(primary_key=True)
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL"), unique=True
    )
    # Protects an object that has no document yet because its upload is in progress.
    reserved_until: Mapped[datetime]
