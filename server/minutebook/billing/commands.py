"""The operator's commands."""

import click
from flask.cli import with_appcontext

from minutebook.accounts.queries import find_user
from minutebook.core.database import db


@click.command("grant-pro")
@click.argument("email")
@with_appcontext
def grant_pro(email: str) -> None:
    """Give Pro to the account with EMAIL."""
    set_pro(email, is_pro=True)


@click.command("revoke-pro")
@click.argument("email")
@with_appcontext
def revoke_pro(email: str) -> None:
    """Remove Pro from the account with EMAIL. A running trial continues."""
    set_pro(email, is_pro=False)


def set_pro(email: str, *, is_pro: bool) -> None:
    user = find_user(email.strip().lower())
    if user is None:
        raise click.ClickException(f"No account has email={email}")
    user.is_pro = is_pro
    db.session.commit()
    click.echo(f"{user.email} now has plan={user.plan}")
