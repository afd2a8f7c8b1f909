"""The organizations that a read of everything that a user sees has to cover."""

from uuid import UUID

from sqlalchemy import CompoundSelect, except_, select, union

from minutebook.accounts.viewer import Viewer
from minutebook.agenda.models import CarriedTask
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.organizations.models import Member
from minutebook.tasks.models import Task


def select_related_organization_ids(user: Viewer) -> CompoundSelect[UUID]:
    """The organizations of every meeting and task that user sees, and possibly others."""
    meeting_ids = select_visible_meeting_ids(user)
    member_organization_ids = select(Member.organization_id).where(Member.user_id == user.id)
    # Subtracting the meetings of those organizations is faster than looking each meeting up.
    external_meeting_ids = except_(
        meeting_ids, select(Meeting.id).where(Meeting.organization_id.in_(member_organization_ids))
    )
    carried_task_ids = select(CarriedTask.task_id).where(
        CarriedTask.is_cross_organization, CarriedTask.meeting_id.in_(meeting_ids)
    )
    return union(
        member_organization_ids,
        select(Meeting.organization_id).where(Meeting.id.in_(external_meeting_ids)),
        select(Task.organization_id).where(Task.owner_email == user.email),
        select(Task.organization_id).where(Task.creator_id == user.id),
        select(Task.organization_id).where(Task.id.in_(carried_task_ids)),
    )
