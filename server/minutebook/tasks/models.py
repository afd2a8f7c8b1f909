from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.accounts.models import User
from minutebook.core.database import (
    Base,
    CreationTime,
    UuidPrimaryKey,
    declare_search_index,
    declare_search_text,
)
from minutebook.core.merge import FieldTimestamps
from minutebook.meetings.models import Meeting
from minutebook.organizations.models import Organization

MAX_TITLE_LENGTH = 200
MAX_COMMENT_LENGTH = 2000


class TaskStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    CANCELLED = "cancelled"


ACTIVE_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS)


class CommentChannel(StrEnum):
    APP = "app"
    EMAIL = "email"


class Task(FieldTimestamps, Base):
    __tablename__ = "tasks"
    __table_args__ = (
        # Partial, because select_all_visible_tasks would recheck is_standalone as a key column.
        Index("ix_tasks_standalone", "organization_id", postgresql_where=text("is_standalone")),
        Index(
            None,
            "due_date",
            postgresql_where=text("status IN ('open', 'inProgress') AND reminders_enabled"),
        ),
        declare_search_index("tasks"),
        # created_at serves search. The included columns let select_all_visible_tasks run as an
        # index-only scan.
        Index(
            None,
            "organization_id",
            "created_at",
            postgresql_include=[
                "id",
                "is_standalone",
                "meeting_id",
                "creator_id",
                "owner_email",
                "project_id",
                "department_id",
                "status",
                "due_date",
                "updated_at",
            ],
        ),
        # The second columns serve select_related_organization_ids.
        Index(None, "owner_email", "organization_id"),
        Index(None, "creator_id", "organization_id"),
        CheckConstraint("remind_days_before BETWEEN 0 AND 30", "remind_days_range"),
        CheckConstraint("NOT is_standalone OR meeting_id IS NULL", "standalone_has_no_meeting"),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    # Fixed at creation: deleting a task's meeting must not reveal the task to the organization.
    is_standalone: Mapped[bool]
    meeting_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL"), index=True
    )
    note_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("notes.id", ondelete="SET NULL"), unique=True
    )
    # Null after the creator's account is deleted.
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    title: Mapped[str]
    description: Mapped[str | None]
    owner_email: Mapped[str]
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="SET NULL"), index=True
    )
    due_date: Mapped[date | None]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    remind_days_before: Mapped[int]
    # When SMTP last accepted an email that told the owner of the assignment.
    assignment_sent_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    search_text: Mapped[str] = declare_search_text("title || ' ' || COALESCE(description, '')")

    organization: Mapped[Organization] = relationship()
    meeting: Mapped[Meeting | None] = relationship()
    creator: Mapped[User | None] = relationship()


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "task_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    # Null after the author's account is deleted.
    author_email: Mapped[str | None] = mapped_column(index=True)
    body: Mapped[str]
    via: Mapped[CommentChannel]
    created_at: Mapped[CreationTime]
