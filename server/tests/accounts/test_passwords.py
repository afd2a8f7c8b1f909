import pytest

from minutebook.accounts.service import PASSWORD_CONFIRMATION_LIMIT, SIGN_IN_EMAIL_LIMIT
from tests.support.accounts import EMAIL, receive_code, record_attempts, sign_in
from tests.support.client import ApiClient
from tests.support.factories import PASSWORD, create_user

NEW_PASSWORD = " a new password "


@pytest.fixture
def client(app):
    return ApiClient(app, create_user(email=EMAIL))


@pytest.fixture
def reset_code(client, anonymous_client, mailer):
    return receive_code(anonymous_client, mailer, "/auth/reset-code")


def reset_password(client, code):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/me/password", json=body)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_reset_replaces_password(anonymous_client, reset_code, password, expected_status):
    reset_password(anonymous_client, reset_code)

    assert sign_in(anonymous_client, password=password).status_code == expected_status


def test_reset_starts_session(anonymous_client, reset_code):
    anonymous_client.token = reset_password(anonymous_client, reset_code).json["token"]

    assert anonymous_client.get("/me").status_code == 200


def test_reset_ends_earlier_sessions(client, anonymous_client, reset_code):
    reset_password(anonymous_client, reset_code)

    assert client.get("/me").status_code == 401


def test_reset_code_is_single_use(anonymous_client, reset_code):
    reset_password(anonymous_client, reset_code)

    assert reset_password(anonymous_client, reset_code).json["error"]["code"] == "invalid_code"


def test_reset_ends_throttling_of_address(anonymous_client, reset_code):
    record_attempts(SIGN_IN_EMAIL_LIMIT, EMAIL, 10)

    reset_password(anonymous_client, reset_code)

    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_sign_up_code_does_not_reset_password(anonymous_client, mailer):
    code = receive_code(anonymous_client, mailer)
    create_user(email=EMAIL)

    assert reset_password(anonymous_client, code).status_code == 400


def test_unknown_address_gets_notice_instead_of_reset_code(anonymous_client, mailer):
    anonymous_client.post("/auth/reset-code", json={"email": EMAIL})

    assert mailer.deliver()[0]["Subject"] == "This address has no Minutebook account"


def test_change_replaces_password(client, anonymous_client):
    change_password(client)

    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_change_ends_only_other_sessions_of_user(app, client, outsider_client):
    clients = [client, ApiClient(app, client.user), outsider_client]

    change_password(client)

    assert [client.get("/me").status_code for client in clients] == [200, 401, 200]


def test_wrong_current_password_is_403(client):
    response = change_password(client, "wrong password")

    assert (response.status_code, response.json["error"]["code"]) == (403, "wrong_password")


def test_wrong_current_passwords_are_throttled(client):
    record_attempts(PASSWORD_CONFIRMATION_LIMIT, EMAIL, 9)
    change_password(client, "wrong password")

    assert change_password(client).status_code == 429
