"""Batches: the emails of one sending, one for each participant of a meeting."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.deliveries.schemas import DeliveryStatus
from minutebook.mail.models import Email, EmailKind, EmailStatus
from minutebook.mail.outbox import DEFAULT_PRIORITY, require_recipient_quota
from minutebook.meetings.models import Meeting, Participant

BATCH_ID = Email.payload["batch_id"].as_string()


def queue_deliveries(
    meeting: Meeting, kind: EmailKind, batch_id: UUID, payload: JsonObject, sender: User
) -> None:
    """Queue an email for each participant who has none in the batch. meeting is locked."""
    recipients = list_missing_recipients(meeting, batch_id)
    require_recipient_quota(sender, len(recipients))
    db.session.add_all(
        Email(
            kind=kind,
            recipient=recipient,
            payload=payload | {"batch_id": str(batch_id)},
            deduplication_key=build_deduplication_key(meeting, str(batch_id), recipient),
            meeting_id=meeting.id,
            caused_by_id=sender.id,
            priority=DEFAULT_PRIORITY,
        )
        for recipient in recipients
    )


def build_deduplication_key(meeting: Meeting, batch_id: str, recipient: str) -> str:
    return f"batch:{meeting.id}:{batch_id}:{recipient}"


def list_recipients(meeting: Meeting) -> list[str]:
    return [participant.email for participant in meeting.participants if participant.email]


def list_missing_recipients(meeting: Meeting, batch_id: UUID) -> list[str]:
    queued_recipients = {email.recipient for email in list_batch_emails(meeting, batch_id)}
    return [each for each in list_recipients(meeting) if each not in queued_recipients]


def list_batch_emails(meeting: Meeting, batch_id: UUID) -> Sequence[Email]:
    statement = select(Email).where(Email.meeting_id == meeting.id, str(batch_id) == BATCH_ID)
    return db.session.scalars(statement.order_by(Email.created_at, Email.recipient)).all()


def is_batch_complete(meeting: Meeting, batch_id: UUID) -> bool:
    """Whether SMTP accepted an email, and no other is pending or has failed for a participant."""
    recipients = list_recipients(meeting)
    rows = db.session.execute(
        select(Email.status, Email.recipient).where(
            Email.meeting_id == meeting.id, str(batch_id) == BATCH_ID
        )
    )
    statuses = {
        status
        for status, recipient in rows
        if status != EmailStatus.FAILED or recipient in recipients
    }
    return statuses - {EmailStatus.SKIPPED} == {EmailStatus.SENT}


def is_still_participant(email: Email) -> bool:
    is_participant = exists().where(
        Participant.meeting_id == email.meeting_id, Participant.email == email.recipient
    )
    return bool(db.session.scalar(select(is_participant)))


def is_superseded(email: Email) -> bool:
    """Whether a later batch has an email of the same kind for the same meeting and recipient."""
    has_later_email = exists().where(
        Email.meeting_id == email.meeting_id,
        Email.kind == email.kind,
        Email.recipient == email.recipient,
        Email.created_at > email.created_at,
    )
    return bool(db.session.scalar(select(has_later_email)))


def describe_latest_batch(meeting: Meeting, kind: EmailKind) -> JsonObject:
    """Return the values for DeliveryListSchema."""
    batch_id = db.session.scalar(
        select(BATCH_ID)
        .where(Email.meeting_id == meeting.id, Email.kind == kind)
        .order_by(Email.created_at.desc())
        .limit(1)
    )
    emails = list_batch_emails(meeting, UUID(batch_id)) if batch_id else []
    participants = {participant.email: participant for participant in meeting.participants}
    return {"items": [describe_delivery(each, participants.get(each.recipient)) for each in emails]}


def describe_delivery(email: Email, participant: Participant | None) -> JsonObject:
    return {
        "id": email.id,
        "email": email.recipient,
        "name": participant.display_name if participant else None,
        "status": get_delivery_status(email),
        "can_correct_address": can_correct_address(email, participant),
    }


def get_delivery_status(email: Email) -> DeliveryStatus:
    completed_attempt_count = email.attempt_count - 1 if email.is_claimed else email.attempt_count
    if email.status == EmailStatus.PENDING and completed_attempt_count > 0:
        return DeliveryStatus.DELAYED
    return DeliveryStatus(email.status)


def can_correct_address(email: Email, participant: Participant | None) -> bool:
    """The organizer's address is that of their account, which never changes."""
    if participant is None or email.status != EmailStatus.FAILED:
        return False
    meeting = participant.meeting
    is_organizer = meeting.organizer is not None and meeting.organizer.email == participant.email
    return not is_organizer and not meeting.cancelled_at
