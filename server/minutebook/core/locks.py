from sqlalchemy import func, select

from minutebook.core.database import db


def acquire_advisory_lock(key: str) -> None:
    """Wait for the lock on key, which is then held until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
