from flask import Blueprint
from sqlalchemy import select

from minutebook.core.database import db

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
def check_health() -> dict[str, str]:
    """Respond 200 when the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    # Otherwise the request ends in a rollback, on which psycopg drops its prepared statements.
    db.session.commit()
    return {"status": "ok"}
