"""Queues email in the transaction that causes it. No request talks to SMTP."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from minutebook.accounts.models import Plan, User
from minutebook.core.clock import get_current_time
from minutebook.core.counting import count_rows
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.locks import acquire_advisory_lock
from minutebook.mail.models import Email, EmailKind, EmailStatus

DAILY_RECIPIENT_LIMITS = {Plan.FREE: 50, Plan.TRIAL: 300, Plan.PRO: 3000}
RECIPIENT_LIMIT_WINDOW = timedelta(days=1)

# Someone is waiting for a code; nobody is waiting for a reminder.
PRIORITIES = {EmailKind.VERIFICATION_CODE: 0, EmailKind.REMINDER: 2}
DEFAULT_PRIORITY = 1

COMPLETED_EMAIL_RETENTION = timedelta(days=30)


def queue_email(
    kind: EmailKind,
    recipient: str,
    payload: JsonObject,
    *,
    deduplication_key: str | None = None,
    meeting_id: UUID | None = None,
    caused_by: User | None = None,
) -> UUID | None:
    """Queue an email and return its id, unless one with the same deduplication_key exists."""
    statement = insert(Email).values(
        kind=kind,
        recipient=recipient,
        payload=payload,
        deduplication_key=deduplication_key,
        meeting_id=meeting_id,
        caused_by_id=caused_by.id if caused_by else None,
        priority=PRIORITIES.get(kind, DEFAULT_PRIORITY),
    )
    statement = statement.on_conflict_do_nothing(index_elements=[Email.deduplication_key])
    return db.session.scalar(statement.returning(Email.id))


def count_remaining_recipients(user: User) -> int:
    """Return how many more emails user may cause, given those of the last 24 hours."""
    window_start = get_current_time() - RECIPIENT_LIMIT_WINDOW
    used_count = count_rows(Email, Email.caused_by_id == user.id, Email.created_at > window_start)
    return max(0, DAILY_RECIPIENT_LIMITS[user.plan] - used_count)


def require_recipient_quota(user: User, recipient_count: int) -> None:
    # The lock lasts until the commit, so parallel requests cannot consume the same quota.
    acquire_advisory_lock(str(user.id))
    remaining_count = count_remaining_recipients(user)
    if recipient_count > remaining_count:
        message = f"recipient_count={recipient_count} exceeds the remaining {remaining_count}"
        raise ApiError(429, "recipient_limit", message)


def delete_old_emails() -> None:
    """Delete completed emails. Those of a meeting are its delivery record, and are kept."""
    db.session.execute(
        delete(Email).where(
            Email.meeting_id.is_(None),
            Email.created_at < get_current_time() - COMPLETED_EMAIL_RETENTION,
            Email.status != EmailStatus.PENDING,
        )
    )
