"""SQL expressions for a person as PersonSchema shows them."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, case, func, select
from sqlalchemy.orm import aliased

from minutebook.accounts.anonymous import ANONYMOUS_NAMES_BY_EMAIL
from minutebook.accounts.models import User
from minutebook.meetings.models import Participant

Expression = SQLColumnExpression[Any]

# Aliases keep the subqueries independent of the tables in the enclosing statement.
account = aliased(User)
participant = aliased(Participant)


def select_person_name(email: Expression, meeting_id: Expression) -> ColumnElement[Any]:
    """The name of the account with that email, else of that meeting's participant, else null."""
    account_name = select(account.name).where(account.email == email)
    participant_name = select(participant.name).where(
        participant.meeting_id == meeting_id, participant.email == email
    )
    return func.coalesce(
        account_name.correlate_except(account).scalar_subquery(),
        participant_name.correlate_except(participant).scalar_subquery(),
        case(ANONYMOUS_NAMES_BY_EMAIL, value=email),
    )


def select_person_by_email(email: Expression, meeting_id: Expression) -> ColumnElement[Any]:
    person = func.json_build_object("email", email, "name", select_person_name(email, meeting_id))
    return case((email.is_not(None), person))


def select_person_by_user_id(user_id: Expression, meeting_id: Expression) -> ScalarSelect[Any]:
    # The row already has the account's name, which saves a second lookup for each note.
    name = func.coalesce(User.name, select_person_name(User.email, meeting_id))
    person = func.json_build_object("email", User.email, "name", name)
    return select(person).where(User.id == user_id).correlate_except(User).scalar_subquery()
