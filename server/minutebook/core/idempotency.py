"""Idempotency keys, which make a repeated delivery of a queued write a no-op."""

from datetime import timedelta
from uuid import UUID

from flask import request
from sqlalchemy import ForeignKey, Index, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.clock import get_current_time
from minutebook.core.database import Base, CreationTime, db
from minutebook.core.errors import ApiError

KEY_HEADER = "Idempotency-Key"
KEY_RETENTION = timedelta(days=180)


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"
    __table_args__ = (Index(None, "created_at"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)


def record_request_key(user_id: UUID) -> bool:
    """Store the request's key in the current transaction. Return False if it was stored before.

    A concurrent request with the same key waits here until this transaction ends.
    """
    if KEY_HEADER not in request.headers:
        return True
    key = request.headers.get(KEY_HEADER, type=UUID)
    if key is None:
        raise ApiError(400, "invalid_request", f"The {KEY_HEADER} header is not a UUID")
    return db.session.scalar(INSERT_KEY, {"user_id": user_id, "key": key}) is not None


def delete_expired_keys() -> None:
    cutoff = get_current_time() - KEY_RETENTION
    db.session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))
