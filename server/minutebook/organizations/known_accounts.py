"""Which accounts an organization's meetings and tasks may show.

Anyone can enter any address in their own records. Those records therefore show that an address
has an account, and its name, only after that account has joined or written in the organization.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select, union_all
from sqlalchemy.dialects.postgresql import insert

from minutebook.accounts.models import User
from minutebook.core.database import db
from minutebook.organizations.models import KnownAccount, Member

INSERT_KNOWN_ACCOUNT = insert(KnownAccount).on_conflict_do_nothing()


def is_known_account(
    user_id: SQLColumnExpression[Any], organization_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    # For an EXISTS on one table, PostgreSQL may hash the whole table. It never does for a union.
    rows = (
        select(table.c.user_id)
        .where(table.c.user_id == user_id, table.c.organization_id == organization_id)
        .correlate_except(table)
        for table in (Member.__table__.alias(), KnownAccount.__table__.alias())
    )
    return union_all(*rows).exists()


def record_known_account(user: User, organization_id: UUID) -> None:
    values = {"organization_id": organization_id, "user_id": user.id}
    db.session.execute(INSERT_KNOWN_ACCOUNT, values)
