"""The agenda for the PDF, the clipboard and the device's mail composer."""

from flask import render_template

from minutebook.announcements.document import build_agenda_document, describe_title_and_date
from minutebook.core.database import JsonObject
from minutebook.core.printing import render_print_page
from minutebook.core.translation import gettext, use_language
from minutebook.deliveries.service import list_recipients
from minutebook.meetings.models import Meeting


def build_agenda_subject(meeting: Meeting) -> str:
    return gettext("Agenda: %(title)s") % {"title": describe_title_and_date(meeting)}


def render_printout(meeting: Meeting) -> JsonObject:
    """Return the values for PrintoutSchema."""
    with use_language(meeting.organization.language):
        title = build_agenda_subject(meeting)
        document = build_agenda_document(meeting)
        return {
            "title": title,
            "html": render_print_page("print/agenda.html", title, document=document),
            "text": render_template("agenda.txt", document=document),
        }


def render_mail_draft(meeting: Meeting, sender_email: str) -> JsonObject:
    """Return the values for MailDraftSchema. Download links are personal, so it has none."""
    with use_language(meeting.organization.language):
        return {
            "recipients": [each for each in list_recipients(meeting) if each != sender_email],
            "subject": build_agenda_subject(meeting),
            "body": render_template("email/agenda.txt", document=build_agenda_document(meeting)),
        }
