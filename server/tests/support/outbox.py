from minutebook.core.database import db
from minutebook.mail.models import Email, EmailKind, EmailStatus
from minutebook.mail.outbox import queue_email


def create_email(recipient="sam@example.com", kind=EmailKind.AGENDA, **options):
    email = db.session.get(Email, queue_email(kind, recipient, {}, **options))
    db.session.commit()
    return email


def consume_quota(user, email_count):
    """Store email_count sent emails that user caused."""
    values = {"kind": EmailKind.AGENDA, "payload": {}, "priority": 1, "status": EmailStatus.SENT}
    db.session.add_all(
        Email(recipient=f"{index}@example.com", caused_by_id=user.id, **values)
        for index in range(email_count)
    )
