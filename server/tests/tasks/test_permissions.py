import pytest
from sqlalchemy import delete

from minutebook.core.database import db
from minutebook.meetings.models import Meeting, Participant
from minutebook.organizations.models import Role
from minutebook.tasks.scanning import MIN_SCAN_MEETING_COUNT
from tests.support.client import ApiClient
from tests.support.factories import carry_tasks, create_meeting, create_task, create_user
from tests.support.tasks import (
    get_task_export,
    list_task_titles,
    patch_task,
    put_comment,
)

# The kind of task, the role, and whether that role can edit and delete it.
VIEWERS = [
    ("meeting", "creator", True, True),
    ("meeting", "owner", True, False),
    ("meeting", "organizer", True, False),
    ("meeting", "later_organizer", True, False),
    ("meeting", "participant", False, False),
    ("meeting", "later_participant", False, False),
    ("standalone", "creator", True, True),
    ("standalone", "owner", True, False),
    ("standalone", "admin", True, False),
    ("standalone", "member", False, False),
]
NON_VIEWERS = [
    ("meeting", "admin"),
    ("meeting", "member"),
    ("meeting", "outsider"),
    ("standalone", "participant"),
    ("standalone", "outsider"),
]


def create_task_and_client(app, kind, role):
    """The users in the second group of names belong to other organizations."""
    admin = create_user()
    users = {"admin": admin}
    for name in ("member", "creator", "organizer", "later_organizer"):
        users[name] = create_user(admin.organization, Role.MEMBER)
    for name in ("owner", "participant", "later_participant", "outsider"):
        users[name] = create_user()
    meeting = create_meeting(users["organizer"], [users["creator"], users["participant"]])
    source_meeting = meeting if kind == "meeting" else None
    task = create_task(source_meeting, users["creator"], owner_email=users["owner"].email)
    if source_meeting:
        carry_tasks(create_meeting(users["later_organizer"], [users["later_participant"]]), [task])
    return task, ApiClient(app, users[role])


@pytest.mark.parametrize(("kind", "role", "can_edit", "can_delete"), VIEWERS)
def test_viewer_reads_task_with_permissions(app, kind, role, can_edit, can_delete):
    task, client = create_task_and_client(app, kind, role)

    detail = client.get(f"/tasks/{task.id}").json

    assert (detail["canEdit"], detail["canDelete"]) == (can_edit, can_delete)
    assert list_task_titles(client) == [task.title]


@pytest.mark.parametrize(("kind", "role", "can_edit", "can_delete"), VIEWERS)
def test_viewer_writes_are_limited_by_permissions(app, kind, role, can_edit, can_delete):
    task, client = create_task_and_client(app, kind, role)

    assert put_comment(client, task.id).status_code == 204
    assert patch_task(client, task.id, status="done").status_code == (204 if can_edit else 403)
    assert client.delete(f"/tasks/{task.id}").status_code == (204 if can_delete else 403)


@pytest.mark.parametrize(("kind", "role"), NON_VIEWERS)
def test_task_routes_return_404_to_non_viewer(app, kind, role):
    task, client = create_task_and_client(app, kind, role)

    responses = [
        client.get(f"/tasks/{task.id}"),
        put_comment(client, task.id),
        patch_task(client, task.id, status="done"),
        client.delete(f"/tasks/{task.id}"),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize(("kind", "role"), NON_VIEWERS)
def test_lists_omit_task_for_non_viewer(app, kind, role):
    task, client = create_task_and_client(app, kind, role)

    assert list_task_titles(client) == []
    assert client.get("/task-filter-options").json["owners"] == []
    assert task.title not in get_task_export(client).text


def add_many_meetings(user):
    """The task lists read the tasks of a user with this many meetings by another access path."""
    db.session.add_all(
        Meeting(
            organization_id=user.organization_id,
            title="Weekly meeting",
            duration_min=30,
            participants=[Participant(email=user.email)],
        )
        for _ in range(MIN_SCAN_MEETING_COUNT)
    )


@pytest.mark.parametrize(("kind", "role"), [viewer[:2] for viewer in VIEWERS])
def test_list_has_task_for_viewer_with_many_meetings(app, kind, role):
    task, client = create_task_and_client(app, kind, role)
    add_many_meetings(client.user)

    assert list_task_titles(client) == [task.title]


@pytest.mark.parametrize(("kind", "role"), NON_VIEWERS)
def test_list_omits_task_for_non_viewer_with_many_meetings(app, kind, role):
    _, client = create_task_and_client(app, kind, role)
    add_many_meetings(client.user)

    assert list_task_titles(client) == []


def test_list_has_task_from_another_organization_for_user_with_many_meetings(organizer_client):
    task = create_task(create_meeting(create_user()))
    carry_tasks(create_meeting(organizer_client.user), [task])
    add_many_meetings(organizer_client.user)

    assert list_task_titles(organizer_client) == [task.title]


@pytest.mark.parametrize(
    ("role", "can_open"), [("participant", True), ("owner", False), ("later_participant", False)]
)
def test_only_participants_can_open_source_meeting(app, role, can_open):
    task, client = create_task_and_client(app, "meeting", role)

    meeting = client.get(f"/tasks/{task.id}").json["meeting"]

    assert (meeting["title"], meeting["canOpen"]) == ("January board meeting", can_open)


def test_task_of_deleted_meeting_stays_hidden_from_organization(app):
    task, admin_client = create_task_and_client(app, "meeting", "admin")

    db.session.execute(delete(Meeting).where(Meeting.id == task.meeting_id))

    assert list_task_titles(admin_client) == []


def test_former_owner_loses_access_after_reassigning(app):
    task, owner_client = create_task_and_client(app, "meeting", "owner")

    patch_task(owner_client, task.id, ownerEmail="x@test.example")

    assert owner_client.get(f"/tasks/{task.id}").status_code == 404
