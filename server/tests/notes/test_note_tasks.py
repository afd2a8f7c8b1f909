from uuid import uuid4

import pytest

from tests.support.factories import (
    create_department,
    create_project,
    create_task,
    format_timestamp,
)
from tests.support.notes import (
    add_note,
    delete_note,
    list_notes,
    list_tasks,
    patch_note,
    put_note,
)
from tests.support.task_emails import OWNER, change_task

LONG_TEXT = "Ask about the hall. " * 15 + "Then report."


@pytest.fixture
def task_id():
    return str(uuid4())


@pytest.fixture
def note_id(participant_client, meeting, task_id):
    """A task note by the participant, who therefore created its task."""
    values = {"taskId": task_id, "ownerEmail": OWNER, "dueDate": "2027-03-10"}
    return add_note(participant_client, meeting, kind="task", **values)


def get_task(client, task_id):
    return client.get(f"/tasks/{task_id}").json


def test_task_note_creates_task(organizer_client, note_id, task_id):
    task = get_task(organizer_client, task_id)

    assert (task["title"], task["owner"]["email"]) == ("Book the hall", OWNER)
    assert (task["dueDate"], task["noteId"]) == ("2027-03-10", str(note_id))


def test_task_inherits_project_and_department(organizer_client, meeting):
    meeting.project_id = create_project(organizer_client.user.organization).id
    meeting.department_id = create_department(organizer_client.user.organization).id

    put_note(organizer_client, meeting, kind="task")

    [task] = list_tasks(organizer_client, meeting)
    assert (task["project"]["name"], task["department"]["name"]) == ("Board", "Finance")


def test_task_id_in_use_stores_nothing(organizer_client, meeting):
    response = put_note(organizer_client, meeting, kind="task", taskId=str(create_task(meeting).id))

    assert response.status_code == 409
    assert list_notes(organizer_client, meeting) == []


def test_converted_note_belongs_to_its_author(organizer_client, participant_client, meeting):
    note_id = add_note(participant_client, meeting)

    patch_note(organizer_client, meeting, note_id, kind="task", taskId=str(uuid4()))

    assert list_tasks(organizer_client, meeting)[0]["owner"]["name"] == "Sam Lind"


def test_cleared_owner_becomes_the_author(organizer_client, meeting, note_id, task_id):
    patch_note(organizer_client, meeting, note_id, ownerEmail=None)

    assert get_task(organizer_client, task_id)["owner"]["name"] == "Sam Lind"


def test_note_edit_updates_only_that_field(organizer_client, meeting, note_id, task_id):
    change_task(organizer_client, task_id, dueDate="2027-04-01")

    patch_note(organizer_client, meeting, note_id, text="Book the\nlarge hall")

    task = get_task(organizer_client, task_id)
    assert (task["title"], task["dueDate"]) == ("Book the large hall", "2027-04-01")


@pytest.mark.usefixtures("note_id")
def test_task_edit_leaves_the_note(organizer_client, meeting, task_id):
    expected_notes = list_notes(organizer_client, meeting)

    change_task(organizer_client, task_id, title="New", ownerEmail="y@test.example", dueDate=None)

    assert list_notes(organizer_client, meeting) == expected_notes


def test_long_text_is_the_description(organizer_client, meeting, note_id, task_id):
    patch_note(organizer_client, meeting, note_id, text=LONG_TEXT)

    task = get_task(organizer_client, task_id)
    assert task["title"] == LONG_TEXT[:199] + "…"
    assert task["description"] == LONG_TEXT


def test_edited_description_is_kept(organizer_client, meeting, note_id, task_id):
    change_task(organizer_client, task_id, description="Ask for Maria")

    patch_note(organizer_client, meeting, note_id, text=LONG_TEXT)

    assert get_task(organizer_client, task_id)["description"] == "Ask for Maria"


def test_note_has_at_most_one_task(organizer_client, meeting, note_id, task_id):
    patch_note(organizer_client, meeting, note_id, kind="task", taskId=str(uuid4()))

    assert [task["id"] for task in list_tasks(organizer_client, meeting)] == [task_id]


def test_edit_does_not_restore_deleted_task(participant_client, meeting, note_id, task_id):
    participant_client.delete(f"/tasks/{task_id}")

    patch_note(participant_client, meeting, note_id, text="Book the large hall")

    assert list_tasks(participant_client, meeting) == []


TASK_ACTION_RESULTS = [("keep", ["open"]), ("cancel", ["cancelled"]), ("delete", [])]


@pytest.mark.parametrize(("action", "expected_statuses"), TASK_ACTION_RESULTS)
def test_deletion_applies_task_action(
    participant_client, meeting, note_id, action, expected_statuses
):
    delete_note(participant_client, meeting, note_id, taskAction=action)

    assert [task["status"] for task in list_tasks(participant_client, meeting)] == expected_statuses


@pytest.mark.parametrize(("action", "expected_statuses"), TASK_ACTION_RESULTS)
def test_kind_change_applies_task_action(
    participant_client, meeting, note_id, action, expected_statuses
):
    patch_note(participant_client, meeting, note_id, kind="note", taskAction=action)

    assert [task["status"] for task in list_tasks(participant_client, meeting)] == expected_statuses


def test_outdated_kind_change_keeps_the_task(participant_client, meeting, note_id):
    patch_note(participant_client, meeting, note_id, kind="task", taskId=str(uuid4()))
    outdated_change = {"kind": "note", "updatedAt": format_timestamp(minutes=-5)}

    patch_note(participant_client, meeting, note_id, taskAction="delete", **outdated_change)

    assert len(list_tasks(participant_client, meeting)) == 1


def test_organizer_cannot_delete_anothers_task(organizer_client, meeting, note_id):
    response = delete_note(organizer_client, meeting, note_id, taskAction="delete")

    assert response.status_code == 403
    assert len(list_notes(organizer_client, meeting)) == 1


def test_organizer_cancels_anothers_task(organizer_client, meeting, note_id, task_id):
    delete_note(organizer_client, meeting, note_id, taskAction="cancel")

    assert get_task(organizer_client, task_id)["status"] == "cancelled"
