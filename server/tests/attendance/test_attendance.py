from uuid import uuid4

import pytest

from minutebook.meetings.models import MAX_PARTICIPANTS
from tests.support.factories import create_meeting, format_timestamp


@pytest.fixture
def meeting(organizer_client):
    return create_meeting(organizer_client.user, ["june@example.com"])


def record_attendance(client, meeting, participant_id, attendance, **offset):
    body = {
        "entries": [{"participantId": str(participant_id), "attendance": attendance}],
        "updatedAt": format_timestamp(**offset),
    }
    return client.patch(f"/meetings/{meeting.id}/attendance", json=body)


def add_guest(client, meeting, guest_id):
    return client.put(f"/meetings/{meeting.id}/guests/{guest_id}", json={"name": "Lena Fischer"})


def test_only_the_listed_participant_changes(organizer_client, meeting):
    record_attendance(organizer_client, meeting, meeting.participants[1].id, "apologies")

    assert [each.attendance for each in meeting.participants] == [None, "apologies"]


def test_earlier_offline_edit_loses(organizer_client, meeting):
    june = meeting.participants[1]
    record_attendance(organizer_client, meeting, june.id, "present", minutes=-5)

    record_attendance(organizer_client, meeting, june.id, "absent", minutes=-10)

    assert june.attendance == "present"


def test_entry_for_another_meetings_participant_is_ignored(organizer_client, meeting):
    [other_participant] = create_meeting(organizer_client.user).participants

    response = record_attendance(organizer_client, meeting, other_participant.id, "absent")

    assert (response.status_code, other_participant.attendance) == (204, None)


def test_guest_is_added_once_as_present(organizer_client, meeting):
    guest_id = uuid4()

    add_guest(organizer_client, meeting, guest_id)
    add_guest(organizer_client, meeting, guest_id)

    guests = [(each.name, each.attendance) for each in meeting.participants[2:]]
    assert guests == [("Lena Fischer", "present")]


def test_guest_id_of_an_invited_participant_is_a_conflict(organizer_client, meeting):
    assert add_guest(organizer_client, meeting, meeting.participants[1].id).status_code == 409


def test_guest_past_the_participant_limit_is_refused(organizer_client):
    addresses = [f"{index}@example.com" for index in range(MAX_PARTICIPANTS - 1)]
    meeting = create_meeting(organizer_client.user, addresses)

    response = add_guest(organizer_client, meeting, uuid4())

    assert response.json["error"]["code"] == "participant_limit"


def test_guest_is_removed(organizer_client, meeting):
    guest_id = uuid4()
    add_guest(organizer_client, meeting, guest_id)

    organizer_client.delete(f"/meetings/{meeting.id}/guests/{guest_id}")

    assert len(meeting.participants) == 2


def test_invited_participant_cannot_be_removed_as_a_guest(organizer_client, meeting):
    path = f"/meetings/{meeting.id}/guests/{meeting.participants[1].id}"

    assert organizer_client.delete(path).status_code == 404
