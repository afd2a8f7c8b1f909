from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.core.database import db


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))
