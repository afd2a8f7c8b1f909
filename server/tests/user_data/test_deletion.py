from io import BytesIO
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from minutebook.core.config import get_settings
from minutebook.core.database import Base, db
from minutebook.documents.models import Document
from minutebook.documents.objects import delete_unreferenced_objects
from minutebook.meetings.models import Meeting
from minutebook.notes.models import Note
from minutebook.organizations.known_accounts import record_known_account
from minutebook.tasks.models import Task
from tests.support.client import ApiClient
from tests.support.factories import (
    carry_tasks,
    create_comment,
    create_document,
    create_meeting,
    create_note,
    create_project,
    create_task,
    create_user,
)
from tests.support.minutes import create_finished_meeting, send_minutes
from tests.support.organizations import (
    create_teammate_client,
    delete_account,
    get_organization_path,
    post_invitation,
)


def list_values(column):
    return sorted(db.session.scalars(select(column)))


def list_tables_with_rows():
    tables = Base.metadata.sorted_tables
    return [
        each.name for each in tables if db.session.scalar(select(func.count()).select_from(each))
    ]


def test_wrong_password_deletes_nothing(organizer_client):
    response = delete_account(organizer_client, "wrong password")

    assert response.json["error"]["code"] == "wrong_password"
    assert organizer_client.get("/me").status_code == 200


def test_deletion_ends_every_session(app, organizer_client):
    other_device = ApiClient(app, organizer_client.user)

    delete_account(organizer_client)

    assert other_device.get("/me").status_code == 401


def test_sole_account_leaves_no_row(organizer_client, mailer):
    user = organizer_client.user
    meeting = create_finished_meeting(user, ["no-account@example.com"])
    meeting.project = create_project(user.organization)
    create_note(meeting)
    create_document(meeting)
    create_comment(create_task(meeting, owner_email="no-account@example.com"))
    create_task(creator=user)
    send_minutes(organizer_client, meeting)
    mailer.deliver()

    delete_account(organizer_client)

    assert list_tables_with_rows() == []


def test_only_admin_needs_a_successor(organizer_client):
    create_teammate_client(organizer_client)

    assert delete_account(organizer_client).json["error"]["code"] == "successor_required"


def test_successor_from_the_preview_becomes_admin(organizer_client):
    teammate_client = create_teammate_client(organizer_client)
    (succession,) = organizer_client.get("/me/deletion").json["successions"]
    successor = {"organizationId": succession["id"], "userId": succession["candidates"][0]["id"]}

    delete_account(organizer_client, successors=[successor])

    assert teammate_client.get(get_organization_path(teammate_client)).json["canEdit"]


def test_invitations_from_and_to_the_user_go(organizer_client, outsider_client):
    post_invitation(organizer_client, "olga@example.com")
    post_invitation(outsider_client, "ada@example.com")

    delete_account(organizer_client)

    assert "invitations" not in list_tables_with_rows()


@pytest.fixture
def mixed_records(organizer_client, participant_client):
    ada, sam = organizer_client.user, participant_client.user
    planned = create_meeting(ada, [sam], title="Planned")
    finished = create_finished_meeting(ada, [sam], title="Finished with Sam")
    create_finished_meeting(ada, ["no-account@example.com"], title="Finished alone")
    others = create_meeting(sam, [ada], title="Organized by Sam")
    create_task(planned, title="Unshared")
    create_task(planned, title="Owned by Sam", owner_email=sam.email)
    create_task(planned, sam, title="Created by Sam", owner_email=ada.email)
    create_task(finished, title="In a kept meeting")
    carry_tasks(others, [create_task(planned, title="Carried")])
    create_document(planned)
    create_document(finished)
    create_note(others, ada, text="Private", is_private=True)
    create_note(others, ada, text="Shared")


def test_preview_counts_what_goes_and_stays(organizer_client, participant_client, mixed_records):
    record_known_account(participant_client.user, organizer_client.user.organization_id)

    assert organizer_client.get("/me/deletion").json == {
        "meetingCount": 2,
        "transferableMeetingCount": 1,
        "taskCount": 1,
        "documentCount": 1,
        "privateNoteCount": 1,
        "templateCount": 0,
        "keptMeetingCount": 2,
        "unsentMinutesCount": 1,
        "successions": [],
    }


@pytest.mark.parametrize(
    ("column", "expected_values"),
    [
        (Meeting.title, ["Finished with Sam", "Organized by Sam"]),
        (Task.title, ["Carried", "Created by Sam", "In a kept meeting", "Owned by Sam"]),
        (Note.text, ["Shared"]),
    ],
    ids=["meetings", "tasks", "notes"],
)
def test_shared_records_stay(organizer_client, mixed_records, column, expected_values):
    delete_account(organizer_client)

    assert list_values(column) == expected_values


def test_standalone_task_stays_with_the_team(organizer_client):
    teammate_client = create_teammate_client(organizer_client)
    create_task(creator=teammate_client.user)

    delete_account(teammate_client)

    (task,) = organizer_client.get("/tasks?today=2027-01-11").json["items"]
    assert (task["owner"]["name"], task["canEdit"]) == ("Deleted account", True)


def test_kept_meeting_goes_with_its_last_account_holder(organizer_client, participant_client):
    create_task(create_finished_meeting(organizer_client.user, [participant_client.user]))
    delete_account(organizer_client)

    delete_account(participant_client)

    assert list_tables_with_rows() == []


def test_stored_document_is_removed(organizer_client):
    meeting = create_meeting(organizer_client.user)
    form = {"fileName": "Accounts.pdf", "file": (BytesIO(b"%PDF"), "Accounts.pdf")}
    organizer_client.put(f"/meetings/{meeting.id}/documents/{uuid4()}", data=form)
    (storage_key,) = list_values(Document.storage_key)
    object_path = Path(urlsplit(get_settings().storage_url).path, storage_key)
    assert object_path.exists()

    delete_account(organizer_client)
    delete_unreferenced_objects()

    assert not object_path.exists()


def test_new_account_gets_no_second_trial(app, participant_client):
    participant_client.post("/billing/trial")
    delete_account(participant_client)

    response = ApiClient(app, create_user(email="sam@example.com")).post("/billing/trial")

    assert response.json["error"]["code"] == "trial_already_used"
