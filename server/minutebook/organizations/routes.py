from uuid import UUID

from flask import Blueprint

from minutebook.accounts.models import User
from minutebook.accounts.schemas import UserSchema
from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject
from minutebook.core.errors import ApiError
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.organizations import invitations, members, queries
from minutebook.organizations.permissions import get_member, lock_admin_membership, lock_membership
from minutebook.organizations.schemas import (
    DepartureSchema,
    InvitationCreateSchema,
    MembershipListSchema,
    MemberUpdateSchema,
    OrganizationSchema,
    OrganizationUpdateSchema,
    ReceivedInvitationListSchema,
    TimeZoneListSchema,
    TimeZoneQuerySchema,
)
from minutebook.organizations.time_zones import describe_time_zones

blueprint = Blueprint("organizations", __name__, url_prefix=API_PREFIX)


@blueprint.get("/organizations")
@api_operation(response=MembershipListSchema)
def list_organizations() -> JsonObject:
    """List the organizations of which the user is a member."""
    return {"items": queries.list_memberships(get_current_user())}


@blueprint.get("/organizations/<uuid:organization_id>")
@api_operation(response=OrganizationSchema, errors=[404])
def get_organization(organization_id: UUID) -> JsonObject:
    """Return the organization with its members and, for an admin, its invitations."""
    return queries.describe_organization(get_member(organization_id, get_current_user().id))


@blueprint.patch("/organizations/<uuid:organization_id>")
@api_operation(body=OrganizationUpdateSchema, response=OrganizationSchema, errors=[403, 404])
def update_organization(organization_id: UUID, body: JsonObject) -> JsonObject:
    """Change the organization's name, time zone or language."""
    admin = lock_admin_membership(organization_id, get_current_user())
    for field_name, value in body.items():
        setattr(admin.organization, field_name, value)
    return queries.describe_organization(admin)


@blueprint.post("/organizations/<uuid:organization_id>/select")
@api_operation(response=UserSchema, errors=[404])
def select_organization(organization_id: UUID) -> User:
    """Make this the organization in which the user's new meetings and tasks are created."""
    user = get_current_user()
    user.organization = lock_membership(organization_id, user).organization
    return user


@blueprint.post("/organizations/<uuid:organization_id>/leave")
@api_operation(body=DepartureSchema, response=UserSchema, errors=[404, 409])
def leave_organization(organization_id: UUID, body: JsonObject) -> User:
    """End the user's membership. A user with no other organization gets a new one."""
    user = get_current_user()
    members.remove_member(lock_membership(organization_id, user), body["successor_id"])
    return user


@blueprint.patch("/organizations/<uuid:organization_id>/members/<uuid:user_id>")
@api_operation(body=MemberUpdateSchema, response=OrganizationSchema, errors=[403, 404, 409])
def update_member(organization_id: UUID, user_id: UUID, body: JsonObject) -> JsonObject:
    """Change a member's role. The only admin cannot become a member."""
    admin = lock_admin_membership(organization_id, get_current_user())
    members.change_role(get_member(organization_id, user_id), body["role"])
    return queries.describe_organization(admin)


@blueprint.delete("/organizations/<uuid:organization_id>/members/<uuid:user_id>")
@api_operation(response=OrganizationSchema, errors=[403, 404])
def remove_member(organization_id: UUID, user_id: UUID) -> JsonObject:
    """Remove another member. They keep their meetings and the tasks that they own or created."""
    admin = lock_admin_membership(organization_id, get_current_user())
    if user_id == admin.user_id:
        raise ApiError(403, "forbidden", f"user_id={user_id} must use the leave operation")
    members.remove_member(get_member(organization_id, user_id))
    return queries.describe_organization(admin)


@blueprint.post("/organizations/<uuid:organization_id>/invitations")
@api_operation(
    body=InvitationCreateSchema, response=OrganizationSchema, errors=[403, 404, 409, 429]
)
def create_invitation(organization_id: UUID, body: JsonObject) -> JsonObject:
    """Invite an address by email. The response does not reveal whether it has an account."""
    admin = lock_admin_membership(organization_id, get_current_user())
    invitations.create_invitation(admin, body["email"])
    return queries.describe_organization(admin)


@blueprint.delete("/organizations/<uuid:organization_id>/invitations/<uuid:invitation_id>")
@api_operation(response=OrganizationSchema, errors=[403, 404])
def revoke_invitation(organization_id: UUID, invitation_id: UUID) -> JsonObject:
    """Withdraw an invitation."""
    admin = lock_admin_membership(organization_id, get_current_user())
    invitations.revoke_invitation(invitation_id, admin)
    return queries.describe_organization(admin)


@blueprint.get("/invitations")
@api_operation(response=ReceivedInvitationListSchema)
def list_invitations() -> JsonObject:
    """List the 100 oldest invitations to the user's address."""
    return {"items": invitations.list_received_invitations(get_current_user())}


@blueprint.post("/invitations/<uuid:invitation_id>/accept")
@api_operation(response=UserSchema, errors=[404, 409])
def accept_invitation(invitation_id: UUID) -> User:
    """Join the organization and make it the user's current one."""
    user = get_current_user()
    invitations.accept_invitation(invitation_id, user)
    return user


@blueprint.post("/invitations/<uuid:invitation_id>/decline")
@api_operation(errors=[404])
def decline_invitation(invitation_id: UUID) -> None:
    """Delete an invitation to the user's address."""
    invitations.decline_invitation(invitation_id, get_current_user())


@blueprint.get("/time-zones")
@api_operation(query=TimeZoneQuerySchema, response=TimeZoneListSchema)
def list_time_zones(query: JsonObject) -> JsonObject:
    """List the time zones with their city, country and current offset."""
    return {"items": describe_time_zones(query["language"])}
