"""The minutes email. Its batch id is the id of the version that it contains."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from minutebook.action_links.tokens import create_task_link
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.translation import Language, gettext, use_language
from minutebook.deliveries.service import is_batch_complete, is_still_participant
from minutebook.documents.links import list_document_links
from minutebook.mail.messages import EmailContent, render_email
from minutebook.mail.models import Email, EmailStatus
from minutebook.meetings.models import Meeting
from minutebook.minutes.models import MinutesVersion
from minutebook.task_emails.events import mark_tasks_delivered
from minutebook.tasks.models import ACTIVE_STATUSES, Task
from minutebook.tasks.queries import is_meeting_task


def render_minutes_email(email: Email) -> EmailContent | None:
    version = find_current_version(email)
    if version is None or not is_still_participant(email):
        return None
    meeting = db.session.get_one(Meeting, version.meeting_id)
    tasks = list_own_tasks(meeting, email.recipient)
    email.payload = email.payload | {"task_ids": [str(task.id) for task in tasks]}
    with use_language(Language(version.document["language"])):
        label = describe_version(version)
        return render_email(
            "minutes",
            gettext("%(label)s: %(title)s") % {"label": label, "title": version.document["title"]},
            reply_to=meeting.organizer.email if meeting.organizer else None,
            label=label,
            document=version.document,
            organizer=meeting.organizer,
            own_tasks=[(task, create_task_link(task, email.recipient)) for task in tasks],
            document_links=list_document_links(meeting, email.recipient),
        )


def complete_minutes_email(email: Email) -> None:
    if version := find_current_version(email):
        update_meeting_status(version)
    if email.status == EmailStatus.SENT:
        mark_tasks_delivered([UUID(each) for each in email.payload["task_ids"]], email.recipient)


def update_meeting_status(version: MinutesVersion) -> None:
    """Set the status to minutesSent once the batch of version is complete."""
    # Without the lock, two workers that finish together would each see the other's email pending.
    meeting = db.session.get_one(Meeting, version.meeting_id, with_for_update={"key_share": True})
    if is_batch_complete(meeting, version.id):
        meeting.minutes_sent_at = get_current_time()


def find_current_version(email: Email) -> MinutesVersion | None:
    """Return the email's version, or None if a later one has been sent since."""
    version = db.session.scalar(
        select(MinutesVersion)
        .where(MinutesVersion.meeting_id == email.meeting_id, MinutesVersion.sent_at.is_not(None))
        .order_by(MinutesVersion.number.desc())
        .limit(1)
    )
    return version if version and str(version.id) == email.payload["batch_id"] else None


def list_own_tasks(meeting: Meeting, recipient: str) -> Sequence[Task]:
    statement = select(Task).where(
        is_meeting_task(meeting.id), Task.owner_email == recipient, Task.status.in_(ACTIVE_STATUSES)
    )
    return db.session.scalars(statement.order_by(Task.due_date, Task.created_at)).all()


def describe_version(version: MinutesVersion) -> str:
    if version.approved_at:
        return gettext("Approved minutes")
    was_sent_before = exists().where(
        MinutesVersion.meeting_id == version.meeting_id,
        MinutesVersion.number < version.number,
        MinutesVersion.sent_at.is_not(None),
    )
    is_update = db.session.scalar(select(was_sent_before))
    return gettext("Updated minutes") if is_update else gettext("Minutes")
