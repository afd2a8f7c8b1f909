from uuid import UUID

from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.organizations.models import Member, Organization, Role


def get_member(organization_id: UUID, user_id: UUID) -> Member:
    member = db.session.get(Member, (organization_id, user_id), populate_existing=True)
    if member is None:
        message = f"user_id={user_id} was not found in organization_id={organization_id}"
        raise ApiError(404, "not_found", message)
    return member


def lock_organization(organization_id: UUID) -> None:
    """Make other changes to the organization's members and categories wait for this one."""
    statement = select(Organization.id).filter_by(id=organization_id)
    db.session.execute(statement.with_for_update(key_share=True))


def lock_own_organizations(user: User) -> None:
    """Like lock_organization for each of user's, in id order so that two calls cannot deadlock."""
    statement = select(Organization.id).join(Member).where(Member.user_id == user.id)
    db.session.execute(
        statement.order_by(Organization.id).with_for_update(key_share=True, of=Organization)
    )


def lock_membership(organization_id: UUID, user: User) -> Member:
    """The row is read after the lock, so a removal or demotion that came first applies."""
    lock_organization(organization_id)
    return get_member(organization_id, user.id)


def lock_admin_membership(organization_id: UUID, user: User) -> Member:
    member = lock_membership(organization_id, user)
    if not is_admin(member):
        message = f"Only an admin can change organization_id={organization_id}"
        raise ApiError(403, "forbidden", message)
    return member


def is_admin(member: Member) -> bool:
    return member.role == Role.ADMIN
