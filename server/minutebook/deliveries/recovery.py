"""What the organizer can do about an email that was not delivered."""

from uuid import UUID

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.deliveries.schemas import DeliveryKind
from minutebook.deliveries.service import build_deduplication_key, can_correct_address
from minutebook.mail.handlers import HANDLERS
from minutebook.mail.models import Email, EmailStatus
from minutebook.mail.outbox import RECIPIENT_LIMIT_WINDOW, require_recipient_quota
from minutebook.meetings.models import Meeting
from minutebook.meetings.participants import update_participant
from minutebook.meetings.permissions import require_not_cancelled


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


def retry_delivery(email: Email, meeting: Meeting, address: str | None, organizer: User) -> None:
    """Make the email due now, at address if given, unless it was sent or a worker is sending it."""
    has_ended = email.status in (EmailStatus.FAILED, EmailStatus.SKIPPED)
    is_counted = email.created_at > get_current_time() - RECIPIENT_LIMIT_WINDOW
    if address:
        correct_address(email, meeting, address, organizer)
    elif has_ended and not is_counted:
        charge_recipient_limit(email, organizer)
    if email.status == EmailStatus.SENT:
        return
    email.status = EmailStatus.PENDING
    if not email.is_claimed:
        email.attempt_count = 0
        email.next_attempt_at = get_current_time()


def correct_address(email: Email, meeting: Meeting, address: str, organizer: User) -> None:
    """Change the address of a failed email and of the participant whom it is for."""
    require_not_cancelled(meeting)
    participant = next(
        (each for each in meeting.participants if each.email == email.recipient), None
    )
    if participant is None or not can_correct_address(email, participant):
        raise ApiError(409, "conflict", f"The address of delivery_id={email.id} cannot be changed")
    update_participant(participant, {"email": address}, organizer)
    charge_recipient_limit(email, organizer)
    email.recipient = address
    email.deduplication_key = build_deduplication_key(meeting, email.payload["batch_id"], address)


def charge_recipient_limit(email: Email, organizer: User) -> None:
    """Add a row for the undelivered attempt, so that the next one counts as one more recipient."""
    require_recipient_quota(organizer, 1)
    db.session.add(
        Email(
            kind=email.kind,
            recipient=email.recipient,
            payload={},
            caused_by_id=organizer.id,
            priority=email.priority,
            status=EmailStatus.FAILED,
        )
    )


def skip_delivery(email: Email) -> None:
    if email.status not in (EmailStatus.PENDING, EmailStatus.FAILED):
        return
    email.status = EmailStatus.SKIPPED
    if on_completed := HANDLERS[email.kind].on_completed:
        on_completed(email)
