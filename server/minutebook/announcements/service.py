from uuid import UUID

from minutebook.accounts.models import User
from minutebook.announcements.document import describe_schedule, describe_title_and_date
from minutebook.core.clock import get_current_time
from minutebook.core.database import JsonObject
from minutebook.core.translation import gettext, use_language
from minutebook.deliveries.service import queue_deliveries
from minutebook.mail.models import EmailKind
from minutebook.meetings.models import Meeting


def send_agenda(meeting: Meeting, batch_id: UUID, sender: User) -> None:
    queue_deliveries(meeting, EmailKind.AGENDA, batch_id, {"reply_to": sender.email}, sender)


def mark_agenda_sent(meeting: Meeting) -> None:
    meeting.agenda_sent_at = get_current_time()
    meeting.announced_schedule = meeting.schedule


def send_change_notice(meeting: Meeting, batch_id: UUID, sender: User) -> None:
    cancellation = describe_cancellation(meeting) if meeting.cancelled_at else None
    payload = {"reply_to": sender.email, "cancellation": cancellation}
    queue_deliveries(meeting, EmailKind.MEETING_CHANGE, batch_id, payload, sender)
    meeting.announced_schedule = meeting.schedule


def describe_cancellation(meeting: Meeting) -> JsonObject:
    """The email stores this, because the organizer may delete the meeting before delivery."""
    with use_language(meeting.organization.language):
        return {
            "language": meeting.organization.language,
            "subject": gettext("Cancelled: %(title)s")
            % {"title": describe_title_and_date(meeting)},
            "title": meeting.title,
            "schedule": describe_schedule(meeting),
        }
