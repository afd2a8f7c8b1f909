from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from minutebook.accounts.models import User
from minutebook.agenda.models import AgendaItem, CarriedTask
from minutebook.core.database import JsonObject, db
from minutebook.core.merge import EPOCH
from minutebook.core.pagination import fetch_page
from minutebook.meetings.detail import describe_meeting_header
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.meetings.schemas import MeetingScope
from minutebook.tasks.models import ACTIVE_STATUSES, Task

is_undated = Meeting.starts_at.is_(None)
is_draft = is_undated & Meeting.agenda_sent_at.is_(None)

MEETING_ROWS = select(
    Meeting,
    select(func.count()).where(AgendaItem.meeting_id == Meeting.id).label("agenda_item_count"),
    select(func.count())
    .select_from(CarriedTask)
    .join(Task, Task.id == CarriedTask.task_id)
    .where(CarriedTask.meeting_id == Meeting.id, Task.status.in_(ACTIVE_STATUSES))
    .label("open_task_count"),
).options(joinedload(Meeting.project))


def list_meetings(user: User, query: JsonObject) -> JsonObject:
    """Upcoming meetings come soonest first, after the undated; the others, latest first."""
    scope = query["scope"]
    is_visible = Meeting.id.in_(select_visible_meeting_ids(user))
    sort_time = (
        Meeting.created_at
        if scope == MeetingScope.DRAFTS
        else func.coalesce(Meeting.starts_at, EPOCH)
    )
    page = fetch_page(
        MEETING_ROWS.where(is_visible, match_scope(scope, query["day_start"], user)),
        [sort_time, Meeting.id],
        query,
        list_name=scope,
        is_descending=scope != MeetingScope.UPCOMING,
    )
    return {
        "items": [
            {**row, **describe_meeting_header(row["Meeting"], user)} for row in page["items"]
        ],
        "next_cursor": page["next_cursor"],
        "draft_count": db.session.scalar(select(func.count()).where(is_visible, is_draft)),
        "has_meetings": db.session.scalar(select(select_visible_meeting_ids(user).exists())),
    }


def match_scope(scope: MeetingScope, day_start: datetime, user: User) -> ColumnElement[bool]:
    if scope == MeetingScope.ORGANIZED:
        return (Meeting.organizer_id == user.id) & ~is_draft
    if scope == MeetingScope.DRAFTS:
        return is_draft
    if scope == MeetingScope.PAST:
        return Meeting.starts_at < day_start
    return (Meeting.starts_at >= day_start) | (is_undated & ~is_draft)
