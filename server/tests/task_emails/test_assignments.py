from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.mail.mailer import TemporaryDeliveryError
from minutebook.task_emails.batching import queue_task_emails
from minutebook.task_emails.events import mark_tasks_delivered
from minutebook.tasks.models import Task
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_meeting, format_timestamp
from tests.support.mailer import get_html, get_text
from tests.support.outbox import consume_quota
from tests.support.task_emails import (
    OWNER,
    add_comment,
    assign_task,
    change_task,
    deliver_after_delay,
    list_link_paths,
)


def test_owner_is_emailed_after_the_delay(organizer_client, mailer):
    assign_task(organizer_client, dueDate="2127-03-10")

    [message] = deliver_after_delay(mailer)

    assert (message["To"], message["Reply-To"]) == (OWNER, "ada@example.com")
    assert message["Subject"] == "New task: Book the hall"
    assert "New task from Ada Okafor\nBook the hall\nDue Monday, 10 March 2127" in get_text(message)


def test_delivery_does_not_wait_for_a_task_that_is_being_edited(organizer_client, mailer):
    assign_task(organizer_client)

    with db.engine.begin() as connection:
        # The timeout turns a delivery that waits into a failure of this test.
        connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = '10s'"))
        connection.execute(select(Task.id).with_for_update(key_share=True))
        messages = deliver_after_delay(mailer)

    assert len(messages) == 1


def test_another_assignment_restarts_the_delay(organizer_client, mailer, time_machine):
    assign_task(organizer_client)
    time_machine.move_to(get_current_time() + timedelta(hours=2))
    assign_task(organizer_client)

    assert deliver_after_delay(mailer, minutes=14) == []


def test_one_email_covers_every_new_task(organizer_client, mailer):
    assign_task(organizer_client)
    assign_task(organizer_client, title="Order badges")

    [message] = deliver_after_delay(mailer)

    assert message["Subject"] == "You have 2 new tasks"
    assert len(list_link_paths(message)) == 3  # One per task, and the link that stops emails.


def test_self_assignment_sends_nothing(organizer_client, mailer):
    assign_task(organizer_client, ownerEmail="ada@example.com")

    assert deliver_after_delay(mailer) == []


def test_corrected_owner_is_the_only_recipient(organizer_client, mailer):
    task_id = assign_task(organizer_client)
    add_comment(organizer_client, task_id, "Ask for the big room.")
    change_task(organizer_client, task_id, ownerEmail="y@test.example")

    assert [message["To"] for message in deliver_after_delay(mailer)] == ["y@test.example"]


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_task_closed_within_the_delay_sends_nothing(organizer_client, mailer, status):
    change_task(organizer_client, assign_task(organizer_client), status=status)

    assert deliver_after_delay(mailer) == []


def test_task_deleted_within_the_delay_sends_nothing(organizer_client, mailer):
    organizer_client.delete(f"/tasks/{assign_task(organizer_client)}")

    assert deliver_after_delay(mailer) == []


def test_task_delivered_by_the_minutes_is_left_out(organizer_client, mailer):
    mark_tasks_delivered([assign_task(organizer_client)], OWNER)
    assign_task(organizer_client, title="Order badges")

    [message] = deliver_after_delay(mailer)

    assert message["Subject"] == "New task: Order badges"


@pytest.fixture
def delayed_task_id(organizer_client, mailer):
    """A task whose assignment email waits for a retry."""
    task_id = assign_task(organizer_client)
    mailer.errors[OWNER] = TemporaryDeliveryError()
    deliver_after_delay(mailer)
    mailer.errors.clear()
    return task_id


def test_former_owner_gets_no_delayed_email(organizer_client, mailer, delayed_task_id):
    change_task(organizer_client, delayed_task_id, ownerEmail="ada@example.com")

    assert deliver_after_delay(mailer, hours=1) == []


def test_comment_does_not_overtake_a_delayed_assignment(organizer_client, mailer, delayed_task_id):
    add_comment(organizer_client, delayed_task_id, "Ask for the big room.")

    for hours in (1, 2):
        deliver_after_delay(mailer, hours=hours)

    subjects = [message["Subject"] for message in mailer.messages]
    assert subjects == ["New task: Book the hall", "Task update: Book the hall"]


def test_recipient_limit_defers_the_email_to_the_next_day(participant_client, mailer):
    consume_quota(participant_client.user, 49)
    assign_task(participant_client, ownerEmail="first@test.example")
    assign_task(participant_client, ownerEmail="second@test.example")

    today_messages = deliver_after_delay(mailer)
    next_day_messages = deliver_after_delay(mailer, hours=25)

    assert [message["To"] for message in today_messages] == ["first@test.example"]
    assert [message["To"] for message in next_day_messages] == ["second@test.example"]


def test_parallel_workers_queue_one_email(organizer_client, mailer, time_machine):
    assign_task(organizer_client)
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    run_in_parallel(queue_task_emails)

    assert len(mailer.deliver()) == 1


def test_replayed_task_note_sends_one_email(organizer_client, mailer):
    path = f"/meetings/{create_meeting(organizer_client.user).id}/notes/{uuid4()}"
    note = {"kind": "task", "text": "Book the hall", "taskId": str(uuid4()), "ownerEmail": OWNER}
    options = {
        "json": note | {"updatedAt": format_timestamp()},
        "headers": {"Idempotency-Key": str(uuid4())},
    }
    run_in_parallel(lambda: organizer_client.put(path, **options), thread_count=2)
    deliver_after_delay(mailer)

    organizer_client.put(path, **options)
    deliver_after_delay(mailer, hours=1)

    assert [message["Subject"] for message in mailer.messages] == ["New task: Book the hall"]


def test_markup_stays_text(organizer_client, mailer):
    markup = "<i>a & b</i> %(name)s"
    organizer_client.user.name = organizer_client.user.organization.name = markup
    add_comment(
        organizer_client, assign_task(organizer_client, title=markup, description=markup), markup
    )

    [message] = deliver_after_delay(mailer)

    assert "<i>" not in get_html(message)
    assert get_text(message).count(markup) == 6
