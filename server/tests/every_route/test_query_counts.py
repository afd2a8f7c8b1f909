from uuid import uuid4

from sqlalchemy import event

from minutebook.agenda.models import AgendaProposal, CarriedTask
from minutebook.agenda_templates.models import Template
from minutebook.core.database import db
from minutebook.meetings.models import Meeting, Participant
from minutebook.minutes.service import send_minutes
from minutebook.notes.models import NoteKind
from minutebook.organizations.models import Role
from minutebook.tasks.models import Task
from tests.support import factories
from tests.support.factories import store_record
from tests.support.route_requests import discard_changes, send_route
from tests.support.routes import API_READS, ROUTES
from tests.support.scenario import create_invitation

# A participant's reads take other branches than the organizer's.
REQUESTS = [(route, route.permitted_role) for route in ROUTES] + [
    (route, "participant") for route in API_READS if route.expected_statuses["participant"] == 200
]


def count_queries(scenario, route, role):
    statements = []

    def record_statement(statement, **kwargs):
        statements.append(statement)

    engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    with discard_changes():
        response = send_route(scenario, route, role)
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code == route.expected_statuses[role], str(route)
    return len(statements)


def add_rows(scenario):
    """Add a person and a record of every kind. No reference is shared with an earlier call."""
    finished, meeting, cancelled = (
        db.session.get(Meeting, scenario.values[name])
        for name in ("finished", "meeting", "cancelled")
    )
    organizer, organization = meeting.organizer, meeting.organization
    member = factories.create_user(organization, Role.MEMBER)
    categories = {
        "project_id": factories.create_project(organization, uuid4().hex).id,
        "department_id": factories.create_department(organization, uuid4().hex).id,
    }
    add_meeting_rows(meeting, member, categories)
    add_meeting_rows(cancelled, member, categories)
    task = add_meeting_rows(finished, member, categories)
    carried = {"meeting_id": meeting.id, "agenda_item_id": scenario.values["tasks_item"]}
    store_record(CarriedTask(task_id=task.id, position=1, **carried))
    for name in ("task", "standalone_task"):
        commented_task = db.session.get(Task, scenario.values[name])
        factories.create_comment(commented_task, author_email=member.email)
    for creator in (member, organizer):
        factories.create_task(creator=creator, title="Hall", **categories)
    for previous_meeting in (finished, meeting, cancelled):
        references = categories | {"previous_meeting_id": previous_meeting.id}
        factories.create_meeting(
            organizer,
            [member],
            title="Hall",
            starts_at=finished.starts_at,
            calendar_event_ref=uuid4().hex,
            **references,
        )
    store_record(Template(owner_id=organizer.id, name=uuid4().hex, items=[]))
    create_invitation(organizer, f"{uuid4().hex}@example.com")
    create_invitation(factories.create_user(), organizer.email)
    factories.add_member(factories.create_user().organization, organizer)
    send_minutes(finished, organizer)


def add_meeting_rows(meeting, member, categories):
    for email in (member.email, f"{uuid4().hex}@example.com", None):
        store_record(Participant(meeting=meeting, email=email, name="Kim"))
    item = factories.create_agenda_item(meeting, title=f"Hall {uuid4()}", is_deferred=True)
    store_record(AgendaProposal(meeting_id=meeting.id, proposer=member, title="Hall"))
    factories.create_document(meeting, member)
    # The requests correct the addresses of these participants.
    for participant in meeting.participants[1:3]:
        owner = {"owner_email": participant.email or member.email}
        factories.create_note(meeting, member, kind=NoteKind.TASK, **owner)
        factories.create_task(meeting, member, **owner, **categories)
    note = factories.create_note(
        meeting, member, agenda_item_id=item.id, kind=NoteKind.TASK, owner_email=member.email
    )
    return factories.create_task(meeting, member, note_id=note.id, **categories)


def test_no_query_count_grows_with_the_rows(scenario):
    add_rows(scenario)
    initial_counts = [count_queries(scenario, *request) for request in REQUESTS]
    for _ in range(3):
        add_rows(scenario)

    growing_requests = [
        f"{route} as {role}"
        for (route, role), initial_count in zip(REQUESTS, initial_counts, strict=True)
        if count_queries(scenario, route, role) > initial_count
    ]

    assert growing_requests == []
