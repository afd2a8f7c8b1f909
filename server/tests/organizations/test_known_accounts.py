import pytest

from tests.support.documents import upload_file
from tests.support.factories import add_member, create_meeting, create_task, create_user
from tests.support.notes import put_note
from tests.support.organizations import get_organization_path
from tests.support.tasks import get_task_page, patch_task, put_comment

ACTIONS = {
    "note": lambda client, task: put_note(client, task.meeting),
    "document": lambda client, task: upload_file(client, task.meeting),
    "proposal": lambda client, task: client.post(
        f"/meetings/{task.meeting_id}/proposals", json={"title": "Bike racks"}
    ),
    "comment": lambda client, task: put_comment(client, task.id),
    "task_edit": lambda client, task: patch_task(client, task.id, status="done"),
}


@pytest.fixture
def task(organizer_client, participant_client):
    """A task of a participant from another organization."""
    meeting = create_meeting(organizer_client.user, [participant_client.user])
    return create_task(meeting, owner_email=participant_client.user.email)


def get_participant(client, meeting):
    participant = client.get(f"/meetings/{meeting.id}").json["participants"][1]
    return participant["name"], participant["hasAccount"]


@pytest.mark.parametrize("action", ACTIONS)
def test_writing_shows_the_account(organizer_client, participant_client, task, action):
    ACTIONS[action](participant_client, task)

    assert get_participant(organizer_client, task.meeting) == ("Sam Lind", True)


def test_private_note_leaves_the_account_hidden(organizer_client, participant_client, task):
    put_note(participant_client, task.meeting, isPrivate=True)

    assert get_participant(organizer_client, task.meeting) == (None, False)


def test_account_is_shown_in_later_meetings(organizer_client, participant_client, task):
    put_note(participant_client, task.meeting)

    later_meeting = create_meeting(organizer_client.user, [participant_client.user])

    assert get_participant(organizer_client, later_meeting) == ("Sam Lind", True)


def test_account_stays_hidden_from_another_organization(outsider_client, participant_client, task):
    put_note(participant_client, task.meeting)

    other_meeting = create_meeting(outsider_client.user, [participant_client.user])

    assert get_participant(outsider_client, other_meeting) == (None, False)


def test_former_member_stays_named(organizer_client, participant_client, task):
    add_member(task.organization, participant_client.user)
    path = f"{get_organization_path(organizer_client)}/members/{participant_client.user.id}"

    organizer_client.delete(path)

    assert get_participant(organizer_client, task.meeting) == ("Sam Lind", True)


def test_teammate_is_named_on_a_standalone_task(admin_client, member_client):
    create_task(creator=admin_client.user, owner_email=member_client.user.email)

    owners = [
        get_task_page(admin_client).json["items"][0]["owner"],
        admin_client.get("/task-filter-options").json["owners"][0],
        admin_client.get("/search?q=hall").json["items"][0]["owner"],
    ]

    assert [owner["name"] for owner in owners] == ["Max Weber"] * 3


def test_corrected_address_drops_the_previous_accounts_name(admin_client, member_client):
    meeting = create_meeting(admin_client.user, [member_client.user])
    path = f"/meetings/{meeting.id}/participants/{meeting.participants[1].id}"
    new_email = create_user(name="Kim Sato").email

    participant = admin_client.patch(path, json={"email": new_email}).json["participants"][1]

    assert (participant["name"], participant["hasAccount"]) == (None, False)


def test_hidden_account_cannot_be_the_organizer(organizer_client, task):
    body = {"participantId": task.meeting.participants[1].id}

    response = organizer_client.post(f"/meetings/{task.meeting_id}/hand-over", json=body)

    assert response.status_code == 409
