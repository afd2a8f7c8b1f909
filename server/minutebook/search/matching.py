"""Conditions that match every folded word of a query as a substring."""

import re
from collections.abc import Sequence

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    func,
    literal,
    select,
)

from minutebook.core.database import db
from minutebook.notes.models import Note
from minutebook.tasks.models import Task

TRIGRAM = re.compile(r"[^\W_]{3}")
MAX_CANDIDATE_COUNT = 500


def contains_words(
    search_text: SQLColumnExpression[str], words: Sequence[str]
) -> ColumnElement[bool]:
    """Uses no index, so PostgreSQL reads the user's own rows and no others."""
    return and_(*(func.strpos(search_text, word) > 0 for word in words))


def build_indexed_condition(model: type[Note | Task], words: Sequence[str]) -> ColumnElement[bool]:
    """Like contains_words, narrowed through the trigram index when the words are rare.

    The index is read in a query of its own: within a join, PostgreSQL may read it once per meeting.
    """
    condition = contains_words(model.search_text, words)
    # For a word without a trigram, LIKE would read the whole index.
    patterns = [
        model.search_text.contains(word, autoescape=True) for word in words if TRIGRAM.search(word)
    ]
    if not patterns:
        return condition
    statement = select(model.id).where(*patterns).limit(MAX_CANDIDATE_COUNT + 1)
    candidate_ids = db.session.scalars(statement).all()
    if len(candidate_ids) > MAX_CANDIDATE_COUNT:
        return condition
    return condition & (model.id == any_(literal(candidate_ids, ARRAY(Uuid))))
