import pytest

from tests.support.notes import add_note, delete_note, list_notes, patch_note

PRIVATE_TEXT = "Ask for a discount"


@pytest.fixture
def private_note_id(participant_client, meeting):
    return add_note(participant_client, meeting, text=PRIVATE_TEXT, isPrivate=True)


@pytest.mark.usefixtures("private_note_id")
def test_author_reads_private_note(participant_client, meeting):
    [note] = list_notes(participant_client, meeting)

    assert (note["text"], note["isPrivate"]) == (PRIVATE_TEXT, True)


@pytest.mark.usefixtures("private_note_id")
def test_organizer_does_not_read_private_note(organizer_client, meeting):
    assert list_notes(organizer_client, meeting) == []


@pytest.mark.parametrize("send_request", [patch_note, delete_note])
def test_organizer_does_not_find_private_note(
    organizer_client, meeting, private_note_id, send_request
):
    assert send_request(organizer_client, meeting, private_note_id).status_code == 404


def test_private_note_cannot_become_decision(participant_client, meeting, private_note_id):
    response = patch_note(participant_client, meeting, private_note_id, kind="decision")

    assert response.status_code == 400


def test_privacy_is_fixed_at_creation(participant_client, meeting, private_note_id):
    patch_note(participant_client, meeting, private_note_id, isPrivate=False)

    assert list_notes(participant_client, meeting)[0]["isPrivate"] is True
