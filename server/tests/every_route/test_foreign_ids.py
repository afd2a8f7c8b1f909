"""Each id of a valid request is replaced by that of another organization's record."""

import json

import pytest
from sqlalchemy import text

from minutebook.core.database import Base, db
from tests.support.route_requests import (
    PLACEHOLDER,
    discard_changes,
    get_request_schemas,
    send_request,
    send_route,
)
from tests.support.routes import API_READS, API_ROUTES
from tests.support.scenario import create_scenario

FOREIGN_LABEL = "foreign"
NON_ID_VALUES = ("now", "today", "password", "receipt")


def list_id_names(route):
    names = PLACEHOLDER.findall(f"{route} {route.body}")
    return [name for name in names if name not in NON_ID_VALUES]


ROUTES_WITH_IDS = [each for each in API_ROUTES if "/auth/" not in str(each) and list_id_names(each)]


def read_all_rows():
    selects = (f"SELECT t::text FROM {name} t" for name in Base.metadata.tables)
    return set(db.session.scalars(text(" UNION ALL ".join(selects))))


@pytest.fixture
def foreign_scenario():
    return create_scenario(FOREIGN_LABEL)


@pytest.fixture
def foreign_rows(foreign_scenario):
    """Request this before scenario, so that it contains only the rows of foreign_scenario."""
    return read_all_rows()


def generate_foreign_requests(route, scenario, foreign_scenario):
    for name in list_id_names(route):
        foreign_id = foreign_scenario.values[name.removeprefix("new_")]
        yield name, route.build_request(scenario.values | {name: foreign_id})


def list_exposures(scenario, role, request, foreign_rows):
    responses = [send_request(scenario.clients[role], request)]
    if request.method != "GET" and responses[0].status_code < 400:
        responses += [send_route(scenario, route, role) for route in API_READS]
    reads = [f"read by {each.request.path}" for each in responses if FOREIGN_LABEL in each.text]
    return reads + [f"changed {row}" for row in foreign_rows - read_all_rows()]


def list_id_field_names(schema):
    if schema["type"] == "array":
        return list_id_field_names(schema["items"])
    properties = schema["properties"]
    names = [name for name, each in properties.items() if each.get("format") == "uuid"]
    return names + [name for each in properties.values() for name in list_id_field_names(each)]


@pytest.mark.parametrize("route", ROUTES_WITH_IDS, ids=str)
def test_foreign_record_is_neither_read_nor_changed(
    foreign_rows, foreign_scenario, scenario, route
):
    exposures = {}
    for name, request in generate_foreign_requests(route, scenario, foreign_scenario):
        with discard_changes():
            exposures[name] = list_exposures(scenario, route.permitted_role, request, foreign_rows)

    assert exposures == {name: [] for name in exposures}


def test_each_valid_body_has_every_id_field_of_its_schema(app, scenario):
    requests = [route.build_request(scenario.values) for route in API_ROUTES if route.body]

    missing_fields = [
        (request.path, name)
        for request in requests
        for name in list_id_field_names(get_request_schemas(app, request)[1])
        if f'"{name}"' not in json.dumps(request.body)
    ]

    assert missing_fields == []
