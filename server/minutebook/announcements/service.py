from uuid import UUID

from minutebook.accounts.models import User
from minutebook.announcements.emails import describe_cancellation
from minutebook.deliveries.service import queue_deliveries
from minutebook.mail.models import EmailKind
from minutebook.meetings.models import Meeting


def send_agenda(meeting: Meeting, batch_id: UUID, sender: User) -> None:
    queue_deliveries(meeting, EmailKind.AGENDA, batch_id, {"reply_to": sender.email}, sender)


def send_change_notice(meeting: Meeting, batch_id: UUID, sender: User) -> None:
    cancellation = describe_cancellation(meeting) if meeting.cancelled_at else None
    payload = {"reply_to": sender.email, "cancellation": cancellation}
    queue_deliveries(meeting, EmailKind.MEETING_CHANGE, batch_id, payload, sender)
    meeting.announced_schedule = meeting.schedule
