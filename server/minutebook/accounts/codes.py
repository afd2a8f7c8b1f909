"""Emailed codes that prove ownership of an address.

No function here reads the users table, so neither a response nor its timing depends on whether
the address has an account. Delivery decides what the email says.
"""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from minutebook.accounts.models import CodePurpose, VerificationCode
from minutebook.accounts.throttling import RateLimit, record_attempt
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.errors import ApiError
from minutebook.core.hashing import compute_keyed_hash
from minutebook.core.translation import Language
from minutebook.mail.models import EmailKind
from minutebook.mail.outbox import queue_email

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPT_COUNT = 5
# A code that SMTP has not accepted within this time is no longer sent.
DELIVERY_TIMEOUT = timedelta(hours=1)
CODE_REQUEST_LIMIT = RateLimit("code_request", 5, timedelta(hours=1))
# High enough for the participants of a large meeting who sign up on one network.
CLIENT_CODE_REQUEST_LIMIT = RateLimit("code_request_by_client", 500, timedelta(hours=1))


def request_code(email: str, purpose: CodePurpose, language: Language) -> None:
    """Queue an email with a new code, which replaces the previous one for email and purpose."""
    record_attempt(CODE_REQUEST_LIMIT, email)
    db.session.execute(delete(VerificationCode).filter_by(email=email, purpose=purpose))
    verification = VerificationCode(
        email=email, purpose=purpose, expires_at=get_current_time() + DELIVERY_TIMEOUT
    )
    db.session.add(verification)
    db.session.flush()
    payload = {"verification_id": str(verification.id), "language": language}
    queue_email(EmailKind.VERIFICATION_CODE, email, payload)


def generate_code(verification: VerificationCode) -> str:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    verification.code_hash = compute_keyed_hash(str(verification.id), code)
    verification.expires_at = get_current_time() + CODE_LIFETIME
    return code


def consume_code(email: str, purpose: CodePurpose, code: str) -> None:
    """Delete the matching code, or commit the failed attempt and raise 400."""
    verification = db.session.scalar(
        select(VerificationCode)
        .filter_by(email=email, purpose=purpose)
        .where(
            VerificationCode.expires_at > get_current_time(),
            VerificationCode.attempt_count < MAX_CODE_ATTEMPT_COUNT,
        )
        .with_for_update()
    )
    if verification is None:
        raise build_invalid_code_error()
    code_hash = compute_keyed_hash(str(verification.id), code)
    if not hmac.compare_digest(code_hash, verification.code_hash or ""):
        verification.attempt_count += 1
        db.session.commit()
        raise build_invalid_code_error()
    db.session.delete(verification)


def build_invalid_code_error() -> ApiError:
    return ApiError(400, "invalid_code", "The code is wrong, expired, used or out of attempts")


def delete_expired_codes() -> None:
    db.session.execute(
        delete(VerificationCode).where(VerificationCode.expires_at <= get_current_time())
    )
