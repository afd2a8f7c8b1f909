import json

from minutebook.core import operation
from tests.support.route_requests import discard_changes, send_route
from tests.support.routes import API_ROUTES


def test_every_response_equals_the_dump_of_its_schema(scenario, monkeypatch):
    bodies, expected_bodies = [], []
    build_response = operation.build_response

    def record_bodies(declaration, result):
        response = build_response(declaration, result)
        if declaration.response:
            bodies.append(response.json)
            expected_bodies.append(json.loads(declaration.response.dumps(result)))
        return response

    monkeypatch.setattr(operation, "build_response", record_bodies)

    for route in API_ROUTES:
        with discard_changes():
            send_route(scenario, route, route.permitted_role)

    assert bodies
    assert bodies == expected_bodies
