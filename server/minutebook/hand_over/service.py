from minutebook.accounts.models import User
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.core.translation import gettext, use_language
from minutebook.mail.messages import EmailContent, render_email
from minutebook.mail.models import Email, EmailKind
from minutebook.mail.outbox import count_remaining_recipients, queue_email
from minutebook.meetings.models import Meeting, Participant


def hand_over_meeting(meeting: Meeting, participant: Participant, organizer: User) -> None:
    """The meeting keeps its organization, so its minutes keep their name, zone and language."""
    successor = participant.account
    if successor is None or successor is organizer:
        message = f"participant_id={participant.id} has no account or is the organizer"
        raise ApiError(409, "conflict", message)
    meeting.organizer = successor
    # These identify an event in the previous organizer's device calendar.
    meeting.calendar_event_ref = meeting.calendar_series_ref = None
    # The recipient limit suppresses the notice and never refuses the hand-over.
    if count_remaining_recipients(organizer) > 0:
        queue_email(
            EmailKind.HAND_OVER, successor.email, {}, meeting_id=meeting.id, caused_by=organizer
        )


def render_hand_over_email(email: Email) -> EmailContent | None:
    meeting = db.session.get(Meeting, email.meeting_id) if email.meeting_id else None
    sender = db.session.get(User, email.caused_by_id) if email.caused_by_id else None
    if not meeting or not meeting.organizer or meeting.organizer.email != email.recipient:
        return None
    with use_language(meeting.organization.language):
        subject = gettext("You are now the organizer of %(title)s") % {"title": meeting.title}
        return render_email("hand_over", subject, reply_to=sender.email if sender else None)
