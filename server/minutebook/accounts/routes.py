from flask import Blueprint, request

from minutebook.accounts import service
from minutebook.accounts.codes import CLIENT_CODE_REQUEST_LIMIT, request_code
from minutebook.accounts.models import CodePurpose, User
from minutebook.accounts.schemas import (
    CodeRequestSchema,
    PasswordChangeSchema,
    PasswordResetSchema,
    SessionSchema,
    SignInSchema,
    SignUpSchema,
    UserSchema,
    UserUpdateSchema,
)
from minutebook.accounts.sessions import create_session_token, get_current_session, get_current_user
from minutebook.accounts.throttling import record_attempt
from minutebook.core.database import JsonObject, db
from minutebook.core.operation import API_PREFIX, api_operation

blueprint = Blueprint("accounts", __name__, url_prefix=API_PREFIX)


def start_session(user: User) -> JsonObject:
    return {"token": create_session_token(user), "user": user}


@blueprint.post("/auth/sign-up-code")
@api_operation(body=CodeRequestSchema, errors=[429], is_public=True)
def request_sign_up_code(body: JsonObject) -> None:
    """Email a sign-up code, or a notice if the address already has an account."""
    record_attempt(CLIENT_CODE_REQUEST_LIMIT, get_client_ip())
    request_code(body["email"], CodePurpose.SIGN_UP, body["language"])


@blueprint.post("/auth/sign-up")
@api_operation(body=SignUpSchema, response=SessionSchema, status=201, errors=[409], is_public=True)
def sign_up(body: JsonObject) -> JsonObject:
    """Create an account and its organization, and start a session."""
    return start_session(service.sign_up(**body))


@blueprint.post("/auth/sign-in")
@api_operation(body=SignInSchema, response=SessionSchema, errors=[401, 429], is_public=True)
def sign_in(body: JsonObject) -> JsonObject:
    """Start a session."""
    return start_session(
        service.authenticate_user(body["email"], body["password"], get_client_ip())
    )


@blueprint.post("/auth/sign-out")
@api_operation()
def sign_out() -> None:
    """End the current session."""
    db.session.delete(get_current_session())


@blueprint.post("/auth/reset-code")
@api_operation(body=CodeRequestSchema, errors=[429], is_public=True)
def request_reset_code(body: JsonObject) -> None:
    """Email a password reset code, or a notice if the address has no account."""
    record_attempt(CLIENT_CODE_REQUEST_LIMIT, get_client_ip())
    request_code(body["email"], CodePurpose.RESET_PASSWORD, body["language"])


@blueprint.post("/auth/reset-password")
@api_operation(body=PasswordResetSchema, response=SessionSchema, is_public=True)
def reset_password(body: JsonObject) -> JsonObject:
    """Set a new password, end the user's sessions and start a new one."""
    return start_session(service.reset_password(**body))


@blueprint.get("/me")
@api_operation(response=UserSchema)
def get_me() -> User:
    """Return the signed-in user."""
    return get_current_user()


@blueprint.patch("/me")
@api_operation(body=UserUpdateSchema, response=UserSchema)
def update_me(body: JsonObject) -> User:
    """Change the signed-in user's name or default reminder."""
    user = get_current_user()
    for field_name, value in body.items():
        setattr(user, field_name, value)
    return user


@blueprint.post("/me/password")
@api_operation(body=PasswordChangeSchema, errors=[403, 429])
def change_password(body: JsonObject) -> None:
    """Set a new password and end the user's other sessions."""
    service.change_password(get_current_session(), **body)


def get_client_ip() -> str:
    return request.remote_addr or ""
