from collections.abc import Sequence

from sqlalchemy import RowMapping, func, select
from sqlalchemy.orm import aliased

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject, db
from minutebook.organizations.invitations import list_sent_invitations
from minutebook.organizations.members import list_members, needs_successor
from minutebook.organizations.models import Member, Organization
from minutebook.organizations.permissions import is_admin
from minutebook.organizations.time_zones import normalize_time_zone


def describe_organization(member: Member) -> JsonObject:
    """Return the values for OrganizationSchema, as member sees them."""
    organization = member.organization
    members = list_members(organization.id)
    other_members = [each for each in members if each is not member]
    return {
        "id": organization.id,
        "name": organization.name,
        "time_zone": normalize_time_zone(organization.time_zone),
        "language": organization.language,
        "members": [describe_member(each) for each in members],
        "invitations": list_sent_invitations(organization.id) if is_admin(member) else [],
        "can_edit": is_admin(member),
        "can_leave": bool(other_members),
        "needs_successor": needs_successor(member, other_members),
    }


def describe_member(member: Member) -> JsonObject:
    user = member.user
    return {"id": user.id, "email": user.email, "name": user.name, "role": member.role}


def list_memberships(user: User) -> Sequence[RowMapping]:
    """Return the rows for MembershipSchema, in the order in which user joined."""
    teammate = aliased(Member)
    member_count = select(func.count()).where(teammate.organization_id == Organization.id)
    statement = (
        select(Organization.id, Organization.name, Member.role, member_count.label("member_count"))
        .join_from(Organization, Member)
        .where(Member.user_id == user.id)
        .order_by(Member.created_at)
    )
    return db.session.execute(statement).mappings().all()
