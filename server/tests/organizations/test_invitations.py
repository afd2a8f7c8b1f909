from unittest.mock import ANY

import pytest

from tests.support.factories import create_meeting, create_task
from tests.support.mailer import get_html, get_text
from tests.support.organizations import post_invitation
from tests.support.outbox import consume_quota


@pytest.fixture
def invitation_id(admin_client, outsider_client):
    return post_invitation(admin_client, " Olga@Example.com ").json["invitations"][0]["id"]


def test_invitee_sees_who_invited_them(outsider_client, invitation_id):
    assert outsider_client.get("/invitations").json["items"] == [
        {
            "id": invitation_id,
            "organizationName": None,
            "inviter": {"email": "ada@example.com", "name": "Ada Okafor"},
        }
    ]


def test_response_does_not_reveal_an_account(admin_client, invitation_id):
    response = post_invitation(admin_client, "nobody@example.com")

    assert response.json["invitations"] == [
        {"id": ANY, "email": "nobody@example.com"},
        {"id": ANY, "email": "olga@example.com"},
    ]


def test_accepting_selects_the_organization(admin_client, outsider_client, invitation_id):
    response = outsider_client.post(f"/invitations/{invitation_id}/accept")

    assert response.json["organization"]["id"] == str(admin_client.user.organization_id)


def test_teammate_sees_standalone_tasks_only(admin_client, outsider_client, invitation_id):
    create_task(creator=admin_client.user, title="Shared")
    create_task(create_meeting(admin_client.user, ["sam@example.com"]), title="One-on-one")

    outsider_client.post(f"/invitations/{invitation_id}/accept")

    tasks = outsider_client.get("/tasks?today=2027-01-11").json["items"]
    assert [each["title"] for each in tasks] == ["Shared"]


def test_declining_removes_the_invitation(admin_client, outsider_client, invitation_id, path):
    outsider_client.post(f"/invitations/{invitation_id}/decline")

    organization = admin_client.get(path).json
    assert (organization["invitations"], len(organization["members"])) == ([], 1)


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_only_the_invitee_can_answer(participant_client, invitation_id, answer):
    assert participant_client.post(f"/invitations/{invitation_id}/{answer}").status_code == 404


def test_revoked_invitation_cannot_be_accepted(admin_client, outsider_client, invitation_id, path):
    admin_client.delete(f"{path}/invitations/{invitation_id}")

    assert outsider_client.post(f"/invitations/{invitation_id}/accept").status_code == 404


def test_revoked_invitation_sends_no_email(admin_client, invitation_id, path, mailer):
    admin_client.delete(f"{path}/invitations/{invitation_id}")

    assert mailer.deliver() == []


def test_admin_of_another_organization_cannot_revoke(participant_client, invitation_id):
    own_path = f"/organizations/{participant_client.user.organization_id}"

    assert participant_client.delete(f"{own_path}/invitations/{invitation_id}").status_code == 404


def test_repeated_invitation_sends_one_email(admin_client, invitation_id, mailer):
    post_invitation(admin_client, "olga@example.com")

    (message,) = mailer.deliver()
    assert message["Subject"] == "Ada Okafor invited you to their team"
    assert "as olga@example.com" in get_text(message)


def test_markup_in_the_name_stays_text(admin_client, invitation_id, mailer):
    admin_client.user.organization.name = "<b>R&D</b> 100%"

    (message,) = mailer.deliver()

    assert "&lt;b&gt;R&amp;D&lt;/b&gt; 100%" in get_html(message)


def test_member_cannot_invite(member_client):
    assert post_invitation(member_client, "new@example.com").status_code == 403


def test_member_does_not_see_invitations(member_client, invitation_id, path):
    assert member_client.get(path).json["invitations"] == []


def test_existing_member_is_refused(admin_client, member_client):
    response = post_invitation(admin_client, "MAX@example.com")

    assert response.json["error"]["code"] == "already_member"


def test_invitations_count_against_the_recipient_limit(participant_client):
    consume_quota(participant_client.user, 49)
    post_invitation(participant_client, "fiftieth@example.com")

    response = post_invitation(participant_client, "fifty-first@example.com")

    assert response.json["error"]["code"] == "recipient_limit"
