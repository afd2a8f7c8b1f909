from minutebook.accounts.models import User
from minutebook.core.database import JsonObject
from minutebook.meetings.models import Meeting


def describe_person(user: User, meeting: Meeting) -> JsonObject:
    """Return the values for PersonSchema: the account's name, else the participant's."""
    names = (each.name for each in meeting.participants if each.email == user.email)
    return {"email": user.email, "name": user.name or next(names, None)}
