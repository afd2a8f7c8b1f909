import pytest

from minutebook.core.database import db
from minutebook.minutes.schemas import MAX_SUMMARY_LENGTH
from minutebook.notes.models import NoteKind
from tests.support.factories import create_meeting, create_note, create_task
from tests.support.minutes import (
    build_motion,
    create_finished_meeting,
    get_minutes,
    list_paragraph_texts,
    send_minutes,
)


@pytest.fixture
def meeting(organizer_client, participant_client):
    return create_finished_meeting(organizer_client.user, [participant_client.user])


def edit_summary(client, meeting, summary):
    return client.patch(f"/meetings/{meeting.id}/minutes", json={"summary": summary})


def test_minutes_have_the_decision_line_and_the_task_row(organizer_client, meeting):
    create_note(meeting, kind=NoteKind.DECISION, text="Budget freeze")
    create_note(meeting, kind=NoteKind.TASK, text="Book the hall", owner_email="x@test.example")

    other, tasks = get_minutes(organizer_client, meeting)["document"]["sections"]

    assert other["paragraphs"] == [
        {"kind": "decision", "label": "Decision:", "text": "Budget freeze", "detail": None}
    ]
    assert tasks["table"]["rows"] == [
        {"title": "Book the hall", "owner": "x@test.example", "due": "–", "status": None}
    ]


def test_unfinished_meeting_has_no_minutes(organizer_client):
    meeting = create_meeting(organizer_client.user)

    assert organizer_client.get(f"/meetings/{meeting.id}/minutes").status_code == 404


def test_decision_changed_to_a_note_ignores_its_withdrawn_motion(organizer_client, meeting):
    create_note(meeting, text="Buy a mower", motion=build_motion(outcome="withdrawn"))

    document = get_minutes(organizer_client, meeting)["document"]

    assert list_paragraph_texts(document) == ["Buy a mower"]


def test_edited_summary_survives_a_new_decision(organizer_client, meeting):
    edit_summary(organizer_client, meeting, "A short meeting.")

    create_note(meeting, kind=NoteKind.DECISION)

    assert get_minutes(organizer_client, meeting)["document"]["summary"] == "A short meeting."


def test_blank_summary_removes_the_generated_one(organizer_client, meeting):
    create_note(meeting, kind=NoteKind.DECISION)

    assert edit_summary(organizer_client, meeting, " ").json["document"]["summary"] == ""


def test_reset_restores_the_generated_summary(organizer_client, meeting):
    create_note(meeting, kind=NoteKind.DECISION, text="Budget freeze")
    edit_summary(organizer_client, meeting, "A short meeting.")

    response = organizer_client.delete(f"/meetings/{meeting.id}/minutes/summary")

    assert response.json["document"]["summary"] == "1 decision was made:\n• Budget freeze"


def test_summary_past_the_limit_is_refused(organizer_client, meeting):
    response = edit_summary(organizer_client, meeting, "x" * (MAX_SUMMARY_LENGTH + 1))

    assert "summary" in response.json["error"]["fields"]


def test_participant_cannot_read_unsent_minutes(participant_client, meeting):
    assert participant_client.get(f"/meetings/{meeting.id}/minutes").status_code == 404


def test_participant_reads_the_last_sent_version(organizer_client, participant_client, meeting):
    note = create_note(meeting, text="As sent")
    send_minutes(organizer_client, meeting)

    note.text = "Edited later"

    assert list_paragraph_texts(get_minutes(participant_client, meeting)["document"]) == ["As sent"]


def test_note_edit_after_sending_is_reported(organizer_client, meeting):
    note = create_note(meeting)
    send_minutes(organizer_client, meeting)

    note.text = "Edited later"

    minutes = get_minutes(organizer_client, meeting)
    assert (minutes["hasChangedSinceSent"], minutes["unsentRecipientCount"]) == (True, 2)


def test_task_edit_and_private_note_leave_sent_minutes_unchanged(organizer_client, meeting):
    note = create_note(meeting, kind=NoteKind.TASK, owner_email="sam@example.com")
    task = create_task(meeting, note_id=note.id)
    send_minutes(organizer_client, meeting)

    task.title = "Renamed"
    create_note(meeting, is_private=True)

    minutes = get_minutes(organizer_client, meeting)
    assert (minutes["hasChangedSinceSent"], minutes["unsentRecipientCount"]) == (False, 0)


def test_each_sent_version_stays_readable(organizer_client, participant_client, meeting):
    note = create_note(meeting, text="First wording")
    send_minutes(organizer_client, meeting)
    db.session.delete(note)
    _, first_version = send_minutes(organizer_client, meeting).json["versions"]

    response = participant_client.get(f"/minutes-versions/{first_version['id']}")

    assert list_paragraph_texts(response.json["document"]) == ["First wording"]


def test_outsider_cannot_read_a_version(organizer_client, outsider_client, meeting):
    [version] = send_minutes(organizer_client, meeting).json["versions"]

    assert outsider_client.get(f"/minutes-versions/{version['id']}").status_code == 404
