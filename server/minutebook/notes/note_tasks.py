"""Synchronizes a task note's task with the note."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.meetings.models import Meeting
from minutebook.notes.models import Note
from minutebook.notes.schemas import TaskAction
from minutebook.tasks import service as task_service
from minutebook.tasks.models import MAX_TITLE_LENGTH, Task, TaskStatus
from minutebook.tasks.permissions import require_task_creator, require_task_editor


def lock_note_task(note: Note) -> Task | None:
    return db.session.scalar(
        select(Task).where(Task.note_id == note.id).with_for_update(key_share=True)
    )


def create_note_task(note: Note, task_id: UUID, meeting: Meeting, user: User) -> None:
    task = Task(
        id=task_id,
        organization_id=meeting.organization_id,
        is_standalone=False,
        meeting_id=meeting.id,
        note_id=note.id,
        owner_email=note.owner_email,
        due_date=note.due_date,
        project_id=meeting.project_id,
        department_id=meeting.department_id,
        remind_days_before=user.default_remind_days_before,
        created_at=note.updated_at,
        **split_note_text(note.text),
    )
    task_service.add_task(task, user)


def update_note_task(task: Task, note_changes: JsonObject, user: User, edited_at: datetime) -> None:
    changes: JsonObject = {
        name: note_changes[name] for name in ("owner_email", "due_date") if name in note_changes
    }
    if "text" in note_changes:
        text_fields = split_note_text(note_changes["text"])
        changes["title"] = text_fields["title"]
        # The description follows the note until someone edits it, which gives it a timestamp.
        if "description" not in task.field_timestamps:
            task.description = text_fields["description"]
    if changes:
        task_service.update_task(task, changes, user.email, edited_at)


def release_note_task(task: Task, action: TaskAction, user: User, edited_at: datetime) -> None:
    task.note_id = None
    if action == TaskAction.DELETE:
        require_task_creator(task, user)
        db.session.delete(task)
    elif action == TaskAction.CANCEL:
        require_task_editor(task, user)
        task_service.update_task(task, {"status": TaskStatus.CANCELLED}, user.email, edited_at)


def split_note_text(text: str) -> JsonObject:
    """Return the task's title, and as its description the full text if the title is shorter."""
    title = " ".join(text.splitlines())
    if len(title) <= MAX_TITLE_LENGTH:
        return {"title": title, "description": None}
    return {"title": title[: MAX_TITLE_LENGTH - 1].rstrip() + "…", "description": text}
