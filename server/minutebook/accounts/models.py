from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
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


class CodePurpose(StrEnum):
    SIGN_UP = "signUp"
    RESET_PASSWORD = "resetPassword"


class VerificationCode(Base):
    """The latest code requested for an email and a purpose."""

    __tablename__ = "verification_codes"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str]
    purpose: Mapped[CodePurpose]
    # Null until delivery generates the code.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class ThrottledAttempt(Base):
    """One attempt that counts against a rate limit until expires_at."""

    __tablename__ = "throttled_attempts"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
