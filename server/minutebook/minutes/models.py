from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.database import (
    Base,
    CreationTime,
    JsonObject,
    UuidPrimaryKey,
    declare_search_text,
)


class Minutes(Base):
    """What the organizer edits in the minutes. The rest is generated from the notes."""

    __tablename__ = "minutes"

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    edited_summary: Mapped[str | None]
    search_text: Mapped[str] = declare_search_text("COALESCE(edited_summary, '')")


class MinutesVersion(Base):
    """The minutes as they were sent or approved."""

    __tablename__ = "minutes_versions"
    __table_args__ = (UniqueConstraint("meeting_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))
    number: Mapped[int]
    document: Mapped[JsonObject]
    created_at: Mapped[CreationTime]
