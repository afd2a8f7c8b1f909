import pytest

from minutebook.core.database import db
from minutebook.meetings.models import Meeting, Participant
from minutebook.notes.models import NoteKind
from tests.support import factories
from tests.support.minutes import create_finished_meeting
from tests.support.route_requests import send_route
from tests.support.routes import ROUTES
from tests.support.scenario import create_invitation

# The scenario's participant and task owner without an account.
EMAIL = "lee@riverside.example"
READS = [route for route in ROUTES if route.request_line.startswith("GET")]


def add_references(scenario):
    """Put EMAIL in every kind of record where another user can enter an address."""
    meeting = db.session.get(Meeting, scenario.values["meeting"])
    organizer = meeting.organizer
    factories.store_record(Participant(meeting=meeting, email=EMAIL))
    factories.create_note(meeting, kind=NoteKind.TASK, owner_email=EMAIL, text="Paint the hall")
    factories.create_task(creator=organizer, owner_email=EMAIL)
    factories.create_task(factories.create_meeting(organizer, [EMAIL]), owner_email=EMAIL)
    create_finished_meeting(organizer, [EMAIL])
    create_invitation(organizer, EMAIL)


def read_route(scenario, route):
    response = send_route(scenario, route, "organizer")
    # The export has one record per line, in an order that can depend on the query plan.
    lines = sorted(line.rstrip(b",") for line in response.data.splitlines())
    return response.headers.get("ETag") if route.prefix else None, lines


@pytest.mark.usefixtures("clock")
def test_no_read_changes_when_an_address_gets_an_account(scenario, monkeypatch):
    monkeypatch.setattr("minutebook.action_links.routes.uuid4", lambda: "constant-form-id")
    add_references(scenario)
    expected_responses = [read_route(scenario, route) for route in READS]

    factories.create_user(email=EMAIL, name="Lee Moss")

    changed_routes = [
        str(route)
        for route, expected_response in zip(READS, expected_responses, strict=True)
        if read_route(scenario, route) != expected_response
    ]
    assert changed_routes == []
