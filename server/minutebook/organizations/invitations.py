from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from minutebook.accounts.models import User
from minutebook.core.counting import count_rows
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.mail.models import EmailKind
from minutebook.mail.outbox import queue_email, require_recipient_quota
from minutebook.organizations.models import MAX_MEMBERS, MAX_MEMBERSHIPS, Invitation, Member, Role
from minutebook.organizations.permissions import lock_organization

# Refusing further invitations would let strangers block an address, so only the list is bounded.
MAX_LISTED_INVITATIONS = 100


def list_sent_invitations(organization_id: UUID) -> Sequence[Invitation]:
    statement = select(Invitation).filter_by(organization_id=organization_id)
    return db.session.scalars(statement.order_by(Invitation.email)).all()


def list_received_invitations(user: User) -> Sequence[Invitation]:
    statement = select(Invitation).filter_by(email=user.email).order_by(Invitation.created_at)
    return db.session.scalars(statement.limit(MAX_LISTED_INVITATIONS)).all()


def create_invitation(admin: Member, email: str) -> None:
    """Invite email, whether or not it has an account. A repeated invitation sends nothing."""
    is_member = exists().where(
        Member.organization_id == admin.organization_id,
        Member.user_id == User.id,
        User.email == email,
    )
    if db.session.scalar(select(is_member)):
        message = f"organization_id={admin.organization_id} has a member with that email"
        raise ApiError(409, "already_member", message, {"email": message})
    invitation_id = db.session.scalar(
        insert(Invitation)
        .values(organization_id=admin.organization_id, email=email, inviter_id=admin.user_id)
        .on_conflict_do_nothing()
        .returning(Invitation.id)
    )
    if invitation_id:
        require_member_limit(admin.organization_id)
        require_recipient_quota(admin.user, 1)
        payload = {"invitation_id": str(invitation_id)}
        queue_email(EmailKind.INVITATION, email, payload, caused_by=admin.user)


def require_member_limit(organization_id: UUID) -> None:
    member_count = sum(
        count_rows(model, model.organization_id == organization_id)
        for model in (Member, Invitation)
    )
    if member_count > MAX_MEMBERS:
        raise ApiError(409, "member_limit", f"member_count={member_count} exceeds {MAX_MEMBERS}")


def require_membership_capacity(user: User) -> None:
    # The lock serializes the user's acceptances, so concurrent requests cannot exceed the limit.
    db.session.refresh(user, with_for_update={"key_share": True})
    if count_rows(Member, Member.user_id == user.id) >= MAX_MEMBERSHIPS:
        message = f"user_id={user.id} has {MAX_MEMBERSHIPS} memberships"
        raise ApiError(409, "organization_limit", message)


def delete_invitation(invitation_id: UUID, is_visible: ColumnElement[bool]) -> UUID:
    """Return the deleted invitation's organization_id."""
    statement = delete(Invitation).where(Invitation.id == invitation_id, is_visible)
    organization_id: UUID | None = db.session.scalar(
        statement.returning(Invitation.organization_id)
    )
    if organization_id is None:
        raise ApiError(404, "not_found", f"invitation_id={invitation_id} was not found")
    return organization_id


def revoke_invitation(invitation_id: UUID, admin: Member) -> None:
    delete_invitation(invitation_id, Invitation.organization_id == admin.organization_id)


def decline_invitation(invitation_id: UUID, user: User) -> None:
    delete_invitation(invitation_id, Invitation.email == user.email)


def accept_invitation(invitation_id: UUID, user: User) -> None:
    """Add user as a member and make the organization their current one."""
    # The organization is locked before the invitation, in the same order as in a revocation.
    if invitation := db.session.get(Invitation, invitation_id):
        lock_organization(invitation.organization_id)
    organization_id = delete_invitation(invitation_id, Invitation.email == user.email)
    require_membership_capacity(user)
    member = Member(organization_id=organization_id, user=user, role=Role.MEMBER)
    db.session.add(member)
    db.session.flush()
    user.organization = member.organization
