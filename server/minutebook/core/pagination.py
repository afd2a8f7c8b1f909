"""Keyset pagination. The cursor and the limit are parameters, so a statement can be reused."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
    tuple_,
)

from minutebook.core.config import get_settings
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError

Rows = Select[*tuple[Any, ...]]
# Never null, and together unique.
SortKeys = Sequence[SQLColumnExpression[Any]]

ROW_LIMIT = bindparam("row_limit", type_=Integer)


@dataclass(frozen=True)
class Paging:
    # A cursor is valid only for its list_name.
    list_name: str
    is_descending: bool
    has_cursor: bool


def bind_cursor_value(index: int, sort_key: ColumnElement[Any]) -> ColumnElement[Any]:
    """The value that the sort key at index has in the last row of the previous page."""
    # A subquery parses its value once. A bare cast would parse it again for every row.
    return select(cast(bindparam(f"cursor_{index}", type_=Text), sort_key.type)).scalar_subquery()


def limit_to_page(statement: Rows, sort_keys: SortKeys, paging: Paging) -> Rows:
    """Restrict statement to the page's rows and one more, which shows that a next page exists."""
    if paging.has_cursor:
        position = tuple_(*sort_keys)
        boundary = tuple_(
            *(bind_cursor_value(index, key) for index, key in enumerate(position.clauses))
        )
        statement = statement.where(
            position < boundary if paging.is_descending else position > boundary
        )
    ordering = (key.desc() if paging.is_descending else key.asc() for key in sort_keys)
    return statement.order_by(*ordering).limit(ROW_LIMIT)


def select_page(statement: Rows, sort_keys: SortKeys, paging: Paging) -> Rows:
    """Return the statement for fetch_page."""
    cursor_values = func.json_build_array(*(cast(key, Text) for key in sort_keys))
    return limit_to_page(
        statement.add_columns(cursor_values.label("cursor_values")), sort_keys, paging
    )


def fetch_page(
    statement: Rows, paging: Paging, query: JsonObject, parameters: JsonObject
) -> JsonObject:
    """Return the items and next_cursor for a query loaded by PageQuerySchema."""
    serializer = URLSafeSerializer(get_settings().secret_key, salt=f"cursor:{paging.list_name}")
    try:
        cursor_values = serializer.loads(query["cursor"]) if paging.has_cursor else []
    except BadData as error:
        message = f"cursor is not one of {paging.list_name}"
        raise ApiError(400, "invalid_request", message) from error
    limit = query["limit"]
    page_parameters = {f"cursor_{index}": value for index, value in enumerate(cursor_values)}
    page_parameters["row_limit"] = limit + 1
    rows = db.session.execute(statement, parameters | page_parameters).mappings().all()
    if len(rows) <= limit:
        return {"items": rows, "next_cursor": None}
    next_cursor = serializer.dumps(rows[limit - 1]["cursor_values"])
    return {"items": rows[:limit], "next_cursor": next_cursor}
