from datetime import date
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minutebook.tasks.models import TaskStatus
from tests.support.factories import (
    create_comment,
    create_meeting,
    create_note,
    create_project,
    create_task,
    format_timestamp,
)
from tests.support.tasks import list_task_titles, patch_task, put_comment, put_task


@pytest.fixture
def task(organizer_client):
    return create_task(creator=organizer_client.user)


def test_free_user_creates_task_with_defaults(participant_client):
    participant_client.user.default_remind_days_before = 3
    task_id = uuid4()

    put_task(participant_client, task_id)

    detail = participant_client.get(f"/tasks/{task_id}").json
    assert detail["owner"] == {"email": "sam@example.com", "name": "Sam Lind"}
    assert (detail["status"], detail["remindDaysBefore"]) == ("open", 3)
    assert detail["isStandalone"]


def test_repeated_create_stores_one_task(organizer_client):
    task_id = uuid4()
    put_task(organizer_client, task_id)

    response = put_task(organizer_client, task_id, title="Changed")

    assert response.status_code == 204
    assert list_task_titles(organizer_client) == ["Book the hall"]


def test_replayed_create_does_not_restore_deleted_task(organizer_client):
    task_id, headers = uuid4(), {"Idempotency-Key": str(uuid4())}
    put_task(organizer_client, task_id, headers)
    organizer_client.delete(f"/tasks/{task_id}")

    put_task(organizer_client, task_id, headers)

    assert list_task_titles(organizer_client) == []


def test_create_rejects_id_of_another_users_task(outsider_client, task):
    assert put_task(outsider_client, task.id).status_code == 409


def test_create_rejects_foreign_organization(outsider_client, task):
    assert put_task(outsider_client, organizationId=str(task.organization_id)).status_code == 404


@pytest.mark.parametrize(
    "values",
    [
        {"title": " "},
        {"title": "x" * 201},
        {"description": "x" * 4001},
        {"ownerEmail": "sam"},
        {"dueDate": "2027-02-30"},
        {"dueDate": "2027-03-10T00:00:00Z"},
        {"remindDaysBefore": 31},
        {"status": "active"},
    ],
    ids=lambda values: next(iter(values)),
)
def test_update_names_invalid_field(organizer_client, task, values):
    response = patch_task(organizer_client, task.id, **values)

    assert response.json["error"]["fields"].keys() == values.keys()


def test_update_changes_every_field(organizer_client, task):
    project = create_project(task.organization)
    values = {
        "title": "Book the large hall",
        "description": "First line\nSecond line",
        "dueDate": "2027-03-10",
        "status": "inProgress",
        "remindersEnabled": False,
        "remindDaysBefore": 30,
    }

    patch_task(
        organizer_client,
        task.id,
        ownerEmail=" X@Test.Example ",
        projectId=str(project.id),
        **values,
    )

    detail = organizer_client.get(f"/tasks/{task.id}").json
    assert values.items() <= detail.items()
    assert (detail["owner"]["email"], detail["project"]["name"]) == ("x@test.example", "Board")


def test_update_clears_due_date(organizer_client, task):
    task.due_date = date(2027, 3, 10)

    patch_task(organizer_client, task.id, dueDate=None)

    assert task.due_date is None


def test_update_ignores_project_of_another_organization(organizer_client, outsider_client, task):
    project = create_project(outsider_client.user.organization)

    response = patch_task(organizer_client, task.id, projectId=str(project.id))

    assert (response.status_code, task.project_id) == (204, None)


def test_late_write_merges_with_newer_write_to_another_field(organizer_client, task):
    patch_task(organizer_client, task.id, status="done", updatedAt=format_timestamp(minutes=-5))

    patch_task(organizer_client, task.id, title="Offline", updatedAt=format_timestamp(minutes=-10))

    assert (task.title, task.status) == ("Offline", TaskStatus.DONE)


@given(ages=st.permutations([1, 2, 3]))
def test_latest_edit_of_field_wins_in_any_arrival_order(organizer_client, ages):
    task = create_task(creator=organizer_client.user)

    for age in ages:
        patch_task(
            organizer_client, task.id, title=f"{age}", updatedAt=format_timestamp(hours=-age)
        )

    assert task.title == "1"


def test_future_timestamp_does_not_block_later_edit(organizer_client, task):
    patch_task(organizer_client, task.id, title="Fast clock", updatedAt=format_timestamp(days=1))

    patch_task(organizer_client, task.id, title="Later")

    assert task.title == "Later"


def test_repeated_idempotency_key_skips_update(organizer_client, task):
    headers = {"Idempotency-Key": str(uuid4())}
    patch_task(organizer_client, task.id, headers, status="done")
    patch_task(organizer_client, task.id, status="open")

    patch_task(organizer_client, task.id, headers, status="done")

    assert task.status == TaskStatus.OPEN


def test_repeated_comment_is_stored_once(organizer_client, task):
    comment_id = uuid4()
    put_comment(organizer_client, task.id, comment_id)

    put_comment(organizer_client, task.id, comment_id)

    assert organizer_client.get(f"/tasks/{task.id}").json["commentCount"] == 1


def test_comments_are_ordered_by_time_of_writing(organizer_client, task):
    put_comment(organizer_client, task.id, body="Second")
    put_comment(organizer_client, task.id, body="First", updatedAt=format_timestamp(minutes=-5))

    comments = organizer_client.get(f"/tasks/{task.id}").json["comments"]

    assert [comment["body"] for comment in comments] == ["First", "Second"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 400), (2000, 204), (2001, 400)])
def test_comment_length_is_limited(organizer_client, task, length, expected_status):
    assert put_comment(organizer_client, task.id, body="é" * length).status_code == expected_status


def test_delete_keeps_note(organizer_client):
    meeting = create_meeting(organizer_client.user)
    task = create_task(meeting, note_id=create_note(meeting).id)
    create_comment(task)

    organizer_client.delete(f"/tasks/{task.id}")

    detail = organizer_client.get(f"/meetings/{meeting.id}").json
    assert (len(detail["notes"]), detail["tasks"]) == (1, [])
