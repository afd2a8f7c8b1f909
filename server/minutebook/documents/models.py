from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.accounts.models import User
from minutebook.core.database import Base, CreationTime, UuidPrimaryKey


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
