from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.core.clock import get_current_time
from minutebook.core.database import Base, CreationTime, UuidPrimaryKey

if TYPE_CHECKING:
    from minutebook.organizations.models import Organization


class Plan(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    PRO = "pro"


class User(Base):
    """An account. Its email is verified and never changes, so access is granted by email."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("default_remind_days_before BETWEEN 0 AND 30", "remind_days_range"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    password_hash: Mapped[str]
    is_pro: Mapped[bool] = mapped_column(default=False)
    trial_ends_at: Mapped[datetime | None]
    default_remind_days_before: Mapped[int] = mapped_column(default=1)
    # The organization in which the user's new meetings and tasks are created.
    organization_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    created_at: Mapped[CreationTime]

    organization: Mapped["Organization"] = relationship()

    @property
    def plan(self) -> Plan:
        if self.is_pro:
            return Plan.PRO
        if self.trial_ends_at and self.trial_ends_at > get_current_time():
            return Plan.TRIAL
        return Plan.FREE


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
