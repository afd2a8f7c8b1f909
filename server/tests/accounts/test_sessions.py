from datetime import timedelta

import pytest
from sqlalchemy import select

from minutebook.accounts.models import UserSession
from minutebook.accounts.sessions import delete_expired_sessions
from minutebook.core.database import db
from tests.support.client import ApiClient


def test_sign_out_ends_only_current_session(app, participant_client):
    clients = [participant_client, ApiClient(app, participant_client.user)]

    participant_client.post("/auth/sign-out")

    assert [client.get("/me").status_code for client in clients] == [401, 200]


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (91, 401)])
def test_session_expires_after_ninety_idle_days(
    clock, participant_client, idle_days, expected_status
):
    clock.shift(timedelta(days=idle_days))

    assert participant_client.get("/me").status_code == expected_status


def test_request_extends_session(clock, participant_client):
    clock.shift(timedelta(days=60))
    participant_client.get("/me")

    clock.shift(timedelta(days=60))

    assert participant_client.get("/me").status_code == 200


def test_cleanup_deletes_only_expired_sessions(clock, participant_client, organizer_client):
    clock.shift(timedelta(days=60))
    organizer_client.get("/me")
    clock.shift(timedelta(days=60))

    delete_expired_sessions()

    assert db.session.scalars(select(UserSession.user_id)).all() == [organizer_client.user.id]
