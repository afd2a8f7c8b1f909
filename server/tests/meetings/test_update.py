import pytest

from minutebook.core.clock import get_current_time
from tests.support.client import ApiClient
from tests.support.factories import create_meeting, create_note, create_task, create_user


def test_update_changes_only_the_given_fields(organizer_client):
    meeting = create_meeting(organizer_client.user, ["sam@example.com"], location="Library")

    response = organizer_client.patch(f"/meetings/{meeting.id}", json={"title": "AGM"})

    assert (response.json["title"], response.json["location"]) == ("AGM", "Library")
    assert len(response.json["participants"]) == 2


def test_removing_the_start_time_makes_a_draft(organizer_client):
    meeting = create_meeting(organizer_client.user)

    response = organizer_client.patch(f"/meetings/{meeting.id}", json={"startsAt": None})

    assert response.json["status"] == "draft"


def test_finished_meeting_keeps_its_start_time(organizer_client):
    meeting = create_meeting(organizer_client.user, finished_at=get_current_time())

    response = organizer_client.patch(f"/meetings/{meeting.id}", json={"startsAt": None})

    assert list(response.json["error"]["fields"]) == ["startsAt"]


def test_free_plan_can_edit_an_existing_meeting(participant_client):
    meeting = create_meeting(participant_client.user)

    response = participant_client.patch(f"/meetings/{meeting.id}", json={"title": "AGM"})

    assert response.status_code == 200


def test_cancelled_meeting_is_read_only(organizer_client):
    meeting = create_meeting(organizer_client.user)
    organizer_client.post(f"/meetings/{meeting.id}/cancel")

    response = organizer_client.patch(f"/meetings/{meeting.id}", json={"title": "AGM"})

    assert response.json["error"]["code"] == "meeting_cancelled"


def test_cancelling_leaves_tasks_open(organizer_client):
    meeting = create_meeting(organizer_client.user)
    create_task(meeting)

    response = organizer_client.post(f"/meetings/{meeting.id}/cancel")

    assert (response.json["status"], response.json["tasks"][0]["status"]) == ("cancelled", "open")


def test_restoring_returns_the_earlier_status(organizer_client):
    meeting = create_meeting(organizer_client.user, finished_at=get_current_time())
    organizer_client.post(f"/meetings/{meeting.id}/cancel")

    response = organizer_client.post(f"/meetings/{meeting.id}/restore")

    assert response.json["status"] == "held"


@pytest.mark.parametrize(
    ("values", "expected_status"),
    [
        ({"starts_at": None}, 204),
        ({"cancelled_at": get_current_time()}, 204),
        ({}, 409),
        ({"starts_at": None, "agenda_sent_at": get_current_time()}, 409),
        ({"cancelled_at": get_current_time(), "finished_at": get_current_time()}, 409),
    ],
)
def test_only_unfinished_draft_or_cancelled_meeting_is_deleted(
    organizer_client, values, expected_status
):
    meeting = create_meeting(organizer_client.user, **values)

    response = organizer_client.delete(f"/meetings/{meeting.id}")

    assert response.status_code == expected_status


def test_deleted_meetings_task_is_kept_and_hidden_from_the_organization(app, organizer_client):
    meeting = create_meeting(organizer_client.user, starts_at=None)
    task = create_task(meeting, note_id=create_note(meeting).id)
    member_client = ApiClient(app, create_user(organizer_client.user.organization))

    organizer_client.delete(f"/meetings/{meeting.id}")

    assert organizer_client.get(f"/tasks/{task.id}").json["meeting"] is None
    assert member_client.get(f"/tasks/{task.id}").status_code == 404


def test_deleting_a_meeting_links_its_neighbours(organizer_client):
    first = create_meeting(organizer_client.user)
    second = create_meeting(organizer_client.user, starts_at=None, previous_meeting_id=first.id)
    third = create_meeting(organizer_client.user, previous_meeting_id=second.id)

    organizer_client.delete(f"/meetings/{second.id}")

    assert third.previous_meeting_id == first.id
