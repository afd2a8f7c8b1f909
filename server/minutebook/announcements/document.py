"""The agenda as one structure, which the email, the composer's text and the PDF all render.

Every string is translated and formatted, so these functions are called inside use_language.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import accumulate
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_name
from sqlalchemy import select

from minutebook.agenda.models import AgendaItem, CarriedTask
from minutebook.agenda.service import list_agenda_items
from minutebook.core.database import db
from minutebook.core.date_formats import (
    format_local_time,
    format_long_date,
    format_short_date,
    get_babel_locale,
)
from minutebook.core.translation import gettext
from minutebook.documents.queries import list_documents
from minutebook.meetings.models import Meeting
from minutebook.tasks.models import ACTIVE_STATUSES, Task
from minutebook.tasks.owners import CARRIED_OWNER_NAME


@dataclass(frozen=True)
class AgendaLine:
    heading: str
    start_time: str | None
    duration: str | None
    presenter: str | None
    is_deferred: bool
    open_tasks: list[str]


@dataclass(frozen=True)
class AgendaDocument:
    organization_name: str | None
    title: str
    schedule: str
    location: str | None
    video_link: str | None
    description: str | None
    lines: list[AgendaLine]
    file_names: list[str]


def build_agenda_document(meeting: Meeting) -> AgendaDocument:
    schedule = describe_schedule(meeting)
    if meeting.cancelled_at:
        schedule = " · ".join([gettext("Meeting cancelled"), schedule])
    return AgendaDocument(
        organization_name=meeting.organization.name,
        title=meeting.title,
        schedule=schedule,
        location=meeting.location,
        video_link=meeting.video_link,
        description=meeting.description,
        lines=build_lines(meeting, list_agenda_items(meeting)),
        file_names=[document.file_name for document in list_documents(meeting)],
    )


def get_local_start(meeting: Meeting) -> datetime | None:
    time_zone = ZoneInfo(meeting.organization.time_zone)
    return meeting.starts_at.astimezone(time_zone) if meeting.starts_at else None


def format_offset_time(meeting: Meeting, offset_minutes: int) -> str | None:
    if meeting.starts_at is None:
        return None
    instant = meeting.starts_at + timedelta(minutes=offset_minutes)
    return format_local_time(instant, meeting.organization.time_zone)


def describe_schedule(meeting: Meeting) -> str:
    """Monday, 11 January 2027, 18:30-19:30 (Greenwich Mean Time)"""
    local_start = get_local_start(meeting)
    if local_start is None:
        return gettext("Date to be confirmed")
    date = format_long_date(local_start.date())
    times = f"{format_offset_time(meeting, 0)}–{format_offset_time(meeting, meeting.duration_min)}"
    return f"{date}, {times} ({get_timezone_name(local_start, locale=get_babel_locale())})"


def describe_title_and_date(meeting: Meeting) -> str:
    local_start = get_local_start(meeting)
    if local_start is None:
        return meeting.title
    return f"{meeting.title}, {format_short_date(local_start.date())}"


def build_lines(meeting: Meeting, items: Sequence[AgendaItem]) -> list[AgendaLine]:
    open_tasks = describe_open_tasks(meeting)
    offsets = list(accumulate((item.minutes for item in items), initial=0))
    # Without any duration, every item would show the meeting's own start time.
    is_timed = offsets[-1] > 0
    return [
        AgendaLine(
            heading=f"{index + 1}. {item.title}",
            start_time=format_offset_time(meeting, offsets[index]) if is_timed else None,
            duration=gettext("%(count)d min") % {"count": item.minutes} if item.minutes else None,
            presenter=item.presenter,
            is_deferred=item.is_deferred,
            open_tasks=[open_tasks[each] for each in item.carried_task_ids if each in open_tasks],
        )
        for index, item in enumerate(items)
    ]


def describe_open_tasks(meeting: Meeting) -> dict[UUID, str]:
    rows = db.session.execute(
        select(Task.id, Task.title, Task.due_date, CARRIED_OWNER_NAME.label("owner"))
        .join(CarriedTask, CarriedTask.task_id == Task.id)
        .where(CarriedTask.meeting_id == meeting.id, Task.status.in_(ACTIVE_STATUSES))
    )
    descriptions = {}
    for row in rows:
        parts = [row.title, row.owner]
        if row.due_date:
            parts.append(gettext("due %(date)s") % {"date": format_short_date(row.due_date)})
        descriptions[row.id] = " · ".join(parts)
    return descriptions
