"""Converts a view's result to values for orjson, as its response schema declares.

Schema.dump gives the same JSON, but inspects each field again for each record, which is
several times slower on a long list.
"""

from collections.abc import Callable, Mapping
from operator import attrgetter
from typing import Any

from marshmallow import Schema, fields

from minutebook.core.database import JsonObject
from minutebook.core.fields import Choice, Instant, format_instant

Serializer = Callable[[Any], Any]

# None means that orjson writes the value as it is.
SCALAR_SERIALIZERS: list[tuple[type[fields.Field[Any]], Serializer | None]] = [
    (Instant, format_instant),
    (fields.Date, None),
    (fields.UUID, None),
    (fields.String, None),
    (Choice, None),
    (fields.Integer, int),
    (fields.Boolean, bool),
    (fields.Dict, dict),
]


def build_serializer(schema: Schema) -> Serializer:
    """The serializer takes a mapping or an object that has every field of schema."""
    properties = [
        (field.data_key or name, name, attrgetter(field.attribute or name), convert_field(field))
        for name, field in schema.fields.items()
    ]

    def serialize_record(record: Any) -> JsonObject:
        is_mapping = isinstance(record, Mapping)
        serialized = {}
        for key, name, get_attribute, serialize_value in properties:
            value = record[name] if is_mapping else get_attribute(record)
            if serialize_value and value is not None:
                value = serialize_value(value)
            serialized[key] = value
        return serialized

    return serialize_record


def convert_field(field: fields.Field[Any]) -> Serializer | None:
    if isinstance(field, fields.Nested):
        return build_serializer(field.schema)
    if isinstance(field, fields.List):
        serialize_item = convert_field(field.inner)
        return (lambda items: list(map(serialize_item, items))) if serialize_item else list
    for field_type, serializer in SCALAR_SERIALIZERS:
        if isinstance(field, field_type):
            return serializer
    raise TypeError(f"Field {field.name} has the unsupported type {type(field).__name__}")
