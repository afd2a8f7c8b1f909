"""The operator's commands."""

from datetime import time

import click
from flask.cli import with_appcontext

from minutebook.core.database import db
from minutebook.reminders.service import queue_reminders


@click.command("send-reminders")
@with_appcontext
def send_reminders() -> None:
    """Queue today's reminders now, whatever the hour. The worker delivers them."""
    email_count = queue_reminders(earliest_time=time.min)
    db.session.commit()
    click.echo(f"Reminder emails queued: {email_count}")
