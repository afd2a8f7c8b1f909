import pytest

from minutebook.organizations import categories, invitations
from tests.support.factories import create_project, create_user
from tests.support.organizations import post_invitation
from tests.support.scenario import create_invitation


def post_category(client, path, kind):
    return client.post(f"{path}/categories", json={"kind": kind, "name": "Fair"})


@pytest.fixture
def full_team(admin_client, member_client, outsider_client, monkeypatch):
    """Two members and the outsider's invitation, which is returned."""
    monkeypatch.setattr(invitations, "MAX_MEMBERS", 3)
    return create_invitation(admin_client.user, outsider_client.user.email)


@pytest.fixture
def excess_projects(admin_client, monkeypatch):
    monkeypatch.setattr(categories, "MAX_CATEGORIES", 1)
    return [create_project(admin_client.user.organization, name) for name in ("Hall", "Roof")]


@pytest.mark.usefixtures("full_team")
def test_members_and_invitations_share_a_limit(admin_client):
    assert post_invitation(admin_client, "kim@example.com").json["error"]["code"] == "member_limit"


def test_repeated_invitation_succeeds_at_the_limit(admin_client, full_team):
    assert post_invitation(admin_client, full_team.email).status_code == 200


def test_invitation_is_accepted_at_the_limit(outsider_client, full_team):
    assert outsider_client.post(f"/invitations/{full_team.id}/accept").status_code == 200


def test_membership_past_the_limit_is_refused(admin_client, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_MEMBERSHIPS", 1)
    invitation = create_invitation(create_user(), admin_client.user.email)

    response = admin_client.post(f"/invitations/{invitation.id}/accept")

    assert response.json["error"]["code"] == "organization_limit"


def test_answering_an_invitation_lists_the_next_one(admin_client, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_LISTED_INVITATIONS", 1)
    ids = [create_invitation(create_user(), admin_client.user.email).id for _ in range(3)]

    admin_client.post(f"/invitations/{ids[0]}/decline")

    assert [each["id"] for each in admin_client.get("/invitations").json["items"]] == [str(ids[1])]


@pytest.mark.usefixtures("excess_projects")
def test_category_past_the_limit_is_refused(admin_client, path):
    assert post_category(admin_client, path, "project").json["error"]["code"] == "category_limit"


@pytest.mark.usefixtures("excess_projects")
def test_projects_and_departments_have_separate_limits(admin_client, path):
    assert post_category(admin_client, path, "department").status_code == 201


def test_stored_categories_past_the_limit_are_listed(admin_client, path, excess_projects):
    assert len(admin_client.get(f"{path}/categories").json["projects"]) == len(excess_projects)
