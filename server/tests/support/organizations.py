from minutebook.organizations.models import Role
from tests.support.client import ApiClient
from tests.support.factories import PASSWORD, create_user


def create_teammate_client(client, role=Role.MEMBER, **values):
    """Return the client of a new member of client's organization, who has no other."""
    return ApiClient(client.app, create_user(client.user.organization, role, **values))


def get_organization_path(client):
    return f"/organizations/{client.user.organization_id}"


def post_invitation(client, email):
    return client.post(f"{get_organization_path(client)}/invitations", json={"email": email})


def delete_account(client, password=PASSWORD, **body):
    return client.post("/me/deletion", json={"password": password, **body})
