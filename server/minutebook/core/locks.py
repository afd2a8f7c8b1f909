from sqlalchemy import Text, bindparam, func, select

from minutebook.core.database import db

ADVISORY_LOCK = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key", type_=Text), 0))
)


def acquire_advisory_lock(key: str) -> None:
    """Wait for the lock on key, which is then held until the transaction ends."""
    db.session.execute(ADVISORY_LOCK, {"key": key})
