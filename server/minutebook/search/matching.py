"""Conditions that match every folded word of a query as a substring."""

import re
from collections.abc import Sequence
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
    all_,
    bindparam,
    func,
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

TRIGRAM = re.compile(r"[^\W_]{3}")
LIKE_WILDCARD = re.compile(r"[\\%_]")
MAX_CANDIDATE_COUNT = 5000
# Words that match more notes of the sample are common: reading the user's newest meetings fills a
# page sooner than the trigram indexes list everyone's matches.
SAMPLE_NOTE_COUNT = 2000
MAX_SAMPLE_MATCH_COUNT = 8

# The meeting id and the text of each table that sources.py searches.
INDEXED_COLUMNS = [
    (Meeting.id, Meeting.search_text),
    (AgendaItem.meeting_id, AgendaItem.search_text),
    (Minutes.meeting_id, Minutes.search_text),
    (MinutesVersion.meeting_id, MinutesVersion.search_text),
    (Task.meeting_id, Task.search_text),
    (Note.meeting_id, Note.search_text),
]


def contains_words(search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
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


def find_candidate_meeting_ids(words: Sequence[str], user: User) -> list[UUID] | None:
    """Return the only meetings of user that can match, or None if the words are too common."""
    # For a word without a trigram, LIKE would read the whole index.
    words = [word for word in words if TRIGRAM.search(word)]
    if not words:
        return None
    sample_match_count = db.session.execute(SAMPLE_MATCH_COUNT, bind_words(words)).scalar_one()
    if sample_match_count > MAX_SAMPLE_MATCH_COUNT:
        return None
    patterns = {f"pattern_{index}": build_pattern(word) for index, word in enumerate(words)}
    parameters = bind_viewer(user, candidate_limit=MAX_CANDIDATE_COUNT + 1, **patterns)
    row_count, meeting_ids = db.session.execute(
        select_candidates(tuple(patterns)), parameters
    ).one()
    return (meeting_ids or []) if row_count <= MAX_CANDIDATE_COUNT else None


@cache
def select_candidates(pattern_names: tuple[str, ...]) -> Select[int, Any]:
    """Count everyone's matching rows in the trigram indexes, and list the viewer's meetings."""
    branches = (
        select(meeting_id.label("meeting_id")).where(
            *(search_text.like(bindparam(name)) for name in pattern_names)
        )
        for meeting_id, search_text in INDEXED_COLUMNS
    )
    rows = union_all(*branches).limit(bindparam("candidate_limit", type_=Integer)).subquery()
    is_visible = rows.c.meeting_id.in_(select_visible_meeting_ids(VIEWER))
    return select(func.count(), func.array_agg(rows.c.meeting_id.distinct()).filter(is_visible))
