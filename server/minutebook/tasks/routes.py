from uuid import UUID

from flask import Blueprint, Response

from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject, db
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.organizations.known_accounts import record_known_account
from minutebook.tasks import csv_export, filter_options, listing, queries, service
from minutebook.tasks.permissions import (
    lock_visible_task,
    require_task_creator,
    require_task_editor,
)
from minutebook.tasks.schemas import (
    CommentCreateSchema,
    TaskCreateSchema,
    TaskDetailSchema,
    TaskExportQuerySchema,
    TaskFilterOptionsSchema,
    TaskListQuerySchema,
    TaskPageSchema,
    TaskUpdateSchema,
)

blueprint = Blueprint("tasks", __name__, url_prefix=API_PREFIX)


@blueprint.get("/tasks")
@api_operation(query=TaskListQuerySchema, response=TaskPageSchema)
def list_tasks(query: JsonObject) -> JsonObject:
    """List the tasks that the user sees and that match every given filter."""
    return listing.list_tasks(get_current_user(), query)


@blueprint.get("/task-filter-options")
@api_operation(response=TaskFilterOptionsSchema)
def get_task_filter_options() -> JsonObject:
    """List the owners, projects and departments of the tasks that the user sees."""
    return filter_options.get_filter_options(get_current_user())


@blueprint.get("/task-export")
@api_operation(query=TaskExportQuerySchema, media_type="text/csv")
def export_tasks(query: JsonObject) -> Response:
    """Return every page of the filtered task list as CSV."""
    tasks = listing.list_all_tasks(get_current_user(), query)
    return Response(csv_export.render_csv(tasks, query["language"]), mimetype="text/csv")


@blueprint.get("/tasks/<uuid:task_id>")
@api_operation(response=TaskDetailSchema, errors=[404])
def get_task(task_id: UUID) -> JsonObject:
    """Return a task with its comments."""
    return queries.get_task_detail(task_id, get_current_user())


@blueprint.put("/tasks/<uuid:task_id>")
@api_operation(body=TaskCreateSchema, errors=[404, 409], is_queued=True)
def create_task(task_id: UUID, body: JsonObject) -> None:
    """Create a stand-alone task."""
    service.create_standalone_task(task_id, body, get_current_user())


@blueprint.patch("/tasks/<uuid:task_id>")
@api_operation(body=TaskUpdateSchema, errors=[403, 404], is_queued=True)
def update_task(task_id: UUID, body: JsonObject) -> None:
    """Change the given fields of a task, each unless it has a later edit."""
    user = get_current_user()
    task = lock_visible_task(task_id, user)
    require_task_editor(task, user)
    record_known_account(user, task.organization_id)
    edited_at = body.pop("updated_at")
    service.update_task(task, body, user.email, edited_at)


@blueprint.delete("/tasks/<uuid:task_id>")
@api_operation(errors=[403, 404], is_queued=True)
def delete_task(task_id: UUID) -> None:
    """Delete a task and its comments. Its note remains."""
    user = get_current_user()
    task = lock_visible_task(task_id, user)
    require_task_creator(task, user)
    db.session.delete(task)


@blueprint.put("/tasks/<uuid:task_id>/comments/<uuid:comment_id>")
@api_operation(body=CommentCreateSchema, errors=[404, 409], is_queued=True)
def create_comment(task_id: UUID, comment_id: UUID, body: JsonObject) -> None:
    """Comment on a task."""
    user = get_current_user()
    service.create_comment(lock_visible_task(task_id, user), comment_id, body, user)
