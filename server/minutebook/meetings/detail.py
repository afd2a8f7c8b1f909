"""Builds the whole meeting as one user sees it. etag.py covers every table read here."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, select

from minutebook.accounts.models import User
from minutebook.accounts.viewer import VIEWER, bind_viewer
from minutebook.agenda.models import AgendaProposal
from minutebook.agenda.service import list_agenda_items
from minutebook.core.database import JsonObject, db
from minutebook.documents.queries import describe_document, list_documents
from minutebook.meetings.carry_over import PREVIOUS_MEETING_ID, list_uncarried_task_ids
from minutebook.meetings.models import Meeting, Participant
from minutebook.meetings.people import describe_person
from minutebook.meetings.permissions import (
    MEETING_ID,
    can_delete_meeting,
    can_edit_meeting,
    is_organizer,
    select_visible_meeting_ids,
)
from minutebook.minutes.permissions import can_read_minutes, has_approved_minutes
from minutebook.notes.queries import list_meeting_notes
from minutebook.tasks.queries import list_meeting_tasks

LINKED_MEETINGS = (
    select(Meeting.id, Meeting.title, Meeting.starts_at, Meeting.previous_meeting_id)
    .where(
        (Meeting.id == PREVIOUS_MEETING_ID) | (Meeting.previous_meeting_id == MEETING_ID),
        select_visible_meeting_ids(VIEWER).filter_by(meeting_id=Meeting.id).exists(),
    )
    .order_by(Meeting.created_at)
)

PROPOSALS = (
    select(AgendaProposal)
    .where(AgendaProposal.meeting_id == MEETING_ID)
    .order_by(AgendaProposal.created_at)
)


def build_meeting_detail(meeting: Meeting, user: User) -> JsonObject:
    """Return the values for MeetingSchema."""
    # Reloads the relationships, which a write earlier in this request may have outdated.
    db.session.flush()
    db.session.expire(meeting, ["participants", "project", "department"])
    linked_meetings = list_linked_meetings(meeting, user)
    can_edit = can_edit_meeting(meeting, user)
    return describe_meeting_header(meeting, user) | {
        "organization_id": meeting.organization_id,
        "description": meeting.description,
        "department": meeting.department,
        "quorum": meeting.quorum,
        "agenda_sent_at": meeting.agenda_sent_at,
        "has_unannounced_change": is_organizer(meeting, user) and meeting.has_unannounced_change,
        "finished_at": meeting.finished_at,
        "minutes_sent_at": meeting.minutes_sent_at,
        "has_approved_minutes": has_approved_minutes(meeting),
        "previous_meeting": next(
            (linked for linked in linked_meetings if linked.id == meeting.previous_meeting_id), None
        ),
        "next_meetings": [
            linked for linked in linked_meetings if linked.previous_meeting_id == meeting.id
        ],
        "newer_task_count": len(list_uncarried_task_ids(meeting)) if can_edit else 0,
        "participants": [describe_participant(each, meeting) for each in meeting.participants],
        "agenda_items": list_agenda_items(meeting),
        "proposals": list_proposals(meeting, user),
        "notes": list_meeting_notes(meeting, user),
        "tasks": list_meeting_tasks(meeting, user),
        "documents": [describe_document(each, meeting, user) for each in list_documents(meeting)],
        "can_edit": can_edit,
        "can_delete": can_delete_meeting(meeting, user),
        "can_contribute": not meeting.cancelled_at,
        "can_read_minutes": can_read_minutes(meeting, user),
    }


def describe_meeting_header(meeting: Meeting, user: User) -> JsonObject:
    return {
        "id": meeting.id,
        "title": meeting.title,
        "starts_at": meeting.starts_at,
        "duration_min": meeting.duration_min,
        "location": meeting.location,
        "video_link": meeting.video_link,
        "status": meeting.status,
        "project": meeting.project,
        "is_organizer": is_organizer(meeting, user),
    }


def describe_participant(participant: Participant, meeting: Meeting) -> JsonObject:
    account = participant.account
    return {
        "id": participant.id,
        "email": participant.email,
        "name": participant.display_name,
        "attendance": participant.attendance,
        "is_guest": participant.is_guest,
        "has_account": account is not None,
        "is_organizer": account is not None and is_organizer(meeting, account),
        "updated_at": participant.updated_at,
    }


def list_linked_meetings(meeting: Meeting, user: User) -> Sequence[Row[*tuple[Any, ...]]]:
    parameters = bind_viewer(
        user, meeting_id=meeting.id, previous_meeting_id=meeting.previous_meeting_id
    )
    return db.session.execute(LINKED_MEETINGS, parameters).all()


def list_proposals(meeting: Meeting, user: User) -> list[JsonObject]:
    """The organizer sees every proposal, and a participant their own."""
    proposals = db.session.scalars(PROPOSALS, {"meeting_id": meeting.id})
    sees_all = is_organizer(meeting, user)
    return [
        {"id": each.id, "title": each.title, "proposer": describe_person(each.proposer, meeting)}
        for each in proposals
        if sees_all or each.proposer_id == user.id
    ]
