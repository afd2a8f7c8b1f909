from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from minutebook.agenda.models import CarriedTask
from minutebook.core.database import db
from minutebook.meetings.models import Meeting
from minutebook.tasks.models import ACTIVE_STATUSES, Task
from minutebook.tasks.queries import is_meeting_task


def list_uncarried_task_ids(meeting: Meeting) -> Sequence[UUID]:
    """The open tasks raised in or carried into the previous meeting that meeting does not list.

    Empty once meeting is finished, or when someone else organizes the previous meeting.
    """
    if not meeting.previous_meeting_id or meeting.finished_at:
        return []
    has_same_organizer = exists().where(
        Meeting.id == meeting.previous_meeting_id, Meeting.organizer_id == meeting.organizer_id
    )
    is_carried = exists().where(
        CarriedTask.meeting_id == meeting.id, CarriedTask.task_id == Task.id
    )
    statement = select(Task.id).where(
        has_same_organizer,
        is_meeting_task(meeting.previous_meeting_id),
        Task.status.in_(ACTIVE_STATUSES),
        ~is_carried,
    )
    return db.session.scalars(statement.order_by(Task.created_at, Task.id)).all()
