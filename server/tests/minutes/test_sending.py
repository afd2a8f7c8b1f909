from concurrent.futures import ThreadPoolExecutor
from email import message_from_bytes, policy
from threading import Barrier
from uuid import uuid4

import pytest

from minutebook.accounts.models import Plan
from minutebook.mail.delivery import deliver_due_emails
from minutebook.mail.outbox import DAILY_RECIPIENT_LIMITS
from minutebook.meetings.models import MeetingStatus, Participant
from tests.support.factories import create_document, create_meeting, create_note, create_task
from tests.support.mailer import get_text
from tests.support.minutes import create_finished_meeting, get_minutes, send_minutes
from tests.support.notes import add_note, patch_note
from tests.support.task_emails import add_comment, deliver_after_delay

RECIPIENTS = ["ada@example.com", "june@example.com", "priya@example.com"]
RUSSIAN_TITLE = "Протокол заседания правления садового товарищества за первый квартал"


@pytest.fixture
def meeting(organizer_client):
    return create_finished_meeting(organizer_client.user, RECIPIENTS[1:])


def list_recipients(messages):
    return sorted(message["To"] for message in messages)


def test_each_participant_with_an_address_gets_one_email(organizer_client, meeting, mailer):
    meeting.participants.append(Participant(name="A guest"))

    send_minutes(organizer_client, meeting)

    assert list_recipients(mailer.deliver()) == RECIPIENTS


def test_status_changes_only_when_the_emails_are_accepted(organizer_client, meeting, mailer):
    send_minutes(organizer_client, meeting)
    status_before_delivery = meeting.status

    mailer.deliver()

    assert (status_before_delivery, meeting.status) == ("held", "minutesSent")


def test_repeated_request_sends_no_duplicate(organizer_client, meeting, mailer):
    send_minutes(organizer_client, meeting)
    mailer.deliver()

    send_minutes(organizer_client, meeting)

    assert mailer.deliver() == []


def test_participant_added_later_is_the_only_new_recipient(organizer_client, meeting, mailer):
    send_minutes(organizer_client, meeting)
    mailer.deliver()
    meeting.participants.append(Participant(email="omar@example.com"))

    send_minutes(organizer_client, meeting)

    assert list_recipients(mailer.deliver()) == ["omar@example.com"]


def test_participant_removed_before_delivery_gets_nothing(organizer_client, meeting, mailer):
    send_minutes(organizer_client, meeting)

    meeting.participants.pop()

    assert list_recipients(mailer.deliver()) == RECIPIENTS[:2]


def test_updated_minutes_replace_an_undelivered_version(organizer_client, meeting, mailer):
    send_minutes(organizer_client, meeting)
    create_note(meeting)

    send_minutes(organizer_client, meeting)

    subjects = [message["Subject"] for message in mailer.deliver()]
    assert subjects == ["Updated minutes: January board meeting"] * 3


def test_minutes_that_changed_since_the_preview_are_refused(organizer_client, meeting):
    fingerprint = get_minutes(organizer_client, meeting)["fingerprint"]
    create_note(meeting)

    response = send_minutes(organizer_client, meeting, fingerprint=fingerprint)

    assert response.json["error"]["code"] == "minutes_changed"


def test_unfinished_meeting_cannot_be_sent(organizer_client):
    response = send_minutes(organizer_client, create_meeting(organizer_client.user))

    assert response.json["error"]["code"] == "meeting_not_finished"


def test_recipient_limit_refuses_the_sending_and_stores_no_version(participant_client):
    addresses = [f"{index}@example.com" for index in range(DAILY_RECIPIENT_LIMITS[Plan.FREE])]
    meeting = create_finished_meeting(participant_client.user, addresses)

    response = send_minutes(participant_client, meeting)

    assert response.json["error"]["code"] == "recipient_limit"
    assert get_minutes(participant_client, meeting)["versions"] == []


@pytest.mark.parametrize(
    ("title", "expected_subject"),
    [(RUSSIAN_TITLE, f"Minutes: {RUSSIAN_TITLE}"), ("Board\nBcc: x", "Minutes: Board Bcc: x")],
)
def test_decoded_subject_has_the_title(organizer_client, mailer, title, expected_subject):
    send_minutes(organizer_client, create_finished_meeting(organizer_client.user, title=title))

    [message] = mailer.deliver()

    received_message = message_from_bytes(message.as_bytes(), policy=policy.default)
    assert received_message["Subject"] == expected_subject


def test_only_the_owner_gets_a_task_link(organizer_client, meeting, mailer):
    create_task(meeting, owner_email="june@example.com")

    send_minutes(organizer_client, meeting)

    messages = [each for each in mailer.deliver() if "minutebook.example/t/" in get_text(each)]
    assert list_recipients(messages) == ["june@example.com"]


def test_email_links_to_the_documents(organizer_client, meeting, mailer):
    create_document(meeting, file_name="Accounts.pdf")

    send_minutes(organizer_client, meeting)

    text = get_text(mailer.deliver()[0])
    assert "Accounts.pdf\n  https://minutebook.example/documents/" in text


def test_minutes_email_replaces_the_assignment_email(organizer_client, meeting, mailer):
    add_note(organizer_client, meeting, kind="task", ownerEmail="june@example.com")
    send_minutes(organizer_client, meeting)

    mailer.deliver()

    assert deliver_after_delay(mailer) == []


def test_due_date_corrected_before_the_minutes_is_not_emailed(organizer_client, meeting, mailer):
    note_id = add_note(organizer_client, meeting, kind="task", ownerEmail="june@example.com")
    patch_note(organizer_client, meeting, note_id, dueDate="2027-03-10")
    send_minutes(organizer_client, meeting)

    mailer.deliver()

    assert deliver_after_delay(mailer) == []


def test_comment_is_emailed_after_the_minutes(organizer_client, meeting, mailer):
    task_id = uuid4()
    values = {"kind": "task", "taskId": str(task_id), "ownerEmail": "june@example.com"}
    add_note(organizer_client, meeting, **values)
    add_comment(organizer_client, task_id, "The small hall will do.")
    send_minutes(organizer_client, meeting)

    mailer.deliver()

    [message] = deliver_after_delay(mailer)
    assert "The small hall will do." in get_text(message)


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Asia/Kolkata", "Pacific/Auckland"])
def test_due_date_is_the_same_in_every_time_zone(organizer_client, meeting, mailer, time_zone):
    meeting.organization.time_zone = time_zone
    add_note(organizer_client, meeting, kind="task", dueDate="2027-03-10")

    send_minutes(organizer_client, meeting)

    [text] = [get_text(each) for each in mailer.deliver() if each["To"] == "ada@example.com"]
    assert "Book the hall | Ada Okafor | 10 Mar" in text
    assert "Due Wednesday, 10 March 2027" in text


def test_workers_that_finish_together_set_the_status(app, organizer_client, meeting, mailer):
    send_minutes(organizer_client, meeting)
    barrier = Barrier(len(RECIPIENTS), timeout=30)
    mailer.send_message = lambda _message: barrier.wait()

    def run_worker(_recipient):
        with app.app_context():
            deliver_due_emails()

    with ThreadPoolExecutor(len(RECIPIENTS)) as executor:
        list(executor.map(run_worker, RECIPIENTS))

    assert meeting.status == MeetingStatus.MINUTES_SENT
