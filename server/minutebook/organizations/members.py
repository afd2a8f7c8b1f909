"""Membership changes. The caller has locked the organization."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import contains_eager, joinedload

from minutebook.accounts.models import User
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.core.translation import Language
from minutebook.organizations.known_accounts import record_known_account
from minutebook.organizations.models import Invitation, Member, Organization, Role
from minutebook.organizations.permissions import is_admin


def list_members(*organization_ids: UUID) -> Sequence[Member]:
    return db.session.scalars(
        select(Member)
        .join(Member.user)
        .options(contains_eager(Member.user), joinedload(Member.organization))
        .where(Member.organization_id.in_(organization_ids))
        .order_by(
            func.fold_text(func.coalesce(User.name, User.email)), User.email, Member.organization_id
        )
    ).all()


def list_other_members(member: Member) -> list[Member]:
    return [each for each in list_members(member.organization_id) if each is not member]


def group_teammates(user: User) -> dict[Member, list[Member]]:
    """Map each of user's memberships to the other members of its organization."""
    organization_ids = db.session.scalars(select(Member.organization_id).filter_by(user_id=user.id))
    members = list_members(*organization_ids)
    teammates = defaultdict(list)
    for member in members:
        if member.user is not user:
            teammates[member.organization_id].append(member)
    return {each: teammates[each.organization_id] for each in members if each.user is user}


def needs_successor(member: Member, other_members: Sequence[Member]) -> bool:
    return is_admin(member) and bool(other_members) and not any(map(is_admin, other_members))


def appoint_successor(
    member: Member, other_members: Sequence[Member], successor_id: UUID | None
) -> None:
    """Make successor_id an admin if other_members would have none without member."""
    if not needs_successor(member, other_members):
        return
    successor = next((each for each in other_members if each.user_id == successor_id), None)
    if successor is None:
        raise build_successor_error(member)
    successor.role = Role.ADMIN


def build_successor_error(member: Member) -> ApiError:
    message = f"organization_id={member.organization_id} would have no admin"
    return ApiError(409, "successor_required", message)


def change_role(member: Member, role: Role) -> None:
    if role == Role.MEMBER:
        if not any(map(is_admin, list_other_members(member))):
            raise build_successor_error(member)
        revoke_sent_invitations(member)
    member.role = role


def remove_member(member: Member, successor_id: UUID | None = None) -> None:
    other_members = list_other_members(member)
    if not other_members:
        message = f"The only member cannot leave organization_id={member.organization_id}"
        raise ApiError(409, "conflict", message)
    appoint_successor(member, other_members, successor_id)
    revoke_sent_invitations(member)
    user, organization = member.user, member.organization
    # Without the lock, a concurrent removal could delete the membership that is selected below.
    db.session.refresh(user, with_for_update={"key_share": True})
    record_known_account(user, organization.id)
    db.session.delete(member)
    if user.organization_id == organization.id:
        user.organization = find_oldest_organization(user) or create_organization(
            user, organization.time_zone, organization.language
        )


def revoke_sent_invitations(member: Member) -> None:
    """An invitation lasts only while its sender is an admin, so they cannot return through one."""
    db.session.execute(
        delete(Invitation).filter_by(
            organization_id=member.organization_id, inviter_id=member.user_id
        )
    )


def find_oldest_organization(user: User) -> Organization | None:
    statement = select(Organization).join(Member).where(Member.user_id == user.id)
    return db.session.scalar(statement.order_by(Member.created_at).limit(1))


def create_organization(admin: User, time_zone: str, language: Language) -> Organization:
    organization = Organization(time_zone=time_zone, language=language)
    db.session.add(Member(organization=organization, user=admin, role=Role.ADMIN))
    return organization
