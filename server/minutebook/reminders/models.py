from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.database import Base


class OverdueReminder(Base):
    """Marks a task whose last reminder was sent. A new due date or owner deletes the row."""

    __tablename__ = "overdue_reminders"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
