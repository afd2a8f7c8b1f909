"""Requests to the task routes."""

from uuid import uuid4

from tests.support.factories import format_timestamp

TODAY = "2027-03-10"


def get_task_page(client, **query):
    return client.get("/tasks", query_string={"today": TODAY} | query)


def list_task_titles(client, **query):
    return [task["title"] for task in get_task_page(client, **query).json["items"]]


def put_task(client, task_id=None, headers=None, **values):
    defaults = {
        "title": "Book the hall",
        "organizationId": str(client.user.organization_id),
        "updatedAt": format_timestamp(),
    }
    return client.put(f"/tasks/{task_id or uuid4()}", json=defaults | values, headers=headers)


def patch_task(client, task_id, headers=None, **values):
    body = {"updatedAt": format_timestamp()} | values
    return client.patch(f"/tasks/{task_id}", json=body, headers=headers)


def put_comment(client, task_id, comment_id=None, **values):
    body = {"body": "Asked today", "updatedAt": format_timestamp()} | values
    return client.put(f"/tasks/{task_id}/comments/{comment_id or uuid4()}", json=body)


def get_task_export(client, **query):
    return client.get("/task-export", query_string={"today": TODAY} | query)
