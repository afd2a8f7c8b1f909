import pytest

from tests.support.concurrency import send_concurrently
from tests.support.factories import create_department, create_meeting, create_project, create_task


@pytest.fixture
def project(admin_client):
    return create_project(admin_client.user.organization, "Été fair")


def test_member_adds_categories_that_are_listed_by_name(member_client, path):
    for name in ("zoo", "Événements", "Finance"):
        member_client.post(f"{path}/categories", json={"kind": "department", "name": name})

    departments = member_client.get(f"{path}/categories").json["departments"]
    assert [each["name"] for each in departments] == ["Événements", "Finance", "zoo"]


@pytest.mark.parametrize("name", ["ÉTÉ FAIR", " été\u00a0 fair ", "E\u0301te\u0301 fair"])
def test_duplicate_is_refused(admin_client, project, path, name):
    response = admin_client.post(f"{path}/categories", json={"kind": "project", "name": name})

    assert response.json["error"]["code"] == "duplicate_name"


def test_concurrent_duplicates_create_one_category(admin_client, path):
    request = (admin_client, "POST", f"{path}/categories", {"kind": "project", "name": "Board"})

    assert send_concurrently(request, request) == [201, 409]


def test_department_may_have_a_project_name(admin_client, project, path):
    body = {"kind": "department", "name": project.name}

    assert admin_client.post(f"{path}/categories", json=body).status_code == 201


def test_rename_may_change_only_the_case(admin_client, project, path):
    admin_client.patch(f"{path}/categories/{project.id}", json={"name": "Été Fair"})

    assert project.name == "Été Fair"


def test_rename_to_another_name_in_use_is_refused(admin_client, project, path):
    create_project(admin_client.user.organization, "Board")

    response = admin_client.patch(f"{path}/categories/{project.id}", json={"name": "board"})

    assert response.json["error"]["code"] == "duplicate_name"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_member_cannot_rename_or_delete(member_client, project, path, method):
    response = member_client.request(method, f"{path}/categories/{project.id}", json={"name": "X"})

    assert response.status_code == 403


def test_category_of_another_organization_is_not_found(admin_client, outsider_client, path):
    project = create_project(outsider_client.user.organization)

    assert admin_client.delete(f"{path}/categories/{project.id}").status_code == 404


def test_usage_counts_meetings_and_tasks(admin_client, path):
    department = create_department(admin_client.user.organization)
    meeting = create_meeting(admin_client.user, department_id=department.id)
    for department_id in (department.id, department.id, None):
        create_task(meeting, department_id=department_id)

    response = admin_client.get(f"{path}/categories/{department.id}/usage")

    assert response.json == {"meetingCount": 1, "taskCount": 2}


def test_deletion_keeps_the_records(admin_client, project, path):
    meeting = create_meeting(admin_client.user, project_id=project.id)
    task = create_task(meeting, project_id=project.id)

    admin_client.delete(f"{path}/categories/{project.id}")

    assert (meeting.project_id, task.project_id) == (None, None)
