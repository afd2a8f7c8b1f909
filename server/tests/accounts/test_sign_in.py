from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from minutebook.accounts import passwords
from minutebook.accounts.models import ThrottledAttempt
from minutebook.accounts.service import SIGN_IN_EMAIL_LIMIT, SIGN_IN_IP_LIMIT
from minutebook.accounts.throttling import delete_expired_attempts
from minutebook.core.database import db
from tests.support.accounts import EMAIL, record_attempts, sign_in
from tests.support.concurrency import post_concurrently
from tests.support.factories import create_user

CLIENT_IP = "127.0.0.1"


@pytest.fixture(autouse=True)
def _create_account(_isolate_test):
    create_user(email=EMAIL)


def test_sign_in_ignores_case_and_spaces_of_address(anonymous_client):
    response = sign_in(anonymous_client, email=" Ada.Okafor@Example.com ")

    assert response.json["user"]["email"] == EMAIL


def test_wrong_password_and_unknown_address_get_same_response(anonymous_client):
    wrong_password = sign_in(anonymous_client, password="wrong password")
    unknown_address = sign_in(anonymous_client, email="nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_address.json)


def test_unknown_address_still_computes_hash(anonymous_client, monkeypatch):
    hash_password = Mock()
    monkeypatch.setattr(passwords, "hash_password", hash_password)

    sign_in(anonymous_client, email="nobody@example.com")

    hash_password.assert_called_once()


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_concurrent_failures_stop_at_address_limit(anonymous_client, email):
    record_attempts(SIGN_IN_EMAIL_LIMIT, email, 8)
    body = {"email": email, "password": "wrong password"}

    statuses = post_concurrently(anonymous_client, "/auth/sign-in", [body] * 6)

    assert statuses == [401] * 2 + [429] * 4


def test_concurrent_failures_stop_at_ip_limit(anonymous_client):
    record_attempts(SIGN_IN_IP_LIMIT, CLIENT_IP, 98)
    bodies = [{"email": f"user{index}@example.com", "password": "wrong"} for index in range(6)]

    assert post_concurrently(anonymous_client, "/auth/sign-in", bodies) == [401] * 2 + [429] * 4


def test_throttled_address_refuses_correct_password(anonymous_client):
    record_attempts(SIGN_IN_EMAIL_LIMIT, EMAIL, 10)

    assert sign_in(anonymous_client).json["error"]["code"] == "too_many_attempts"


def test_ip_limit_does_not_affect_another_ip(anonymous_client):
    record_attempts(SIGN_IN_IP_LIMIT, "192.0.2.1", 100)

    assert sign_in(anonymous_client).status_code == 200


def test_refused_attempt_does_not_extend_throttling(anonymous_client, clock):
    record_attempts(SIGN_IN_EMAIL_LIMIT, EMAIL, 10)
    clock.shift(timedelta(minutes=14))
    for _ in range(10):
        sign_in(anonymous_client)

    clock.shift(timedelta(minutes=1))

    assert sign_in(anonymous_client).status_code == 200


def test_successful_sign_in_does_not_count(anonymous_client):
    record_attempts(SIGN_IN_EMAIL_LIMIT, EMAIL, 9)
    record_attempts(SIGN_IN_IP_LIMIT, CLIENT_IP, 99)

    assert [sign_in(anonymous_client).status_code for _ in range(2)] == [200, 200]


def test_cleanup_deletes_only_expired_attempts(clock):
    record_attempts(SIGN_IN_EMAIL_LIMIT, EMAIL, 2)
    clock.shift(timedelta(minutes=15))
    record_attempts(SIGN_IN_EMAIL_LIMIT, EMAIL, 1)

    delete_expired_attempts()

    assert db.session.scalar(select(func.count(ThrottledAttempt.id))) == 1
