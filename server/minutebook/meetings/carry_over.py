from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, select

from minutebook.agenda.models import CarriedTask
from minutebook.core.database import db
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import MEETING_ID
from minutebook.tasks.models import ACTIVE_STATUSES, Task
from minutebook.tasks.queries import is_meeting_task

PREVIOUS_MEETING_ID = bindparam("previous_meeting_id", type_=Uuid)

has_same_organizer = exists().where(
    Meeting.id == PREVIOUS_MEETING_ID, Meeting.organizer_id == bindparam("organizer_id")
)
is_carried = exists().where(CarriedTask.meeting_id == MEETING_ID, CarriedTask.task_id == Task.id)

UNCARRIED_TASK_IDS = (
    select(Task.id)
    .where(has_same_organizer, is_meeting_task(PREVIOUS_MEETING_ID))
    .where(Task.status.in_(ACTIVE_STATUSES), ~is_carried)
    .order_by(Task.created_at, Task.id)
)


def list_uncarried_task_ids(meeting: Meeting) -> Sequence[UUID]:
    """The open tasks raised in or carried into the previous meeting that meeting does not list.

    Empty once meeting is finished, or when someone else organizes the previous meeting.
    """
    if not meeting.previous_meeting_id or meeting.finished_at:
        return []
    parameters = {
        "meeting_id": meeting.id,
        "previous_meeting_id": meeting.previous_meeting_id,
        "organizer_id": meeting.organizer_id,
    }
    return db.session.scalars(UNCARRIED_TASK_IDS, parameters).all()
