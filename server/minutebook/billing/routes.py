from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.billing import service
from minutebook.billing.schemas import ReceiptSchema, SubscriptionSchema
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation

blueprint = Blueprint("billing", __name__, url_prefix=API_PREFIX)


@blueprint.get("/billing/plan")
@api_operation(response=SubscriptionSchema)
def get_plan() -> JsonObject:
    """Return the user's plan and the available ways to upgrade it."""
    return service.build_subscription(get_current_user())


@blueprint.post("/billing/trial")
@api_operation(response=SubscriptionSchema, errors=[409])
def start_trial() -> JsonObject:
    """Start the 30-day trial, which each address gets once."""
    user = get_current_user()
    service.start_trial(user)
    return service.build_subscription(user)


@blueprint.post("/billing/receipts")
@api_operation(body=ReceiptSchema, response=SubscriptionSchema, errors=[409])
def redeem_receipt(body: JsonObject) -> JsonObject:
    """Grant Pro for a valid receipt of a purchase that no other account has redeemed."""
    user = get_current_user()
    service.redeem_receipt(user, body["receipt"])
    return service.build_subscription(user)
