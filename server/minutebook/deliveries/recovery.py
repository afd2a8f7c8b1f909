"""What the organizer can do about an email that was not delivered."""

from uuid import UUID

from sqlalchemy import select

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.deliveries.schemas import DeliveryKind
from minutebook.mail.handlers import HANDLERS
from minutebook.mail.models import Email, EmailStatus


def lock_delivery(meeting_id: UUID, delivery_id: UUID) -> Email:
    """Call this before locking the meeting. Workers lock in that order, which avoids a deadlock."""
    email = db.session.scalar(
        select(Email)
        .where(
            Email.id == delivery_id,
            Email.meeting_id == meeting_id,
            Email.kind.in_(list(DeliveryKind)),
        )
        .with_for_update()
    )
    if email is None:
        raise ApiError(404, "not_found", f"delivery_id={delivery_id} was not found")
    return email


def retry_delivery(email: Email) -> None:
    """Make the email due now. One that was sent is left unchanged."""
    if email.status in (EmailStatus.FAILED, EmailStatus.SKIPPED):
        email.status = EmailStatus.PENDING
        email.attempt_count = 0
        email.next_attempt_at = get_current_time()


def skip_delivery(email: Email) -> None:
    if email.status not in (EmailStatus.PENDING, EmailStatus.FAILED):
        return
    email.status = EmailStatus.SKIPPED
    if on_completed := HANDLERS[email.kind].on_completed:
        on_completed(email)
