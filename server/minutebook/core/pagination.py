"""Keyset pagination."""

from collections.abc import Sequence
from typing import Any

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import Select, SQLColumnExpression, Text, cast, func, literal, tuple_

from minutebook.core.config import get_settings
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError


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
    serializer = URLSafeSerializer(get_settings().secret_key, salt=f"cursor:{list_name}")
    position = tuple_(*sort_keys)
    if query["cursor"]:
        try:
            values = serializer.loads(query["cursor"])
        except BadData as error:
            raise ApiError(400, "invalid_request", f"cursor is not one of {list_name}") from error
        pairs = zip(values, position.clauses, strict=True)
        boundary = tuple_(*(cast(literal(value), key.type) for value, key in pairs))
        statement = statement.where(position < boundary if is_descending else position > boundary)

    limit = query["limit"]
    cursor_values = func.json_build_array(*(cast(key, Text) for key in sort_keys))
    statement = (
        statement.add_columns(cursor_values.label("cursor_values"))
        .order_by(*(key.desc() if is_descending else key.asc() for key in sort_keys))
        .limit(limit + 1)
    )
    rows = db.session.execute(statement).mappings().all()
    next_cursor = serializer.dumps(rows[limit - 1]["cursor_values"]) if len(rows) > limit else None
    return {"items": rows[:limit], "next_cursor": next_cursor}
