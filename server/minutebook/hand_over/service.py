from minutebook.accounts.models import User
from minutebook.core.errors import ApiError
from minutebook.mail.models import EmailKind
from minutebook.mail.outbox import count_remaining_recipients, queue_email
from minutebook.meetings.models import Meeting, Participant


def hand_over_meeting(meeting: Meeting, participant: Participant, organizer: User) -> None:
    """The meeting keeps its organization, so its minutes keep their name, zone and language."""
    successor = participant.account
    if successor is None or successor is organizer:
        message = f"participant_id={participant.id} has no known account or is the organizer"
        raise ApiError(409, "conflict", message)
    meeting.organizer = successor
    # These identify an event in the previous organizer's device calendar.
    meeting.calendar_event_ref = meeting.calendar_series_ref = None
    # The recipient limit suppresses the notice and never refuses the hand-over.
    if count_remaining_recipients(organizer) > 0:
        queue_email(
            EmailKind.HAND_OVER, successor.email, {}, meeting_id=meeting.id, caused_by=organizer
        )
