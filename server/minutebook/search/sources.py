"""One SELECT for each searched table, restricted by the rule that also guards its detail."""

from typing import Any

from sqlalchemy import (
    Double,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    case,
    cast,
    exists,
    false,
    func,
    null,
    select,
)

from minutebook.accounts.viewer import VIEWER
from minutebook.agenda.models import AgendaItem
from minutebook.core.pagination import Rows
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.minutes.permissions import IS_PUBLISHED
from minutebook.notes.models import Note, NoteKind
from minutebook.notes.permissions import is_note_visible
from minutebook.search.matching import IndexedModel, contains_words, match_words
from minutebook.search.schemas import SearchResultKind
from minutebook.tasks.models import Task
from minutebook.tasks.permissions import is_task_visible

Expression = SQLColumnExpression[Any]

KIND_RANKS = {kind.value: rank for rank, kind in enumerate(SearchResultKind)}


def select_meetings() -> Subquery:
    """The user's meetings, computed once for all sources.

    They are sorted like the results, so a search for a common word ends after the newest few.
    """
    visible = (
        select(
            Meeting.id,
            Meeting.title,
            Meeting.search_text,
            Meeting.organizer_id,
            func.coalesce(Meeting.starts_at, Meeting.created_at).label("time"),
        )
        .where(Meeting.id.in_(select_visible_meeting_ids(VIEWER)))
        .cte()
    )
    return select(visible).order_by(visible.c.time.desc(), visible.c.id.desc()).subquery()


def select_source(
    meetings: Subquery,
    kind: Expression | SearchResultKind,
    source_id: Expression,
    text: Expression,
    position: Expression | int = 0,
    **overrides: Expression,
) -> Rows:
    """Select the columns that the sources share. position orders one kind within a meeting."""
    kind_text = cast(kind, Text)
    columns: dict[str, Expression] = {
        "group_time": meetings.c.time,
        "group_id": meetings.c.id,
        "rank": case(KIND_RANKS, value=kind_text),
        "position": cast(position, Double),
        "id": source_id,
        "kind": kind_text,
        "text": text,
        "meeting_id": meetings.c.id,
        "agenda_item_id": cast(null(), Uuid),
        "is_private": false(),
        "owner_email": cast(null(), Text),
        "task_status": cast(null(), Text),
    }
    return select(*(column.label(name) for name, column in (columns | overrides).items()))


def select_meeting_titles(meetings: Subquery) -> Rows:
    source = select_source(meetings, SearchResultKind.MEETING, meetings.c.id, meetings.c.title)
    return source.where(contains_words(meetings.c.search_text))


def select_notes(meetings: Subquery, rare_in: frozenset[IndexedModel]) -> Rows:
    """A task note is omitted when its task matches too, so that the two are one result."""
    is_task_note = Note.kind == NoteKind.TASK
    has_matching_task = exists().where(Task.note_id == Note.id, contains_words(Task.search_text))
    return (
        select_source(
            meetings,
            Note.kind,
            Note.id,
            Note.text,
            func.date_part("epoch", Note.created_at),
            agenda_item_id=Note.agenda_item_id,
            is_private=Note.is_private,
            owner_email=case((is_task_note, Note.owner_email)),
        )
        .where(Note.meeting_id == meetings.c.id, is_note_visible(VIEWER.id))
        .where(match_words(Note, rare_in), ~is_task_note | ~has_matching_task)
    )


def select_tasks(meetings: Subquery, rare_in: frozenset[IndexedModel]) -> Rows:
    """A task's meeting is omitted unless the user sees it, since its date is not theirs to know."""
    return (
        select_source(
            meetings,
            SearchResultKind.TASK,
            Task.id,
            func.concat_ws(" · ", Task.title, Task.description),
            func.date_part("epoch", Task.created_at),
            group_time=func.coalesce(meetings.c.time, Task.created_at),
            group_id=func.coalesce(meetings.c.id, Task.id),
            owner_email=Task.owner_email,
            task_status=cast(Task.status, Text),
        )
        .outerjoin_from(Task, meetings, meetings.c.id == Task.meeting_id)
        .where(is_task_visible(VIEWER, match_words(Task, rare_in)))
    )


def select_agenda_items(meetings: Subquery) -> Rows:
    return select_source(
        meetings, SearchResultKind.AGENDA_ITEM, AgendaItem.id, AgendaItem.title, AgendaItem.position
    ).where(AgendaItem.meeting_id == meetings.c.id, contains_words(AgendaItem.search_text))


def select_edited_summaries(meetings: Subquery) -> Rows:
    """The organizer reads the summary as it is now."""
    return (
        select_source(meetings, SearchResultKind.MINUTES, meetings.c.id, Minutes.edited_summary)
        .where(Minutes.meeting_id == meetings.c.id, meetings.c.organizer_id == VIEWER.id)
        .where(contains_words(Minutes.search_text))
    )


def select_sent_summaries(meetings: Subquery) -> Rows:
    """The other participants read the summary of the last published version."""
    last_number = (
        select(func.max(MinutesVersion.number))
        .where(MinutesVersion.meeting_id == meetings.c.id, IS_PUBLISHED)
        .correlate(meetings)
        .scalar_subquery()
    )
    summary = MinutesVersion.document["summary"].as_string()
    return (
        select_source(meetings, SearchResultKind.MINUTES, meetings.c.id, summary)
        .where(MinutesVersion.meeting_id == meetings.c.id, MinutesVersion.number == last_number)
        .where(meetings.c.organizer_id.is_distinct_from(VIEWER.id))
        .where(contains_words(MinutesVersion.search_text))
    )


def list_sources(rare_in: frozenset[IndexedModel]) -> list[Rows]:
    meetings = select_meetings()
    return [
        select_meeting_titles(meetings),
        select_notes(meetings, rare_in),
        select_tasks(meetings, rare_in),
        select_agenda_items(meetings),
        select_edited_summaries(meetings),
        select_sent_summaries(meetings),
    ]
