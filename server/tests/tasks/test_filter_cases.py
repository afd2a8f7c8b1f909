"""The cases that the app's offline filter, src/utils/tasks/filter-tasks.ts, is also tested with."""

import json
from datetime import date, timedelta
from pathlib import Path

import pytest

from minutebook.core.clock import get_current_time
from minutebook.tasks.models import TaskStatus
from tests.support.factories import create_department, create_project, create_task

FIXTURE = json.loads(Path(__file__).with_name("filter_cases.json").read_text())


def create_fixture_tasks(user):
    """Return the ids of the projects and departments by name."""
    ids = {name: create_project(user.organization, name).id for name in ("Fair", "Roof")}
    ids["Finance"] = create_department(user.organization, "Finance").id
    start_time = get_current_time() - timedelta(days=1)
    for index, task in enumerate(FIXTURE["tasks"]):
        create_task(
            creator=user,
            title=task["title"],
            owner_email=task["ownerEmail"],
            status=TaskStatus(task["status"]),
            due_date=task["dueDate"] and date.fromisoformat(task["dueDate"]),
            project_id=ids.get(task["project"]),
            department_id=ids.get(task["department"]),
            created_at=start_time + timedelta(seconds=index),
            updated_at=start_time + timedelta(seconds=index),
        )
    return ids


def build_query(filters, category_ids):
    query = filters | {"today": FIXTURE["today"]}
    for kind in query.keys() & {"project", "department"}:
        query[f"{kind}Id"] = category_ids[query.pop(kind)]
    return query


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])
def test_task_list_matches_shared_case(organizer_client, case):
    category_ids = create_fixture_tasks(organizer_client.user)

    response = organizer_client.get(
        "/tasks", query_string=build_query(case["filters"], category_ids)
    )

    assert [task["title"] for task in response.json["items"]] == case["expectedTitles"]
    assert response.json["counts"] == case["expectedCounts"]
