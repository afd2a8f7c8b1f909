"""Loads a request's JSON body, form or query string through a schema."""

from typing import Any

from flask import request
from marshmallow import Schema, ValidationError

from minutebook.core.database import JsonObject
from minutebook.core.errors import ApiError


def load_json_body(schema: Schema) -> JsonObject:
    try:
        data = request.get_json()
    except RecursionError as error:
        raise ApiError(400, "invalid_request", "The JSON body is nested too deeply") from error
    return load_data(schema, data)


def load_form(schema: Schema) -> JsonObject:
    return load_data(schema, request.form.to_dict() | request.files.to_dict())


def load_query(schema: Schema) -> JsonObject:
    return load_data(schema, request.args.to_dict())


def load_data(schema: Schema, data: Any) -> JsonObject:
    try:
        loaded: JsonObject = schema.load(data)
    except ValidationError as error:
        field_errors = flatten_messages(error.messages)
        message = f"Invalid fields: {', '.join(field_errors)}"
        raise ApiError(400, "invalid_request", message, field_errors) from error
    return loaded


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> dict[str, str]:
    """Map each dotted field path, such as participants.2.email, to its first message."""
    if not isinstance(messages, dict):
        return {".".join(path): str(messages[0])}
    flattened: dict[str, str] = {}
    for key, nested_messages in messages.items():
        flattened |= flatten_messages(nested_messages, (*path, str(key)))
    return flattened
