import pytest

from minutebook.meetings.models import Attendance, Participant
from minutebook.notes.models import NoteKind
from minutebook.organizations.known_accounts import record_known_account
from tests.support.factories import create_meeting, create_note, create_task, store_record
from tests.support.meetings import list_emails

TYPO = "june@exmaple.com"
CORRECTED = "june@example.com"


@pytest.fixture
def meeting(organizer_client):
    return create_meeting(organizer_client.user, [TYPO, "sam@example.com"])


def replace_participants(client, meeting, people):
    return client.patch(f"/meetings/{meeting.id}", json={"participants": people})


def patch_participant(client, participant, **changes):
    path = f"/meetings/{participant.meeting_id}/participants/{participant.id}"
    return client.patch(path, json=changes)


def test_replacing_adds_and_removes_participants(organizer_client, meeting):
    people = [{"email": "sam@example.com"}, {"email": "priya@example.com"}]

    response = replace_participants(organizer_client, meeting, people)

    assert list_emails(response) == ["ada@example.com", "sam@example.com", "priya@example.com"]


def test_replacing_keeps_the_organizer_and_guests(organizer_client, meeting):
    store_record(Participant(meeting=meeting, name="Councillor Wu"))

    response = replace_participants(organizer_client, meeting, [])

    assert list_emails(response) == ["ada@example.com", None]


def test_replacing_keeps_attendance(organizer_client, meeting):
    meeting.participants[1].attendance = Attendance.APOLOGIES

    response = replace_participants(organizer_client, meeting, [{"email": TYPO}])

    assert response.json["participants"][1]["attendance"] == "apologies"


def test_removed_participant_loses_access(organizer_client, participant_client, meeting):
    replace_participants(organizer_client, meeting, [])

    assert participant_client.get(f"/meetings/{meeting.id}").status_code == 404


def test_entry_with_id_corrects_the_address(organizer_client, meeting):
    task = create_task(meeting, owner_email=TYPO)
    people = [{"id": str(meeting.participants[1].id), "email": CORRECTED}]

    response = replace_participants(organizer_client, meeting, people)

    assert (list_emails(response), task.owner_email) == (["ada@example.com", CORRECTED], CORRECTED)


def test_corrected_address_takes_the_tasks_and_task_notes(organizer_client, meeting):
    note = create_note(meeting, kind=NoteKind.TASK, owner_email=TYPO)
    task = create_task(meeting, owner_email=TYPO, note_id=note.id)

    patch_participant(organizer_client, meeting.participants[1], email=CORRECTED)

    assert (note.owner_email, task.owner_email) == (CORRECTED, CORRECTED)


def test_corrected_address_leaves_tasks_of_other_meetings(organizer_client, meeting):
    task = create_task(create_meeting(organizer_client.user, [TYPO]), owner_email=TYPO)

    patch_participant(organizer_client, meeting.participants[1], email=CORRECTED)

    assert task.owner_email == TYPO


def test_address_of_another_participant_is_rejected(organizer_client, meeting):
    response = patch_participant(organizer_client, meeting.participants[1], email="Sam@example.com")

    assert response.json["error"]["code"] == "duplicate_participant"


def test_organizers_address_cannot_change(organizer_client, meeting):
    response = patch_participant(organizer_client, meeting.participants[0], email=CORRECTED)

    assert response.status_code == 403


def test_guest_keeps_a_name(organizer_client, meeting):
    guest = store_record(Participant(meeting=meeting, name="Councillor Wu"))

    response = patch_participant(organizer_client, guest, name=None)

    assert response.status_code == 400


def test_name_is_remembered_in_contacts(organizer_client, meeting):
    patch_participant(organizer_client, meeting.participants[1], name="June Park")
    create_meeting(organizer_client.user, [TYPO])

    response = organizer_client.get("/contacts")

    assert response.json["items"] == [
        {"email": TYPO, "name": "June Park"},
        {"email": "sam@example.com", "name": None},
    ]


def test_contacts_prefer_the_name_of_a_known_account(organizer_client, participant_client):
    meeting = create_meeting(organizer_client.user, [participant_client.user])
    meeting.participants[1].name = "Sammy"
    record_known_account(participant_client.user, meeting.organization_id)

    response = organizer_client.get("/contacts")

    assert response.json["items"] == [{"email": "sam@example.com", "name": "Sam Lind"}]


@pytest.mark.usefixtures("meeting")
def test_contacts_exclude_people_from_other_users_meetings(outsider_client):
    assert outsider_client.get("/contacts").json["items"] == []
