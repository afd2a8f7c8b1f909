import unicodedata

import pytest
from sqlalchemy import select

from minutebook.core.database import db
from minutebook.meetings.models import Meeting
from minutebook.organizations.models import Member, Role
from tests.support.accounts import EMAIL, post_sign_up, receive_code, sign_in, sign_up
from tests.support.factories import create_task, format_timestamp
from tests.support.meetings import post_meeting

MIXED_CASE_EMAIL = "Ada.Okafor@Example.com"
UNICODE_PASSWORD = "pässword 長い phrase"


def test_sign_up_starts_session_of_free_account(anonymous_client, mailer):
    anonymous_client.token = sign_up(anonymous_client, mailer, name=" Ada Okafor ").json["token"]

    user = anonymous_client.get("/me").json

    assert (user["email"], user["name"], user["plan"]) == (EMAIL, "Ada Okafor", "free")


def test_sign_up_creates_unnamed_organization_with_device_settings(anonymous_client, mailer):
    response = sign_up(anonymous_client, mailer, timeZone="Asia/Calcutta", language="it")

    organization = response.json["user"]["organization"]
    assert organization["name"] is None
    assert (organization["timeZone"], organization["language"]) == ("Asia/Calcutta", "it")


def test_new_user_is_admin_of_own_organization(anonymous_client, mailer):
    sign_up(anonymous_client, mailer)

    assert db.session.scalars(select(Member.role)).all() == [Role.ADMIN]


@pytest.mark.parametrize("time_zone", ["GMT+05:30", "", "Europe", "Europe/\x00"])
def test_unknown_time_zone_becomes_utc(anonymous_client, mailer, time_zone):
    response = sign_up(anonymous_client, mailer, timeZone=time_zone)

    assert response.json["user"]["organization"]["timeZone"] == "UTC"


@pytest.mark.parametrize("form", ["NFC", "NFD"])
def test_unicode_password_signs_in(anonymous_client, mailer, form):
    sign_up(anonymous_client, mailer, password=UNICODE_PASSWORD)

    response = sign_in(anonymous_client, password=unicodedata.normalize(form, UNICODE_PASSWORD))

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["x" * 8, "長" * 128])
def test_password_at_length_limit_is_accepted(anonymous_client, mailer, password):
    assert sign_up(anonymous_client, mailer, password=password).status_code == 201


@pytest.mark.parametrize("password", ["x" * 7, "x" * 129, "password\ud800", "password\x00"])
def test_invalid_password_is_refused(anonymous_client, password):
    response = post_sign_up(anonymous_client, "123456", password=password)

    assert list(response.json["error"]["fields"]) == ["password"]


def test_invalid_password_leaves_code_usable(anonymous_client, mailer):
    code = receive_code(anonymous_client, mailer)
    post_sign_up(anonymous_client, code, password="short")

    assert post_sign_up(anonymous_client, code).status_code == 201


def test_address_in_another_letter_case_gets_no_second_account(anonymous_client, mailer):
    sign_up(anonymous_client, mailer)

    anonymous_client.post("/auth/sign-up-code", json={"email": " Ada.Okafor@Example.com "})

    [message] = mailer.deliver()
    assert (message["To"], message["Subject"]) == (EMAIL, "You already have a Minutebook account")


@pytest.fixture
def task(organizer_client):
    """A task for an invited address, which was typed in another letter case."""
    meeting_id = post_meeting(organizer_client, participants=[{"email": MIXED_CASE_EMAIL}]).json[
        "id"
    ]
    task = create_task(db.session.get(Meeting, meeting_id))
    body = {"ownerEmail": MIXED_CASE_EMAIL, "updatedAt": format_timestamp()}
    organizer_client.patch(f"/tasks/{task.id}", json=body)
    return task


def test_new_user_sees_earlier_invitation_and_task(anonymous_client, mailer, task):
    anonymous_client.token = sign_up(anonymous_client, mailer).json["token"]

    assert anonymous_client.get(f"/meetings/{task.meeting_id}").status_code == 200
    assert anonymous_client.get(f"/tasks/{task.id}").json["owner"]["email"] == EMAIL


def test_person_filter_lists_new_user_once(anonymous_client, organizer_client, mailer, task):
    sign_up(anonymous_client, mailer)
    create_task(task.meeting, owner_email=EMAIL)

    owners = organizer_client.get("/task-filter-options").json["owners"]

    assert [owner["email"].lower() for owner in owners].count(EMAIL) == 1
