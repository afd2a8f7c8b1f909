"""Conditions that match every folded word of a query as a substring."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    func,
    select,
)

from minutebook.core.database import JsonObject, db
from minutebook.notes.models import Note
from minutebook.tasks.models import Task

TRIGRAM = re.compile(r"[^\W_]{3}")
LIKE_WILDCARD = re.compile(r"[\\%_]")
MAX_CANDIDATE_COUNT = 2000
# Words that match more rows of the sample are common: reading the user's own rows fills a page
# sooner than the trigram index lists everyone's.
SAMPLE_ROW_COUNT = 2000
MAX_SAMPLE_MATCH_COUNT = 8

IndexedModel = type[Note | Task]
# The ids of all rows that can match, for each model in which the words are rare.
Candidates = dict[IndexedModel, Sequence[UUID]]


def contains_words(search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """LIKE ALL uses no index, so PostgreSQL reads the user's own rows and no others."""
    return search_text.like(all_(bindparam("patterns", type_=ARRAY(Text))))


def match_words(model: IndexedModel, rare_in: frozenset[IndexedModel]) -> ColumnElement[bool]:
    """Like contains_words, narrowed to the candidates if the words are rare in model."""
    condition = contains_words(model.search_text)
    if model not in rare_in:
        return condition
    return condition & (model.id == any_(bindparam(model.__tablename__, type_=ARRAY(Uuid))))


def bind_words(words: Sequence[str], candidates: Candidates) -> JsonObject:
    """Return the parameters of contains_words and match_words."""
    candidate_ids = {model.__tablename__: ids for model, ids in candidates.items()}
    return {"patterns": [build_pattern(word) for word in words], **candidate_ids}


def build_pattern(word: str) -> str:
    return "%" + LIKE_WILDCARD.sub(r"\\\g<0>", word) + "%"


def find_candidates(words: Sequence[str]) -> Candidates:
    """Read the trigram indexes in queries of their own: a join may read one once per meeting."""
    # For a word without a trigram, LIKE would read the whole index.
    indexed_words = [word for word in words if TRIGRAM.search(word)]
    candidates: Candidates = {}
    for model in (Note, Task):
        if not indexed_words or is_common(model, indexed_words):
            continue
        conditions = [model.search_text.like(build_pattern(word)) for word in indexed_words]
        statement = select(model.id).where(*conditions).limit(MAX_CANDIDATE_COUNT + 1)
        candidate_ids = db.session.scalars(statement).all()
        if len(candidate_ids) <= MAX_CANDIDATE_COUNT:
            candidates[model] = candidate_ids
    return candidates


def is_common(model: IndexedModel, words: Sequence[str]) -> bool:
    """The answer affects only the speed of a search, so any rows serve as the sample."""
    sample = select(model.search_text).limit(SAMPLE_ROW_COUNT).subquery()
    statement = select(func.count()).where(contains_words(sample.c.search_text))
    match_count = db.session.execute(statement, bind_words(words, {})).scalar_one()
    return match_count > MAX_SAMPLE_MATCH_COUNT
