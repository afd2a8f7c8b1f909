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
    or_,
    select,
    true,
    union_all,
)

from minutebook.accounts.viewer import VIEWER
from minutebook.agenda.models import AgendaItem
from minutebook.core.pagination import Rows
from minutebook.meetings.models import Meeting
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.minutes.permissions import IS_PUBLISHED
from minutebook.notes.models import Note, NoteKind
from minutebook.notes.permissions import is_note_visible
from minutebook.search.matching import contains_words
from minutebook.search.schemas import SearchResultKind
from minutebook.search.scope import is_candidate, is_in_scope, is_meeting_visible
from minutebook.tasks.models import Task
from minutebook.tasks.permissions import list_other_visibility_conditions

Expression = SQLColumnExpression[Any]

KIND_RANKS = {kind.value: rank for rank, kind in enumerate(SearchResultKind)}


def select_meetings(is_narrowed: bool) -> Subquery:
    """The user's meetings, or with is_narrowed those among the candidates."""
    time = func.coalesce(Meeting.starts_at, Meeting.created_at).label("time")
    statement = select(Meeting.id, Meeting.organization_id, Meeting.organizer_id, time).where(
        is_in_scope(Meeting.organization_id), is_meeting_visible(Meeting.id)
    )
    if is_narrowed:
        # IS TRUE makes this a filter on the index scan. A join would look each candidate up.
        statement = statement.where(is_candidate(Meeting.id, "meeting_ids").is_(True))
    return statement.order_by(time.desc(), Meeting.id.desc()).subquery()


def select_meeting_matches(is_narrowed: bool) -> Rows:
    """The meetings are sorted like the results and searched in turn, until the page is full."""
    meetings = select_meetings(is_narrowed)
    sources = (build_source(meetings).correlate(meetings) for build_source in SOURCE_BUILDERS)
    matches = union_all(*sources).lateral()
    return select(
        meetings.c.time.label("group_time"),
        meetings.c.id.label("group_id"),
        meetings.c.id.label("meeting_id"),
        meetings.c.organization_id,
        *matches.c,
    ).join_from(meetings, matches, true())


def select_other_task_matches(is_narrowed: bool) -> Rows:
    """The tasks from no meeting that the user sees, whose date is then not theirs to know."""
    is_searched = (
        is_candidate(Task.id, "task_ids") if is_narrowed else is_in_scope(Task.organization_id)
    )
    return select(
        Task.created_at.label("group_time"),
        Task.id.label("group_id"),
        cast(null(), Uuid).label("meeting_id"),
        Task.organization_id,
        *select_task_source().selected_columns,
    ).where(
        is_searched,
        contains_words(Task.search_text),
        ~is_meeting_visible(Task.meeting_id),
        or_(*list_other_visibility_conditions(VIEWER)),
    )


def select_source(
    kind: Expression | SearchResultKind,
    source_id: Expression,
    text: Expression,
    position: Expression | int = 0,
    **overrides: Expression,
) -> Rows:
    """Select the columns that the sources share. position orders one kind within a meeting."""
    kind_text = cast(kind, Text)
    columns: dict[str, Expression] = {
        "rank": case(KIND_RANKS, value=kind_text),
        "position": cast(position, Double),
        "id": source_id,
        "kind": kind_text,
        "text": text,
        "agenda_item_id": cast(null(), Uuid),
        "is_private": false(),
        "owner_email": cast(null(), Text),
        "task_status": cast(null(), Text),
    }
    return select(*(column.label(name) for name, column in (columns | overrides).items()))


def select_task_source() -> Rows:
    return select_source(
        SearchResultKind.TASK,
        Task.id,
        func.concat_ws(" · ", Task.title, Task.description),
        func.date_part("epoch", Task.created_at),
        owner_email=Task.owner_email,
        task_status=cast(Task.status, Text),
    )


def select_meeting_titles(meetings: Subquery) -> Rows:
    source = select_source(SearchResultKind.MEETING, Meeting.id, Meeting.title)
    return source.where(Meeting.id == meetings.c.id, contains_words(Meeting.search_text))


def select_notes(meetings: Subquery) -> Rows:
    """A task note is omitted when its task matches too, so that the two are one result."""
    is_task_note = Note.kind == NoteKind.TASK
    has_matching_task = exists().where(Task.note_id == Note.id, contains_words(Task.search_text))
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
        .where(Note.meeting_id == meetings.c.id, is_note_visible(VIEWER.id))
        .where(contains_words(Note.search_text), ~is_task_note | ~has_matching_task)
    )


def select_tasks(meetings: Subquery) -> Rows:
    source = select_task_source()
    return source.where(Task.meeting_id == meetings.c.id, contains_words(Task.search_text))


def select_agenda_items(meetings: Subquery) -> Rows:
    return select_source(
        SearchResultKind.AGENDA_ITEM, AgendaItem.id, AgendaItem.title, AgendaItem.position
    ).where(AgendaItem.meeting_id == meetings.c.id, contains_words(AgendaItem.search_text))


def select_edited_summaries(meetings: Subquery) -> Rows:
    """The organizer reads the summary as it is now."""
    return (
        select_source(SearchResultKind.MINUTES, Minutes.meeting_id, Minutes.edited_summary)
        .where(Minutes.meeting_id == meetings.c.id, meetings.c.organizer_id == VIEWER.id)
        .where(contains_words(Minutes.search_text))
    )


def select_sent_summaries(meetings: Subquery) -> Rows:
    """The other participants read the summary of the last published version."""
    version = (
        select(MinutesVersion.meeting_id, MinutesVersion.document, MinutesVersion.search_text)
        .where(MinutesVersion.meeting_id == meetings.c.id, IS_PUBLISHED)
        .order_by(MinutesVersion.number.desc())
        .limit(1)
        .correlate(meetings)
        .subquery()
        .c
    )
    return select_source(
        SearchResultKind.MINUTES, version.meeting_id, version.document["summary"].as_string()
    ).where(
        meetings.c.organizer_id.is_distinct_from(VIEWER.id), contains_words(version.search_text)
    )


SOURCE_BUILDERS = (
    select_meeting_titles,
    select_notes,
    select_tasks,
    select_agenda_items,
    select_edited_summaries,
    select_sent_summaries,
)
