"""Finds the organizations to search and, unless the words are common, the rows that can match.

The scope only saves work. sources.py applies the access rules to every result.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    Integer,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    null,
    select,
    true,
    union_all,
)

from minutebook.accounts.viewer import VIEWER
from minutebook.agenda.models import AgendaItem
from minutebook.core.database import JsonObject, db
from minutebook.core.pagination import Rows
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.notes.models import Note
from minutebook.organizations.related import select_related_organization_ids
from minutebook.search.matching import contains_words, has_kind
from minutebook.search.schemas import SearchResultKind
from minutebook.tasks.models import Task

# With more matches than this, the newest meetings fill a page sooner than the indexes list them.
MAX_CANDIDATE_COUNT = 1000
# These two repeat the definition of the SQL function list_search_keys.
KEY_PREFIX_LENGTH = 8
MAX_NGRAM_LENGTH = 3

NO_TASK_ID = cast(null(), Uuid)
# The model, result kind, meeting id and task id of each table that sources.py searches.
INDEXED_TABLES: list[tuple[Any, ...]] = [
    (Meeting, SearchResultKind.MEETING, Meeting.id, NO_TASK_ID),
    (AgendaItem, SearchResultKind.AGENDA_ITEM, AgendaItem.meeting_id, NO_TASK_ID),
    (Minutes, SearchResultKind.MINUTES, Minutes.meeting_id, NO_TASK_ID),
    (MinutesVersion, SearchResultKind.MINUTES, MinutesVersion.meeting_id, NO_TASK_ID),
    (Task, SearchResultKind.TASK, Task.meeting_id, Task.id),
    (Note, Note.kind, Note.meeting_id, NO_TASK_ID),
]


def find_scope(words: Sequence[str], parameters: JsonObject) -> JsonObject:
    """Return is_narrowed, and the parameters of is_in_scope and is_candidate.

    parameters are those of bind_viewer and bind_query.
    """
    parameters = parameters | {"ngrams": list_ngrams(words), "max_count": MAX_CANDIDATE_COUNT}
    return dict(db.session.execute(select_scope(), parameters).mappings().one())


def list_ngrams(words: Sequence[str]) -> list[str]:
    """Return the trigrams of each word, or a shorter word itself."""
    return [
        word[start : start + MAX_NGRAM_LENGTH]
        for word in words
        for start in range(max(len(word) - MAX_NGRAM_LENGTH, 0) + 1)
    ]


@cache
def select_scope() -> Rows:
    """The arrays of ids are returned as text, since Python only passes them to the next query."""
    organizations = select_related_organization_ids(VIEWER).cte()
    organization_id = organizations.c.organization_id
    matches = select_indexed_matches(organization_id).lateral()
    max_count = bindparam("max_count", type_=Integer)
    rows = select(matches).join_from(organizations, matches, true()).limit(max_count).subquery().c
    is_other_task = rows.task_id.is_not(None) & ~is_meeting_visible(rows.meeting_id)
    arrays = {
        "organization_ids": func.array(select(organization_id).scalar_subquery()),
        "meeting_ids": func.array_agg(rows.meeting_id),
        "task_ids": func.array_agg(rows.task_id).filter(is_other_task),
    }
    return select(
        (func.count() < max_count).label("is_narrowed"),
        *(cast(array, Text).label(name) for name, array in arrays.items()),
    )


def select_indexed_matches(organization_id: ColumnElement[UUID]) -> CompoundSelect[Any, UUID]:
    """The matching rows of one organization, whoever sees them."""
    prefix = func.left(cast(organization_id, Text), KEY_PREFIX_LENGTH, type_=Text)
    key = prefix + func.unnest(bindparam("ngrams", type_=ARRAY(Text)), type_=Text)
    query_keys = func.array(select(key).correlate_except(None).scalar_subquery())
    branches = []
    for model, row_kind, meeting_id, task_id in INDEXED_TABLES:
        # This repeats the expression in declare_search_index.
        row_keys = func.list_search_keys(model.organization_id, model.search_text.collate("C"))
        branch = select(meeting_id.label("meeting_id"), task_id.label("task_id")).where(
            row_keys.bool_op("@>")(query_keys),
            contains_words(model.search_text),
            has_kind(row_kind),
        )
        branches.append(branch.correlate_except(model))
    return union_all(*branches)


def is_meeting_visible(meeting_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """IS TRUE makes the rule a hashed filter instead of a join, and false for a null meeting_id."""
    return meeting_id.in_(select_visible_meeting_ids(VIEWER)).is_(True)


def is_in_scope(organization_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return organization_id == any_(bind_ids("organization_ids"))


def is_candidate(row_id: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """parameter_name is meeting_ids or task_ids."""
    return row_id.in_(select(func.unnest(bind_ids(parameter_name))))


def bind_ids(parameter_name: str) -> ColumnElement[Sequence[UUID]]:
    return cast(bindparam(parameter_name, type_=Text), ARRAY(Uuid))
