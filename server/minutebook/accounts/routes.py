from flask import Blueprint
from sqlalchemy import select

from minutebook.accounts.models import User
from minutebook.accounts.passwords import verify_password
from minutebook.accounts.schemas import SessionSchema, SignInSchema, UserSchema
from minutebook.accounts.sessions import create_session_token, get_current_session, get_current_user
from minutebook.core.database import JsonObject, db
from minutebook.core.errors import ApiError
from minutebook.core.operation import API_PREFIX, api_operation

blueprint = Blueprint("accounts", __name__, url_prefix=API_PREFIX)


@blueprint.post("/auth/sign-in")
@api_operation(body=SignInSchema, response=SessionSchema, errors=[401], is_public=True)
def sign_in(body: JsonObject) -> JsonObject:
    """Start a session."""
    user = db.session.scalar(select(User).where(User.email == body["email"]))
    if user is None or not verify_password(body["password"], user.password_hash):
        raise ApiError(401, "invalid_credentials", "The email or the password is wrong")
    return {"token": create_session_token(user), "user": user}


@blueprint.post("/auth/sign-out")
@api_operation()
def sign_out() -> None:
    """End the current session."""
    db.session.delete(get_current_session())


@blueprint.get("/me")
@api_operation(response=UserSchema)
def get_me() -> User:
    """Return the signed-in user."""
    return get_current_user()
