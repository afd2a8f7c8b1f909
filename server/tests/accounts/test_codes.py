from datetime import timedelta

import pytest
from sqlalchemy import func, select, text

from minutebook.accounts.codes import CLIENT_CODE_REQUEST_LIMIT, delete_expired_codes
from minutebook.accounts.models import VerificationCode
from minutebook.accounts.throttling import record_attempt
from minutebook.core.database import db
from tests.support.accounts import (
    EMAIL,
    SIX_DIGIT_CODE,
    build_wrong_code,
    post_sign_up,
    receive_code,
)
from tests.support.concurrency import post_concurrently
from tests.support.factories import PASSWORD, create_user
from tests.support.mailer import get_html, get_text

CODE_PATHS = ["/auth/sign-up-code", "/auth/reset-code"]


def request_codes(client, request_count, email=EMAIL):
    return [
        client.post("/auth/sign-up-code", json={"email": email}).status_code
        for _ in range(request_count)
    ]


def test_both_email_parts_contain_code(anonymous_client, mailer):
    code = receive_code(anonymous_client, mailer)

    assert f">{code}<" in get_html(mailer.messages[0])


def test_email_uses_requested_language(anonymous_client, mailer):
    anonymous_client.post("/auth/sign-up-code", json={"email": EMAIL, "language": "fr"})

    assert '<html lang="fr">' in get_html(mailer.deliver()[0])


@pytest.mark.parametrize("table_name", ["verification_codes", "emails"])
def test_database_does_not_contain_code(anonymous_client, mailer, monkeypatch, table_name):
    monkeypatch.setattr("secrets.randbelow", lambda _: 314159)

    code = receive_code(anonymous_client, mailer)

    assert code not in db.session.scalar(text(f"SELECT t::text FROM {table_name} t"))


def test_wrong_code_is_refused(anonymous_client, mailer):
    code = receive_code(anonymous_client, mailer)

    response = post_sign_up(anonymous_client, build_wrong_code(code))

    assert response.json["error"]["code"] == "invalid_code"


def test_code_for_another_address_is_refused(anonymous_client, mailer):
    code = receive_code(anonymous_client, mailer, email="sam@example.com")

    assert post_sign_up(anonymous_client, code).status_code == 400


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 201), (600, 400)])
def test_code_expires_after_ten_minutes(
    anonymous_client, mailer, clock, elapsed_seconds, expected_status
):
    code = receive_code(anonymous_client, mailer)

    clock.shift(elapsed_seconds)

    assert post_sign_up(anonymous_client, code).status_code == expected_status


def test_lifetime_starts_at_delivery(anonymous_client, mailer, clock):
    request_codes(anonymous_client, 1)
    clock.shift(timedelta(minutes=20))

    code = SIX_DIGIT_CODE.search(get_text(mailer.deliver()[0])).group()

    assert post_sign_up(anonymous_client, code).status_code == 201


def test_code_undelivered_for_an_hour_is_not_sent(anonymous_client, mailer, clock):
    request_codes(anonymous_client, 1)

    clock.shift(timedelta(hours=1))

    assert mailer.deliver() == []


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, mailer, failure_count, expected_status):
    code = receive_code(anonymous_client, mailer)
    for _ in range(failure_count):
        post_sign_up(anonymous_client, build_wrong_code(code))

    assert post_sign_up(anonymous_client, code).status_code == expected_status


def test_concurrent_attempts_stop_at_five(anonymous_client, mailer):
    code = build_wrong_code(receive_code(anonymous_client, mailer))
    body = {"email": EMAIL, "code": code, "password": PASSWORD}

    post_concurrently(anonymous_client, "/auth/sign-up", [body] * 9)

    assert db.session.scalar(select(VerificationCode.attempt_count)) == 5


def test_concurrent_requests_use_code_once(anonymous_client, mailer):
    body = {"email": EMAIL, "code": receive_code(anonymous_client, mailer), "password": PASSWORD}

    assert post_concurrently(anonymous_client, "/auth/sign-up", [body] * 3) == [201, 400, 400]


def test_new_request_invalidates_previous_code(anonymous_client, mailer):
    previous_code = receive_code(anonymous_client, mailer)

    request_codes(anonymous_client, 1)

    assert post_sign_up(anonymous_client, previous_code).status_code == 400


def test_replaced_code_is_not_delivered(anonymous_client, mailer):
    request_codes(anonymous_client, 2)

    assert len(mailer.deliver()) == 1


def test_address_gets_five_codes_under_concurrent_requests(anonymous_client):
    statuses = post_concurrently(anonymous_client, "/auth/sign-up-code", [{"email": EMAIL}] * 8)

    assert statuses == [204] * 5 + [429] * 3


@pytest.mark.parametrize("path", CODE_PATHS)
def test_client_past_its_limit_gets_no_code_for_new_address(anonymous_client, path):
    for _ in range(CLIENT_CODE_REQUEST_LIMIT.max_attempt_count):
        record_attempt(CLIENT_CODE_REQUEST_LIMIT, "192.0.2.1")

    response = anonymous_client.post(
        path, json={"email": EMAIL}, environ_base={"REMOTE_ADDR": "192.0.2.1"}
    )

    assert response.status_code == 429


def test_code_limit_ends_after_an_hour(anonymous_client, clock):
    request_codes(anonymous_client, 6)

    clock.shift(timedelta(hours=1))

    assert request_codes(anonymous_client, 1) == [204]


@pytest.mark.parametrize("path", CODE_PATHS)
def test_code_response_does_not_reveal_account(anonymous_client, path):
    emails = [create_user().email, "nobody@example.com"]

    responses = [anonymous_client.post(path, json={"email": email}) for email in emails]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_existing_account_gets_no_sign_up_code(anonymous_client, mailer):
    request_codes(anonymous_client, 1, email=create_user().email)

    assert SIX_DIGIT_CODE.search(get_text(mailer.deliver()[0])) is None


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 1), (10, 0)])
def test_cleanup_deletes_only_expired_codes(
    anonymous_client, mailer, clock, elapsed_minutes, expected_count
):
    receive_code(anonymous_client, mailer)
    clock.shift(timedelta(minutes=elapsed_minutes))

    delete_expired_codes()

    assert db.session.scalar(select(func.count(VerificationCode.id))) == expected_count
