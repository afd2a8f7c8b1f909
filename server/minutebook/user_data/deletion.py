from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import delete, exists, select, union

from minutebook.accounts.models import User, VerificationCode
from minutebook.action_links.models import ActionToken
from minutebook.agenda.models import AgendaItem
from minutebook.core.database import db
from minutebook.mail.models import Email, EmailStatus
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.minutes.permissions import IS_PUBLISHED
from minutebook.notes.models import Note
from minutebook.organizations.members import appoint_successor, group_teammates
from minutebook.organizations.models import Invitation, Member, Organization
from minutebook.organizations.permissions import lock_own_organizations
from minutebook.tasks.models import Task
from minutebook.user_data.anonymization import anonymize_user
from minutebook.user_data.deletion_scope import (
    is_own_private_note,
    is_task_deleted,
    select_deleted_meeting_ids,
)


def delete_account(user: User, successor_ids: Mapping[UUID, UUID]) -> None:
    """successor_ids maps an organization's id to that of the member who becomes its admin."""
    lock_own_organizations(user)
    for member, other_members in group_teammates(user).items():
        appoint_successor(member, other_members, successor_ids.get(member.organization_id))
    # These locks make a concurrent hand-over or new record precede the deletion, or fail.
    db.session.execute(select(Meeting.id).filter_by(organizer_id=user.id).with_for_update())
    db.session.refresh(user, with_for_update=True)
    organization_ids = list_related_organization_ids(user)

    delete_own_records(user)
    anonymize_user(user)
    for model in (ActionToken, Invitation, VerificationCode):
        db.session.execute(delete(model).filter_by(email=user.email))
    # The foreign keys delete the user's sessions, memberships and templates, and clear authorship.
    db.session.execute(delete(User).filter_by(id=user.id))
    delete_unused_organizations(organization_ids)


def list_related_organization_ids(user: User) -> list[UUID]:
    deleted_meeting_ids = select_deleted_meeting_ids(user)
    statement = union(
        select(Member.organization_id).filter_by(user_id=user.id),
        select(Meeting.organization_id).where(Meeting.id.in_(select_visible_meeting_ids(user))),
        select(Task.organization_id).where(is_task_deleted(user, deleted_meeting_ids)),
    )
    return list(db.session.scalars(statement))


def delete_own_records(user: User) -> None:
    """The worker deletes the stored objects of the documents that go with their meetings."""
    meeting_ids = select_deleted_meeting_ids(user)
    organized_ids = select(Meeting.id).filter_by(organizer_id=user.id)
    is_shared_for_approval = exists().where(AgendaItem.minutes_version_id == MinutesVersion.id)
    statements = [
        delete(Task).where(is_task_deleted(user, meeting_ids)),
        delete(Note).where(is_own_private_note(user)),
        # A pending notice of a cancellation is still delivered.
        delete(Email).where(Email.meeting_id.in_(meeting_ids), Email.status != EmailStatus.PENDING),
        delete(Meeting).where(Meeting.id.in_(meeting_ids)),
        # Only the organizer could read a kept meeting's draft summary and unpublished versions.
        delete(Minutes).where(Minutes.meeting_id.in_(organized_ids)),
        delete(MinutesVersion).where(
            MinutesVersion.meeting_id.in_(organized_ids), ~IS_PUBLISHED, ~is_shared_for_approval
        ),
    ]
    for statement in statements:
        db.session.execute(statement.execution_options(synchronize_session=False))


def delete_unused_organizations(organization_ids: list[UUID]) -> None:
    """An organization without members stays while a kept meeting or task belongs to it."""
    is_unused = [
        ~exists().where(model.organization_id == Organization.id)
        for model in (Member, Meeting, Task)
    ]
    db.session.execute(
        delete(Organization).where(Organization.id.in_(organization_ids), *is_unused)
    )
