"""Which records an account's deletion removes. The preview and the deletion share these rules."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    exists,
    func,
    or_,
    select,
    union_all,
)

from minutebook.accounts.models import User
from minutebook.accounts.viewer import VIEWER, Viewer, bind_viewer
from minutebook.agenda.models import CarriedTask
from minutebook.agenda_templates.models import Template
from minutebook.core.database import Base, JsonObject, db
from minutebook.core.planner import use_index_plans
from minutebook.documents.models import Document
from minutebook.meetings.models import Meeting, Participant
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.minutes.models import MinutesVersion
from minutebook.minutes.permissions import IS_PUBLISHED
from minutebook.notes.models import Note
from minutebook.organizations.known_accounts import is_known_account
from minutebook.organizations.members import group_teammates, needs_successor
from minutebook.organizations.models import Member
from minutebook.organizations.queries import describe_member
from minutebook.tasks.models import Task
from minutebook.tasks.permissions import restrict_to_visible_tasks


def is_other_account(
    user: Viewer, organization_id: SQLColumnExpression[UUID], is_preview: bool
) -> ColumnElement[bool]:
    """A preview ignores unknown accounts, which its counts would reveal. A deletion does not."""
    is_other = User.id != user.id
    return is_other & is_known_account(User.id, organization_id) if is_preview else is_other


def has_other_account_holder(user: Viewer, *, is_preview: bool) -> ColumnElement[bool]:
    return exists().where(
        Participant.meeting_id == Meeting.id,
        Participant.email == User.email,
        is_other_account(user, Meeting.organization_id, is_preview),
    )


def select_deleted_meeting_ids(user: Viewer, *, is_preview: bool = False) -> Select[UUID]:
    """The meetings of user, or of no organizer, except those finished with an account holder."""
    return (
        select(Meeting.id)
        .where(
            Meeting.id.in_(select_visible_meeting_ids(user)),
            (Meeting.organizer_id == user.id) | Meeting.organizer_id.is_(None),
            Meeting.finished_at.is_(None) | ~has_other_account_holder(user, is_preview=is_preview),
        )
        .correlate(None)
    )


def is_task_deleted(
    user: Viewer, meeting_ids: Select[UUID], *, is_preview: bool = False
) -> ColumnElement[bool]:
    """The condition on a task that no other account sees once meeting_ids are deleted."""
    has_teammate = exists().where(
        Member.organization_id == Task.organization_id, Member.user_id != user.id
    )
    is_kept = or_(
        exists().where(
            User.email == Task.owner_email, is_other_account(user, Task.organization_id, is_preview)
        ),
        Task.meeting_id.is_not(None) & Task.meeting_id.not_in(meeting_ids),
        exists().where(CarriedTask.task_id == Task.id, CarriedTask.meeting_id.not_in(meeting_ids)),
        Task.is_standalone & has_teammate,
    )
    # Another account sees every task that it created.
    created_ids = select(Task.id).where(Task.creator_id == user.id, ~is_kept)
    without_creator = select(Task.id).where(Task.creator_id.is_(None), ~is_kept)
    return Task.id.in_(union_all(created_ids, restrict_to_visible_tasks(without_creator, user)))


def is_own_private_note(user: Viewer) -> ColumnElement[bool]:
    return Note.is_private & (Note.author_id == user.id)


def select_row_count(model: type[Base], *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).select_from(model).where(*conditions).scalar_subquery()


def select_deletion_counts(user: Viewer) -> Select[*tuple[Any, ...]]:
    # One CTE, so that the counts share one search for the deleted meetings.
    meeting_ids = select(select_deleted_meeting_ids(user, is_preview=True).cte().c.id)
    is_deleted = Meeting.id.in_(meeting_ids)
    is_kept = Participant.meeting_id.not_in(meeting_ids)
    kept_meeting_ids = select_visible_meeting_ids(user).where(is_kept)
    # The first condition implies the second, and spares most meetings its lookup.
    has_minutes = Meeting.minutes_sent_at.is_not(None) | exists().where(
        MinutesVersion.meeting_id == Meeting.id, IS_PUBLISHED
    )
    counts = {
        "meeting_count": select_row_count(Meeting, is_deleted),
        "transferable_meeting_count": select_row_count(
            Meeting,
            is_deleted,
            Meeting.cancelled_at.is_(None),
            has_other_account_holder(user, is_preview=True),
        ),
        "task_count": select_row_count(Task, is_task_deleted(user, meeting_ids, is_preview=True)),
        "document_count": select_row_count(Document, Document.meeting_id.in_(meeting_ids)),
        "private_note_count": select_row_count(Note, is_own_private_note(user)),
        "template_count": select_row_count(Template, Template.owner_id == user.id),
        "kept_meeting_count": kept_meeting_ids.with_only_columns(func.count()).scalar_subquery(),
        "unsent_minutes_count": select_row_count(
            Meeting, Meeting.id.in_(kept_meeting_ids), Meeting.organizer_id == user.id, ~has_minutes
        ),
    }
    return select(*(count.label(name) for name, count in counts.items()))


DELETION_COUNTS = select_deletion_counts(VIEWER)


def describe_deletion(user: User) -> JsonObject:
    """Return the values for DeletionPreviewSchema."""
    use_index_plans()
    counts = db.session.execute(DELETION_COUNTS, bind_viewer(user)).mappings().one()
    return {**counts, "successions": list_successions(user)}


def list_successions(user: User) -> list[JsonObject]:
    return [
        {
            "id": member.organization_id,
            "name": member.organization.name,
            "candidates": [describe_member(each) for each in other_members],
        }
        for member, other_members in group_teammates(user).items()
        if needs_successor(member, other_members)
    ]
