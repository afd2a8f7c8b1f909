from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.accounts.models import User
from minutebook.core.database import Base, CreationTime, JsonObject, UuidPrimaryKey
from minutebook.meetings.models import Meeting


class EmailKind(StrEnum):
    VERIFICATION_CODE = "verificationCode"
    INVITATION = "invitation"
    AGENDA = "agenda"
    MEETING_CHANGE = "meetingChange"
    HAND_OVER = "handOver"
    MINUTES = "minutes"
    TASK_UPDATE = "taskUpdate"
    REMINDER = "reminder"
    REPLACEMENT_LINK = "replacementLink"


class EmailStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"


class Email(Base):
    """A row of the outbox. The content is rendered at delivery, from kind and payload."""

    __tablename__ = "emails"
    __table_args__ = (
        Index(None, "priority", "next_attempt_at", postgresql_where=text("status = 'pending'")),
        Index(None, "caused_by_id", "created_at"),
        Index(None, "created_at", postgresql_where=text("meeting_id IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[EmailKind]
    recipient: Mapped[str] = mapped_column(index=True)
    payload: Mapped[JsonObject]
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    meeting_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL"), index=True
    )
    # The account whose daily recipient limit this email counts against.
    caused_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Lower values are delivered first.
    priority: Mapped[int]
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # True while a worker is sending it. next_attempt_at is then the end of the claim.
    is_claimed: Mapped[bool] = mapped_column(default=False)
    next_attempt_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]

    meeting: Mapped[Meeting | None] = relationship(viewonly=True)
    caused_by: Mapped[User | None] = relationship(viewonly=True)
