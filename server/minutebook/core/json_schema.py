"""Converts marshmallow schemas to the JSON Schema dialect of OpenAPI 3.1."""

from typing import Any

from marshmallow import Schema, fields, validate

from minutebook.core.database import JsonObject
from minutebook.core.fields import EmailAddress, UploadedFile

# A subclass precedes its base class.
SCALAR_SCHEMAS: list[tuple[type[fields.Field[Any]], JsonObject]] = [
    (EmailAddress, {"type": "string", "format": "email"}),
    (UploadedFile, {"type": "string", "format": "binary"}),
    (fields.UUID, {"type": "string", "format": "uuid"}),
    (fields.Date, {"type": "string", "format": "date"}),
    (fields.DateTime, {"type": "string", "format": "date-time"}),
    (fields.String, {"type": "string"}),
    (fields.Integer, {"type": "integer"}),
    (fields.Boolean, {"type": "boolean"}),
]


class SchemaConverter:
    """Collects each schema and enum that it converts in components, by name."""

    def __init__(self) -> None:
        self.components: dict[str, JsonObject] = {}

    def convert_schema(self, schema: Schema) -> JsonObject:
        schema_fields = schema.fields.values()
        definition = {
            "type": "object",
            "properties": {field.data_key: self.convert_field(field) for field in schema_fields},
            "required": [field.data_key for field in schema_fields if field.required],
            "additionalProperties": False,
        }
        return self.add_component(type(schema).__name__.removesuffix("Schema"), definition)

    def convert_field(self, field: fields.Field[Any]) -> JsonObject:
        definition = self.convert_type(field) | convert_validators(field)
        if "component" in field.metadata:
            definition = self.add_component(field.metadata["component"], definition)
        return {"anyOf": [definition, {"type": "null"}]} if field.allow_none else definition

    def convert_type(self, field: fields.Field[Any]) -> JsonObject:
        if isinstance(field, fields.Nested):
            return self.convert_schema(field.schema)
        if isinstance(field, fields.List):
            return {"type": "array", "items": self.convert_field(field.inner)}
        if isinstance(field, fields.Dict) and field.value_field:
            return {"type": "object", "additionalProperties": self.convert_field(field.value_field)}
        if isinstance(field, fields.Enum):
            definition = {"type": "string", "enum": [member.value for member in field.enum]}
            return self.add_component(field.enum.__name__, definition)
        for field_type, scalar_schema in SCALAR_SCHEMAS:
            if isinstance(field, field_type):
                return scalar_schema
        raise TypeError(f"Field {field.name} has the unsupported type {type(field).__name__}")

    def add_component(self, name: str, definition: JsonObject) -> JsonObject:
        if self.components.setdefault(name, definition) != definition:
            raise ValueError(f"Two different schemas are named {name}")
        return {"$ref": f"#/components/schemas/{name}"}


def convert_validators(field: fields.Field[Any]) -> JsonObject:
    keywords: JsonObject = {}
    for validator in field.validators:
        if isinstance(validator, validate.Range):
            keywords |= {"minimum": validator.min, "maximum": validator.max}
        elif isinstance(validator, validate.OneOf):
            keywords["enum"] = list(validator.choices)
        elif isinstance(validator, validate.Length):
            unit = "Items" if isinstance(field, fields.List) else "Length"
            keywords |= {f"min{unit}": validator.min, f"max{unit}": validator.max}
    return {keyword: value for keyword, value in keywords.items() if value is not None}
