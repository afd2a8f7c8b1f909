"""Helpers for the tests of task emails, reminders and the action page."""

import re
from datetime import timedelta
from uuid import uuid4

import time_machine

from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.task_emails.batching import queue_task_emails
from tests.support.mailer import get_text
from tests.support.tasks import patch_task, put_comment, put_task

OWNER = "x@test.example"
TASK_LINK = re.compile(r"https://minutebook\.example(/t/\S+)")


def assign_task(client, **values):
    """Create a stand-alone task for OWNER through the API, and return its id."""
    task_id = uuid4()
    assert put_task(client, task_id, **{"ownerEmail": OWNER} | values).status_code == 204
    return task_id


def change_task(client, task_id, **values):
    assert patch_task(client, task_id, **values).status_code == 204


def add_comment(client, task_id, body):
    assert put_comment(client, task_id, body=body).status_code == 204


def deliver_after_delay(mailer, **offset):
    """Run the batching and delivery jobs after offset, by default the task email delay."""
    delay = timedelta(**offset) if offset else get_settings().task_email_delay
    with time_machine.travel(get_current_time() + delay):
        queue_task_emails()
        return mailer.deliver()


def list_link_paths(message):
    return TASK_LINK.findall(get_text(message))
