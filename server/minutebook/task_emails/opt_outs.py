"""Addresses that have stopped task emails."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, delete, exists, type_coerce
from sqlalchemy.dialects.postgresql import insert

from minutebook.accounts.anonymous import ANONYMOUS_EMAILS
from minutebook.core.database import db
from minutebook.task_emails.models import OrganizationOptOut, TaskOptOut
from minutebook.tasks.models import Task


def accepts_task_email(email: SQLColumnExpression[str] | str) -> ColumnElement[bool]:
    """The condition on a task for which email has opted out of neither it nor its organization.

    The address that replaces a deleted account accepts no email.
    """
    is_real_address = type_coerce(email, Text).not_in(ANONYMOUS_EMAILS.values())
    has_task_opt_out = exists().where(TaskOptOut.task_id == Task.id, TaskOptOut.email == email)
    has_organization_opt_out = exists().where(
        OrganizationOptOut.organization_id == Task.organization_id,
        OrganizationOptOut.email == email,
    )
    return is_real_address & ~has_task_opt_out & ~has_organization_opt_out


def stop_task_emails(task_id: UUID, email: str) -> None:
    statement = insert(TaskOptOut).values(task_id=task_id, email=email)
    db.session.execute(statement.on_conflict_do_nothing())


def stop_organization_emails(organization_id: UUID, email: str) -> None:
    statement = insert(OrganizationOptOut).values(organization_id=organization_id, email=email)
    db.session.execute(statement.on_conflict_do_nothing())


def resume_task_emails(task_id: UUID, email: str) -> None:
    db.session.execute(delete(TaskOptOut).filter_by(task_id=task_id, email=email))


def resume_organization_emails(organization_id: UUID, email: str) -> None:
    statement = delete(OrganizationOptOut).filter_by(organization_id=organization_id, email=email)
    db.session.execute(statement)


def has_stopped_task_emails(task_id: UUID, email: str) -> bool:
    return db.session.get(TaskOptOut, (task_id, email)) is not None


def has_stopped_organization_emails(organization_id: UUID, email: str) -> bool:
    return db.session.get(OrganizationOptOut, (organization_id, email)) is not None
