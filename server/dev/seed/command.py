import logging
from email.message import EmailMessage

import click
from flask.cli import with_appcontext
from sqlalchemy import exists, select

import minutebook
from dev.seed.board_meetings import create_board_meetings
from dev.seed.club import ADA, PASSWORD, TEST_LOGINS, create_club
from dev.seed.other_meetings import create_other_meetings
from dev.seed.templates import create_templates
from minutebook.accounts.models import User
from minutebook.core.database import db


class DiscardingMailer:
    """Accepts the email of the sample meetings that are already over."""

    def send_message(self, message: EmailMessage) -> None:
        pass

    def close(self) -> None:
        pass


@click.command("seed")
@with_appcontext
def seed_database() -> None:
    """Create the sample club unless it exists, and print the test logins."""
    if not db.session.scalar(select(exists().where(User.email == ADA))):
        with minutebook.create_app(mailer=DiscardingMailer()).app_context():
            logging.disable(logging.INFO)
            club = create_club()
            create_board_meetings(club)
            create_other_meetings(club)
            create_templates(club.ada)
    for email, description in TEST_LOGINS.items():
        click.echo(f"{email:<24} {PASSWORD}  ({description})")
