from datetime import timedelta

from sqlalchemy import select

from minutebook.accounts.codes import build_invalid_code_error, consume_code
from minutebook.accounts.models import CodePurpose, User, UserSession
from minutebook.accounts.passwords import hash_password, verify_password
from minutebook.accounts.queries import find_user
from minutebook.accounts.sessions import delete_sessions
from minutebook.accounts.throttling import (
    RateLimit,
    delete_attempts,
    record_attempt,
    reset_rate_limit,
)
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.core.translation import Language
from minutebook.organizations.members import create_organization
from minutebook.organizations.time_zones import list_time_zones

SIGN_IN_EMAIL_LIMIT = RateLimit("sign_in_by_email", 10, timedelta(minutes=15))
SIGN_IN_IP_LIMIT = RateLimit("sign_in_by_ip", 100, timedelta(minutes=15))
PASSWORD_CONFIRMATION_LIMIT = RateLimit("password_confirmation", 10, timedelta(minutes=15))


def sign_up(
    *, email: str, code: str, password: str, name: str | None, time_zone: str, language: Language
) -> User:
    consume_code(email, CodePurpose.SIGN_UP, code)
    user = User(email=email, name=name, password_hash=hash_password(password))
    valid_time_zone = time_zone if time_zone in list_time_zones() else "UTC"
    user.organization = create_organization(user, valid_time_zone, language)
    return user


def authenticate_user(email: str, password: str, client_ip: str) -> User:
    # The attempts are committed before the slow hash and deleted on success, so concurrent
    # requests cannot exceed a limit and do not wait for each other's hash.
    email_attempt_id = record_attempt(SIGN_IN_EMAIL_LIMIT, email)
    ip_attempt_id = record_attempt(SIGN_IN_IP_LIMIT, client_ip)
    db.session.commit()

    # The lock makes a concurrent password change wait, and then delete the session started here.
    user = db.session.scalar(select(User).filter_by(email=email).with_for_update(read=True))
    is_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise ApiError(401, "invalid_credentials", "The email or the password is wrong")
    delete_attempts(email_attempt_id, ip_attempt_id)
    return user


def require_password(user: User, password: str) -> None:
    """Confirm a signed-in user's password. This commits, so call it before any write."""
    attempt_id = record_attempt(PASSWORD_CONFIRMATION_LIMIT, user.email)
    db.session.commit()
    if not verify_password(password, user.password_hash):
        # A 401 would sign the app out.
        raise ApiError(403, "wrong_password", "The password is wrong")
    delete_attempts(attempt_id)


def reset_password(*, email: str, code: str, password: str) -> User:
    consume_code(email, CodePurpose.RESET_PASSWORD, code)
    user = find_user(email)
    if user is None:
        raise build_invalid_code_error()
    user.password_hash = hash_password(password)
    delete_sessions(user)
    reset_rate_limit(SIGN_IN_EMAIL_LIMIT, email)
    return user


def change_password(session: UserSession, *, current_password: str, new_password: str) -> None:
    require_password(session.user, current_password)
    session.user.password_hash = hash_password(new_password)
    delete_sessions(session.user, keep=session)
