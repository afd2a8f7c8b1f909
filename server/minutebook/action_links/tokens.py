"""Signed links to the action page. Only the hash of a token is stored."""

import secrets
from datetime import timedelta
from hashlib import sha256

from itsdangerous import Signer
from sqlalchemy import delete

from minutebook.action_links.models import ActionToken
from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.core.database import db
from minutebook.tasks.models import Task

LINK_PREFIX = "/t"
TOKEN_LIFETIME = timedelta(days=30)
# For this long after it expires, a link still requests a replacement and stops emails.
EXPIRED_TOKEN_RETENTION = timedelta(days=365)


def create_task_link(task: Task, email: str) -> str:
    """Return a URL with which email, the task's owner or creator, can act on the task."""
    token = build_signer().sign(secrets.token_hex(16)).decode()
    db.session.add(
        ActionToken(
            token_hash=hash_token(token),
            task_id=task.id,
            organization_id=task.organization_id,
            email=email,
            expires_at=get_current_time() + TOKEN_LIFETIME,
        )
    )
    return f"{get_settings().public_url}{LINK_PREFIX}/{token}"


def find_action_token(token: str) -> ActionToken | None:
    if not build_signer().validate(token):
        return None
    return db.session.get(ActionToken, hash_token(token))


def delete_expired_tokens() -> None:
    cutoff = get_current_time() - EXPIRED_TOKEN_RETENTION
    db.session.execute(delete(ActionToken).where(ActionToken.expires_at < cutoff))


def build_signer() -> Signer:
    return Signer(get_settings().secret_key, salt="action-link")


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
