from minutebook.accounts.models import User
from minutebook.core.clock import get_current_time
from minutebook.core.database import JsonObject, db
from minutebook.deliveries.service import list_missing_recipients, list_recipients, queue_deliveries
from minutebook.mail.models import EmailKind
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import can_edit_meeting, is_organizer
from minutebook.minutes import versions
from minutebook.minutes.document import MinutesDocument
from minutebook.minutes.models import Minutes
from minutebook.minutes.permissions import require_finished
from minutebook.minutes.queries import get_edited_summary


def get_readable_document(meeting: Meeting, user: User) -> MinutesDocument:
    """The organizer reads the current document, and a participant the last published one."""
    if is_organizer(meeting, user):
        return versions.get_current_document(meeting)
    return versions.list_published_versions(meeting)[0].document


def describe_minutes(meeting: Meeting, user: User) -> JsonObject:
    """Return the values for MinutesSchema."""
    document = get_readable_document(meeting, user)
    published_versions = versions.list_published_versions(meeting)
    sent_version = next((version for version in published_versions if version.sent_at), None)
    is_sent = sent_version is not None and versions.is_version_current(
        sent_version, meeting, document
    )
    if sent_version and is_sent:
        recipients = list_missing_recipients(meeting, sent_version.id)
    else:
        recipients = list_recipients(meeting)
    can_send = can_edit_meeting(meeting, user)
    can_edit = can_send and document["approval"] is None
    return {
        "document": document,
        "fingerprint": versions.compute_fingerprint(document),
        "versions": published_versions,
        "is_summary_edited": can_edit and get_edited_summary(meeting) is not None,
        "has_changed_since_sent": can_send and sent_version is not None and not is_sent,
        "unsent_recipient_count": len(recipients) if can_send else 0,
        "can_edit": can_edit,
        "can_send": can_send,
    }


def set_summary(meeting: Meeting, summary: str | None) -> None:
    """None restores the generated summary."""
    require_finished(meeting)
    versions.require_not_approved(meeting)
    db.session.merge(
        Minutes(
            meeting_id=meeting.id, organization_id=meeting.organization_id, edited_summary=summary
        )
    )


def send_minutes(meeting: Meeting, sender: User, fingerprint: str | None = None) -> None:
    """Store the current document and queue it for each participant who has not been sent it."""
    require_finished(meeting)
    version = versions.store_version(meeting, versions.get_previewed_document(meeting, fingerprint))
    version.sent_at = version.sent_at or get_current_time()
    queue_deliveries(meeting, EmailKind.MINUTES, version.id, {}, sender)
