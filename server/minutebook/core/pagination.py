"""Keyset pagination."""

from collections.abc import Sequence
from typing import Any

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import Select, SQLColumnExpression, Text, cast, func, literal, tuple_

from minutebook.core.config import get_settings
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError


def create_cursor_serializer(list_name: str) -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt=f"cursor:{list_name}")


def limit_to_page(
    statement: Select[*tuple[Any, ...]],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    query: JsonObject,
    *,
    list_name: str,
    is_descending: bool = False,
) -> Select[*tuple[Any, ...]]:
    """Restrict statement to the page's rows and one more, which shows that a next page exists."""
    position = tuple_(*sort_keys)
    if query["cursor"]:
        try:
            values = create_cursor_serializer(list_name).loads(query["cursor"])
        except BadData as error:
            raise ApiError(400, "invalid_request", f"cursor is not one of {list_name}") from error
        pairs = zip(values, position.clauses, strict=True)
        boundary = tuple_(*(cast(literal(value), key.type) for value, key in pairs))
        statement = statement.where(position < boundary if is_descending else position > boundary)
    ordering = (key.desc() if is_descending else key.asc() for key in sort_keys)
    return statement.order_by(*ordering).limit(query["limit"] + 1)


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    query: JsonObject,
    *,
    list_name: str,
    is_descending: bool = False,
) -> JsonObject:
    """Return the items and next_cursor for a query loaded by PageQuerySchema.

    sort_keys are never null and together unique. A cursor is valid only for its list_name.
    """
    cursor_values = func.json_build_array(*(cast(key, Text) for key in sort_keys))
    statement = limit_to_page(
        statement.add_columns(cursor_values.label("cursor_values")),
        sort_keys,
        query,
        list_name=list_name,
        is_descending=is_descending,
    )
    rows = db.session.execute(statement).mappings().all()
    limit = query["limit"]
    if len(rows) <= limit:
        return {"items": rows, "next_cursor": None}
    next_cursor = create_cursor_serializer(list_name).dumps(rows[limit - 1]["cursor_values"])
    return {"items": rows[:limit], "next_cursor": next_cursor}
