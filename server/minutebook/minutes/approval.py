"""Approval of a meeting's minutes at its follow-up."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.agenda.models import AgendaItem, AgendaItemKind
from minutebook.agenda.service import insert_agenda_items
from minutebook.core.clock import get_current_time
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.translation import Language, gettext, use_language
from minutebook.meetings.models import Meeting
from minutebook.meetings.permissions import (
    can_edit_meeting,
    get_visible_meeting,
    lock_editable_meeting,
)
from minutebook.minutes import versions
from minutebook.minutes.permissions import require_finished
from minutebook.minutes.schemas import ApprovalStatus
from minutebook.minutes.sentences import describe_approval

APPROVAL_ITEM_MINUTES = 5


def add_approval_item(
    meeting: Meeting,
    previous_meeting: Meeting,
    index: int = 0,
    *,
    existing_item: AgendaItem | None = None,
) -> None:
    """Convert existing_item to the approval item, or else insert one at index.

    The item shares nothing until share_previous_minutes is called.
    """
    if versions.find_approved_version(previous_meeting):
        return
    with use_language(meeting.organization.language):
        title = gettext("Approve the previous minutes")
    if existing_item:
        existing_item.kind = AgendaItemKind.APPROVE_MINUTES
        existing_item.title = title
        return
    item = AgendaItem(
        kind=AgendaItemKind.APPROVE_MINUTES, title=title, minutes=APPROVAL_ITEM_MINUTES
    )
    insert_agenda_items(meeting, [item], index)


def get_approval_item(meeting: Meeting) -> AgendaItem:
    item = db.session.scalar(
        select(AgendaItem).filter_by(meeting_id=meeting.id, kind=AgendaItemKind.APPROVE_MINUTES)
    )
    if item is None:
        raise ApiError(404, "not_found", f"meeting_id={meeting.id} has no approval item")
    return item


def describe_approval_state(meeting: Meeting, user: User) -> JsonObject:
    """Return the values for ApprovalSchema."""
    get_approval_item(meeting)
    previous_meeting = db.session.scalar(select(Meeting).filter_by(id=meeting.previous_meeting_id))
    can_manage = (
        previous_meeting is not None
        and can_edit_meeting(meeting, user)
        and can_edit_meeting(previous_meeting, user)
    )
    status = get_approval_status(previous_meeting)
    # Whether the previous meeting was finished or its minutes sent is not shown to participants.
    is_status_visible = can_manage or status == ApprovalStatus.APPROVED
    return {
        "status": status if is_status_visible else ApprovalStatus.PENDING,
        "managed_meeting_id": meeting.previous_meeting_id if can_manage else None,
    }


def get_approval_status(previous_meeting: Meeting | None) -> ApprovalStatus:
    if previous_meeting is None or not previous_meeting.finished_at:
        return ApprovalStatus.NOT_FINISHED
    published_versions = versions.list_published_versions(previous_meeting)
    if not published_versions:
        return ApprovalStatus.NOT_SENT
    return ApprovalStatus.APPROVED if published_versions[0].approved_at else ApprovalStatus.PENDING


def lock_approving_meeting(meeting_id: UUID, user: User) -> Meeting:
    """Like lock_editable_meeting, but in the order of every other write: earlier meeting first."""
    previous_meeting_id = get_visible_meeting(meeting_id, user).previous_meeting_id
    statement = select(Meeting.id).filter_by(id=previous_meeting_id)
    db.session.execute(statement.with_for_update(key_share=True))
    return lock_editable_meeting(meeting_id, user)


def lock_previous_meeting(meeting: Meeting, user: User) -> Meeting:
    if meeting.previous_meeting_id is None:
        raise ApiError(404, "not_found", f"meeting_id={meeting.id} has no previous meeting")
    previous_meeting = lock_editable_meeting(meeting.previous_meeting_id, user)
    require_finished(previous_meeting)
    return previous_meeting


def share_previous_minutes(meeting: Meeting, user: User) -> None:
    """Share the last published version, or the current document if none was published."""
    item = get_approval_item(meeting)
    previous_meeting = lock_previous_meeting(meeting, user)
    if published_versions := versions.list_published_versions(previous_meeting):
        item.minutes_version_id = published_versions[0].id
    else:
        document = versions.get_current_document(previous_meeting)
        item.minutes_version_id = versions.store_version(previous_meeting, document).id


def stop_sharing_previous_minutes(meeting: Meeting) -> None:
    get_approval_item(meeting).minutes_version_id = None


def approve_previous_minutes(meeting: Meeting, user: User, fingerprint: str | None = None) -> None:
    """Store the previous meeting's current document as its final version."""
    item = get_approval_item(meeting)
    previous_meeting = lock_previous_meeting(meeting, user)
    latest_version = versions.find_latest_version(previous_meeting)
    if latest_version and latest_version.approving_meeting_id == meeting.id:
        return
    versions.require_not_approved(previous_meeting)
    document = versions.get_previewed_document(previous_meeting, fingerprint)
    # The approval may be recorded some days after the meeting that gave it.
    now = get_current_time()
    approved_at = min(meeting.starts_at or now, now)
    approval_date = approved_at.astimezone(ZoneInfo(meeting.organization.time_zone)).date()
    is_corrected = latest_version is not None and not versions.is_version_current(
        latest_version, previous_meeting, document
    )
    with use_language(Language(document["language"])):
        document["approval"] = describe_approval(meeting.title, approval_date, is_corrected)

    version = versions.store_version(previous_meeting, document)
    version.approved_at = approved_at
    version.approving_meeting_id = meeting.id
    version.is_corrected = is_corrected
    if item.minutes_version_id:
        item.minutes_version_id = version.id
