"""Expires the action links of an address: python -m dev.expire_links EMAIL."""

import sys

from sqlalchemy import update

from minutebook import create_app
from minutebook.action_links.models import ActionToken
from minutebook.core.clock import get_current_time
from minutebook.core.database import db

if __name__ == "__main__":
    with create_app().app_context():
        statement = update(ActionToken).where(ActionToken.email == sys.argv[1])
        db.session.execute(statement.values(expires_at=get_current_time()))
        db.session.commit()
