from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.accounts.models import User
from minutebook.core.database import (
    Base,
    CreationTime,
    JsonObject,
    MeetingOrganizationId,
    UuidPrimaryKey,
    declare_search_index,
    declare_search_text,
)

MAX_AGENDA_ITEMS = 200
# Counts the unanswered proposals for one meeting.
MAX_PROPOSALS_PER_PARTICIPANT = 10


class AgendaItemKind(StrEnum):
    REGULAR = "regular"
    OPEN_TASKS = "openTasks"
    APPROVE_MINUTES = "approveMinutes"


class AgendaItem(Base):
    __tablename__ = "agenda_items"
    __table_args__ = (
        Index(None, "meeting_id", "position"),
        declare_search_index("agenda_items"),
        CheckConstraint("minutes BETWEEN 0 AND 240", "minutes_range"),
    )

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))
    organization_id: Mapped[MeetingOrganizationId]
    position: Mapped[int]
    kind: Mapped[AgendaItemKind] = mapped_column(default=AgendaItemKind.REGULAR)
    title: Mapped[str]
    presenter: Mapped[str | None]
    minutes: Mapped[int] = mapped_column(default=0)
    is_deferred: Mapped[bool] = mapped_column(default=False)
    # For APPROVE_MINUTES: the version of the previous minutes that this meeting may read.
    minutes_version_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("minutes_versions.id", ondelete="SET NULL"), index=True
    )
    search_text: Mapped[str] = declare_search_text("title")

    carried_tasks: Mapped[list["CarriedTask"]] = relationship(
        order_by="CarriedTask.position", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_regular(self) -> bool:
        """False for the items that a follow-up generates."""
        return self.kind == AgendaItemKind.REGULAR

    @property
    def carried_task_ids(self) -> list[UUID]:
        return [carried.task_id for carried in self.carried_tasks if carried.task_id]


class CarriedTask(Base):
    """A task from an earlier meeting, listed under an OPEN_TASKS item."""

    __tablename__ = "carried_tasks"
    __table_args__ = (
        UniqueConstraint("meeting_id", "task_id"),
        Index(
            "ix_carried_tasks_cross_organization",
            "meeting_id",
            postgresql_where="is_cross_organization",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))
    agenda_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("agenda_items.id", ondelete="CASCADE"), index=True
    )
    # Null after the task is deleted; the row remains because the minutes list it.
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="SET NULL"), index=True
    )
    position: Mapped[int]
    # The task's organization is not the meeting's, so search must read that one's index keys too.
    is_cross_organization: Mapped[bool] = mapped_column(default=False)
    # The task as it was when the meeting was finished.
    state_at_finish: Mapped[JsonObject | None]


class AgendaProposal(Base):
    """An item that a participant has proposed and the organizer has not yet answered."""

    __tablename__ = "agenda_proposals"

    id: Mapped[UuidPrimaryKey]
    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    proposer_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    created_at: Mapped[CreationTime]

    proposer: Mapped[User] = relationship(lazy="joined", innerjoin=True)
