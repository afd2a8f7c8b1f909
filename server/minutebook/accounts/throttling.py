"""Sliding-window rate limits, stored in PostgreSQL so that every API process shares them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from minutebook.accounts.models import ThrottledAttempt
from minutebook.core.clock import get_current_time
from minutebook.core.counting import count_rows
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.core.hashing import compute_keyed_hash
from minutebook.core.locks import acquire_advisory_lock


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


def record_attempt(limit: RateLimit, key: str) -> UUID:
    """Count an attempt by key and return its id, or raise 429 if key has reached limit.

    Other attempts by key wait until this transaction ends.
    """
    key_hash = compute_keyed_hash(limit.name, key)
    acquire_advisory_lock(key_hash)
    now = get_current_time()
    attempt_count = count_rows(
        ThrottledAttempt, ThrottledAttempt.key_hash == key_hash, ThrottledAttempt.expires_at > now
    )
    if attempt_count >= limit.max_attempt_count:
        message = f"{limit.name} allows {limit.max_attempt_count} attempts in {limit.window}"
        raise ApiError(429, "too_many_attempts", message)
    attempt = ThrottledAttempt(key_hash=key_hash, expires_at=now + limit.window)
    db.session.add(attempt)
    db.session.flush()
    return attempt.id


def delete_attempts(*attempt_ids: UUID) -> None:
    db.session.execute(delete(ThrottledAttempt).where(ThrottledAttempt.id.in_(attempt_ids)))


def reset_rate_limit(limit: RateLimit, key: str) -> None:
    key_hash = compute_keyed_hash(limit.name, key)
    db.session.execute(delete(ThrottledAttempt).where(ThrottledAttempt.key_hash == key_hash))


def delete_expired_attempts() -> None:
    db.session.execute(
        delete(ThrottledAttempt).where(ThrottledAttempt.expires_at <= get_current_time())
    )
