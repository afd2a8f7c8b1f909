from uuid import UUID

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.agenda.models import AgendaItem
from minutebook.core.clock import get_current_time
from minutebook.core.counting import count_rows
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.locks import acquire_advisory_lock
from minutebook.core.merge import clamp_to_database_time, merge_fields
from minutebook.meetings.models import Meeting
from minutebook.notes import note_tasks
from minutebook.notes.models import MAX_NOTES, Note, NoteKind
from minutebook.notes.permissions import can_edit_note, is_note_visible
from minutebook.notes.schemas import TaskAction
from minutebook.organizations.known_accounts import record_known_account

EDITABLE_FIELDS = ("agenda_item_id", "kind", "text", "owner_email", "due_date", "motion")


def lock_editable_note(meeting: Meeting, note_id: UUID, user: User) -> Note:
    row = db.session.execute(
        select(Note, can_edit_note(user))
        .join(Meeting)
        .where(Note.id == note_id, Note.meeting_id == meeting.id, is_note_visible(user.id))
        .with_for_update(key_share=True, of=Note)
    ).first()
    if row is None:
        raise ApiError(404, "not_found", f"note_id={note_id} was not found")
    note, can_edit = row
    if not can_edit:
        raise ApiError(403, "forbidden", f"user_id={user.id} cannot edit note_id={note_id}")
    return note


def create_note(meeting: Meeting, note_id: UUID, body: JsonObject, user: User) -> None:
    existing_note = db.session.get(Note, note_id)
    if existing_note:
        if existing_note.author_id == user.id and existing_note.meeting_id == meeting.id:
            return
        raise ApiError(409, "conflict", f"note_id={note_id} is in use")
    if not body["is_private"]:
        record_known_account(user, meeting.organization_id)
    require_note_capacity(meeting, user)

    written_at = clamp_to_database_time(body["updated_at"])
    note = Note(
        id=note_id,
        meeting_id=meeting.id,
        organization_id=meeting.organization_id,
        author_id=user.id,
        is_private=body["is_private"],
        created_at=written_at,
        updated_at=written_at,
        **read_editable_fields(body, meeting),
    )
    enforce_kind_rules(note, user.email)
    db.session.add(note)
    if note.kind == NoteKind.TASK:
        db.session.flush()
        note_tasks.create_note_task(note, body["task_id"], meeting, user)


def update_note(meeting: Meeting, note: Note, body: JsonObject, user: User) -> None:
    edited_at = clamp_to_database_time(body["updated_at"])
    task = note_tasks.lock_note_task(note)
    author_email = db.session.scalar(select(User.email).where(User.id == note.author_id))
    changes = merge_fields(note, read_editable_fields(body, meeting), edited_at)
    enforce_kind_rules(note, author_email or user.email)

    if task and note.kind != NoteKind.TASK:
        note_tasks.release_note_task(task, body["task_action"], user, edited_at)
    elif task:
        if "owner_email" in changes:
            changes["owner_email"] = note.owner_email
        note_tasks.update_note_task(task, changes, user, edited_at)
    elif changes.get("kind") == NoteKind.TASK:
        note_tasks.create_note_task(note, body["task_id"], meeting, user)


def delete_note(note: Note, task_action: TaskAction, user: User) -> None:
    if task := note_tasks.lock_note_task(note):
        edited_at = clamp_to_database_time(get_current_time())
        note_tasks.release_note_task(task, task_action, user, edited_at)
        db.session.flush()
    db.session.delete(note)


def require_note_capacity(meeting: Meeting, user: User) -> None:
    # Locking the meeting's row instead would make every note wait for the organizer's writes.
    acquire_advisory_lock(f"notes:{meeting.id}")
    # Other users' private notes are not counted, so that the limit reveals nothing about them.
    note_count = count_rows(Note, Note.meeting_id == meeting.id, is_note_visible(user.id))
    if note_count >= MAX_NOTES:
        raise ApiError(409, "note_limit", f"meeting_id={meeting.id} has {MAX_NOTES} notes")


def read_editable_fields(body: JsonObject, meeting: Meeting) -> JsonObject:
    """Select the note's fields from body. A deleted or foreign agenda item becomes None."""
    values = {name: body[name] for name in EDITABLE_FIELDS if name in body}
    if values.get("agenda_item_id"):
        values["agenda_item_id"] = db.session.scalar(
            select(AgendaItem.id)
            .where(AgendaItem.id == values["agenda_item_id"], AgendaItem.meeting_id == meeting.id)
            .with_for_update(read=True, key_share=True)
        )
    return values


def enforce_kind_rules(note: Note, default_owner_email: str) -> None:
    if note.is_private and note.kind != NoteKind.NOTE:
        raise ApiError(400, "invalid_request", f"A private note cannot have kind={note.kind}")
    if note.kind == NoteKind.TASK and note.owner_email is None:
        note.owner_email = default_owner_email
