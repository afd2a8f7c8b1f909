from datetime import timedelta

import pytest

from minutebook.accounts.models import Plan
from minutebook.mail.delivery import claim_next_email
from minutebook.mail.mailer import PermanentDeliveryError, TemporaryDeliveryError
from minutebook.mail.outbox import DAILY_RECIPIENT_LIMITS, count_remaining_recipients
from tests.support.factories import create_meeting, create_task
from tests.support.minutes import create_finished_meeting, list_deliveries, send_minutes
from tests.support.outbox import consume_quota

JUNE = "june@exmaple.com"


@pytest.fixture
def meeting(organizer_client):
    return create_finished_meeting(organizer_client.user, [JUNE, "priya@example.com"])


@pytest.fixture
def deliver_with_error(organizer_client, meeting, mailer):
    """Send the minutes while SMTP raises error for JUNE, and return the path of her delivery."""

    def deliver_minutes(error):
        mailer.errors[JUNE] = error
        send_minutes(organizer_client, meeting)
        mailer.deliver()
        mailer.errors.clear()
        delivery = list_deliveries(organizer_client, meeting)[JUNE]
        return f"/meetings/{meeting.id}/deliveries/{delivery['id']}"

    return deliver_minutes


def list_statuses(client, meeting):
    return [delivery["status"] for delivery in list_deliveries(client, meeting).values()]


@pytest.mark.parametrize(
    ("error", "status"),
    [(PermanentDeliveryError(), "failed"), (TemporaryDeliveryError(), "delayed")],
)
def test_undelivered_recipient_is_named_and_the_meeting_stays_held(
    organizer_client, meeting, deliver_with_error, error, status
):
    deliver_with_error(error)

    assert list_statuses(organizer_client, meeting) == ["sent", status, "sent"]
    assert meeting.status == "held"


@pytest.mark.parametrize("error", [PermanentDeliveryError(), TemporaryDeliveryError()])
def test_after_a_retry_each_recipient_has_one_email(
    organizer_client, meeting, mailer, deliver_with_error, error
):
    path = deliver_with_error(error)

    organizer_client.post(f"{path}/retry", json={})
    mailer.deliver()

    recipients = sorted(message["To"] for message in mailer.messages)
    assert recipients == ["ada@example.com", JUNE, "priya@example.com"]
    assert meeting.status == "minutesSent"


def test_retry_of_a_sent_email_sends_nothing(organizer_client, mailer, deliver_with_error):
    path = deliver_with_error(None)

    organizer_client.post(f"{path}/retry", json={})

    assert mailer.deliver() == []


def test_retry_leaves_an_email_that_a_worker_is_sending(
    organizer_client, mailer, deliver_with_error
):
    path = deliver_with_error(TemporaryDeliveryError())
    organizer_client.post(f"{path}/retry", json={})
    claim_next_email()

    organizer_client.post(f"{path}/retry", json={})

    assert mailer.deliver() == []


def test_skipping_the_last_failure_sets_the_status(organizer_client, meeting, deliver_with_error):
    path = deliver_with_error(PermanentDeliveryError())

    organizer_client.post(f"{path}/skip")

    assert meeting.status == "minutesSent"


def test_corrected_address_gets_the_email_once(
    organizer_client, meeting, mailer, deliver_with_error
):
    path = deliver_with_error(PermanentDeliveryError())

    organizer_client.post(f"{path}/retry", json={"email": " June@Example.com "})
    send_minutes(organizer_client, meeting)

    recipients = [message["To"] for message in mailer.deliver()]
    assert recipients.count("june@example.com") == 1


def test_corrected_address_takes_over_the_tasks(organizer_client, meeting, deliver_with_error):
    task = create_task(meeting, owner_email=JUNE)
    path = deliver_with_error(PermanentDeliveryError())

    organizer_client.post(f"{path}/retry", json={"email": "june@example.com"})

    assert task.owner_email == "june@example.com"


def test_address_of_another_participant_is_refused(organizer_client, deliver_with_error):
    path = deliver_with_error(PermanentDeliveryError())

    response = organizer_client.post(f"{path}/retry", json={"email": "priya@example.com"})

    assert response.json["error"]["code"] == "duplicate_participant"


def test_address_of_a_sent_email_cannot_be_changed(organizer_client, deliver_with_error):
    path = deliver_with_error(None)

    response = organizer_client.post(f"{path}/retry", json={"email": "june@example.com"})

    assert response.status_code == 409


def test_delivery_of_another_meeting_is_not_found(outsider_client, meeting, deliver_with_error):
    path = deliver_with_error(PermanentDeliveryError())
    own_meeting = create_meeting(outsider_client.user)

    response = outsider_client.post(f"{path.replace(str(meeting.id), str(own_meeting.id))}/skip")

    assert response.status_code == 404


def test_each_kind_has_its_own_list(organizer_client, meeting):
    send_minutes(organizer_client, meeting)

    assert list_deliveries(organizer_client, meeting, "agenda") == {}


def test_skipping_every_recipient_leaves_the_meeting_held(organizer_client, meeting):
    send_minutes(organizer_client, meeting)

    for delivery in list_deliveries(organizer_client, meeting).values():
        organizer_client.post(f"/meetings/{meeting.id}/deliveries/{delivery['id']}/skip")

    assert meeting.status == "held"


def test_skipped_email_can_be_retried(organizer_client, mailer, deliver_with_error):
    path = deliver_with_error(TemporaryDeliveryError())
    organizer_client.post(f"{path}/skip")

    organizer_client.post(f"{path}/retry", json={})

    assert [message["To"] for message in mailer.deliver()] == [JUNE]


def test_address_corrected_in_the_meeting_completes_the_sending(
    organizer_client, meeting, mailer, deliver_with_error
):
    meeting.participants[1].name = "June Park"
    deliver_with_error(PermanentDeliveryError())
    participant_path = f"/meetings/{meeting.id}/participants/{meeting.participants[1].id}"
    organizer_client.patch(participant_path, json={"email": "june@example.com"})

    send_minutes(organizer_client, meeting)
    mailer.deliver()

    assert meeting.status == "minutesSent"


def test_each_corrected_address_counts_against_the_recipient_limit(
    organizer_client, meeting, mailer, deliver_with_error
):
    path = deliver_with_error(PermanentDeliveryError())
    consume_quota(organizer_client.user, DAILY_RECIPIENT_LIMITS[Plan.PRO] - 4)
    mailer.errors["june@example.org"] = PermanentDeliveryError()
    organizer_client.post(f"{path}/retry", json={"email": "june@example.org"})
    mailer.deliver()

    response = organizer_client.post(f"{path}/retry", json={"email": "june@example.com"})

    assert response.json["error"]["code"] == "recipient_limit"


@pytest.mark.parametrize(("age", "expected_status"), [(timedelta(), 200), (timedelta(days=2), 429)])
def test_retry_counts_against_the_recipient_limit_unless_the_email_still_does(
    organizer_client, deliver_with_error, clock, age, expected_status
):
    path = deliver_with_error(PermanentDeliveryError())
    clock.shift(age)
    consume_quota(organizer_client.user, DAILY_RECIPIENT_LIMITS[Plan.PRO])

    assert organizer_client.post(f"{path}/retry", json={}).status_code == expected_status


@pytest.mark.parametrize("body", [{}, {"email": "june@example.com"}])
def test_repeated_retry_of_an_old_email_counts_once(
    organizer_client, deliver_with_error, clock, body
):
    path = deliver_with_error(PermanentDeliveryError())
    clock.shift(timedelta(days=2))

    for _ in range(2):
        organizer_client.post(f"{path}/retry", json=body)

    assert count_remaining_recipients(organizer_client.user) == DAILY_RECIPIENT_LIMITS[Plan.PRO] - 1
