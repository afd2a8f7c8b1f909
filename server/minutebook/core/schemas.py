"""Base classes and schemas that every feature shares."""

from typing import Any, get_args

from marshmallow import Schema, fields, validate

from minutebook.core.errors import ErrorCode
from minutebook.core.fields import Instant, Text


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    """Loads camelCase JSON into a dict with snake_case keys. Unknown fields are errors."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Dumps camelCase JSON. Every field is always present."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class PageQuerySchema(RequestSchema):
    cursor = Text(1000, load_default=None)
    limit = fields.Integer(load_default=50, validate=validate.Range(1, 100))


class PageSchema(ResponseSchema):
    """Subclasses add an items field."""

    next_cursor = fields.String(allow_none=True)


class TimestampedWriteSchema(RequestSchema):
    """A write from the app's queue. updated_at is when the user made it."""

    updated_at = Instant(required=True)


class PersonSchema(ResponseSchema):
    email = fields.String()
    name = fields.String(allow_none=True)


class ErrorDetailSchema(ResponseSchema):
    code = fields.String(
        validate=validate.OneOf(get_args(ErrorCode)), metadata={"component": "ErrorCode"}
    )
    message = fields.String()
    field_errors = fields.Dict(keys=fields.String(), values=fields.String(), data_key="fields")


class ErrorSchema(ResponseSchema):
    error = fields.Nested(ErrorDetailSchema)
