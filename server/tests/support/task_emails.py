"""Helpers for the tests of task emails, reminders and the action page."""

import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier
from uuid import uuid4

import time_machine
from flask import current_app

from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.core.database import db
from minutebook.task_emails.batching import queue_task_emails
from tests.support.factories import format_timestamp
from tests.support.mailer import get_text

OWNER = "x@test.example"
TASK_LINK = re.compile(r"https://minutebook\.example(/t/\S+)")


def put_task(client, **values):
    """Create a stand-alone task for OWNER through the API, and return its id."""
    task_id = uuid4()
    defaults = {
        "title": "Book the hall",
        "ownerEmail": OWNER,
        "organizationId": str(client.user.organization_id),
        "updatedAt": format_timestamp(),
    }
    assert client.put(f"/tasks/{task_id}", json=defaults | values).status_code == 204
    return task_id


def patch_task(client, task_id, **values):
    response = client.patch(f"/tasks/{task_id}", json=values | {"updatedAt": format_timestamp()})
    assert response.status_code == 204


def put_comment(client, task_id, body):
    json = {"body": body, "updatedAt": format_timestamp()}
    assert client.put(f"/tasks/{task_id}/comments/{uuid4()}", json=json).status_code == 204


def deliver_after_delay(mailer, **offset):
    """Run the batching and delivery jobs after offset, by default the task email delay."""
    delay = timedelta(**offset) if offset else get_settings().task_email_delay
    with time_machine.travel(get_current_time() + delay):
        queue_task_emails()
        return mailer.deliver()


def list_link_paths(message):
    return TASK_LINK.findall(get_text(message))


def run_in_parallel(job, thread_count=4):
    """Start job in several threads at once, each with its own database connection."""
    db.session.commit()
    create_app_context = current_app.app_context
    barrier = Barrier(thread_count)

    def run_job():
        with create_app_context():
            db.session.connection()
            barrier.wait()
            result = job()
            db.session.commit()
            return result

    with ThreadPoolExecutor(thread_count) as executor:
        futures = [executor.submit(run_job) for _ in range(thread_count)]
    return [future.result() for future in futures]
