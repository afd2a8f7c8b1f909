"""What the meeting form suggests from the user's recent meetings."""

from collections.abc import Sequence

from sqlalchemy import RowMapping, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from minutebook.accounts.models import User
from minutebook.core.database import db
from minutebook.meetings.models import Meeting, Participant
from minutebook.meetings.permissions import select_visible_meeting_ids

RECENT_MEETING_COUNT = 300
MAX_CONTACTS = 1000


def list_contacts(user: User) -> Sequence[RowMapping]:
    """The other participants of user's recent meetings, latest first, with their latest names."""
    meetings = (
        select(Meeting.id, Meeting.created_at)
        .where(Meeting.id.in_(select_visible_meeting_ids(user)))
        .order_by(Meeting.created_at.desc())
        .limit(RECENT_MEETING_COUNT)
        .subquery()
    )
    names = func.array_agg(aggregate_order_by(Participant.name, meetings.c.created_at.desc()))
    latest_name = names.filter(Participant.name.is_not(None))[1]
    statement = (
        select(Participant.email, func.coalesce(User.name, latest_name).label("name"))
        .join(meetings, meetings.c.id == Participant.meeting_id)
        .outerjoin(User, User.email == Participant.email)
        .where(Participant.email != user.email)
        .group_by(Participant.email, User.name)
        .order_by(func.max(meetings.c.created_at).desc(), Participant.email)
        .limit(MAX_CONTACTS)
    )
    return db.session.execute(statement).mappings().all()


def list_imported_meetings(user: User) -> Sequence[Meeting]:
    """The meetings that user imported from a calendar and has not cancelled, latest first."""
    statement = (
        select(Meeting)
        .where(
            Meeting.organizer_id == user.id,
            Meeting.calendar_event_ref.is_not(None),
            Meeting.cancelled_at.is_(None),
        )
        .order_by(Meeting.starts_at.desc().nulls_last())
        .limit(RECENT_MEETING_COUNT)
    )
    return db.session.scalars(statement).all()
