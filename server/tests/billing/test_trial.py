from datetime import datetime, timedelta

import pytest
from sqlalchemy import delete

from minutebook.accounts.models import User
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from tests.support.accounts import sign_up
from tests.support.concurrency import post_concurrently


def test_new_account_is_offered_trial(participant_client):
    assert participant_client.get("/billing/plan").json == {
        "plan": "free",
        "trialEndsAt": None,
        "isTrialAvailable": True,
        "isPurchaseAvailable": False,
        "supportEmail": "support@minutebook.example",
    }


def test_trial_ends_thirty_days_after_start(clock, participant_client):
    trial_ends_at = participant_client.post("/billing/trial").json["trialEndsAt"]

    assert datetime.fromisoformat(trial_ends_at) == get_current_time() + timedelta(days=30)


@pytest.mark.parametrize(("offset_seconds", "expected_plan"), [(-1, "trial"), (0, "free")])
def test_trial_expires_without_job(clock, participant_client, offset_seconds, expected_plan):
    participant_client.post("/billing/trial")

    clock.shift(timedelta(days=30, seconds=offset_seconds))

    assert participant_client.get("/me").json["plan"] == expected_plan


def test_expired_trial_cannot_restart(clock, participant_client):
    participant_client.post("/billing/trial")
    clock.shift(timedelta(days=31))

    response = participant_client.post("/billing/trial")

    assert response.json["error"]["code"] == "trial_already_used"


def test_concurrent_requests_start_one_trial(participant_client):
    assert post_concurrently(participant_client, "/billing/trial", [None] * 3) == [200, 409, 409]


def test_pro_account_is_not_offered_trial(organizer_client):
    assert organizer_client.get("/billing/plan").json["isTrialAvailable"] is False


def test_address_gets_no_second_trial_after_account_deletion(participant_client, mailer):
    participant_client.post("/billing/trial")
    db.session.execute(delete(User))
    participant_client.token = sign_up(participant_client, mailer, "Sam@Example.com").json["token"]

    assert participant_client.post("/billing/trial").status_code == 409
