from functools import cache

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import joinedload

from minutebook.accounts.models import User
from minutebook.accounts.viewer import VIEWER, bind_viewer
from minutebook.agenda.models import AgendaItem, CarriedTask
from minutebook.core.database import JsonObject, db
from minutebook.core.merge import EPOCH
from minutebook.core.pagination import Paging, Rows, fetch_page, limit_to_page, select_page
from minutebook.meetings.detail import describe_meeting_header
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.meetings.schemas import MeetingScope
from minutebook.tasks.models import ACTIVE_STATUSES, Task

is_visible = Meeting.id.in_(select_visible_meeting_ids(VIEWER))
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

MEETING_TOTALS = select(
    select(func.count()).where(is_visible, is_draft).label("draft_count"),
    select_visible_meeting_ids(VIEWER).exists().label("has_meetings"),
)


def list_meetings(user: User, query: JsonObject) -> JsonObject:
    """Upcoming meetings come soonest first, after the undated; the others, latest first."""
    scope = query["scope"]
    paging = Paging(
        scope, is_descending=scope != MeetingScope.UPCOMING, has_cursor=bool(query["cursor"])
    )
    parameters = bind_viewer(user, day_start=query["day_start"])
    page = fetch_page(select_meeting_page(scope, paging), paging, query, parameters)
    return {
        "items": [
            {**row, **describe_meeting_header(row["Meeting"], user)} for row in page["items"]
        ],
        "next_cursor": page["next_cursor"],
        **db.session.execute(MEETING_TOTALS, parameters).mappings().one(),
    }


@cache
def select_meeting_page(scope: MeetingScope, paging: Paging) -> Rows:
    """The page's ids come from indexes alone, so only its own rows are read from the table."""
    sort_time = (
        Meeting.created_at
        if scope == MeetingScope.DRAFTS
        else func.coalesce(Meeting.starts_at, EPOCH)
    )
    sort_keys = [sort_time, Meeting.id]
    meeting_ids = select(Meeting.id).where(is_visible, match_scope(scope)).correlate(None)
    page_ids = limit_to_page(meeting_ids, sort_keys, paging)
    return select_page(MEETING_ROWS.where(Meeting.id.in_(page_ids)), sort_keys, paging)


def match_scope(scope: MeetingScope) -> ColumnElement[bool]:
    if scope == MeetingScope.ORGANIZED:
        return (Meeting.organizer_id == VIEWER.id) & ~is_draft
    if scope == MeetingScope.DRAFTS:
        return is_draft
    if scope == MeetingScope.PAST:
        return Meeting.starts_at < bindparam("day_start")
    return (Meeting.starts_at >= bindparam("day_start")) | (is_undated & ~is_draft)
