from datetime import date

import pytest

from minutebook.tasks.models import TaskStatus
from tests.support.client import ApiClient
from tests.support.factories import (
    create_department,
    create_meeting,
    create_project,
    create_task,
    create_user,
)
from tests.support.tasks import get_task_page, list_task_titles, put_task


def list_paginated_titles(client, **query):
    page = get_task_page(client, limit=2, **query).json
    titles = [task["title"] for task in page["items"]]
    if page["nextCursor"]:
        titles += list_paginated_titles(client, **query | {"cursor": page["nextCursor"]})
    return titles


@pytest.mark.parametrize("status", [TaskStatus.OPEN, TaskStatus.DONE])
def test_pages_cover_tied_and_undated_tasks_once(organizer_client, status):
    for index, due_date in enumerate([None, date(2027, 3, 10)] * 3 + [date.max]):
        create_task(
            creator=organizer_client.user, title=f"{index}", due_date=due_date, status=status
        )

    titles = list_paginated_titles(organizer_client, status=status.value)

    assert len(titles) == 7
    assert titles == list_task_titles(organizer_client, status=status.value)


def test_completing_listed_task_does_not_shift_next_page(organizer_client):
    tasks = [
        create_task(creator=organizer_client.user, title=f"{day}", due_date=date(2027, 3, day))
        for day in (1, 2, 3)
    ]
    cursor = get_task_page(organizer_client, status="active", limit=2).json["nextCursor"]

    tasks[0].status = TaskStatus.DONE

    assert list_task_titles(organizer_client, status="active", cursor=cursor) == ["3"]


def test_cursor_of_another_order_is_rejected(organizer_client):
    for _ in range(2):
        create_task(creator=organizer_client.user)
    cursor = get_task_page(organizer_client, limit=1).json["nextCursor"]

    assert get_task_page(organizer_client, status="done", cursor=cursor).status_code == 400


def test_counts_include_tasks_beyond_page(organizer_client):
    for _ in range(3):
        create_task(creator=organizer_client.user)

    assert get_task_page(organizer_client, limit=1).json["counts"]["active"] == 3


@pytest.mark.parametrize(("today", "expected_count"), [("2027-03-10", 0), ("2027-03-11", 1)])
def test_overdue_follows_date_of_device(organizer_client, today, expected_count):
    create_task(creator=organizer_client.user, due_date=date(2027, 3, 10))

    assert get_task_page(organizer_client, today=today).json["counts"]["overdue"] == expected_count


def test_filter_options_have_one_owner_for_any_letter_case(app, organizer_client):
    put_task(organizer_client, ownerEmail="Ada.Okafor@Example.com")
    put_task(organizer_client, ownerEmail="ada.okafor@example.com")
    owner_client = ApiClient(app, create_user(email="ada.okafor@example.com"))

    owners = owner_client.get("/task-filter-options").json["owners"]

    assert owners == [{"email": "ada.okafor@example.com", "name": None}]


def test_filter_options_name_owner_as_participant(organizer_client):
    meeting = create_meeting(organizer_client.user, ["june@example.com"])
    meeting.participants[1].name = "June Park"
    create_task(meeting, owner_email="june@example.com")
    create_task(creator=organizer_client.user, owner_email="june@example.com")

    owners = organizer_client.get("/task-filter-options").json["owners"]

    assert owners == [{"email": "june@example.com", "name": "June Park"}]


def test_filter_options_list_categories_of_visible_tasks(organizer_client, participant_client):
    organizer, organization = organizer_client.user, organizer_client.user.organization
    create_task(creator=organizer, project_id=create_project(organization, "Hidden").id)
    create_task(
        create_meeting(organizer, [participant_client.user]),
        project_id=create_project(organization, "Fair").id,
        department_id=create_department(organization, "Finance").id,
    )

    options = participant_client.get("/task-filter-options").json

    assert [project["name"] for project in options["projects"]] == ["Fair"]
    assert [department["name"] for department in options["departments"]] == ["Finance"]


def test_task_visible_for_several_reasons_is_counted_once(organizer_client):
    create_task(create_meeting(organizer_client.user))

    page = get_task_page(organizer_client).json

    assert (len(page["items"]), page["counts"]["active"]) == (1, 1)
