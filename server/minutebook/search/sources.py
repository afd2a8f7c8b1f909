"""One SELECT for each searched table, restricted by the rule that also guards its detail."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    case,
    cast,
    exists,
    false,
    func,
    null,
    select,
)

from minutebook.accounts.models import User
from minutebook.agenda.models import AgendaItem
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.minutes.permissions import IS_PUBLISHED
from minutebook.notes.models import Note, NoteKind
from minutebook.notes.permissions import is_note_visible
from minutebook.search.schemas import SearchResultKind
from minutebook.tasks.models import Task
from minutebook.tasks.permissions import is_task_visible

Expression = SQLColumnExpression[Any]
Source = Select[*tuple[Any, ...]]

MEETING_TIME = func.coalesce(Meeting.starts_at, Meeting.created_at)


def contains_words(search_text: Expression, words: Sequence[str]) -> ColumnElement[bool]:
    return and_(*(search_text.contains(word, autoescape=True) for word in words))


def select_source(
    kind: Expression | SearchResultKind,
    source_id: Expression,
    text: Expression,
    position: Expression | int = 0,
    **overrides: Expression,
) -> Source:
    """Select the columns that the sources share. position orders one kind within a meeting."""
    columns: dict[str, Expression] = {
        "kind": cast(kind, Text),
        "id": source_id,
        "text": text,
        "position": cast(position, Double),
        "group_time": MEETING_TIME,
        "meeting_id": Meeting.id,
        "agenda_item_id": cast(null(), Uuid),
        "is_private": false(),
        "owner_email": cast(null(), Text),
        "task_status": cast(null(), Text),
    }
    return select(*(column.label(name) for name, column in (columns | overrides).items()))


def is_meeting_visible(user: User) -> ColumnElement[bool]:
    return Meeting.id.in_(select_visible_meeting_ids(user))


def select_meeting_titles(words: Sequence[str], user: User) -> Source:
    return select_source(SearchResultKind.MEETING, Meeting.id, Meeting.title).where(
        is_meeting_visible(user), contains_words(Meeting.search_text, words)
    )


def select_notes(words: Sequence[str], user: User) -> Source:
    """A task note is omitted when its task matches too, so that the two are one result."""
    is_task_note = Note.kind == NoteKind.TASK
    has_matching_task = exists().where(
        Task.note_id == Note.id, contains_words(Task.search_text, words)
    )
    return (
        select_source(
            Note.kind,
            Note.id,
            Note.text,
            func.date_part("epoch", Note.created_at),
            agenda_item_id=Note.agenda_item_id,
            is_private=Note.is_private,
            owner_email=case((is_task_note, Note.owner_email)),
        )
        .join_from(Note, Meeting)
        .where(is_meeting_visible(user), is_note_visible(user.id))
        .where(contains_words(Note.search_text, words), ~is_task_note | ~has_matching_task)
    )


def select_tasks(words: Sequence[str], user: User) -> Source:
    """A task's meeting is omitted unless the user sees it, since its date is not theirs to know."""
    return (
        select_source(
            SearchResultKind.TASK,
            Task.id,
            func.concat_ws(" · ", Task.title, Task.description),
            func.date_part("epoch", Task.created_at),
            group_time=func.coalesce(MEETING_TIME, Task.created_at),
            owner_email=Task.owner_email,
            task_status=cast(Task.status, Text),
        )
        .outerjoin_from(Task, Meeting, (Meeting.id == Task.meeting_id) & is_meeting_visible(user))
        .where(is_task_visible(user), contains_words(Task.search_text, words))
    )


def select_agenda_items(words: Sequence[str], user: User) -> Source:
    kind = SearchResultKind.AGENDA_ITEM
    return (
        select_source(kind, AgendaItem.id, AgendaItem.title, AgendaItem.position)
        .join_from(AgendaItem, Meeting)
        .where(is_meeting_visible(user), contains_words(AgendaItem.search_text, words))
    )


def select_edited_summaries(words: Sequence[str], user: User) -> Source:
    """The organizer reads the summary as it is now."""
    return (
        select_source(SearchResultKind.MINUTES, Meeting.id, Minutes.edited_summary)
        .join_from(Minutes, Meeting)
        .where(Meeting.organizer_id == user.id, contains_words(Minutes.search_text, words))
    )


def select_sent_summaries(words: Sequence[str], user: User) -> Source:
    """The other participants read the summary of the last published version."""
    last_version_id = (
        select(MinutesVersion.id)
        .where(MinutesVersion.meeting_id == Meeting.id, IS_PUBLISHED)
        .order_by(MinutesVersion.number.desc())
        .limit(1)
        .correlate(Meeting)
        .scalar_subquery()
    )
    summary = MinutesVersion.document["summary"].as_string()
    return (
        select_source(SearchResultKind.MINUTES, Meeting.id, summary)
        .join_from(MinutesVersion, Meeting, MinutesVersion.meeting_id == Meeting.id)
        .where(is_meeting_visible(user), Meeting.organizer_id.is_distinct_from(user.id))
        .where(contains_words(MinutesVersion.search_text, words))
        .where(MinutesVersion.id == last_version_id)
    )


def list_sources(words: Sequence[str], user: User) -> list[Source]:
    return [
        select_meeting_titles(words, user),
        select_notes(words, user),
        select_tasks(words, user),
        select_agenda_items(words, user),
        select_edited_summaries(words, user),
        select_sent_summaries(words, user),
    ]
