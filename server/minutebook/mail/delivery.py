"""Delivers the outbox. Any number of workers can run this at once."""

import logging
from contextlib import closing
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.mail.handlers import HANDLERS
from minutebook.mail.mailer import (
    PermanentDeliveryError,
    ServerUnavailableError,
    TemporaryDeliveryError,
    get_mailer,
)
from minutebook.mail.messages import build_message
from minutebook.mail.models import Email, EmailStatus

# A claimed email is attempted again after this time, in case its worker has died.
CLAIM_DURATION = timedelta(minutes=5)
MAX_RETRY_DELAY_SECONDS = 300
MAX_PENDING_DURATION = timedelta(days=14)
# Bounds the messages per SMTP connection, and the time that a worker takes to shut down.
MAX_EMAILS_PER_RUN = 500

logger = logging.getLogger(__name__)


def deliver_due_emails() -> None:
    with closing(get_mailer()):
        for _ in range(MAX_EMAILS_PER_RUN):
            email = claim_next_email()
            if email is None:
                return
            try:
                attempt_delivery(email)
            except ServerUnavailableError:
                # The other emails would fail too. The next run tries the server again.
                return


def claim_next_email() -> Email | None:
    now = get_current_time()
    email = db.session.scalar(
        select(Email)
        .where(Email.status == EmailStatus.PENDING, Email.next_attempt_at <= now)
        .order_by(Email.priority, Email.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email:
        email.attempt_count += 1
        email.is_claimed = True
        email.next_attempt_at = now + CLAIM_DURATION
    db.session.commit()
    return email


def attempt_delivery(email: Email) -> None:
    """Deliver email and record the outcome. Re-raises ServerUnavailableError."""
    email_id = email.id
    try:
        deliver_email(email)
    except PermanentDeliveryError as error:
        logger.warning("email_id=%s was refused: %s", email_id, error)
        record_failure(email_id, is_permanent=True)
    except TemporaryDeliveryError as error:
        logger.warning("email_id=%s will be retried: %s", email_id, error)
        record_failure(email_id, is_permanent=False)
        if isinstance(error, ServerUnavailableError):
            raise
    except OperationalError:
        raise
    except Exception:
        # One email that cannot be rendered must not stop the others.
        logger.exception("email_id=%s could not be delivered", email_id)
        record_failure(email_id, is_permanent=False)


def deliver_email(email: Email) -> None:
    content = HANDLERS[email.kind].render(email)
    if content is None:
        complete_email(email, EmailStatus.SKIPPED)
        return
    message = build_message(email, content)
    # No transaction is open while SMTP is called, since the call can take until its timeout.
    db.session.commit()
    get_mailer().send_message(message)
    complete_email(email, EmailStatus.SENT)


def complete_email(email: Email, status: EmailStatus) -> None:
    email.status = status
    email.is_claimed = False
    if on_completed := HANDLERS[email.kind].on_completed:
        on_completed(email)
    db.session.commit()


def record_failure(email_id: UUID, *, is_permanent: bool) -> None:
    db.session.rollback()
    email = db.session.get(Email, email_id)
    if email is None:  # It was deleted during the attempt.
        return
    now = get_current_time()
    if is_permanent or now - email.created_at > MAX_PENDING_DURATION:
        complete_email(email, EmailStatus.FAILED)
        return
    delay_seconds = min(2**email.attempt_count, MAX_RETRY_DELAY_SECONDS)
    email.is_claimed = False
    email.next_attempt_at = now + timedelta(seconds=delay_seconds)
    db.session.commit()
