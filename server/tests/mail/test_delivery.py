from datetime import timedelta

import pytest
from sqlalchemy import func, select

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.mail.delivery import CLAIM_DURATION, claim_next_email, deliver_due_emails
from minutebook.mail.handlers import HANDLERS, EmailHandler
from minutebook.mail.mailer import PermanentDeliveryError, TemporaryDeliveryError
from minutebook.mail.models import Email, EmailKind, EmailStatus
from minutebook.mail.outbox import delete_old_emails, queue_email, require_recipient_quota
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_meeting, create_user
from tests.support.outbox import consume_quota, create_email


def list_recipients(messages):
    return [message["To"] for message in messages]


def test_codes_go_first_and_reminders_last(mailer):
    create_email("reminder@example.com", EmailKind.REMINDER)
    create_email("agenda@example.com", EmailKind.AGENDA)
    create_email("code@example.com", EmailKind.VERIFICATION_CODE)

    recipients = list_recipients(mailer.deliver())

    assert recipients == ["code@example.com", "agenda@example.com", "reminder@example.com"]


def test_temporary_failure_is_retried_after_a_delay(mailer, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    mailer.errors[create_email().recipient] = TemporaryDeliveryError()
    mailer.deliver()
    mailer.errors.clear()
    assert mailer.deliver() == []

    time_machine.shift(timedelta(seconds=2))

    assert len(mailer.deliver()) == 1


@pytest.mark.parametrize("error", [PermanentDeliveryError(), TemporaryDeliveryError(), KeyError()])
def test_failure_does_not_stop_other_emails(mailer, error):
    mailer.errors[create_email("first@example.com").recipient] = error
    create_email("second@example.com")

    assert list_recipients(mailer.deliver()) == ["second@example.com"]


@pytest.mark.parametrize("error", [TemporaryDeliveryError(), KeyError()])
def test_email_fails_after_two_weeks_of_errors(mailer, time_machine, error):
    email = create_email()
    mailer.errors[email.recipient] = error
    time_machine.move_to(get_current_time() + timedelta(days=15))

    mailer.deliver()

    assert email.status == EmailStatus.FAILED


def test_email_that_no_longer_applies_is_skipped(mailer, monkeypatch):
    monkeypatch.setitem(HANDLERS, EmailKind.AGENDA, EmailHandler(lambda email: None))
    email = create_email()

    assert (mailer.deliver(), email.status) == ([], EmailStatus.SKIPPED)


def test_email_of_a_dead_worker_is_delivered_when_its_claim_ends(mailer, time_machine):
    create_email()
    claim_next_email()
    assert mailer.deliver() == []

    time_machine.move_to(get_current_time() + CLAIM_DURATION + timedelta(seconds=1))

    assert len(mailer.deliver()) == 1


def test_no_transaction_is_open_during_the_smtp_call(mailer):
    create_email()
    transaction_states = []
    mailer.send_message = lambda message: transaction_states.append(db.session().in_transaction())

    mailer.deliver()

    assert transaction_states == [False]


def test_parallel_workers_deliver_each_email_once(mailer):
    recipients = [create_email(f"{index:02}@example.com").recipient for index in range(20)]

    run_in_parallel(deliver_due_emails)

    assert sorted(list_recipients(mailer.messages)) == recipients


def test_repeated_deduplication_key_queues_nothing():
    create_email(deduplication_key="key")

    assert queue_email(EmailKind.AGENDA, "sam@example.com", {}, deduplication_key="key") is None


def test_parallel_requests_cannot_exceed_the_recipient_limit():
    user = create_user()
    consume_quota(user, 49)
    db.session.flush()
    db.session.expunge(user)

    def send_one_email():
        require_recipient_quota(user, 1)
        queue_email(EmailKind.AGENDA, "sam@example.com", {}, caused_by=user)

    with pytest.raises(ApiError):
        run_in_parallel(send_one_email)

    assert db.session.scalar(select(func.count(Email.id))) == 50


def test_cleanup_keeps_pending_recent_and_meeting_emails(mailer, time_machine):
    create_email("old@example.com")
    create_email("meeting@example.com", meeting_id=create_meeting(create_user()).id)
    mailer.deliver()
    create_email("pending@example.com")
    time_machine.move_to(get_current_time() + timedelta(days=31))
    create_email("recent@example.com").status = EmailStatus.SENT

    delete_old_emails()

    assert set(db.session.scalars(select(Email.recipient))) == {
        "meeting@example.com",
        "pending@example.com",
        "recent@example.com",
    }
