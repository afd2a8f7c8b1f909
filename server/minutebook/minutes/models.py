from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.database import (
    Base,
    CreationTime,
    MeetingOrganizationId,
    UuidPrimaryKey,
    declare_search_index,
    declare_search_text,
)
from minutebook.minutes.document import MinutesDocument


class Minutes(Base):
    """What the organizer edits in the minutes. The rest is generated from the notes."""

    __tablename__ = "minutes"
    __table_args__ = (declare_search_index("minutes"),)

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    organization_id: Mapped[MeetingOrganizationId]
    # Null while the summary is generated; empty if the organizer has removed it.
    edited_summary: Mapped[str | None]
    search_text: Mapped[str] = declare_search_text("COALESCE(edited_summary, '')")


class MinutesVersion(Base):
    """The minutes as they were sent, shared for approval or approved. document never changes."""

    __tablename__ = "minutes_versions"
    __table_args__ = (
        UniqueConstraint("meeting_id", "number"),
        declare_search_index("minutes_versions"),
        Index(
            "uq_minutes_versions_approved",
            "meeting_id",
            unique=True,
            postgresql_where=text("approved_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))
    organization_id: Mapped[MeetingOrganizationId]
    number: Mapped[int]
    document: Mapped[MinutesDocument] = mapped_column(JSONB, deferred=True)
    created_at: Mapped[CreationTime]
    # When the organizer sent it. Meeting.minutes_sent_at is when the delivery completed.
    sent_at: Mapped[datetime | None]
    approved_at: Mapped[datetime | None]
    approving_meeting_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL"), index=True
    )
    # For an approved version: whether it differs from the version that preceded it.
    is_corrected: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = declare_search_text("document ->> 'summary'")
