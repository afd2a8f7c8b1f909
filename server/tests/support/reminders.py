from datetime import UTC, date, datetime

import time_machine

from minutebook.reminders.service import queue_reminders
from tests.support.factories import create_organization, create_task, create_user
from tests.support.task_emails import OWNER

DUE_DATE = date(2027, 3, 10)


def create_due_task(time_zone="UTC", **values):
    creator = create_user(create_organization(time_zone=time_zone))
    return create_task(**{"creator": creator, "owner_email": OWNER, "due_date": DUE_DATE} | values)


def build_time(day, hour=8, minute=0):
    return datetime(2027, 3, day, hour, minute, tzinfo=UTC)


def run_jobs(mailer, instant):
    with time_machine.travel(instant.astimezone(UTC)):
        queue_reminders()
        return mailer.deliver()
