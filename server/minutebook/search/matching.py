"""Conditions that match every folded word of a query as a substring."""

import re
from collections.abc import Callable, Iterator, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    all_,
    bindparam,
    cast,
    func,
    null,
    select,
    union_all,
)

from minutebook.accounts.models import User
from minutebook.accounts.viewer import VIEWER, bind_viewer
from minutebook.agenda.models import AgendaItem
from minutebook.core.database import JsonObject, db
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.notes.models import Note
from minutebook.tasks.models import Task

TextExpression = SQLColumnExpression[str]
WordMatcher = Callable[[TextExpression, TextExpression], ColumnElement[bool]]

TRIGRAM = re.compile(r"[^\W_]{3}")
LIKE_WILDCARD = re.compile(r"[\\%_]")
MAX_CANDIDATE_COUNT = 5000
# Words that match more notes of the sample are common: reading the user's newest meetings fills a
# page sooner than the indexes list everyone's matches.
SAMPLE_NOTE_COUNT = 2000
MAX_SAMPLE_MATCH_COUNT = 8

NO_TASK_ID = cast(null(), Uuid)
# The meeting id, the task id and the text of each table that sources.py searches.
INDEXED_COLUMNS = [
    (Meeting.id, NO_TASK_ID, Meeting.search_text),
    (AgendaItem.meeting_id, NO_TASK_ID, AgendaItem.search_text),
    (Minutes.meeting_id, NO_TASK_ID, Minutes.search_text),
    (MinutesVersion.meeting_id, NO_TASK_ID, MinutesVersion.search_text),
    (Task.meeting_id, Task.id, Task.search_text),
    (Note.meeting_id, NO_TASK_ID, Note.search_text),
]


def contains_words(search_text: TextExpression) -> ColumnElement[bool]:
    """LIKE ALL uses no index, so PostgreSQL reads the user's own rows and no others."""
    return search_text.like(all_(bindparam("patterns", type_=ARRAY(Text))))


def bind_words(words: Sequence[str]) -> JsonObject:
    """Return the parameter of contains_words."""
    return {"patterns": [build_pattern(word) for word in words]}


def build_pattern(word: str) -> str:
    return "%" + LIKE_WILDCARD.sub(r"\\\g<0>", word) + "%"


# The sample affects only the speed of a search, so any notes serve.
sample = select(Note.search_text).limit(SAMPLE_NOTE_COUNT).subquery()
SAMPLE_MATCH_COUNT = select(func.count()).where(contains_words(sample.c.search_text))


def find_candidates(words: Sequence[str], user: User) -> JsonObject | None:
    """Return the ids of the only meetings and tasks that can match, or None for common words."""
    # For a word without a trigram, LIKE would read the whole index.
    trigram_words = [word for word in words if TRIGRAM.search(word)]
    words = trigram_words or [word for word in words if len(word) > 1]
    if not words:
        return None
    sample_match_count = db.session.execute(SAMPLE_MATCH_COUNT, bind_words(words)).scalar_one()
    if sample_match_count > MAX_SAMPLE_MATCH_COUNT:
        return None
    match_word = match_by_trigrams if trigram_words else match_by_bigrams
    values = map(build_pattern, words) if trigram_words else words
    word_parameters = {f"word_{index}": value for index, value in enumerate(values)}
    parameters = bind_viewer(user, candidate_limit=MAX_CANDIDATE_COUNT + 1, **word_parameters)
    statement = select_candidates(match_word, tuple(word_parameters))
    row_count, meeting_ids, task_ids = db.session.execute(statement, parameters).one()
    if row_count > MAX_CANDIDATE_COUNT:
        return None
    return {"candidate_meeting_ids": meeting_ids or [], "candidate_task_ids": task_ids or []}


def match_by_trigrams(search_text: TextExpression, pattern: TextExpression) -> ColumnElement[bool]:
    return search_text.like(pattern)


def match_by_bigrams(search_text: TextExpression, word: TextExpression) -> ColumnElement[bool]:
    """The left operand repeats the expression in declare_search_index."""
    bigrams = func.list_bigrams(search_text.collate("C"))
    return bigrams.bool_op("@>")(func.list_bigrams(word))


@cache
def select_candidates(
    match_word: WordMatcher, parameter_names: tuple[str, ...]
) -> Select[int, Any, Any]:
    """Count everyone's matching rows; list the viewer's meetings and the tasks outside them."""
    branches: Iterator[Select[Any, UUID]] = (
        select(meeting_id.label("meeting_id"), task_id.label("task_id")).where(
            *(match_word(search_text, bindparam(name, type_=Text)) for name in parameter_names)
        )
        for meeting_id, task_id, search_text in INDEXED_COLUMNS
    )
    rows = union_all(*branches).limit(bindparam("candidate_limit", type_=Integer)).subquery().c
    is_visible = rows.meeting_id.in_(select_visible_meeting_ids(VIEWER))
    return select(
        func.count(),
        func.array_agg(rows.meeting_id.distinct()).filter(is_visible),
        func.array_agg(rows.task_id).filter(rows.task_id.is_not(None), is_visible.is_not(True)),
    )


def is_candidate(row_id: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """parameter_name is a key in the result of find_candidates."""
    return row_id.in_(select(func.unnest(bindparam(parameter_name, type_=ARRAY(Uuid)))))
