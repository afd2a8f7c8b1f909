from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from minutebook.core.database import db
from minutebook.mail.mailer import TemporaryDeliveryError
from minutebook.reminders.service import queue_reminders
from minutebook.task_emails.opt_outs import stop_organization_emails, stop_task_emails
from minutebook.tasks.models import TaskStatus
from minutebook.tasks.service import update_task
from tests.support.concurrency import run_in_parallel
from tests.support.mailer import get_text
from tests.support.reminders import build_time, create_due_task, run_jobs
from tests.support.task_emails import OWNER

TIME_ZONES = ["America/Los_Angeles", "Asia/Kolkata", "Pacific/Auckland"]


def list_reminder_days(mailer, days):
    return [day for day in days for _ in run_jobs(mailer, build_time(day))]


@pytest.mark.parametrize(
    ("status", "expected_days"),
    [
        (TaskStatus.OPEN, [9, 10, 11]),
        (TaskStatus.IN_PROGRESS, [9, 10, 11]),
        (TaskStatus.DONE, []),
        (TaskStatus.CANCELLED, []),
    ],
)
def test_reminder_days_depend_on_the_status(mailer, status, expected_days):
    create_due_task(status=status)

    assert list_reminder_days(mailer, range(8, 15)) == expected_days


@pytest.mark.parametrize("time_zone", TIME_ZONES)
@settings(max_examples=10)
@given(
    due_date=st.dates(date(2027, 1, 1), date(2028, 12, 31)),
    remind_days_before=st.integers(0, 30),
    runs=st.lists(st.tuples(st.integers(-3, 3) | st.integers(-32, 9), st.times()), max_size=10),
)
def test_owner_is_reminded_daily_until_the_due_date_and_once_after(
    mailer, time_zone, due_date, remind_days_before, runs
):
    task = create_due_task(time_zone, due_date=due_date, remind_days_before=remind_days_before)
    offsets = sorted({offset for offset, local_time in runs if local_time >= time(8)})
    expected_offsets = [offset for offset in offsets if -remind_days_before <= offset <= 0]
    expected_offsets += [offset for offset in offsets if offset > 0][:1]

    actual_offsets = [
        offset
        for offset, local_time in sorted(runs)
        for _ in run_jobs(
            mailer, datetime.combine(due_date + timedelta(offset), local_time, ZoneInfo(time_zone))
        )
    ]
    # Hypothesis runs every example against the same database.
    db.session.delete(task)

    assert actual_offsets == expected_offsets


@pytest.mark.parametrize(("day", "utc_hour"), [(13, 13), (14, 12)])
def test_reminder_follows_daylight_saving_time(mailer, day, utc_hour):
    create_due_task("America/New_York", due_date=date(2027, 3, 14))

    assert run_jobs(mailer, build_time(day, utc_hour - 1, 59)) == []
    assert len(run_jobs(mailer, build_time(day, utc_hour))) == 1


def test_missed_run_is_made_up_once(mailer):
    create_due_task()

    times = [build_time(9, 7, 57), build_time(9, 8, 10), build_time(9, 8, 11)]

    assert [len(run_jobs(mailer, instant)) for instant in times] == [0, 1, 0]


def test_four_parallel_jobs_queue_one_email(mailer, time_machine):
    create_due_task()
    time_machine.move_to(build_time(9))

    assert sorted(run_in_parallel(queue_reminders)) == [0, 0, 0, 1]
    assert len(mailer.deliver()) == 1


def test_command_queues_once_whatever_the_hour(app, time_machine):
    create_due_task()
    time_machine.move_to(build_time(9, hour=3))

    outputs = [app.test_cli_runner().invoke(args="send-reminders").output for _ in range(2)]

    assert outputs == ["Reminder emails queued: 1\n", "Reminder emails queued: 0\n"]


def test_one_email_per_organization_lists_the_owners_tasks(mailer):
    create_due_task(creator=create_due_task().creator)
    create_due_task(title="Order badges")

    subjects = {message["Subject"] for message in run_jobs(mailer, build_time(9))}

    assert subjects == {"Reminder: 2 tasks need your attention", "Reminder: Order badges"}


@pytest.mark.parametrize("time_zone", TIME_ZONES)
def test_task_is_not_overdue_on_the_evening_of_its_due_date(mailer, time_zone):
    create_due_task(time_zone)

    [message] = run_jobs(mailer, datetime(2027, 3, 10, 19, tzinfo=ZoneInfo(time_zone)))

    assert "Book the hall\nDue today · Wednesday, 10 March 2027" in get_text(message)


@pytest.mark.parametrize("values", [{"reminders_enabled": False}, {"due_date": None}])
def test_task_without_reminders_or_due_date_sends_nothing(mailer, values):
    create_due_task(**values)

    assert run_jobs(mailer, build_time(10)) == []


@pytest.mark.parametrize(
    ("stop_emails", "id_name"),
    [(stop_task_emails, "id"), (stop_organization_emails, "organization_id")],
)
def test_opt_out_stops_reminders(mailer, stop_emails, id_name):
    stop_emails(getattr(create_due_task(), id_name), OWNER)

    assert run_jobs(mailer, build_time(10)) == []


@pytest.mark.parametrize(
    ("changes", "expected_days"),
    [({"due_date": date(2027, 3, 14)}, [13, 14, 15]), ({"owner_email": "y@test.example"}, [12])],
)
def test_new_due_date_or_owner_restarts_the_sequence(mailer, changes, expected_days):
    task = create_due_task()
    run_jobs(mailer, build_time(11))

    update_task(task, changes, "y@test.example", build_time(11))

    assert list_reminder_days(mailer, range(12, 18)) == expected_days


@pytest.mark.parametrize("outage_days", [[9, 10], [11, 12]])
def test_newer_reminder_replaces_undelivered_ones(mailer, outage_days):
    create_due_task()
    mailer.errors[OWNER] = TemporaryDeliveryError()
    list_reminder_days(mailer, outage_days)
    mailer.errors.clear()

    assert list_reminder_days(mailer, [13, 14]) == [13]


def test_task_finished_before_delivery_sends_nothing(mailer, time_machine):
    task = create_due_task()
    time_machine.move_to(build_time(9))
    queue_reminders()

    task.status = TaskStatus.DONE

    assert mailer.deliver() == []
