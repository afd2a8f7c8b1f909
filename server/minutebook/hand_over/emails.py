"""The email that tells a participant that they are now the organizer."""

from minutebook.announcements.document import describe_schedule
from minutebook.core.translation import gettext, use_language
from minutebook.mail.messages import EmailContent, render_email
from minutebook.mail.models import Email


def render_hand_over_email(email: Email) -> EmailContent | None:
    meeting, sender = email.meeting, email.caused_by
    if not meeting or not meeting.organizer or meeting.organizer.email != email.recipient:
        return None
    with use_language(meeting.organization.language):
        subject = gettext("You are now the organizer of %(title)s") % {"title": meeting.title}
        return render_email(
            "hand_over",
            subject,
            reply_to=sender.email if sender else None,
            organization_name=meeting.organization.name,
            schedule=describe_schedule(meeting),
        )
