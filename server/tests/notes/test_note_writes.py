from uuid import uuid4

import pytest
from sqlalchemy import insert

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.notes.models import MAX_NOTE_LENGTH, MAX_NOTES, Note, NoteKind
from tests.support.factories import (
    create_agenda_item,
    create_meeting,
    create_note,
    format_timestamp,
)
from tests.support.notes import MOTION, add_note, delete_note, list_notes, patch_note, put_note


def store_notes(meeting, author, note_count, is_private=False):
    values = {
        "meeting_id": meeting.id,
        "organization_id": meeting.organization_id,
        "author_id": author.id,
        "kind": NoteKind.NOTE,
    }
    db.session.execute(
        insert(Note), [values | {"text": "Noted", "is_private": is_private}] * note_count
    )


def test_participant_adds_note_under_item(organizer_client, participant_client, meeting):
    item = create_agenda_item(meeting)

    put_note(participant_client, meeting, text="One\r\nTwo", agendaItemId=str(item.id))

    [note] = list_notes(organizer_client, meeting)
    assert (note["text"], note["agendaItemId"]) == ("One\nTwo", str(item.id))
    assert note["author"]["name"] == "Sam Lind"


def test_notes_are_ordered_by_time_of_writing(organizer_client, meeting):
    put_note(organizer_client, meeting, text="Second", updatedAt=format_timestamp(minutes=-1))
    put_note(organizer_client, meeting, text="First", updatedAt=format_timestamp(minutes=-2))

    assert [note["text"] for note in list_notes(organizer_client, meeting)] == ["First", "Second"]


def test_finished_meeting_accepts_note(participant_client, meeting):
    meeting.finished_at = get_current_time()

    assert put_note(participant_client, meeting).status_code == 204


def test_item_of_another_meeting_becomes_null(organizer_client, outsider_client, meeting):
    foreign_item = create_agenda_item(create_meeting(outsider_client.user))

    put_note(organizer_client, meeting, agendaItemId=str(foreign_item.id))

    assert list_notes(organizer_client, meeting)[0]["agendaItemId"] is None


def test_move_to_deleted_item_becomes_null(organizer_client, meeting):
    note_id = add_note(organizer_client, meeting, agendaItemId=str(create_agenda_item(meeting).id))

    patch_note(organizer_client, meeting, note_id, agendaItemId=str(uuid4()))

    assert list_notes(organizer_client, meeting)[0]["agendaItemId"] is None


def test_patch_never_creates(organizer_client, meeting):
    assert patch_note(organizer_client, meeting, uuid4(), text="New").status_code == 404


def test_id_of_own_note_in_another_meeting_conflicts(organizer_client, meeting):
    other_note = create_note(create_meeting(organizer_client.user))

    assert put_note(organizer_client, meeting, other_note.id).status_code == 409


def test_id_of_another_authors_note_conflicts(participant_client, meeting):
    assert put_note(participant_client, meeting, create_note(meeting).id).status_code == 409


def test_decision_has_motion(organizer_client, meeting):
    put_note(organizer_client, meeting, kind="decision", motion=MOTION)

    assert list_notes(organizer_client, meeting)[0]["motion"] == MOTION


def test_former_decision_has_no_motion(organizer_client, meeting):
    note_id = add_note(organizer_client, meeting, kind="decision", motion=MOTION)

    patch_note(organizer_client, meeting, note_id, kind="note")

    assert list_notes(organizer_client, meeting)[0]["motion"] is None


@pytest.mark.parametrize(
    "values",
    [
        {"text": " \n "},
        {"text": "x" * (MAX_NOTE_LENGTH + 1)},
        {"text": "a\x00b"},
        {"kind": "task", "ownerEmail": "not an address"},
        {"kind": "task", "dueDate": "2027-02-30"},
        {"kind": "decision", "motion": MOTION | {"mover": " "}},
        {"kind": "decision", "motion": MOTION | {"votesFor": -1}},
        {"kind": "decision", "isPrivate": True},
        {"kind": "task", "isPrivate": True},
    ],
)
def test_invalid_note_is_refused(organizer_client, meeting, values):
    assert put_note(organizer_client, meeting, **values).status_code == 400


def test_length_limit_counts_code_points(organizer_client, meeting):
    assert put_note(organizer_client, meeting, text="🎪" * MAX_NOTE_LENGTH).status_code == 204


def test_note_past_the_limit_is_refused(organizer_client, meeting):
    store_notes(meeting, organizer_client.user, MAX_NOTES - 1)
    add_note(organizer_client, meeting)

    assert put_note(organizer_client, meeting).json["error"]["code"] == "note_limit"


def test_limit_ignores_private_notes_of_others(organizer_client, participant_client, meeting):
    store_notes(meeting, participant_client.user, MAX_NOTES, is_private=True)

    assert put_note(organizer_client, meeting).status_code == 204


def test_organizer_deletes_participants_note(organizer_client, participant_client, meeting):
    note_id = add_note(participant_client, meeting)

    delete_note(organizer_client, meeting, note_id)

    assert list_notes(participant_client, meeting) == []


@pytest.mark.parametrize("send_request", [patch_note, delete_note])
def test_participant_cannot_change_anothers_note(participant_client, meeting, send_request):
    assert send_request(participant_client, meeting, create_note(meeting).id).status_code == 403


def test_participant_can_edit_only_own_notes(organizer_client, participant_client, meeting):
    add_note(organizer_client, meeting)
    add_note(participant_client, meeting)

    assert [note["canEdit"] for note in list_notes(participant_client, meeting)] == [False, True]


@pytest.mark.parametrize("send_request", [patch_note, delete_note])
def test_note_is_not_reached_through_another_meeting(outsider_client, meeting, send_request):
    own_meeting = create_meeting(outsider_client.user)

    assert send_request(outsider_client, own_meeting, create_note(meeting).id).status_code == 404


@pytest.mark.parametrize("send_request", [put_note, patch_note, delete_note])
def test_cancelled_meeting_is_read_only(organizer_client, meeting, send_request):
    note = create_note(meeting)
    meeting.cancelled_at = get_current_time()

    response = send_request(organizer_client, meeting, note.id)

    assert response.json["error"]["code"] == "meeting_cancelled"
