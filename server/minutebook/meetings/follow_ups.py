"""What a follow-up takes over from the previous meeting."""

from collections.abc import Sequence
from itertools import takewhile
from uuid import UUID

from sqlalchemy import select

from minutebook.agenda.models import MAX_AGENDA_ITEMS, AgendaItem, AgendaItemKind, CarriedTask
from minutebook.agenda.service import append_agenda_items, list_agenda_items
from minutebook.core.database import db
from minutebook.core.translation import gettext, use_language
from minutebook.meetings.carry_over import list_uncarried_task_ids
from minutebook.meetings.models import Meeting
from minutebook.minutes.approval import add_approval_item

OPEN_TASKS_MINUTES = 10


def build_follow_up_agenda(
    meeting: Meeting, previous: Meeting, *, repeats_agenda: bool, approves_minutes: bool
) -> None:
    """Add the generated items, and the previous agenda or only its deferred items."""
    previous_items = list_agenda_items(previous)
    copies = [
        copy_agenda_item(item)
        for item in previous_items
        if is_regular(item) and (repeats_agenda or item.is_deferred)
    ]
    # A repeated agenda keeps its opening items, such as a welcome, before the generated ones.
    has_generated_item = not all(is_regular(item) for item in previous_items)
    opening_items = list(takewhile(is_regular, previous_items))
    opening_count = len(opening_items) if repeats_agenda and has_generated_item else 0

    append_agenda_items(meeting, copies[:opening_count])
    if approves_minutes:
        add_approval_item(meeting, previous)
    carry_open_tasks(meeting)
    append_agenda_items(meeting, copies[opening_count:])


def carry_open_tasks(meeting: Meeting) -> None:
    """List the previous meeting's open tasks under "Open tasks", adding that item if needed."""
    task_ids = list_uncarried_task_ids(meeting)
    if not task_ids:
        return
    items = list_agenda_items(meeting)
    item = next((each for each in items if each.kind == AgendaItemKind.OPEN_TASKS), None)
    if item is None:
        with use_language(meeting.organization.language):
            title = gettext("Open tasks")
        item = AgendaItem(kind=AgendaItemKind.OPEN_TASKS, title=title, minutes=OPEN_TASKS_MINUTES)
        append_agenda_items(meeting, [item])
    append_carried_tasks(item, task_ids)


def append_carried_tasks(item: AgendaItem, task_ids: Sequence[UUID]) -> None:
    first_position = max((carried.position + 1 for carried in item.carried_tasks), default=0)
    item.carried_tasks.extend(
        CarriedTask(meeting_id=item.meeting_id, task_id=task_id, position=position)
        for position, task_id in enumerate(task_ids, first_position)
    )


def forward_deferred_items(meeting: Meeting) -> None:
    """Add meeting's deferred items to the follow-ups that were scheduled before it finished."""
    deferred_items = [
        item for item in list_agenda_items(meeting) if item.is_deferred and is_regular(item)
    ]
    if not deferred_items:
        return
    follow_ups = select(Meeting).where(
        Meeting.previous_meeting_id == meeting.id,
        Meeting.organizer_id == meeting.organizer_id,
        Meeting.finished_at.is_(None),
        Meeting.cancelled_at.is_(None),
    )
    for follow_up in db.session.scalars(follow_ups.with_for_update(key_share=True)).all():
        items = list_agenda_items(follow_up)
        titles = {item.title for item in items}
        copies = [copy_agenda_item(item) for item in deferred_items if item.title not in titles]
        append_agenda_items(follow_up, copies[: MAX_AGENDA_ITEMS - len(items)])


def is_regular(item: AgendaItem) -> bool:
    return item.kind == AgendaItemKind.REGULAR


def copy_agenda_item(item: AgendaItem) -> AgendaItem:
    return AgendaItem(title=item.title, presenter=item.presenter, minutes=item.minutes)
