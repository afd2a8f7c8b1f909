import pytest

from minutebook.minutes.approval import add_approval_item
from minutebook.minutes.versions import find_latest_version
from minutebook.notes.models import NoteKind
from tests.support.factories import create_agenda_item, create_meeting, create_note, store_record
from tests.support.minutes import (
    create_finished_meeting,
    get_minutes,
    list_paragraph_texts,
    send_minutes,
)


@pytest.fixture
def meeting(organizer_client):
    return create_finished_meeting(organizer_client.user)


@pytest.fixture
def task_note(meeting):
    return create_note(
        meeting,
        kind=NoteKind.TASK,
        text="Book the hall",
        owner_email="sam@example.com",
        agenda_item_id=create_agenda_item(meeting).id,
    )


@pytest.fixture
def legacy_version(organizer_client, meeting, task_note):
    """A sent version whose agenda item has no task paragraph."""
    send_minutes(organizer_client, meeting)
    version = find_latest_version(meeting)
    item_section, task_section = version.document["sections"]
    sections = [item_section | {"paragraphs": []}, task_section]
    version.document = version.document | {"sections": sections}
    return store_record(version)


def test_item_with_only_tasks_names_them(organizer_client, meeting, task_note):
    item_section, _ = get_minutes(organizer_client, meeting)["document"]["sections"]

    assert item_section["paragraphs"] == [
        {"kind": "task", "label": "Task:", "text": "Book the hall", "detail": None}
    ]


def test_item_with_a_note_has_no_task_paragraph(organizer_client, meeting, task_note):
    create_note(meeting, text="The hall is free.", agenda_item_id=task_note.agenda_item_id)

    document = get_minutes(organizer_client, meeting)["document"]

    assert list_paragraph_texts(document) == ["The hall is free."]


def test_legacy_version_is_not_reported_as_changed(organizer_client, meeting, legacy_version):
    assert get_minutes(organizer_client, meeting)["hasChangedSinceSent"] is False


def test_legacy_version_is_reused_by_a_repeated_send(organizer_client, meeting, legacy_version):
    send_minutes(organizer_client, meeting)

    assert find_latest_version(meeting).id == legacy_version.id


def test_legacy_version_is_not_approved_as_corrected(organizer_client, meeting, legacy_version):
    follow_up = create_meeting(organizer_client.user, previous_meeting_id=meeting.id)
    add_approval_item(follow_up, meeting)

    organizer_client.post(f"/meetings/{follow_up.id}/approval", json={})

    approval = get_minutes(organizer_client, meeting)["document"]["approval"]
    assert approval.startswith("Approved on")
