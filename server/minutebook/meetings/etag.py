"""The ETag of a meeting's detail, computed in one query so that an unchanged poll is cheap.

PostgreSQL gives each version of a row the id of the transaction that wrote it (xmin). The ETag
sums a hash of id and xmin over every row that the detail is built from, so it changes with any
insert, update or delete among them, in whatever order the transactions commit.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    exists,
    func,
    literal_column,
    select,
    union,
    union_all,
)

from minutebook.accounts.models import User
from minutebook.accounts.viewer import VIEWER, bind_viewer
from minutebook.agenda.models import AgendaItem, AgendaProposal, CarriedTask
from minutebook.core.database import db
from minutebook.documents.models import Document
from minutebook.meetings.models import Meeting, Participant
from minutebook.meetings.permissions import MEETING_ID, select_visible_meeting_ids
from minutebook.minutes.models import MinutesVersion
from minutebook.notes.models import Note
from minutebook.notes.permissions import is_note_visible
from minutebook.organizations.known_accounts import is_known_account
from minutebook.organizations.models import Department, Project
from minutebook.tasks.models import Comment, Task
from minutebook.tasks.queries import is_meeting_task


def select_row_versions(model: Any, *conditions: SQLColumnExpression[bool]) -> Select[str]:
    xmin = literal_column(f"{model.__tablename__}.xmin", Text)
    return select((cast(model.id, Text) + cast(xmin, Text)).label("version")).where(*conditions)


def build_etag_statement(meeting_id: BindParameter[UUID], user_id: BindParameter[UUID]) -> Any:
    tasks = select(Task).where(is_meeting_task(meeting_id)).cte()
    meeting = select(Meeting).where(Meeting.id == meeting_id).cte()
    linked_meeting_ids = union(
        select(meeting.c.id),
        select(meeting.c.previous_meeting_id),
        select(Meeting.id).where(Meeting.previous_meeting_id == meeting_id),
        select(tasks.c.meeting_id),
    )
    is_listed_note = (Note.meeting_id == meeting_id) & is_note_visible(user_id)
    # People who are named in the detail need not be participants, or may have been removed.
    note_people = select(Note.author_id, Note.owner_email).where(is_listed_note).distinct().cte()
    emails = union(
        select(Participant.email).where(Participant.meeting_id == meeting_id),
        select(tasks.c.owner_email),
        select(note_people.c.owner_email),
    )
    # An account counts once for each of these that knows it, and an unknown one changes nothing.
    organization_ids = union(
        select(meeting.c.organization_id), select(tasks.c.organization_id)
    ).subquery()
    user_ids = union(
        select(note_people.c.author_id),
        select(tasks.c.creator_id),
        select(Document.uploader_id).where(Document.meeting_id == meeting_id),
        select(AgendaProposal.proposer_id).where(AgendaProposal.meeting_id == meeting_id),
    )
    # A task's can_edit holds for the organizer of any meeting into which it was carried.
    is_carried_by_user = exists().where(
        Meeting.id == CarriedTask.meeting_id, Meeting.organizer_id == user_id
    )
    project_ids = union(select(meeting.c.project_id), select(tasks.c.project_id))
    department_ids = union(select(meeting.c.department_id), select(tasks.c.department_id))
    # The organizer's newer_task_count depends on the previous meeting's tasks.
    previous_id = select(meeting.c.previous_meeting_id).where(meeting.c.organizer_id == user_id)
    previous_task_ids: CompoundSelect[UUID] = union_all(
        select(Task.id).where(Task.meeting_id.in_(previous_id)),
        select(CarriedTask.task_id).where(CarriedTask.meeting_id.in_(previous_id)),
    )
    versions = union_all(
        select_row_versions(Task, Task.id.in_(previous_task_ids)),
        select_row_versions(Meeting, Meeting.id.in_(linked_meeting_ids)),
        select_row_versions(Participant, Participant.meeting_id.in_(linked_meeting_ids)),
        select_row_versions(User, User.email.in_(emails)).join_from(
            User, organization_ids, is_known_account(User.id, organization_ids.c.organization_id)
        ),
        select_row_versions(User, User.id.in_(user_ids)),
        select_row_versions(Project, Project.id.in_(project_ids)),
        select_row_versions(Department, Department.id.in_(department_ids)),
        select_row_versions(Note, is_listed_note),
        select_row_versions(Task, Task.id.in_(select(tasks.c.id))),
        select_row_versions(Comment, Comment.task_id.in_(select(tasks.c.id))),
        select_row_versions(
            CarriedTask, CarriedTask.task_id.in_(select(tasks.c.id)), is_carried_by_user
        ),
        *(
            select_row_versions(model, model.meeting_id == meeting_id)
            for model in (AgendaItem, AgendaProposal, CarriedTask, Document, MinutesVersion)
        ),
    ).subquery()
    return select(cast(func.sum(func.hashtextextended(versions.c.version, 0)), Text))


ETAG_STATEMENT = build_etag_statement(MEETING_ID, VIEWER.id).where(
    select_visible_meeting_ids(VIEWER).filter_by(meeting_id=MEETING_ID).exists()
)


def compute_meeting_etag(meeting_id: UUID, user: User) -> str | None:
    """Return None unless user sees the meeting.

    Call this before building the detail, so that the ETag is never newer than the body.
    """
    etag: str | None = db.session.scalar(ETAG_STATEMENT, bind_viewer(user, meeting_id=meeting_id))
    return etag
