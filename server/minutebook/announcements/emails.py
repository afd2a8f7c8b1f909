"""Renders the agenda and the notice of a change from the meeting as it is at delivery."""

from minutebook.announcements.document import (
    build_agenda_document,
    describe_title_and_date,
)
from minutebook.announcements.printout import build_agenda_subject
from minutebook.announcements.service import mark_agenda_sent
from minutebook.core.database import JsonObject
from minutebook.core.translation import Language, gettext, use_language
from minutebook.deliveries.service import is_still_participant, is_superseded
from minutebook.documents.links import LINK_LIFETIME, list_document_links
from minutebook.mail.messages import EmailContent, render_email
from minutebook.mail.models import Email, EmailStatus
from minutebook.meetings.models import Meeting


def render_agenda_email(email: Email) -> EmailContent | None:
    meeting = find_active_meeting(email)
    if meeting is None:
        return None
    with use_language(meeting.organization.language):
        return render_agenda(email, meeting, build_agenda_subject(meeting), notice=None)


def record_agenda_delivery(email: Email) -> None:
    """Only a batch's first accepted email counts: a late retry does not inform the others."""
    meeting = email.meeting
    if meeting is None or email.status != EmailStatus.SENT:
        return
    if meeting.agenda_sent_at is None or meeting.agenda_sent_at < email.created_at:
        mark_agenda_sent(meeting)


def render_change_email(email: Email) -> EmailContent | None:
    if cancellation := email.payload["cancellation"]:
        return render_cancellation(email, cancellation)
    meeting = find_active_meeting(email)
    if meeting is None:
        return None
    with use_language(meeting.organization.language):
        subject = gettext("Updated: %(title)s") % {"title": describe_title_and_date(meeting)}
        notice = gettext("This meeting has changed. Please check the date and time below.")
        return render_agenda(email, meeting, subject, notice)


def render_cancellation(email: Email, cancellation: JsonObject) -> EmailContent | None:
    meeting = email.meeting
    if meeting and not (meeting.cancelled_at and is_deliverable(email)):
        return None
    with use_language(Language(cancellation["language"])):
        return render_email("cancellation", reply_to=email.payload["reply_to"], **cancellation)


def render_agenda(email: Email, meeting: Meeting, subject: str, notice: str | None) -> EmailContent:
    return render_email(
        "agenda",
        subject,
        reply_to=email.payload["reply_to"],
        notice=notice,
        document=build_agenda_document(meeting),
        document_links=list_document_links(meeting, email.recipient),
        link_lifetime_days=LINK_LIFETIME.days,
    )


def find_active_meeting(email: Email) -> Meeting | None:
    """Return the meeting, unless it is cancelled or email no longer applies."""
    meeting = email.meeting
    return meeting if meeting and not meeting.cancelled_at and is_deliverable(email) else None


def is_deliverable(email: Email) -> bool:
    return is_still_participant(email) and not is_superseded(email)
