from threading import Thread

import pytest

from minutebook.mail.delivery import deliver_due_emails
from minutebook.mail.mailer import SmtpMailer, get_mailer
from minutebook.mail.messages import EmailContent, build_message
from minutebook.mail.models import EmailStatus
from tests.support.outbox import create_email
from tests.support.smtp_server import SmtpServer


@pytest.fixture
def smtp_server(app):
    with SmtpServer() as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        app.extensions["mailer"] = SmtpMailer(server.url)
        yield server
        server.shutdown()


def test_one_connection_delivers_every_due_email(smtp_server):
    for index in range(3):
        create_email(f"{index}@example.com")

    deliver_due_emails()

    assert (len(smtp_server.messages), smtp_server.connection_count) == (3, 1)


def test_line_that_starts_with_from_is_sent_unchanged(smtp_server):
    content = EmailContent("Subject", "Fees\nFrom April they rise", "<p>Fees</p>", reply_to=None)

    get_mailer().send_message(build_message(create_email(), content))
    get_mailer().close()

    assert b"\r\nFrom April they rise" in smtp_server.messages[0]


@pytest.mark.parametrize(
    ("command", "reply", "expected_status"),
    [
        ("CONNECT", "554 no service", EmailStatus.PENDING),
        ("AUTH", "535 5.7.8 bad credentials", EmailStatus.PENDING),
        ("MAIL", "553 sender not allowed", EmailStatus.PENDING),
        ("RCPT", "530 authentication required", EmailStatus.PENDING),
        ("RCPT", "554 5.7.1 relay access denied", EmailStatus.PENDING),
        ("RCPT", "450 4.2.0 greylisted", EmailStatus.PENDING),
        ("RCPT", "421 closing", EmailStatus.PENDING),
        ("RCPT", "550 5.1.1 unknown user", EmailStatus.FAILED),
        ("END_OF_DATA", "451 try later", EmailStatus.PENDING),
        ("END_OF_DATA", "552 too large", EmailStatus.FAILED),
        ("QUIT", "500 error", EmailStatus.SENT),
    ],
)
def test_reply_determines_the_status(smtp_server, command, reply, expected_status):
    smtp_server.replies[command] = reply
    email = create_email()

    deliver_due_emails()

    assert email.status == expected_status


@pytest.mark.parametrize("command", ["CONNECT", "RCPT"])
def test_hanging_server_leaves_the_email_pending(app, smtp_server, command):
    app.extensions["mailer"] = SmtpMailer(smtp_server.url, timeout_seconds=0.2)
    smtp_server.replies[command] = None
    email = create_email()

    deliver_due_emails()

    assert (email.status, email.is_claimed) == (EmailStatus.PENDING, False)


def test_rejected_login_ends_the_run(smtp_server):
    smtp_server.replies["AUTH"] = "535 bad credentials"
    emails = [create_email(), create_email()]

    deliver_due_emails()

    assert [email.attempt_count for email in emails] == [1, 0]


def test_nothing_is_sent_when_starttls_is_missing(app, smtp_server):
    app.extensions["mailer"] = SmtpMailer(smtp_server.url.replace("smtp:", "smtp+starttls:"))
    email = create_email()

    deliver_due_emails()

    assert (email.status, smtp_server.messages) == (EmailStatus.PENDING, [])


def test_address_that_needs_smtputf8_fails_on_a_server_without_it(smtp_server):
    email = create_email("олена@example.com")

    deliver_due_emails()

    assert email.status == EmailStatus.FAILED
