"""Delivers the outbox. Any number of workers can run this at once."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.mail.handlers import HANDLERS
from minutebook.mail.mailer import PermanentDeliveryError, TemporaryDeliveryError, get_mailer
from minutebook.mail.messages import build_message
from minutebook.mail.models import Email, EmailStatus

# A claimed email is attempted again after this time, in case its worker has died.
CLAIM_DURATION = timedelta(minutes=5)
MAX_RETRY_DELAY_SECONDS = 300

logger = logging.getLogger(__name__)


def deliver_due_emails() -> None:
    while email := claim_next_email():
        try:
            deliver_email(email)
        except OperationalError:
            raise
        except Exception:
            # One email that cannot be rendered must not stop the others. Its claim delays it.
            db.session.rollback()
            logger.exception("email_id=%s could not be delivered", email.id)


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
        email.next_attempt_at = now + CLAIM_DURATION
    db.session.commit()
    return email


def deliver_email(email: Email) -> None:
    content = HANDLERS[email.kind].render(email)
    if content is None:
        complete_email(email, EmailStatus.SKIPPED)
        return
    message = build_message(email, content)
    db.session.commit()
    try:
        get_mailer().send_message(message)
    except PermanentDeliveryError as error:
        logger.warning("email_id=%s was refused: %s", email.id, error)
        complete_email(email, EmailStatus.FAILED)
    except TemporaryDeliveryError as error:
        logger.warning("email_id=%s will be retried: %s", email.id, error)
        schedule_retry(email)
    else:
        email.sent_at = get_current_time()
        complete_email(email, EmailStatus.SENT)


def complete_email(email: Email, status: EmailStatus) -> None:
    email.status = status
    if on_completed := HANDLERS[email.kind].on_completed:
        on_completed(email)
    db.session.commit()


def schedule_retry(email: Email) -> None:
    delay_seconds = min(2**email.attempt_count, MAX_RETRY_DELAY_SECONDS)
    email.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
    db.session.commit()
