from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from minutebook.accounts.models import User
from minutebook.core.clock import get_current_time
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.merge import clamp_to_database_time, merge_fields
from minutebook.meetings.models import Meeting, Participant
from minutebook.notes.models import Note
from minutebook.tasks.models import Task
from minutebook.tasks.queries import is_meeting_task
from minutebook.tasks.service import update_tasks


def get_participant(meeting: Meeting, participant_id: UUID) -> Participant:
    participant = next((each for each in meeting.participants if each.id == participant_id), None)
    if participant is None:
        raise ApiError(404, "not_found", f"participant_id={participant_id} was not found")
    return participant


def replace_participants(meeting: Meeting, people: Sequence[JsonObject], organizer: User) -> None:
    """Make people the invited participants. The organizer, guests and attendance are kept.

    An entry matches a participant by email, or else by id, which corrects that address.
    """
    people_by_email = {each["email"]: each for each in people if each["email"] != organizer.email}
    invited = [each for each in meeting.participants if each.email not in (None, organizer.email)]
    by_email = {each.email: each for each in invited}
    unmatched_by_id = {each.id: each for each in invited if each.email not in people_by_email}

    for email, person in people_by_email.items():
        participant = by_email.get(email) or unmatched_by_id.pop(person["id"], None)
        if participant:
            update_participant(participant, person, organizer)
        else:
            meeting.participants.append(Participant(email=email, name=person.get("name")))
    for participant in unmatched_by_id.values():
        meeting.participants.remove(participant)


def update_participant(participant: Participant, changes: JsonObject, organizer: User) -> None:
    """Apply name and email. A corrected email takes the meeting's tasks and task notes along."""
    name = changes.get("name", participant.name)
    old_email = participant.email
    new_email = changes.get("email", old_email)
    if name is None and new_email is None:
        message = f"participant_id={participant.id} is a guest, so name cannot be null"
        raise ApiError(400, "invalid_request", message, {"name": message})
    if new_email and new_email != old_email:
        require_correctable_email(participant, new_email, organizer)
        participant.email = new_email
        db.session.expire(participant, ["account"])
        if old_email:
            reassign_tasks(participant.meeting, old_email, new_email, organizer)
    participant.name = name


def require_correctable_email(participant: Participant, new_email: str, organizer: User) -> None:
    if participant.email == organizer.email:
        raise ApiError(403, "forbidden", "The organizer's email cannot be changed")
    if any(each.email == new_email for each in participant.meeting.participants):
        message = f"meeting_id={participant.meeting_id} has a participant with that email"
        raise ApiError(409, "duplicate_participant", message, {"email": message})


def reassign_tasks(meeting: Meeting, old_email: str, new_email: str, organizer: User) -> None:
    edited_at = clamp_to_database_time(get_current_time())
    changes = {"owner_email": new_email}
    # Notes are locked before tasks, in the same order as in a note's update.
    notes = select(Note).where(Note.meeting_id == meeting.id, Note.owner_email == old_email)
    for note in db.session.scalars(notes.with_for_update(key_share=True)).all():
        merge_fields(note, changes, edited_at)
    tasks = (
        select(Task)
        .where(is_meeting_task(meeting.id), Task.owner_email == old_email)
        .options(joinedload(Task.creator))
        .with_for_update(key_share=True, of=Task)
    )
    update_tasks(db.session.scalars(tasks).all(), changes, organizer.email, edited_at)
