"""What a follow-up takes over from the previous meeting."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from minutebook.agenda.formalities import count_opening_items, find_previous_minutes_item
from minutebook.agenda.models import MAX_AGENDA_ITEMS, AgendaItem, AgendaItemKind, CarriedTask
from minutebook.agenda.service import insert_agenda_items, list_agenda_items, store_agenda
from minutebook.core.database import db
from minutebook.core.translation import gettext, use_language
from minutebook.meetings.carry_over import list_uncarried_task_ids
from minutebook.meetings.models import Meeting
from minutebook.minutes.approval import add_approval_item
from minutebook.tasks.models import Task

OPEN_TASKS_MINUTES = 10


def build_follow_up_agenda(
    meeting: Meeting, previous: Meeting, *, repeats_agenda: bool, approves_minutes: bool
) -> None:
    """Add the generated items, and the previous agenda or only its deferred items."""
    previous_items = list_agenda_items(previous)
    copies = [
        copy_agenda_item(item)
        for item in previous_items
        if item.is_regular and (repeats_agenda or item.is_deferred)
    ]
    own_opening_count = count_opening_items(list_agenda_items(meeting))
    insert_agenda_items(meeting, copies, 0 if repeats_agenda else own_opening_count)

    # The generated items keep their position in a repeated agenda, and else follow its opening.
    previous_indexes = [index for index, item in enumerate(previous_items) if not item.is_regular]
    if repeats_agenda and previous_indexes:
        index = previous_indexes[0]
    else:
        index = count_opening_items(list_agenda_items(meeting))
    carry_open_tasks(meeting, index)
    if approves_minutes:
        # "Last year's minutes" are those of previous only if previous had the same agenda.
        item = find_previous_minutes_item(
            list_agenda_items(meeting), includes_annual=repeats_agenda
        )
        add_approval_item(meeting, previous, index, existing_item=item)


def carry_open_tasks(meeting: Meeting, index: int | None = None) -> None:
    """List the previous meeting's open tasks under "Open tasks".

    If that item is missing, it is inserted at index, by default after the opening items.
    """
    task_ids = list_uncarried_task_ids(meeting)
    if not task_ids:
        return
    items = list_agenda_items(meeting)
    item = next((each for each in items if each.kind == AgendaItemKind.OPEN_TASKS), None)
    if item is None:
        with use_language(meeting.organization.language):
            title = gettext("Open tasks")
        item = AgendaItem(kind=AgendaItemKind.OPEN_TASKS, title=title, minutes=OPEN_TASKS_MINUTES)
        insert_agenda_items(meeting, [item], count_opening_items(items) if index is None else index)
    append_carried_tasks(item, task_ids)


def append_carried_tasks(item: AgendaItem, task_ids: Sequence[UUID]) -> None:
    first_position = max((carried.position + 1 for carried in item.carried_tasks), default=0)
    cross_organization_ids = set(
        db.session.scalars(
            select(Task.id).where(
                Task.id.in_(task_ids), Task.organization_id != item.organization_id
            )
        )
    )
    item.carried_tasks.extend(
        CarriedTask(
            meeting_id=item.meeting_id,
            task_id=task_id,
            position=position,
            is_cross_organization=task_id in cross_organization_ids,
        )
        for position, task_id in enumerate(task_ids, first_position)
    )


def forward_deferred_items(meeting: Meeting) -> None:
    """Add meeting's deferred items to the follow-ups that were scheduled before it finished."""
    deferred_items = [
        item for item in list_agenda_items(meeting) if item.is_deferred and item.is_regular
    ]
    if not deferred_items:
        return
    follow_ups = lock_pending_follow_ups(meeting)
    items_by_meeting_id = defaultdict(list)
    statement = select(AgendaItem).where(AgendaItem.meeting_id.in_(each.id for each in follow_ups))
    for item in db.session.scalars(statement.order_by(AgendaItem.position)):
        items_by_meeting_id[item.meeting_id].append(item)

    for follow_up in follow_ups:
        items = items_by_meeting_id[follow_up.id]
        titles = {item.title for item in items}
        copies = [copy_agenda_item(item) for item in deferred_items if item.title not in titles]
        index = count_opening_items(items)
        items[index:index] = copies[: MAX_AGENDA_ITEMS - len(items)]
        store_agenda(follow_up, items)


def lock_pending_follow_ups(meeting: Meeting) -> Sequence[Meeting]:
    statement = select(Meeting).where(
        Meeting.previous_meeting_id == meeting.id,
        Meeting.organizer_id == meeting.organizer_id,
        Meeting.finished_at.is_(None),
        Meeting.cancelled_at.is_(None),
    )
    return db.session.scalars(statement.order_by(Meeting.id).with_for_update(key_share=True)).all()


def copy_agenda_item(item: AgendaItem) -> AgendaItem:
    return AgendaItem(title=item.title, presenter=item.presenter, minutes=item.minutes)
