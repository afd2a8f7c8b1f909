from uuid import UUID

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.agenda.formalities import count_closing_items
from minutebook.agenda.models import MAX_PROPOSALS_PER_PARTICIPANT, AgendaItem, AgendaProposal
from minutebook.agenda.schemas import MAX_PRESENTER_LENGTH
from minutebook.agenda.service import insert_agenda_items, list_agenda_items
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.meetings.models import Meeting
from minutebook.meetings.people import describe_person
from minutebook.meetings.permissions import is_organizer
from minutebook.organizations.known_accounts import record_known_account


def add_proposal(meeting: Meeting, proposer: User, proposal_id: UUID, title: str) -> None:
    if is_organizer(meeting, proposer):
        raise ApiError(403, "forbidden", "The organizer adds agenda items instead of proposals")
    if meeting.finished_at:
        raise ApiError(409, "meeting_finished", f"meeting_id={meeting.id} is finished")
    pending_ids = db.session.scalars(
        select(AgendaProposal.id).filter_by(meeting_id=meeting.id, proposer_id=proposer.id)
    ).all()
    if proposal_id in pending_ids:
        return
    if len(pending_ids) >= MAX_PROPOSALS_PER_PARTICIPANT:
        message = f"proposal_count={len(pending_ids)} has reached {MAX_PROPOSALS_PER_PARTICIPANT}"
        raise ApiError(409, "proposal_limit", message)
    record_known_account(proposer, meeting.organization_id)
    db.session.add(
        AgendaProposal(id=proposal_id, meeting_id=meeting.id, proposer=proposer, title=title)
    )


def get_visible_proposal(meeting: Meeting, proposal_id: UUID, user: User) -> AgendaProposal:
    proposal = db.session.scalar(
        select(AgendaProposal).filter_by(id=proposal_id, meeting_id=meeting.id)
    )
    if proposal is None or not (is_organizer(meeting, user) or proposal.proposer_id == user.id):
        raise ApiError(404, "not_found", f"proposal_id={proposal_id} was not found")
    return proposal


def accept_proposal(meeting: Meeting, proposal: AgendaProposal) -> None:
    """Replace proposal with an item that its proposer presents, before the closing items."""
    proposer = describe_person(proposal.proposer, meeting)
    presenter = (proposer["name"] or proposer["email"])[:MAX_PRESENTER_LENGTH]
    items = list_agenda_items(meeting)
    index = len(items) - count_closing_items(items)
    insert_agenda_items(meeting, [AgendaItem(title=proposal.title, presenter=presenter)], index)
    delete_proposal(proposal)


def delete_proposal(proposal: AgendaProposal) -> None:
    db.session.delete(proposal)
