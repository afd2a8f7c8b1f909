from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.core.database import Base, CreationTime
from minutebook.tasks.models import Comment


class TaskEventKind(StrEnum):
    ASSIGNMENT = "assignment"
    COMMENT = "comment"
    # The value of each remaining member is the name of the Task attribute that changed.
    STATUS = "status"
    DUE_DATE = "due_date"
    OWNER = "owner_email"


class TaskEvent(Base):
    """Something that recipient has yet to be told. It is deleted when its email completes."""

    __tablename__ = "task_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str] = mapped_column(index=True)
    kind: Mapped[TaskEventKind]
    actor_email: Mapped[str]
    # The actor's account, whose daily recipient limit applies. Null for an email-only owner.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    previous_value: Mapped[str | None]
    new_value: Mapped[str | None]
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    # Null until the event is batched into an email.
    email_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("emails.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]

    comment: Mapped[Comment | None] = relationship(lazy="joined")


class TaskOptOut(Base):
    """Stops the emails about one task to one address."""

    __tablename__ = "task_opt_outs"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    email: Mapped[str] = mapped_column(primary_key=True)


class OrganizationOptOut(Base):
    """Stops the emails about all of an organization's tasks to one address."""

    __tablename__ = "organization_opt_outs"

    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    email: Mapped[str] = mapped_column(primary_key=True)
