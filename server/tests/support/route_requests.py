"""Turns a row of routes.py into a request, and sends it."""

import json
import re
from contextlib import contextmanager
from dataclasses import dataclass, field
from unittest.mock import patch
from urllib.parse import parse_qsl, urlencode

from minutebook.core.database import db
from minutebook.core.openapi import convert_rule_to_path
from minutebook.core.operation import API_PREFIX
from tests.support.bad_values import resolve_schema
from tests.support.client import get_openapi_document

ROLES = ("signed_out", "outsider", "participant", "organizer")
BOUNDARY = "test-boundary"
PLACEHOLDER = re.compile(r"\{(\w+)\}")


@dataclass(frozen=True)
class Request:
    method: str
    path: str
    query: dict
    body: object
    form: dict | None
    # Replaces body, for JSON that json.dumps cannot produce.
    raw_body: bytes | None = None
    headers: dict = field(default_factory=dict)


@dataclass(frozen=True)
class Route:
    """A valid request, and the status that each of ROLES gets for it."""

    statuses: tuple[int, int, int, int]
    request_line: str
    body: dict | None = None
    # A bytes value is sent as a file.
    form: dict | None = None
    prefix: str = API_PREFIX

    def __str__(self):
        return self.request_line

    @property
    def expected_statuses(self):
        return dict(zip(ROLES, self.statuses, strict=True))

    @property
    def permitted_role(self):
        """The most privileged of the roles with the lowest status."""
        return min(reversed(ROLES), key=self.expected_statuses.get)

    def build_request(self, values):
        method, url = fill_placeholders(self.request_line, values).split(" ")
        path, _, query_string = url.partition("?")
        body, form = fill_placeholders([self.body, self.form], values)
        return Request(method, self.prefix + path, dict(parse_qsl(query_string)), body, form)


def fill_placeholders(template, values):
    match template:
        case str():
            return PLACEHOLDER.sub(lambda match: values[match[1]], template)
        case dict():
            return {key: fill_placeholders(value, values) for key, value in template.items()}
        case list():
            return [fill_placeholders(value, values) for value in template]
    return template


def find_rule(app, request):
    return app.url_map.bind("").match(request.path, request.method, return_rule=True)[0]


def send_request(client, request):
    options = {}
    if request.form is not None:
        options["data"] = encode_multipart(request.form)
        options["content_type"] = f"multipart/form-data; boundary={BOUNDARY}"
    elif request.body is not None or request.raw_body is not None:
        options["data"] = json.dumps(request.body) if request.raw_body is None else request.raw_body
        options["content_type"] = "application/json"
    query_string = urlencode(request.query, errors="surrogatepass")
    return client.request(
        request.method, request.path, request.headers, query_string=query_string, **options
    )


def encode_multipart(form):
    """Unlike werkzeug's encoder, this one accepts a lone surrogate and a value of any type."""
    body = b""
    for name, value in form.items():
        is_file = isinstance(value, bytes)
        disposition = f'form-data; name="{name}"' + ('; filename="file"' if is_file else "")
        body += f"--{BOUNDARY}\r\nContent-Disposition: {disposition}\r\n\r\n".encode()
        body += (value if is_file else str(value).encode(errors="surrogatepass")) + b"\r\n"
    return body + f"--{BOUNDARY}--\r\n".encode()


def send_route(scenario, route, role):
    return send_request(scenario.clients[role], route.build_request(scenario.values))


@contextmanager
def discard_changes():
    """Roll back what the block commits, so that the next request finds the same records."""
    db.session.commit()
    # A session that joins a connection inside a savepoint commits only a savepoint of its own.
    with db.engine.connect() as connection, patch.dict(db.engines, {None: connection}):
        connection.begin_nested()
        try:
            yield
        finally:
            db.session.rollback()


def get_request_schemas(app, request):
    """Return the JSON Schema of the operation's query, and that of its body or None."""
    document = get_openapi_document(app)
    path = convert_rule_to_path(find_rule(app, request).rule)
    operation = document["paths"][path][request.method.lower()]
    parameters = [each for each in operation["parameters"] if each["in"] == "query"]
    query = {"type": "object", "properties": {each["name"]: each["schema"] for each in parameters}}
    components = document["components"]["schemas"]
    content = operation.get("requestBody", {}).get("content", {})
    body = next((resolve_schema(each["schema"], components) for each in content.values()), None)
    return resolve_schema(query, components), body
