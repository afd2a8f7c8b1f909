"""Each factory stores a valid record. Keyword arguments override its columns."""

from datetime import timedelta
from functools import cache
from uuid import uuid4

from minutebook.accounts.models import User
from minutebook.accounts.passwords import hash_password
from minutebook.agenda.models import AgendaItem, AgendaItemKind, CarriedTask
from minutebook.agenda.service import append_agenda_items
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.translation import Language
from minutebook.documents.models import Document
from minutebook.meetings.models import Meeting, Participant
from minutebook.notes.models import Note, NoteKind
from minutebook.organizations.models import Department, Member, Organization, Project, Role
from minutebook.tasks.models import Comment, CommentChannel, Task

PASSWORD = "correct horse battery"

get_password_hash = cache(hash_password)


def store_record(record):
    db.session.add(record)
    db.session.flush()
    return record


def format_timestamp(**offset):
    """Return the updatedAt of a queued write, at a timedelta offset from now."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def create_organization(**values):
    defaults = {"time_zone": "Europe/London", "language": Language.ENGLISH}
    return store_record(Organization(**defaults | values))


def create_user(organization=None, role=Role.ADMIN, **values):
    organization = organization or create_organization()
    defaults = {"email": f"{uuid4().hex}@example.com", "password_hash": get_password_hash(PASSWORD)}
    user = store_record(User(organization=organization, **defaults | values))
    add_member(organization, user, role)
    return user


def add_member(organization, user, role=Role.MEMBER):
    return store_record(Member(organization=organization, user=user, role=role))


def create_project(organization, name="Board"):
    return store_record(Project(organization_id=organization.id, name=name))


def create_department(organization, name="Finance"):
    return store_record(Department(organization_id=organization.id, name=name))


def create_meeting(organizer, participants=(), **values):
    """participants contains users and email addresses."""
    emails = [organizer.email, *(getattr(person, "email", person) for person in participants)]
    defaults = {
        "organization_id": organizer.organization_id,
        "title": "January board meeting",
        "starts_at": get_current_time(),
        "duration_min": 60,
    }
    return store_record(
        Meeting(
            organizer=organizer,
            participants=[Participant(email=email) for email in emails],
            **defaults | values,
        )
    )


def create_agenda_item(meeting, **values):
    item = AgendaItem(**{"title": "Spring fair", "minutes": 10} | values)
    append_agenda_items(meeting, [item])
    return store_record(item)


def create_note(meeting, author=None, **values):
    defaults = {"kind": NoteKind.NOTE, "text": "The hall is free in April."}
    author_id = (author or meeting.organizer).id
    references = {"meeting_id": meeting.id, "organization_id": meeting.organization_id}
    return store_record(Note(author_id=author_id, **references | defaults | values))


def create_task(meeting=None, creator=None, **values):
    """Without a meeting, the task is stand-alone and creator is required."""
    creator = creator or meeting.organizer
    defaults = {
        "organization_id": (meeting or creator).organization_id,
        "title": "Book the hall",
        "owner_email": creator.email,
        "remind_days_before": 1,
    }
    return store_record(
        Task(meeting=meeting, creator=creator, is_standalone=meeting is None, **defaults | values)
    )


def carry_tasks(meeting, tasks):
    """Add an "Open tasks" item that lists tasks."""
    carried_tasks = [
        CarriedTask(
            meeting_id=meeting.id,
            task_id=task.id,
            position=position,
            is_cross_organization=task.organization_id != meeting.organization_id,
        )
        for position, task in enumerate(tasks)
    ]
    return create_agenda_item(
        meeting, kind=AgendaItemKind.OPEN_TASKS, title="Open tasks", carried_tasks=carried_tasks
    )


def create_comment(task, **values):
    defaults = {"author_email": task.owner_email, "body": "On it.", "via": CommentChannel.APP}
    return store_record(Comment(task_id=task.id, **defaults | values))


def create_document(meeting, uploader=None, **values):
    """Store the row only, with no object in storage."""
    defaults = {
        "file_name": "Accounts.pdf",
        "size_bytes": 1024,
        "mime": "application/pdf",
        "storage_key": uuid4().hex,
    }
    uploader = uploader or meeting.organizer
    return store_record(Document(meeting_id=meeting.id, uploader=uploader, **defaults | values))
