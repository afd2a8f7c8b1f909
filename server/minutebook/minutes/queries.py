"""Reads a finished meeting into a MinutesSource, with a fixed number of queries."""

from datetime import date

from sqlalchemy import case, func, select

from minutebook.accounts.people import select_person_name
from minutebook.agenda.models import AgendaItem, AgendaItemKind
from minutebook.agenda.service import list_agenda_items
from minutebook.core.database import JsonObject, db
from minutebook.meetings.models import Meeting
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.minutes.source import (
    ApprovedMinutes,
    Attendee,
    CarriedTaskState,
    MinutesSource,
    SourceItem,
    SourceNote,
)
from minutebook.notes.models import Note, NoteKind
from minutebook.tasks.models import TaskStatus

OWNER_NAME = func.coalesce(select_person_name(Note.owner_email, Note.meeting_id), Note.owner_email)

NOTE_ROWS = (
    select(
        Note.kind,
        Note.text,
        Note.agenda_item_id,
        case((Note.kind == NoteKind.TASK, OWNER_NAME), else_=""),
        Note.due_date,
        case((Note.kind == NoteKind.DECISION, Note.motion)),
    )
    .where(~Note.is_private)
    .order_by(Note.created_at, Note.id)
)


def load_minutes_source(meeting: Meeting) -> MinutesSource:
    assert meeting.starts_at, "The finished_has_date constraint guarantees starts_at"
    organization = meeting.organization
    approved_minutes = find_minutes_approved_at(meeting)
    note_rows = db.session.execute(NOTE_ROWS.where(Note.meeting_id == meeting.id))
    return MinutesSource(
        language=organization.language,
        time_zone=organization.time_zone,
        organization_name=organization.name,
        title=meeting.title,
        starts_at=meeting.starts_at,
        location=meeting.location,
        quorum=meeting.quorum,
        edited_summary=get_edited_summary(meeting),
        attendees=[
            Attendee(each.display_name or each.email or "", each.attendance, each.is_guest)
            for each in meeting.participants
        ],
        items=[convert_item(item, approved_minutes) for item in list_agenda_items(meeting)],
        notes=[SourceNote(*row) for row in note_rows],
    )


def get_edited_summary(meeting: Meeting) -> str | None:
    return db.session.scalar(select(Minutes.edited_summary).filter_by(meeting_id=meeting.id))


def find_minutes_approved_at(meeting: Meeting) -> ApprovedMinutes | None:
    row = db.session.execute(
        select(
            MinutesVersion.document["title"].as_string(),
            MinutesVersion.document["date"].as_string(),
            MinutesVersion.is_corrected,
        ).where(MinutesVersion.approving_meeting_id == meeting.id)
    ).first()
    return ApprovedMinutes(*row) if row else None


def convert_item(item: AgendaItem, approved_minutes: ApprovedMinutes | None) -> SourceItem:
    states = [carried.state_at_finish for carried in item.carried_tasks]
    return SourceItem(
        id=item.id,
        title=item.title,
        is_deferred=item.is_deferred,
        carried_tasks=[parse_task_state(state) for state in states if state],
        approved_minutes=approved_minutes if item.kind == AgendaItemKind.APPROVE_MINUTES else None,
    )


def parse_task_state(state: JsonObject) -> CarriedTaskState:
    due_date = date.fromisoformat(state["due_date"]) if state["due_date"] else None
    return CarriedTaskState(state["title"], state["owner"], due_date, TaskStatus(state["status"]))
