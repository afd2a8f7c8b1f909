"""The background process: delivers email and runs the periodic jobs."""

import logging
import signal
from collections.abc import Callable
from datetime import UTC, timedelta

import click
from apscheduler.schedulers.blocking import BlockingScheduler
from flask import current_app
from flask.cli import with_appcontext

from minutebook.accounts.codes import delete_expired_codes
from minutebook.accounts.sessions import delete_expired_sessions
from minutebook.accounts.throttling import delete_expired_attempts
from minutebook.action_links.tokens import delete_expired_tokens
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.idempotency import delete_expired_keys
from minutebook.documents.objects import delete_unreferenced_objects
from minutebook.mail.delivery import deliver_due_emails
from minutebook.mail.outbox import delete_old_emails
from minutebook.reminders.service import queue_reminders
from minutebook.task_emails.batching import queue_task_emails

JOB_INTERVALS: dict[Callable[[], object], timedelta] = {
    deliver_due_emails: timedelta(seconds=1),
    queue_task_emails: timedelta(seconds=2),
    queue_reminders: timedelta(minutes=1),
    delete_expired_attempts: timedelta(hours=1),
    delete_expired_codes: timedelta(hours=1),
    delete_expired_keys: timedelta(hours=1),
    delete_expired_sessions: timedelta(hours=1),
    delete_expired_tokens: timedelta(hours=1),
    delete_old_emails: timedelta(hours=1),
    delete_unreferenced_objects: timedelta(minutes=1),
}


@click.command("run-worker")
@with_appcontext
def run_worker() -> None:
    """Run the periodic jobs until SIGINT or SIGTERM."""
    create_app_context = current_app.app_context

    def run_job(job: Callable[[], object]) -> None:
        with create_app_context():
            job()
            db.session.commit()

    # Without misfire_grace_time=None, APScheduler skips a run that starts over a second late.
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    # A delivery run that outlasts its interval is normal, and APScheduler warns of each.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)

    def stop_scheduler(*_: object) -> None:
        # Ctrl-C can be followed by a supervisor's SIGTERM, and a second shutdown raises.
        if scheduler.running:
            scheduler.shutdown(wait=False)

    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, stop_scheduler)
    scheduler.start()
