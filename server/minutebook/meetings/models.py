from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    ScalarSelect,
    SQLColumnExpression,
    UniqueConstraint,
    select,
    text,
)
from sqlalchemy.orm import Mapped, foreign, mapped_column, relationship

from minutebook.accounts.models import User
from minutebook.core.clock import get_current_time
from minutebook.core.database import (
    Base,
    CreationTime,
    JsonObject,
    UuidPrimaryKey,
    declare_search_index,
    declare_search_text,
)
from minutebook.core.merge import FieldTimestamps
from minutebook.organizations.known_accounts import is_known_account
from minutebook.organizations.models import Department, Organization, Project

MAX_PARTICIPANTS = 200


class MeetingStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    HELD = "held"
    MINUTES_SENT = "minutesSent"
    CANCELLED = "cancelled"


class Attendance(StrEnum):
    PRESENT = "present"
    APOLOGIES = "apologies"
    ABSENT = "absent"


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (
        CheckConstraint("duration_min BETWEEN 5 AND 600", "duration_range"),
        CheckConstraint("finished_at IS NULL OR starts_at IS NOT NULL", "finished_has_date"),
        declare_search_index("meetings"),
        # Search sorts an organization's meetings without reading the table.
        Index(
            None,
            "organization_id",
            postgresql_include=["id", "starts_at", "organizer_id", "created_at"],
        ),
        Index(
            "ix_meetings_imported",
            "organizer_id",
            postgresql_where=text("calendar_event_ref IS NOT NULL"),
        ),
        # These two let the meeting list filter, sort and count without reading the table.
        Index(
            "ix_meetings_listing",
            "id",
            postgresql_include=["starts_at", "agenda_sent_at", "organizer_id", "created_at"],
        ),
        Index(
            "ix_meetings_drafts",
            "id",
            postgresql_where=text("starts_at IS NULL AND agenda_sent_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    # Null after the organizer's account is deleted.
    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    description: Mapped[str | None]
    starts_at: Mapped[datetime | None]
    duration_min: Mapped[int]
    location: Mapped[str | None]
    video_link: Mapped[str | None]
    quorum: Mapped[int | None]
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="SET NULL"), index=True
    )
    previous_meeting_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL"), index=True
    )
    # The device calendar's ids of the imported occurrence and of its recurring event.
    calendar_event_ref: Mapped[str | None]
    calendar_series_ref: Mapped[str | None]
    agenda_sent_at: Mapped[datetime | None]
    # The value of schedule when the participants were last emailed about it.
    announced_schedule: Mapped[JsonObject | None]
    finished_at: Mapped[datetime | None]
    minutes_sent_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)
    search_text: Mapped[str] = declare_search_text("title")

    organization: Mapped[Organization] = relationship()
    organizer: Mapped[User | None] = relationship()
    project: Mapped[Project | None] = relationship()
    department: Mapped[Department | None] = relationship()
    participants: Mapped[list["Participant"]] = relationship(
        back_populates="meeting",
        order_by="Participant.sequence_number",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    @property
    def schedule(self) -> JsonObject:
        return {
            "starts_at": self.starts_at.timestamp() if self.starts_at else None,
            "duration_min": self.duration_min,
            "is_cancelled": self.cancelled_at is not None,
        }

    @property
    def has_unannounced_change(self) -> bool:
        is_announced = self.announced_schedule in (None, self.schedule)
        return bool(self.agenda_sent_at) and not self.finished_at and not is_announced

    @property
    def status(self) -> MeetingStatus:
        """Derived from the timestamps, so restoring a cancelled meeting needs no history."""
        if self.cancelled_at:
            return MeetingStatus.CANCELLED
        if self.minutes_sent_at:
            return MeetingStatus.MINUTES_SENT
        if self.finished_at:
            return MeetingStatus.HELD
        if self.starts_at or self.agenda_sent_at:
            return MeetingStatus.SCHEDULED
        return MeetingStatus.DRAFT


def select_organization_id(meeting_id: SQLColumnExpression[Any]) -> ScalarSelect[UUID]:
    meeting = Meeting.__table__.alias()
    statement = select(meeting.c.organization_id).where(meeting.c.id == meeting_id)
    return statement.correlate_except(meeting).scalar_subquery()


class Participant(FieldTimestamps, Base):
    """A person in a meeting. A guest has a name and no email."""

    __tablename__ = "participants"
    __table_args__ = (
        UniqueConstraint("meeting_id", "email"),
        Index(None, "email", "meeting_id"),
        CheckConstraint("email IS NOT NULL OR name IS NOT NULL", "has_email_or_name"),
    )

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    email: Mapped[str | None]
    name: Mapped[str | None]
    attendance: Mapped[Attendance | None]
    # Set when the person's account is deleted, which also clears email.
    is_anonymized: Mapped[bool] = mapped_column(default=False)

    meeting: Mapped[Meeting] = relationship(back_populates="participants")
    # None also for an account that the meeting's organization does not know.
    account: Mapped[User | None] = relationship(
        primaryjoin=lambda: (
            (foreign(Participant.email) == User.email)
            & is_known_account(User.id, select_organization_id(Participant.meeting_id))
        ),
        viewonly=True,
        lazy="joined",
    )

    @property
    def is_guest(self) -> bool:
        return self.email is None and not self.is_anonymized

    @property
    def display_name(self) -> str | None:
        """The account's name, else the name that the organizer entered."""
        return (self.account.name if self.account else None) or self.name
