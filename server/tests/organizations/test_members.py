import pytest
from sqlalchemy import select

from minutebook.core.database import db
from minutebook.organizations.models import Member, Role
from tests.support.concurrency import send_concurrently
from tests.support.factories import PASSWORD, add_member, create_meeting, create_task
from tests.support.organizations import create_teammate_client, post_invitation


def list_roles(client, path):
    return {each["email"]: each["role"] for each in client.get(path).json["members"]}


def test_admin_promotes_a_member(admin_client, member_client, path):
    admin_client.patch(f"{path}/members/{member_client.user.id}", json={"role": "admin"})

    assert member_client.get(path).json["canEdit"]


def test_member_cannot_promote_themselves(member_client, path):
    response = member_client.patch(
        f"{path}/members/{member_client.user.id}", json={"role": "admin"}
    )

    assert response.status_code == 403


def test_only_admin_cannot_become_a_member(admin_client, path):
    response = admin_client.patch(f"{path}/members/{admin_client.user.id}", json={"role": "member"})

    assert response.json["error"]["code"] == "successor_required"


def test_only_admin_cannot_leave_without_a_successor(admin_client, member_client, path):
    response = admin_client.post(f"{path}/leave", json={})

    assert response.json["error"]["code"] == "successor_required"


def test_successor_must_be_a_member(admin_client, member_client, outsider_client, path):
    response = admin_client.post(f"{path}/leave", json={"successorId": outsider_client.user.id})

    assert response.json["error"]["code"] == "successor_required"


def test_successor_becomes_the_admin(admin_client, member_client, path):
    admin_client.post(f"{path}/leave", json={"successorId": member_client.user.id})

    assert list_roles(member_client, path) == {"max@example.com": "admin"}


def test_only_member_cannot_leave(admin_client, path):
    assert admin_client.post(f"{path}/leave", json={}).status_code == 409


def test_leaving_returns_to_the_oldest_organization(admin_client, outsider_client, path):
    own_id = str(outsider_client.user.organization_id)
    add_member(admin_client.user.organization, outsider_client.user)
    outsider_client.post(f"{path}/select")

    response = outsider_client.post(f"{path}/leave", json={})

    assert response.json["organization"]["id"] == own_id


def test_removed_member_without_another_organization_gets_one(admin_client, member_client, path):
    admin_client.delete(f"{path}/members/{member_client.user.id}")

    new_path = f"/organizations/{member_client.get('/me').json['organization']['id']}"
    assert list_roles(member_client, new_path) == {"max@example.com": "admin"}


def test_removed_member_keeps_only_their_own_tasks(admin_client, member_client, path):
    create_task(creator=admin_client.user, title="Shared")
    create_task(creator=admin_client.user, title="Owned", owner_email="max@example.com")

    admin_client.delete(f"{path}/members/{member_client.user.id}")

    tasks = member_client.get("/tasks?today=2027-01-11").json["items"]
    assert [each["title"] for each in tasks] == ["Owned"]


def test_removed_member_keeps_their_meeting(admin_client, member_client, path):
    meeting = create_meeting(member_client.user)

    admin_client.delete(f"{path}/members/{member_client.user.id}")

    assert member_client.get(f"/meetings/{meeting.id}").json["canEdit"]


def test_removing_an_admin_revokes_their_invitations(admin_client, path):
    other_client = create_teammate_client(admin_client, Role.ADMIN)
    post_invitation(other_client, "alias@example.com")

    response = admin_client.delete(f"{path}/members/{other_client.user.id}")

    assert response.json["invitations"] == []


@pytest.mark.parametrize("attempt", range(3))
@pytest.mark.parametrize("action", ["leave", "step_down", "remove", "delete_account"])
def test_concurrent_requests_leave_an_admin(admin_client, member_client, path, action, attempt):
    other_client = create_teammate_client(admin_client, Role.ADMIN)
    organization_id = admin_client.user.organization_id

    def build_request(client, peer):
        return {
            "leave": (client, "POST", f"{path}/leave", {}),
            "step_down": (client, "PATCH", f"{path}/members/{client.user.id}", {"role": "member"}),
            "remove": (client, "DELETE", f"{path}/members/{peer.user.id}", None),
            "delete_account": (client, "POST", "/me/deletion", {"password": PASSWORD}),
        }[action]

    send_concurrently(
        build_request(admin_client, other_client), build_request(other_client, admin_client)
    )

    admins = select(Member).filter_by(organization_id=organization_id, role=Role.ADMIN)
    assert len(db.session.scalars(admins).all()) == 1
