from uuid import UUID

from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.merge import clamp_to_database_time, merge_fields
from minutebook.meetings.models import Attendance, Meeting, Participant
from minutebook.meetings.service import require_participant_limit


def record_attendance(meeting: Meeting, body: JsonObject) -> None:
    """An entry for a participant who has been removed is ignored."""
    edited_at = clamp_to_database_time(body["updated_at"])
    attendance_by_id = {entry["participant_id"]: entry["attendance"] for entry in body["entries"]}
    for participant in meeting.participants:
        if participant.id in attendance_by_id:
            merge_fields(participant, {"attendance": attendance_by_id[participant.id]}, edited_at)


def add_guest(meeting: Meeting, guest_id: UUID, name: str) -> None:
    if find_guest(meeting, guest_id):
        return
    if db.session.get(Participant, guest_id):
        raise ApiError(409, "conflict", f"guest_id={guest_id} is in use")
    meeting.participants.append(Participant(id=guest_id, name=name, attendance=Attendance.PRESENT))
    require_participant_limit(meeting)


def remove_guest(meeting: Meeting, guest_id: UUID) -> None:
    guest = find_guest(meeting, guest_id)
    if guest is None:
        raise ApiError(404, "not_found", f"guest_id={guest_id} was not found")
    meeting.participants.remove(guest)


def find_guest(meeting: Meeting, guest_id: UUID) -> Participant | None:
    guests = (each for each in meeting.participants if each.is_guest)
    return next((guest for guest in guests if guest.id == guest_id), None)
