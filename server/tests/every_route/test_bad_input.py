"""The client also fails a test on a status or a body that openapi.json does not declare."""

import re
from dataclasses import replace
from urllib.parse import quote
from uuid import UUID

import pytest

from tests.support.bad_values import (
    BAD_STRINGS,
    BAD_VALUES_BY_FORMAT,
    MALFORMED_JSON,
    generate_bad_objects,
    generate_bad_values,
)
from tests.support.route_requests import discard_changes, get_request_schemas, send_request
from tests.support.routes import API_ROUTES, PAGES, ROUTES

UUID_TEXT = re.compile(r"[0-9a-f-]{36}")
BAD_HEADER_VALUES = ["", "\x00", "\xff\xfe", '"', "a.b.c", "x" * 8000, "*;q=nan"]
HEADER_PREFIXES = {
    "Accept-Language": "",
    "Authorization": "Bearer ",
    "Idempotency-Key": "",
    "If-None-Match": "",
    "Range": "bytes=",
}
BAD_PAGE_VALUES = [*BAD_STRINGS, *BAD_VALUES_BY_FORMAT["date"], "x" * 2**20, b"file"]


def list_server_errors(client, requests):
    """Send each request to the same records, and describe those that fail."""
    errors = []
    for request in requests:
        with discard_changes():
            try:
                status = send_request(client, request).status_code
            except Exception as error:
                error.add_note(f"request={request!a:.2000}")
                raise
        if status >= 500:
            errors.append(f"status={status} request={request!a:.2000}")
    return errors


def generate_api_requests(app, request):
    query_schema, body_schema = get_request_schemas(app, request)
    yield replace(request, query=request.query | {"\x00": "\ud800"})
    for path_id in UUID_TEXT.findall(request.path):
        for bad_id in (str(UUID(int=0)), "%00"):
            yield replace(request, path=request.path.replace(path_id, bad_id))
    for query in generate_bad_objects(query_schema, request.query):
        yield replace(request, query=query)
    if request.form is not None:
        for form in generate_bad_objects(body_schema, request.form):
            yield replace(request, form=form)
    elif body_schema:
        for body in generate_bad_values(body_schema, request.body):
            yield replace(request, body=body)
    if body_schema:
        for raw_body in MALFORMED_JSON:
            yield replace(request, form=None, raw_body=raw_body)


def generate_page_requests(request):
    for value in BAD_PAGE_VALUES:
        for name in request.query:
            yield replace(request, query={name: value})
        for name in request.form or ():
            yield replace(request, form=request.form | {name: value})
    segments = request.path.split("/")
    for value in [*BAD_STRINGS, "x" * 4000, "..", "a.b.c"]:
        bad_segment = quote(value, safe="", errors="surrogatepass")
        yield replace(request, path="/".join([*segments[:2], bad_segment, *segments[3:]]))


@pytest.mark.parametrize("route", API_ROUTES, ids=str)
def test_bad_field_causes_no_server_error(app, scenario, route):
    requests = generate_api_requests(app, route.build_request(scenario.values))

    assert list_server_errors(scenario.clients[route.permitted_role], requests) == []


@pytest.mark.parametrize("route", PAGES, ids=str)
def test_bad_input_to_a_page_causes_no_server_error(scenario, route):
    requests = generate_page_requests(route.build_request(scenario.values))

    assert list_server_errors(scenario.clients["signed_out"], requests) == []


@pytest.mark.parametrize(("name", "prefix"), HEADER_PREFIXES.items(), ids=HEADER_PREFIXES)
def test_bad_header_causes_no_server_error(scenario, name, prefix):
    paths = ("/meetings/{meeting}", "/tasks/{task}", "/documents/{document_token}", "/terms")
    routes = [route for route in ROUTES if str(route).partition("?")[0].endswith(paths)]
    requests = [
        replace(route.build_request(scenario.values), headers={name: prefix + value})
        for route in routes
        for value in BAD_HEADER_VALUES
    ]

    assert list_server_errors(scenario.clients["organizer"], requests) == []
