"""What the meeting form suggests from the user's recent meetings."""

from collections.abc import Sequence

from sqlalchemy import RowMapping, any_, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from minutebook.accounts.models import User
from minutebook.core.database import db
from minutebook.meetings.models import Meeting, Participant
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.organizations.known_accounts import is_known_account

RECENT_MEETING_COUNT = 300
MAX_CONTACTS = 1000


def list_contacts(user: User) -> Sequence[RowMapping]:
    """The other participants of user's recent meetings, latest first, with their latest names."""
    meetings = (
        select_visible_meeting_ids(user)
        .add_columns(Participant.sequence_number)
        .order_by(Participant.sequence_number.desc())
        .limit(RECENT_MEETING_COUNT)
        .subquery()
    )
    names = func.array_agg(aggregate_order_by(Participant.name, meetings.c.sequence_number.desc()))
    latest_name = names.filter(Participant.name.is_not(None))[1]
    contacts = (
        select(
            Participant.email,
            latest_name.label("name"),
            func.array_agg(Meeting.organization_id).label("organization_ids"),
            func.max(meetings.c.sequence_number).label("sequence_number"),
        )
        .join_from(meetings, Meeting, Meeting.id == meetings.c.meeting_id)
        .join(Participant, Participant.meeting_id == meetings.c.meeting_id)
        .where(Participant.email != user.email)
        .group_by(Participant.email)
        .subquery()
    )
    account_name = select(User.name).where(
        User.email == contacts.c.email,
        is_known_account(User.id, any_(contacts.c.organization_ids)),
    )
    name = func.coalesce(account_name.scalar_subquery(), contacts.c.name)
    statement = (
        select(contacts.c.email, name.label("name"))
        .order_by(contacts.c.sequence_number.desc(), contacts.c.email)
        .limit(MAX_CONTACTS)
    )
    return db.session.execute(statement).mappings().all()


def list_imported_meetings(user: User) -> Sequence[RowMapping]:
    """The meetings that user imported from a calendar and has not cancelled, latest first."""
    statement = (
        select(
            Meeting.id,
            Meeting.title,
            Meeting.starts_at,
            Meeting.calendar_event_ref,
            Meeting.calendar_series_ref,
        )
        .where(
            Meeting.organizer_id == user.id,
            Meeting.calendar_event_ref.is_not(None),
            Meeting.cancelled_at.is_(None),
        )
        .order_by(Meeting.starts_at.desc().nulls_last())
        .limit(RECENT_MEETING_COUNT)
    )
    return db.session.execute(statement).mappings().all()
