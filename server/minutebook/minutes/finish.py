from datetime import datetime

from sqlalchemy import func, select, update

from minutebook.agenda.models import CarriedTask
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.meetings.follow_ups import forward_deferred_items
from minutebook.meetings.models import Attendance, Meeting
from minutebook.notes.models import Note
from minutebook.tasks.models import Task
from minutebook.tasks.owners import CARRIED_OWNER_NAME


def finish_meeting(meeting: Meeting) -> None:
    """Set the meeting's status to held. A meeting that is already finished is left unchanged."""
    if meeting.finished_at:
        return
    now = get_current_time()
    meeting.starts_at = meeting.starts_at or find_first_note_time(meeting) or now
    meeting.finished_at = now
    complete_attendance(meeting)
    store_carried_task_states(meeting)
    forward_deferred_items(meeting)


def find_first_note_time(meeting: Meeting) -> datetime | None:
    return db.session.scalar(
        select(func.min(Note.created_at)).where(Note.meeting_id == meeting.id, ~Note.is_private)
    )


def complete_attendance(meeting: Meeting) -> None:
    """Everyone is present if no attendance was taken; otherwise the unmarked are absent."""
    was_taken = any(each.attendance for each in meeting.participants if each.email)
    default_attendance = Attendance.ABSENT if was_taken else Attendance.PRESENT
    for participant in meeting.participants:
        participant.attendance = participant.attendance or default_attendance


def store_carried_task_states(meeting: Meeting) -> None:
    state = func.jsonb_build_object(
        *("title", Task.title),
        *("owner", CARRIED_OWNER_NAME),
        *("due_date", Task.due_date),
        *("status", Task.status),
    )
    db.session.execute(
        update(CarriedTask)
        .where(CarriedTask.meeting_id == meeting.id, CarriedTask.task_id == Task.id)
        .values(state_at_finish=state)
    )
