"""Builds the OpenAPI document from the routes' declarations."""

import inspect
import json
import re
from http import HTTPStatus
from pathlib import Path

import click
from flask import Flask, current_app
from flask.cli import with_appcontext

from minutebook.core.database import JsonObject
from minutebook.core.idempotency import KEY_HEADER
from minutebook.core.json_schema import SchemaConverter
from minutebook.core.operation import API_PREFIX, Operation, View, get_operation
from minutebook.core.schemas import ErrorSchema, convert_to_camel_case

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
UUID_PATH_PARAMETER = re.compile(r"<uuid:(\w+)>")
UUID_SCHEMA = {"type": "string", "format": "uuid"}


@click.command("generate-openapi")
@with_appcontext
def generate_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(current_app), indent=2) + "\n")


def build_openapi_document(app: Flask) -> JsonObject:
    converter = SchemaConverter()
    paths: dict[str, JsonObject] = {}
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        if operation := get_operation(view):
            [method] = set(rule.methods or ()) - {"HEAD", "OPTIONS"}
            path_item = paths.setdefault(convert_rule_to_path(rule.rule), {})
            path_item[method.lower()] = describe_operation(view, operation, rule.rule, converter)
    return {
        "openapi": "3.1.0",
        "info": {"title": "Minutebook API", "version": "1"},
        "servers": [{"url": API_PREFIX}],
        "paths": dict(sorted(paths.items())),
        "components": {
            "schemas": dict(sorted(converter.components.items())),
            "securitySchemes": {"session": {"type": "http", "scheme": "bearer"}},
        },
    }


def convert_rule_to_path(rule: str) -> str:
    return UUID_PATH_PARAMETER.sub(
        lambda match: "{" + convert_to_camel_case(match[1]) + "}", rule.removeprefix(API_PREFIX)
    )


def describe_operation(
    view: View, operation: Operation, rule: str, converter: SchemaConverter
) -> JsonObject:
    description: JsonObject = {
        "operationId": convert_to_camel_case(view.__name__),
        "summary": (inspect.getdoc(view) or "").partition("\n")[0],
        "security": [] if operation.is_public else [{"session": []}],
        "parameters": describe_parameters(operation, rule, converter),
        "responses": describe_responses(operation, converter),
    }
    if request_schema := operation.body or operation.form:
        media_type = "application/json" if operation.body else "multipart/form-data"
        content = {media_type: {"schema": converter.convert_schema(request_schema)}}
        description["requestBody"] = {"required": True, "content": content}
    return description


def describe_parameters(
    operation: Operation, rule: str, converter: SchemaConverter
) -> list[JsonObject]:
    parameters: list[JsonObject] = [
        {"name": convert_to_camel_case(name), "in": "path", "required": True, "schema": UUID_SCHEMA}
        for name in UUID_PATH_PARAMETER.findall(rule)
    ]
    for field in operation.query.fields.values() if operation.query else ():
        parameters.append(
            {
                "name": field.data_key,
                "in": "query",
                "required": field.required,
                "schema": converter.convert_field(field),
            }
        )
    if operation.is_queued:
        parameters.append({"name": KEY_HEADER, "in": "header", "schema": UUID_SCHEMA})
    if operation.has_etag:
        parameters.append({"name": "If-None-Match", "in": "header", "schema": {"type": "string"}})
    return parameters


def describe_responses(operation: Operation, converter: SchemaConverter) -> JsonObject:
    contents: dict[int, JsonObject | None] = {operation.status: None}
    if operation.response:
        response_schema = converter.convert_schema(operation.response)
        contents[operation.status] = {"application/json": {"schema": response_schema}}
    if operation.media_type:
        contents[operation.status] = {operation.media_type: {"schema": {"type": "string"}}}
    if operation.has_etag:
        contents[304] = None
    error_content = {"application/json": {"schema": converter.convert_schema(ErrorSchema())}}
    for status in list_error_statuses(operation):
        contents[status] = error_content
    return {
        str(status): {"description": HTTPStatus(status).name}
        | ({"content": content} if content else {})
        for status, content in contents.items()
    }


def list_error_statuses(operation: Operation) -> list[int]:
    statuses = {400, 503, *operation.errors}
    if not operation.is_public:
        statuses.add(401)
    if operation.body or operation.form:
        statuses.add(413)
    if operation.body:
        statuses.add(415)
    return sorted(statuses)
