from sqlalchemy import ColumnElement, func, select

from minutebook.core.database import Base, db


def count_rows(model: type[Base], *conditions: ColumnElement[bool]) -> int:
    statement = select(func.count()).select_from(model).where(*conditions)
    return db.session.execute(statement).scalar_one()
