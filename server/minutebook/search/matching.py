"""The conditions of a query: its kind of result, and each folded word as a substring."""

import re
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, all_, any_, bindparam, cast

from minutebook.core.database import JsonObject
from minutebook.search.schemas import SearchResultKind

LIKE_WILDCARD = re.compile(r"[\\%_]")


def contains_words(search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    return search_text.like(all_(bindparam("patterns", type_=ARRAY(Text))))


def has_kind(kind: SQLColumnExpression[Any] | SearchResultKind) -> ColumnElement[bool]:
    return cast(kind, Text) == any_(bindparam("kinds", type_=ARRAY(Text)))


def bind_query(words: Sequence[str], kind: SearchResultKind | None) -> JsonObject:
    """Return the parameters of contains_words and has_kind."""
    return {
        "patterns": ["%" + LIKE_WILDCARD.sub(r"\\\g<0>", word) + "%" for word in words],
        "kinds": [each.value for each in SearchResultKind if kind in (each, None)],
    }
