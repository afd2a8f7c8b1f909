"""Bearer tokens. A token is a JWT that names a session row, so deleting the row revokes it."""

from datetime import timedelta

import jwt
from flask import g, request
from sqlalchemy import bindparam, delete, select

from minutebook.accounts.models import User, UserSession
from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.core.database import db
from minutebook.core.errors import ApiError

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, so that a read normally writes nothing.
LAST_USED_RESOLUTION = timedelta(days=1)

SESSION = select(UserSession).where(UserSession.id == bindparam("session_id"))


def create_session_token(user: User) -> str:
    session = UserSession(user=user)
    db.session.add(session)
    db.session.flush()
    return jwt.encode({"sub": str(session.id)}, get_settings().secret_key, JWT_ALGORITHM)


def authenticate_request() -> None:
    token = request.authorization.token if request.authorization else None
    try:
        claims = jwt.decode(token or "", get_settings().secret_key, [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError(401, "unauthorized", "The bearer token is missing or invalid") from error

    now = get_current_time()
    session = db.session.scalar(SESSION, {"session_id": claims["sub"]})
    if session is None or now - session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise ApiError(401, "unauthorized", "The session has ended")
    if now - session.last_used_at > LAST_USED_RESOLUTION:
        session.last_used_at = now
    g.user_session = session


def get_current_session() -> UserSession:
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def delete_sessions(user: User, *, keep: UserSession | None = None) -> None:
    statement = delete(UserSession).where(UserSession.user_id == user.id)
    if keep:
        statement = statement.where(UserSession.id != keep.id)
    db.session.execute(statement)


def delete_expired_sessions() -> None:
    cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(UserSession).where(UserSession.last_used_at < cutoff))
