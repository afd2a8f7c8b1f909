from concurrent.futures import ThreadPoolExecutor

from minutebook.core.database import db
from minutebook.core.operation import API_PREFIX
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


def send_concurrently(*requests):
    """Send each (client, method, path, body) from its own thread. Return the sorted statuses."""
    db.session.commit()

    def send_request(request):
        client, method, path, body = request
        headers = {"Authorization": f"Bearer {client.token}"}
        test_client = client.app.test_client()
        return test_client.open(API_PREFIX + path, method=method, json=body, headers=headers)

    with ThreadPoolExecutor(len(requests)) as executor:
        return sorted(response.status_code for response in executor.map(send_request, requests))
