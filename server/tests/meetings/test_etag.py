from uuid import uuid4

import pytest

from minutebook.agenda.models import AgendaProposal
from minutebook.core.database import db
from minutebook.notes.models import NoteKind
from tests.support.factories import (
    add_member,
    carry_tasks,
    create_agenda_item,
    create_comment,
    create_document,
    create_meeting,
    create_note,
    create_project,
    create_task,
    format_timestamp,
    store_record,
)
from tests.support.notes import put_note


@pytest.fixture
def meeting(organizer_client, participant_client):
    return create_meeting(organizer_client.user, [participant_client.user, "june@example.com"])


def get_etag(client, meeting):
    return client.get(f"/meetings/{meeting.id}").headers["ETag"]


def test_unchanged_meeting_is_not_modified(organizer_client, meeting):
    headers = {"If-None-Match": get_etag(organizer_client, meeting)}

    response = organizer_client.get(f"/meetings/{meeting.id}", headers=headers)

    assert response.status_code == 304


@pytest.mark.parametrize(
    "create_record", [create_agenda_item, create_note, create_task, create_document]
)
def test_new_record_changes_etag(organizer_client, meeting, create_record):
    etag = get_etag(organizer_client, meeting)

    create_record(meeting)

    assert get_etag(organizer_client, meeting) != etag


def test_deleted_note_changes_etag(organizer_client, meeting):
    note = create_note(meeting)
    etag = get_etag(organizer_client, meeting)

    db.session.delete(note)

    assert get_etag(organizer_client, meeting) != etag


def test_comment_on_carried_task_changes_etag(organizer_client, meeting):
    task = create_task(create_meeting(organizer_client.user))
    carry_tasks(meeting, [task])
    etag = get_etag(organizer_client, meeting)

    create_comment(task)

    assert get_etag(organizer_client, meeting) != etag


def test_renamed_project_changes_etag(organizer_client, meeting):
    meeting.project = create_project(meeting.organization)
    etag = get_etag(organizer_client, meeting)

    meeting.project.name = "Trustees"

    assert get_etag(organizer_client, meeting) != etag


def test_participant_joining_the_team_changes_etag(organizer_client, participant_client, meeting):
    etag = get_etag(organizer_client, meeting)

    add_member(meeting.organization, participant_client.user)

    assert get_etag(organizer_client, meeting) != etag


def test_participant_writing_elsewhere_changes_etag(organizer_client, participant_client, meeting):
    other_meeting = create_meeting(organizer_client.user, [participant_client.user])
    etag = get_etag(organizer_client, meeting)

    put_note(participant_client, other_meeting)

    assert get_etag(organizer_client, meeting) != etag


def test_owner_joining_a_carried_tasks_team_changes_etag(
    organizer_client, outsider_client, participant_client, meeting
):
    add_member(meeting.organization, participant_client.user)
    task = create_task(create_meeting(outsider_client.user), owner_email="sam@example.com")
    carry_tasks(meeting, [task])
    etag = get_etag(organizer_client, meeting)

    add_member(task.organization, participant_client.user)

    assert get_etag(organizer_client, meeting) != etag


def test_private_note_leaves_etag_of_other_user(organizer_client, participant_client, meeting):
    etag = get_etag(organizer_client, meeting)

    participant_client.put(
        f"/meetings/{meeting.id}/notes/{uuid4()}",
        json={"kind": "note", "text": "Ask", "isPrivate": True, "updatedAt": format_timestamp()},
    )

    assert get_etag(organizer_client, meeting) == etag


ROLES = {
    "author": lambda meeting, user: create_note(meeting, user),
    "note_owner": lambda meeting, user: create_note(
        meeting, kind=NoteKind.TASK, owner_email=user.email
    ),
    "task_creator": lambda meeting, user: create_task(meeting, user, owner_email="x@test.example"),
    "uploader": lambda meeting, user: create_document(meeting, user),
    "proposer": lambda meeting, user: store_record(
        AgendaProposal(meeting_id=meeting.id, proposer=user, title="Bike racks")
    ),
}


@pytest.mark.parametrize("role", ROLES)
def test_renamed_former_participant_changes_etag(organizer_client, outsider_client, meeting, role):
    add_member(meeting.organization, outsider_client.user)
    ROLES[role](meeting, outsider_client.user)
    etag = get_etag(organizer_client, meeting)

    outsider_client.patch("/me", json={"name": "Olga Lind"})

    assert get_etag(organizer_client, meeting) != etag


def test_renamed_author_of_a_private_note_leaves_etag(organizer_client, outsider_client, meeting):
    create_note(meeting, outsider_client.user, is_private=True)
    etag = get_etag(organizer_client, meeting)

    outsider_client.patch("/me", json={"name": "Olga Lind"})

    assert get_etag(organizer_client, meeting) == etag


def test_right_to_edit_a_task_changes_etag(organizer_client, participant_client, meeting):
    add_member(meeting.organization, participant_client.user)
    later_meeting = create_meeting(organizer_client.user, [participant_client.user])
    carry_tasks(later_meeting, [create_task(meeting)])
    etag = get_etag(participant_client, meeting)

    body = {"participantId": str(later_meeting.participants[1].id)}
    organizer_client.post(f"/meetings/{later_meeting.id}/hand-over", json=body)

    assert get_etag(participant_client, meeting) != etag
