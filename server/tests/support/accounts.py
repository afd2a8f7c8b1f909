"""Helpers for the sign-up, sign-in and password reset routes."""

import re
from concurrent.futures import ThreadPoolExecutor

from minutebook.accounts.throttling import record_attempt
from minutebook.core.database import db
from minutebook.core.operation import API_PREFIX
from tests.support.factories import PASSWORD
from tests.support.mailer import get_text

EMAIL = "ada.okafor@example.com"
SIX_DIGIT_CODE = re.compile(r"\b\d{6}\b")


def receive_code(client, mailer, path="/auth/sign-up-code", email=EMAIL):
    client.post(path, json={"email": email})
    return SIX_DIGIT_CODE.search(get_text(mailer.deliver()[-1])).group()


def build_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


def post_sign_up(client, code, **values):
    return client.post(
        "/auth/sign-up", json={"email": EMAIL, "code": code, "password": PASSWORD} | values
    )


def sign_up(client, mailer, email=EMAIL, **values):
    return post_sign_up(client, receive_code(client, mailer, email=email), email=email, **values)


def sign_in(client, email=EMAIL, password=PASSWORD, **kwargs):
    return client.post("/auth/sign-in", json={"email": email, "password": password}, **kwargs)


def record_attempts(limit, key, attempt_count):
    for _ in range(attempt_count):
        record_attempt(limit, key)


def post_concurrently(client, path, bodies):
    """Send one request per body, each from its own thread, and return the sorted statuses."""
    db.session.commit()
    headers = {"Authorization": f"Bearer {client.token}"} if client.token else {}

    def post_body(body):
        return client.app.test_client().post(API_PREFIX + path, json=body, headers=headers)

    with ThreadPoolExecutor(len(bodies)) as executor:
        return sorted(response.status_code for response in executor.map(post_body, bodies))
