"""Helpers for the sign-up, sign-in and password reset routes."""

import re

from minutebook.accounts.throttling import record_attempt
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
