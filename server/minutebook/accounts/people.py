"""SQL expressions for a person as PersonSchema shows them."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, case, func, select
from sqlalchemy.orm import aliased

from minutebook.accounts.anonymous import ANONYMOUS_NAMES_BY_EMAIL
from minutebook.accounts.models import User
from minutebook.meetings.models import Participant, select_organization_id
from minutebook.organizations.known_accounts import is_known_account

Expression = SQLColumnExpression[Any]

# Aliases keep the subqueries independent of the tables in the enclosing statement.
account = aliased(User)
participant = aliased(Participant)


def select_participant_name(email: Expression, meeting_id: Expression) -> ScalarSelect[Any]:
    statement = select(participant.name).where(
        participant.meeting_id == meeting_id, participant.email == email
    )
    return statement.correlate_except(participant).scalar_subquery()


def select_person_name(
    email: Expression, meeting_id: Expression, organization_id: Expression | None = None
) -> ColumnElement[Any]:
    """The name of the known account with that email, else of the participant, else null.

    organization_id defaults to the meeting's, so it is required where meeting_id can be null.
    """
    if organization_id is None:
        organization_id = select_organization_id(meeting_id)
    account_name = select(account.name).where(
        account.email == email, is_known_account(account.id, organization_id)
    )
    return func.coalesce(
        account_name.correlate_except(account).scalar_subquery(),
        select_participant_name(email, meeting_id),
        case(ANONYMOUS_NAMES_BY_EMAIL, value=email),
    )


def select_person_by_email(
    email: Expression, meeting_id: Expression, organization_id: Expression | None = None
) -> ColumnElement[Any]:
    name = select_person_name(email, meeting_id, organization_id)
    return case((email.is_not(None), func.json_build_object("email", email, "name", name)))


def select_person_by_user_id(user_id: Expression, meeting_id: Expression) -> ScalarSelect[Any]:
    """For an author or an organizer, whose account is always known."""
    name = func.coalesce(User.name, select_participant_name(User.email, meeting_id))
    person = func.json_build_object("email", User.email, "name", name)
    return select(person).where(User.id == user_id).correlate_except(User).scalar_subquery()
