from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from minutebook.agenda.models import MAX_AGENDA_ITEMS, AgendaItem
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import MEETING_ID

AGENDA_ITEMS = (
    select(AgendaItem)
    .where(AgendaItem.meeting_id == MEETING_ID)
    .order_by(AgendaItem.position)
    .options(joinedload(AgendaItem.carried_tasks))
)


def list_agenda_items(meeting: Meeting) -> Sequence[AgendaItem]:
    return db.session.scalars(AGENDA_ITEMS, {"meeting_id": meeting.id}).unique().all()


def get_agenda_item(meeting: Meeting, item_id: UUID) -> AgendaItem:
    item = db.session.scalar(select(AgendaItem).filter_by(id=item_id, meeting_id=meeting.id))
    if item is None:
        raise ApiError(404, "not_found", f"item_id={item_id} was not found")
    return item


def store_agenda(meeting: Meeting, items: Sequence[AgendaItem]) -> None:
    """Store items, which include all of meeting's existing ones, in the given order."""
    if len(items) > MAX_AGENDA_ITEMS:
        message = f"item_count={len(items)} exceeds {MAX_AGENDA_ITEMS}"
        raise ApiError(409, "agenda_item_limit", message)
    for position, item in enumerate(items):
        item.meeting_id = meeting.id
        item.organization_id = meeting.organization_id
        item.position = position
    db.session.add_all(items)


def append_agenda_items(meeting: Meeting, new_items: Sequence[AgendaItem]) -> None:
    store_agenda(meeting, [*list_agenda_items(meeting), *new_items])


def insert_agenda_items(meeting: Meeting, new_items: Sequence[AgendaItem], index: int) -> None:
    items = list_agenda_items(meeting)
    store_agenda(meeting, [*items[:index], *new_items, *items[index:]])


def add_agenda_items(meeting: Meeting, item_values: Sequence[JsonObject]) -> None:
    """Append the items whose ids the agenda does not contain yet."""
    values_by_id = {values["id"]: values for values in item_values}
    for item in list_agenda_items(meeting):
        values_by_id.pop(item.id, None)
    append_agenda_items(meeting, [AgendaItem(**values) for values in values_by_id.values()])


def update_agenda_item(item: AgendaItem, values: JsonObject) -> None:
    # A follow-up generates its own item of each other kind.
    if values.get("is_deferred") and not item.is_regular:
        raise ApiError(409, "conflict", f"An item of kind={item.kind} cannot be deferred")
    for name, value in values.items():
        setattr(item, name, value)


def move_agenda_item(meeting: Meeting, item: AgendaItem, after_item_id: UUID | None) -> None:
    """Move one item relative to another, which keeps any item that the client has not seen."""
    items = [each for each in list_agenda_items(meeting) if each is not item]
    preceding_ids = [None, *(each.id for each in items)]
    if after_item_id not in preceding_ids:
        message = f"after_item_id={after_item_id} is not another item of the agenda"
        raise ApiError(409, "conflict", message)
    items.insert(preceding_ids.index(after_item_id), item)
    store_agenda(meeting, items)


def delete_agenda_item(item: AgendaItem) -> None:
    """The foreign keys clear agenda_item_id on the item's notes and keep its carried tasks."""
    db.session.delete(item)
