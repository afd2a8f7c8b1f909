"""The JSON export: one array for each kind of record, restricted to what the user can see."""

import json
from collections.abc import Mapping
from datetime import date
from typing import IO, Any
from uuid import UUID

from sqlalchemy import func, select

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_user_id, select_person_name
from minutebook.accounts.schemas import UserSchema
from minutebook.agenda.models import AgendaItem, AgendaProposal, CarriedTask
from minutebook.agenda_templates.models import Template
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.pagination import Rows
from minutebook.core.schemas import convert_to_camel_case
from minutebook.documents.models import Document
from minutebook.meetings.models import Meeting, Participant
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.minutes.models import Minutes, MinutesVersion
from minutebook.minutes.permissions import is_version_visible
from minutebook.notes.models import Note
from minutebook.notes.permissions import is_note_visible
from minutebook.notes.queries import NOTE_ROWS
from minutebook.organizations.category_references import select_category
from minutebook.organizations.models import Department, Member, Organization, Project
from minutebook.tasks.models import Comment, Task
from minutebook.tasks.permissions import is_task_visible
from minutebook.tasks.queries import COMMENT_ROWS, select_task_rows

BATCH_ROW_COUNT = 200


def select_organization_sections(user: User) -> dict[str, Rows]:
    organization_ids = select(Member.organization_id).filter_by(user_id=user.id)
    return {
        "organizations": select(
            Organization.id, Organization.name, Organization.time_zone, Organization.language
        ).where(Organization.id.in_(organization_ids)),
        "members": select(Member.organization_id, User.email, User.name, Member.role)
        .join(Member.user)
        .where(Member.organization_id.in_(organization_ids)),
        **{
            model.__tablename__: select(model.id, model.organization_id, model.name).where(
                model.organization_id.in_(organization_ids)
            )
            for model in (Project, Department)
        },
    }


def select_meeting_sections(user: User) -> dict[str, Rows]:
    meeting_ids = select_visible_meeting_ids(user).correlate(None)
    organized_ids = select(Meeting.id).filter_by(organizer_id=user.id)

    participant_name = select_person_name(Participant.email, Participant.meeting_id)
    return {
        "meetings": select(
            Meeting.id,
            Meeting.organization_id,
            Meeting.title,
            Meeting.description,
            Meeting.starts_at,
            Meeting.duration_min,
            Meeting.location,
            Meeting.video_link,
            Meeting.quorum,
            Meeting.agenda_sent_at,
            Meeting.finished_at,
            Meeting.minutes_sent_at,
            Meeting.cancelled_at,
        )
        .add_columns(
            select_person_by_user_id(Meeting.organizer_id, Meeting.id).label("organizer"),
            select_category(Project, Meeting.project_id).label("project"),
            select_category(Department, Meeting.department_id).label("department"),
        )
        .where(Meeting.id.in_(meeting_ids))
        .order_by(Meeting.created_at),
        "participants": select(Participant.meeting_id, Participant.email, Participant.attendance)
        .where(Participant.meeting_id.in_(meeting_ids))
        .add_columns(func.coalesce(participant_name, Participant.name).label("name"))
        .order_by(Participant.sequence_number),
        "agenda_items": select(
            AgendaItem.meeting_id,
            AgendaItem.id,
            AgendaItem.position,
            AgendaItem.kind,
            AgendaItem.title,
            AgendaItem.presenter,
            AgendaItem.minutes,
            AgendaItem.is_deferred,
        )
        .where(AgendaItem.meeting_id.in_(meeting_ids))
        .order_by(AgendaItem.meeting_id, AgendaItem.position),
        "agenda_proposals": select(
            AgendaProposal.meeting_id, AgendaProposal.title, AgendaProposal.created_at
        )
        .where(AgendaProposal.meeting_id.in_(meeting_ids))
        .where(
            (AgendaProposal.proposer_id == user.id) | AgendaProposal.meeting_id.in_(organized_ids)
        ),
        "carried_tasks": select(
            CarriedTask.meeting_id, CarriedTask.agenda_item_id, CarriedTask.task_id
        ).where(CarriedTask.meeting_id.in_(meeting_ids)),
        "notes": NOTE_ROWS.add_columns(Note.meeting_id).where(
            Note.meeting_id.in_(meeting_ids), is_note_visible(user.id)
        ),
        "documents": select(
            Document.meeting_id,
            Document.id,
            Document.file_name,
            Document.size_bytes,
            Document.mime,
            Document.created_at,
        ).where(Document.meeting_id.in_(meeting_ids)),
        "minutes": select(
            MinutesVersion.meeting_id,
            MinutesVersion.sent_at,
            MinutesVersion.approved_at,
            MinutesVersion.document,
        )
        .where(is_version_visible(user))
        .order_by(MinutesVersion.created_at),
        "minutes_summaries": select(Minutes.meeting_id, Minutes.edited_summary).where(
            Minutes.meeting_id.in_(organized_ids)
        ),
    }


def select_sections(user: User) -> dict[str, Rows]:
    return {
        **select_organization_sections(user),
        **select_meeting_sections(user),
        "tasks": select_task_rows(user).where(is_task_visible(user)).order_by(Task.created_at),
        "comments": COMMENT_ROWS.add_columns(Comment.task_id).where(is_task_visible(user)),
        "templates": select(Template.id, Template.name, Template.items).filter_by(owner_id=user.id),
    }


def convert_keys(value: Any) -> Any:
    """Return value with the keys of every nested object in camelCase."""
    if isinstance(value, Mapping):
        return {convert_to_camel_case(key): convert_keys(each) for key, each in value.items()}
    return [convert_keys(each) for each in value] if isinstance(value, list) else value


def format_scalar(value: date | UUID) -> str:
    return value.isoformat() if isinstance(value, date) else str(value)


def encode_json(value: Any) -> bytes:
    return json.dumps(value, default=format_scalar, ensure_ascii=False).encode()


def write_export(user: User, file: IO[bytes]) -> None:
    """Write one record per line, with at most BATCH_ROW_COUNT rows in memory."""
    file.write(b'{\n"exportedAt": %b,\n' % encode_json(get_current_time()))
    file.write(b'"user": %b' % encode_json(UserSchema().dump(user)))
    for name, statement in select_sections(user).items():
        file.write(b",\n%b: [" % encode_json(convert_to_camel_case(name)))
        rows = db.session.execute(statement.execution_options(yield_per=BATCH_ROW_COUNT))
        for index, row in enumerate(rows.mappings()):
            file.write((b",\n  " if index else b"\n  ") + encode_json(convert_keys(row)))
        file.write(b"\n]")
    file.write(b"\n}\n")
