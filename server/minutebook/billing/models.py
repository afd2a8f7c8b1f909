from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.database import Base, CreationTime


class UsedTrial(Base):
    """An address that has had its trial. The row outlives the account, so it has only a hash."""

    __tablename__ = "used_trials"

    email_hash: Mapped[str] = mapped_column(primary_key=True)


class Purchase(Base):
    __tablename__ = "purchases"

    # The id that the ReceiptVerifier returned.
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
