import pytest

from tests.support.route_requests import ROLES, discard_changes, find_rule, send_route
from tests.support.routes import API_READS, ROUTES


def get_status(scenario, route, role):
    with discard_changes():
        return send_route(scenario, route, role).status_code


def test_table_lists_every_route(app, scenario):
    listed = {find_rule(app, route.build_request(scenario.values)).endpoint for route in ROUTES}

    assert set(app.view_functions) - listed == set(), "Add a row to tests/support/routes.py"


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_each_role_gets_its_status(scenario, route):
    statuses = {role: get_status(scenario, route, role) for role in ROLES}

    assert statuses == route.expected_statuses


def test_outsider_reads_nothing_of_the_organization(scenario):
    texts = {str(route): send_route(scenario, route, "outsider").text for route in API_READS}

    assert [line for line, text in texts.items() if scenario.label in text] == []
