from datetime import timedelta

import pytest
import time_machine

from minutebook.minutes.service import send_minutes
from minutebook.task_emails.events import record_assignment
from tests.support.client import ApiClient
from tests.support.factories import create_task, create_user
from tests.support.minutes import create_finished_meeting
from tests.support.reminders import DUE_DATE, build_time, create_due_task, run_jobs
from tests.support.task_emails import OWNER, assign_task, deliver_after_delay


@pytest.fixture
def assign_due_task(organizer_client, mailer):
    """Assign a task that is due on 10 March at instant, and deliver the assignment email."""

    def assign_at(instant):
        with time_machine.travel(instant):
            client = ApiClient(organizer_client.app, organizer_client.user)
            assign_task(client, dueDate=str(DUE_DATE))
            run_jobs(mailer, instant + timedelta(minutes=1))
            deliver_after_delay(mailer)

    return assign_at


def test_reminder_waits_for_the_assignment_email(mailer, assign_due_task):
    assign_due_task(build_time(9))

    assert [message["Subject"] for message in mailer.messages] == ["New task: Book the hall"]


@pytest.mark.parametrize(
    ("assigned_at", "expected_days"),
    [
        (build_time(8, 10), [9, 10, 11]),
        (build_time(9, 6), [9, 10, 11]),
        (build_time(9, 10), [10, 11]),
        (build_time(11, 10), [12]),
    ],
)
def test_assignment_email_after_eight_replaces_that_days_reminder(
    mailer, assign_due_task, assigned_at, expected_days
):
    assign_due_task(assigned_at)

    days = range(assigned_at.day, 14)

    assert [day for day in days if run_jobs(mailer, build_time(day, 11))] == expected_days


def test_minutes_that_deliver_a_task_replace_that_days_reminder(mailer, time_machine):
    time_machine.move_to(build_time(9, 10))
    organizer = create_user()
    meeting = create_finished_meeting(organizer, [OWNER])
    record_assignment(create_task(meeting, owner_email=OWNER, due_date=DUE_DATE), organizer.email)
    send_minutes(meeting, organizer)
    mailer.deliver()

    assert run_jobs(mailer, build_time(9, 11)) == []


def test_assignment_email_leaves_the_reminder_of_another_task(
    organizer_client, mailer, assign_due_task
):
    assign_due_task(build_time(9, 10))
    create_due_task(creator=organizer_client.user)

    assert len(run_jobs(mailer, build_time(9, 11))) == 1


def test_command_reminds_of_a_task_assigned_today(app, assign_due_task, time_machine):
    assign_due_task(build_time(9, 10))
    time_machine.move_to(build_time(9, 11))

    output = app.test_cli_runner().invoke(args="send-reminders").output

    assert output == "Reminder emails queued: 1\n"
