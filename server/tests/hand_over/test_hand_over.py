from uuid import uuid4

import pytest

from minutebook.core.clock import get_current_time
from minutebook.organizations.known_accounts import record_known_account
from tests.support.factories import create_note, create_project
from tests.support.minutes import create_finished_meeting, send_minutes
from tests.support.outbox import consume_quota


@pytest.fixture
def meeting(organizer_client, participant_client):
    record_known_account(participant_client.user, organizer_client.user.organization_id)
    return create_finished_meeting(
        organizer_client.user, [participant_client.user, "no-account@example.com"]
    )


def hand_over(client, meeting, email="sam@example.com"):
    participant = next(each for each in meeting.participants if each.email == email)
    return client.post(f"/meetings/{meeting.id}/hand-over", json={"participantId": participant.id})


def post_follow_up(client, meeting):
    body = {"id": uuid4(), "title": "Next", "durationMin": 60, "previousMeetingId": meeting.id}
    return client.post("/meetings", json=body)


def test_previous_organizer_becomes_a_participant(organizer_client, meeting):
    detail = hand_over(organizer_client, meeting).json

    assert not any(detail[name] for name in ("isOrganizer", "canEdit", "canReadMinutes"))


def test_free_successor_sends_the_minutes(organizer_client, participant_client, meeting):
    hand_over(organizer_client, meeting)

    assert send_minutes(participant_client, meeting).status_code == 200


def test_private_notes_stay_with_their_author(organizer_client, participant_client, meeting):
    create_note(meeting, is_private=True)

    hand_over(organizer_client, meeting)

    assert participant_client.get(f"/meetings/{meeting.id}").json["notes"] == []


def test_successor_sees_the_project_but_not_the_organization(
    organizer_client, participant_client, meeting
):
    meeting.project = create_project(meeting.organization)

    hand_over(organizer_client, meeting)

    assert participant_client.get(f"/meetings/{meeting.id}").json["project"]["name"] == "Board"
    assert participant_client.get(f"/organizations/{meeting.organization_id}").status_code == 404


def test_follow_up_is_in_the_successors_organization(organizer_client, participant_client, meeting):
    participant_client.user.is_pro = True
    hand_over(organizer_client, meeting)

    response = post_follow_up(participant_client, meeting)

    assert response.json["organizationId"] == str(participant_client.user.organization_id)


def test_previous_organizer_cannot_follow_up(organizer_client, meeting):
    hand_over(organizer_client, meeting)

    assert post_follow_up(organizer_client, meeting).status_code == 403


def test_successor_is_emailed(organizer_client, meeting, mailer):
    hand_over(organizer_client, meeting)

    assert [(each["To"], each["Subject"]) for each in mailer.deliver()] == [
        ("sam@example.com", "You are now the organizer of January board meeting")
    ]


def test_recipient_limit_suppresses_only_the_email(
    organizer_client, participant_client, meeting, mailer
):
    organizer_client.user.is_pro = False
    consume_quota(organizer_client.user, 50)

    hand_over(organizer_client, meeting)

    assert (meeting.organizer, mailer.deliver()) == (participant_client.user, [])


@pytest.mark.parametrize("email", ["no-account@example.com", "ada@example.com"])
def test_successor_must_be_another_account_holder(organizer_client, meeting, email):
    assert hand_over(organizer_client, meeting, email).status_code == 409


def test_participant_cannot_take_the_meeting(participant_client, meeting):
    assert hand_over(participant_client, meeting).status_code == 403


def test_cancelled_meeting_is_refused(organizer_client, meeting):
    meeting.cancelled_at = get_current_time()

    assert hand_over(organizer_client, meeting).json["error"]["code"] == "meeting_cancelled"
