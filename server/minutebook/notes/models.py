from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.database import (
    Base,
    CreationTime,
    JsonObject,
    MeetingOrganizationId,
    UuidPrimaryKey,
    declare_search_index,
    declare_search_text,
)
from minutebook.core.merge import FieldTimestamps

MAX_NOTES = 5000
MAX_NOTE_LENGTH = 4000


class NoteKind(StrEnum):
    NOTE = "note"
    DECISION = "decision"
    TASK = "task"


class MotionOutcome(StrEnum):
    CARRIED = "carried"
    DEFEATED = "defeated"
    WITHDRAWN = "withdrawn"


class Note(FieldTimestamps, Base):
    """Fields merge independently, so those of another kind keep their values and are ignored."""

    __tablename__ = "notes"
    __table_args__ = (
        Index(None, "meeting_id", "created_at"),
        Index(None, "owner_email", postgresql_where="owner_email IS NOT NULL"),
        Index("ix_notes_private", "author_id", postgresql_where="is_private"),
        declare_search_index("notes"),
        CheckConstraint("kind <> 'task' OR owner_email IS NOT NULL", "task_has_owner"),
        CheckConstraint("NOT is_private OR kind = 'note'", "private_is_plain"),
    )

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))
    organization_id: Mapped[MeetingOrganizationId]
    agenda_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("agenda_items.id", ondelete="SET NULL"), index=True
    )
    # Null after the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[NoteKind]
    text: Mapped[str]
    is_private: Mapped[bool] = mapped_column(default=False)
    # For TASK: the owner and date agreed in the meeting. Later edits to the task leave them.
    owner_email: Mapped[str | None]
    due_date: Mapped[date | None]
    # For DECISION: the fields of MotionSchema.
    motion: Mapped[JsonObject | None]
    # When the note was written on the device, which orders the notes.
    created_at: Mapped[CreationTime]
    search_text: Mapped[str] = declare_search_text("text")
