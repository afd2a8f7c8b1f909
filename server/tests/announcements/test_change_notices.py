from uuid import uuid4

import pytest

from tests.support.mailer import get_text

NEW_TIME = {"startsAt": "2027-01-11T19:00:00Z"}


@pytest.fixture
def path(organizer_client, meeting):
    """The path of a meeting whose agenda was sent from the device's composer."""
    organizer_client.post(f"/meetings/{meeting.id}/agenda/mark-sent")
    return f"/meetings/{meeting.id}"


def send_notice(client, path):
    client.post(f"{path}/change-notice", json={"batchId": str(uuid4())})


@pytest.mark.parametrize(
    ("changes", "expected"),
    [(NEW_TIME, True), ({"durationMin": 90}, True), ({"title": "A"}, False)],
)
def test_only_a_new_schedule_needs_a_notice(organizer_client, path, changes, expected):
    assert organizer_client.patch(path, json=changes).json["hasUnannouncedChange"] is expected


def test_no_notice_is_needed_before_the_agenda_is_sent(organizer_client, meeting):
    response = organizer_client.patch(f"/meetings/{meeting.id}", json=NEW_TIME)

    assert response.json["hasUnannouncedChange"] is False


def test_cancellation_needs_a_notice_until_it_is_undone(organizer_client, path):
    responses = [organizer_client.post(f"{path}/{action}") for action in ("cancel", "restore")]

    assert [response.json["hasUnannouncedChange"] for response in responses] == [True, False]


def test_only_the_organizer_is_offered_the_notice(organizer_client, participant_client, path):
    organizer_client.patch(path, json=NEW_TIME)

    assert participant_client.get(path).json["hasUnannouncedChange"] is False


def test_sent_notice_ends_the_offer(organizer_client, path):
    organizer_client.patch(path, json=NEW_TIME)

    send_notice(organizer_client, path)

    assert organizer_client.get(path).json["hasUnannouncedChange"] is False


def test_notice_states_the_new_time(organizer_client, path, mailer):
    organizer_client.patch(path, json=NEW_TIME)

    send_notice(organizer_client, path)

    assert "11 January 2027, 19:00–20:00" in get_text(mailer.deliver()[0])


def test_cancellation_is_delivered_after_the_meeting_is_deleted(organizer_client, path, mailer):
    organizer_client.post(f"{path}/cancel")
    send_notice(organizer_client, path)

    assert organizer_client.delete(path).status_code == 204
    subjects = [message["Subject"] for message in mailer.deliver()]
    assert subjects == ["Cancelled: January board meeting, 4 Jan 2027"] * 3


def test_cancellation_is_dropped_when_the_meeting_is_restored(organizer_client, path, mailer):
    organizer_client.post(f"{path}/cancel")
    send_notice(organizer_client, path)

    organizer_client.post(f"{path}/restore")

    assert mailer.deliver() == []


def test_second_notice_replaces_the_undelivered_first(organizer_client, path, mailer):
    organizer_client.patch(path, json=NEW_TIME)
    send_notice(organizer_client, path)
    organizer_client.patch(path, json={"durationMin": 90})

    send_notice(organizer_client, path)

    assert len(mailer.deliver()) == 3
