"""The operator's commands."""

import click
from flask.cli import with_appcontext

from minutebook.core.database import db
from minutebook.reminders.service import queue_reminders


@click.command("send-reminders")
@with_appcontext
def send_reminders() -> None:
    """Queue today's reminders now, whatever the hour and also for tasks assigned today."""
    email_count = queue_reminders(is_forced=True)
    db.session.commit()
    click.echo(f"Reminder emails queued: {email_count}")
