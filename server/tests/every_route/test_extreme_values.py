"""Values at the edge of what the API accepts must also survive every later read and email."""

import pytest
from sqlalchemy import select

from minutebook.core.database import db
from minutebook.mail.models import Email, EmailStatus
from tests.support.bad_values import HOSTILE_TEXT
from tests.support.route_requests import Route, send_route
from tests.support.routes import NOW, ROUTES
from tests.support.task_emails import deliver_after_delay


def list_writes(time_zone, instant):
    due_date = instant[:10]
    meeting = {
        "title": HOSTILE_TEXT,
        "location": HOSTILE_TEXT,
        "startsAt": instant,
        "durationMin": 600,
    }
    note = {"kind": "task", "text": HOSTILE_TEXT, "dueDate": due_date, "taskId": "{new_task}"}
    task = {"title": HOSTILE_TEXT, "dueDate": due_date, "remindDaysBefore": 30}
    return [
        ("PATCH /organizations/{organization}", {"name": HOSTILE_TEXT, "timeZone": time_zone}),
        ("PATCH /me", {"name": HOSTILE_TEXT}),
        ("PATCH /meetings/{meeting}", meeting),
        ("PATCH /meetings/{finished}", meeting),
        (
            "PATCH /meetings/{meeting}/agenda-items/{item}",
            {"title": HOSTILE_TEXT, "presenter": HOSTILE_TEXT},
        ),
        ("PUT /meetings/{finished}/notes/{new_note}", note | {"updatedAt": instant}),
        ("PATCH /tasks/{task}", task | NOW),
        ("PUT /tasks/{task}/comments/{new_comment}", {"body": HOSTILE_TEXT, "updatedAt": instant}),
        ("POST /meetings/{meeting}/agenda/send", {"batchId": "{new_version}"}),
        ("POST /meetings/{meeting}/approval", {}),
        ("POST /meetings/{finished}/minutes/send", {}),
    ]


@pytest.fixture(
    params=[
        ("Pacific/Pago_Pago", "1970-01-01T00:00:00+14:00"),
        ("Pacific/Kiritimati", "2199-12-31T23:59:59-12:00"),
    ],
    ids=["earliest", "latest"],
)
def extreme_scenario(request, scenario):
    for request_line, body in list_writes(*request.param):
        response = send_route(scenario, Route((), request_line, body), "organizer")
        assert response.status_code < 300, response.text
    return scenario


def test_every_read_succeeds(extreme_scenario):
    reads = [route for route in ROUTES if route.request_line.startswith("GET")]

    statuses = {
        str(route): send_route(extreme_scenario, route, "organizer").status_code for route in reads
    }

    assert statuses == {str(route): route.expected_statuses["organizer"] for route in reads}


@pytest.mark.usefixtures("extreme_scenario")
def test_every_email_is_delivered(mailer):
    deliver_after_delay(mailer)

    assert db.session.scalars(select(Email.kind).filter_by(status=EmailStatus.PENDING)).all() == []
