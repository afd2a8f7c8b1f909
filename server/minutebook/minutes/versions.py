"""The stored versions of a meeting's minutes, and the document that the organizer sees now."""

import json
from collections.abc import Sequence
from hashlib import sha256

from sqlalchemy import select

from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.meetings.models import Meeting
from minutebook.minutes.builder import build_document
from minutebook.minutes.document import MinutesDocument, ParagraphKind
from minutebook.minutes.models import MinutesVersion
from minutebook.minutes.new_names import find_new_names, replace_names
from minutebook.minutes.permissions import IS_PUBLISHED
from minutebook.minutes.queries import load_minutes_source

NEWEST_FIRST = select(MinutesVersion).order_by(MinutesVersion.number.desc())


def list_published_versions(meeting: Meeting) -> Sequence[MinutesVersion]:
    return db.session.scalars(
        NEWEST_FIRST.filter_by(meeting_id=meeting.id).where(IS_PUBLISHED)
    ).all()


def find_latest_version(meeting: Meeting) -> MinutesVersion | None:
    return db.session.scalar(NEWEST_FIRST.filter_by(meeting_id=meeting.id).limit(1))


def find_approved_version(meeting: Meeting) -> MinutesVersion | None:
    version = find_latest_version(meeting)
    return version if version and version.approved_at else None


def get_current_document(meeting: Meeting) -> MinutesDocument:
    """Return the approved minutes if there are any, else those built from the current notes."""
    approved_version = find_approved_version(meeting)
    if approved_version:
        return approved_version.document
    return build_document(load_minutes_source(meeting))


def get_previewed_document(meeting: Meeting, fingerprint: str | None) -> MinutesDocument:
    """Return the current document, unless it differs from the one that fingerprint identifies."""
    document = get_current_document(meeting)
    if fingerprint and fingerprint != compute_fingerprint(document):
        raise ApiError(409, "minutes_changed", f"fingerprint={fingerprint} is outdated")
    return document


def compute_fingerprint(document: MinutesDocument) -> str:
    return sha256(json.dumps(document, sort_keys=True).encode()).hexdigest()


def is_version_current(
    version: MinutesVersion, meeting: Meeting, document: MinutesDocument
) -> bool:
    """Compare version with meeting's current document, except for new account names."""
    if has_document(version, document):
        return True
    new_names = find_new_names(meeting, version.document)
    if document["approval"] or not new_names:
        return False
    source = replace_names(load_minutes_source(meeting), new_names)
    return has_document(version, build_document(source))


def has_document(version: MinutesVersion, document: MinutesDocument) -> bool:
    """Stored versions may predate ParagraphKind.TASK, whose absence alone is not a change."""
    return version.document in (document, omit_task_paragraphs(document))


def omit_task_paragraphs(document: MinutesDocument) -> MinutesDocument:
    sections = [section.copy() for section in document["sections"]]
    for section in sections:
        section["paragraphs"] = [
            paragraph
            for paragraph in section["paragraphs"]
            if paragraph["kind"] != ParagraphKind.TASK
        ]
    return {**document, "sections": sections}


def store_version(meeting: Meeting, document: MinutesDocument) -> MinutesVersion:
    """Return the latest version if it has this document, else add one. meeting is locked."""
    latest_version = find_latest_version(meeting)
    if latest_version and is_version_current(latest_version, meeting, document):
        return latest_version
    number = latest_version.number + 1 if latest_version else 1
    version = MinutesVersion(
        meeting_id=meeting.id,
        organization_id=meeting.organization_id,
        number=number,
        document=document,
    )
    db.session.add(version)
    db.session.flush()
    return version


def require_not_approved(meeting: Meeting) -> None:
    if find_approved_version(meeting):
        message = f"The minutes of meeting_id={meeting.id} are approved"
        raise ApiError(409, "minutes_approved", message)
