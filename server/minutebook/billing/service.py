from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from minutebook.accounts.models import User
from minutebook.billing.models import Purchase, UsedTrial
from minutebook.billing.receipts import get_receipt_verifier
from minutebook.core.clock import get_current_time
from minutebook.core.config import get_settings
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.hashing import compute_keyed_hash

TRIAL_DURATION = timedelta(days=30)


def build_subscription(user: User) -> JsonObject:
    return {
        "plan": user.plan,
        "trial_ends_at": user.trial_ends_at,
        "is_trial_available": is_trial_available(user),
        "is_purchase_available": get_receipt_verifier() is not None,
        "support_email": get_settings().support_email,
    }


def hash_trial_email(user: User) -> str:
    return compute_keyed_hash("trial", user.email)


def is_trial_available(user: User) -> bool:
    if user.is_pro or user.trial_ends_at:
        return False
    return db.session.get(UsedTrial, hash_trial_email(user)) is None


def start_trial(user: User) -> None:
    if not is_trial_available(user):
        raise ApiError(409, "trial_already_used", "The address has had its trial or has plan pro")
    # Of two concurrent requests, the primary key lets one commit.
    db.session.add(UsedTrial(email_hash=hash_trial_email(user)))
    user.trial_ends_at = get_current_time() + TRIAL_DURATION


def redeem_receipt(user: User, receipt: str) -> None:
    verifier = get_receipt_verifier()
    purchase_id = verifier.verify_receipt(receipt) if verifier else None
    if purchase_id is None:
        raise ApiError(400, "invalid_receipt", "The receipt could not be verified")
    db.session.execute(
        insert(Purchase).values(id=purchase_id, user_id=user.id).on_conflict_do_nothing()
    )
    if db.session.get_one(Purchase, purchase_id).user_id != user.id:
        raise ApiError(409, "conflict", "The purchase belongs to another account")
    user.is_pro = True
