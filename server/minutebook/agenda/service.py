from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from minutebook.agenda.models import MAX_AGENDA_ITEMS, AgendaItem
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.meetings.models import Meeting


def list_agenda_items(meeting: Meeting) -> Sequence[AgendaItem]:
    statement = (
        select(AgendaItem)
        .where(AgendaItem.meeting_id == meeting.id)
        .order_by(AgendaItem.position)
        .options(joinedload(AgendaItem.carried_tasks))
    )
    return db.session.scalars(statement).unique().all()


def append_agenda_items(meeting: Meeting, new_items: Sequence[AgendaItem]) -> None:
    items = [*list_agenda_items(meeting), *new_items]
    if len(items) > MAX_AGENDA_ITEMS:
        message = f"item_count={len(items)} exceeds {MAX_AGENDA_ITEMS}"
        raise ApiError(409, "agenda_item_limit", message)
    for position, item in enumerate(items):
        item.meeting_id = meeting.id
        item.position = position
    db.session.add_all(new_items)
