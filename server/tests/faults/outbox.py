"""Reads and changes the outbox that the worker processes share."""

from sqlalchemy import func, select, update

from minutebook.accounts.codes import request_code
from minutebook.accounts.models import CodePurpose
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.translation import Language
from minutebook.mail.models import Email, EmailStatus
from tests.faults.processes import wait_until
from tests.support.factories import create_user


def queue_reset_code(recipient):
    create_user(email=recipient)
    request_code(recipient, CodePurpose.RESET_PASSWORD, Language.ENGLISH)
    db.session.commit()


def wait_for_sent_emails(email_count):
    statement = select(func.count()).where(Email.status == EmailStatus.SENT)
    wait_until(lambda: db.session.scalar(statement) >= email_count, f"{email_count} sent emails")


def expire_claims():
    """Has the effect of waiting for CLAIM_DURATION."""
    db.session.execute(
        update(Email).where(Email.is_claimed).values(next_attempt_at=get_current_time())
    )
    db.session.commit()
