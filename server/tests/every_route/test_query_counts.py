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
from tests.support.factories import store
from tests.support.route_requests import discard_changes, send_route
from tests.support.routes import ROUTES
from tests.support.scenario import create_invitation


def count_queries(scenario, route):
    statements = []

    def record_statement(statement, **kwargs):
        statements.append(statement)

    engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    with discard_changes():
        response = send_route(scenario, route, route.permitted_role)
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code == route.expected_statuses[route.permitted_role], str(route)
    return len(statements)


def add_rows(scenario):
    """Add a person and a record of every kind. No reference is shared with an earlier call."""
    finished, meeting = (
        db.session.get(Meeting, scenario.values[name]) for name in ("finished", "meeting")
    )
    organizer, organization = meeting.organizer, meeting.organization
    member = factories.create_user(organization, Role.MEMBER)
    categories = {
        "project_id": factories.create_project(organization, uuid4().hex).id,
        "department_id": factories.create_department(organization, uuid4().hex).id,
    }
    add_meeting_rows(meeting, member, categories)
    task = add_meeting_rows(finished, member, categories)
    carried = {"meeting_id": meeting.id, "agenda_item_id": scenario.values["tasks_item"]}
    store(CarriedTask(task_id=task.id, position=1, **carried))
    factories.create_comment(
        db.session.get(Task, scenario.values["task"]), author_email=member.email
    )
    for creator in (member, organizer):
        factories.create_task(creator=creator, title="Hall", **categories)
    for previous_meeting in (finished, meeting):
        references = categories | {"previous_meeting_id": previous_meeting.id}
        factories.create_meeting(
            organizer,
            [member],
            title="Hall",
            starts_at=finished.starts_at,
            calendar_event_ref=uuid4().hex,
            **references,
        )
    store(Template(owner_id=organizer.id, name=uuid4().hex, items=[]))
    create_invitation(organizer, f"{uuid4().hex}@example.com")
    create_invitation(factories.create_user(), organizer.email)
    send_minutes(finished, organizer)


def add_meeting_rows(meeting, member, categories):
    for email in (member.email, f"{uuid4().hex}@example.com", None):
        store(Participant(meeting=meeting, email=email, name="Kim"))
    item = factories.create_agenda_item(meeting, title="Hall")
    store(AgendaProposal(meeting_id=meeting.id, proposer=member, title="Hall"))
    factories.create_document(meeting, member)
    factories.create_task(meeting, member, **categories)
    note = factories.create_note(
        meeting, member, agenda_item_id=item.id, kind=NoteKind.TASK, owner_email=member.email
    )
    return factories.create_task(meeting, member, note_id=note.id, **categories)


def add_membership(scenario):
    factories.add_member(factories.create_user().organization, scenario.clients["organizer"].user)


def list_growing_routes(scenario, add_records):
    add_records(scenario)
    initial_counts = {str(route): count_queries(scenario, route) for route in ROUTES}
    for _ in range(3):
        add_records(scenario)
    final_counts = {str(route): count_queries(scenario, route) for route in ROUTES}
    return [line for line, count in final_counts.items() if count > initial_counts[line]]


def test_no_query_count_grows_with_the_rows(scenario):
    assert list_growing_routes(scenario, add_rows) == []


def test_only_account_deletion_queries_each_organization(scenario):
    assert list_growing_routes(scenario, add_membership) == ["POST /me/deletion"]
