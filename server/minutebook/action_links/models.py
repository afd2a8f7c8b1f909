from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.core.clock import get_current_time
from minutebook.core.database import Base
from minutebook.organizations.models import Organization


class ActionToken(Base):
    """Lets whoever received an email act on one task, without an account."""

    __tablename__ = "action_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # Null after the task is deleted, so that its links can say so.
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="SET NULL"), index=True
    )
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    used_count: Mapped[int] = mapped_column(default=0)

    organization: Mapped[Organization] = relationship()

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_current_time()
