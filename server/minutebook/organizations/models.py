from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from minutebook.accounts.models import User
from minutebook.core.database import Base, CreationTime, UuidPrimaryKey
from minutebook.core.translation import Language

# Per organization, including the unanswered invitations.
MAX_MEMBERS = 500
# Per organization, for projects and for departments.
MAX_CATEGORIES = 500
# Per user.
MAX_MEMBERSHIPS = 100


class Role(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str | None]
    time_zone: Mapped[str]
    language: Mapped[Language]
    created_at: Mapped[CreationTime]


class Member(Base):
    __tablename__ = "members"

    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    created_at: Mapped[CreationTime]

    organization: Mapped[Organization] = relationship()
    user: Mapped[User] = relationship()


class KnownAccount(Base):
    """An account that has been a member of the organization, or has written in its records."""

    __tablename__ = "known_accounts"

    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Category(Base):
    """A project or a department: a name by which meetings and tasks are grouped."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE")
    )
    name: Mapped[str]


class Project(Category):
    __tablename__ = "projects"


class Department(Category):
    __tablename__ = "departments"


Index("uq_projects_name", Project.organization_id, func.lower(Project.name), unique=True)
Index("uq_departments_name", Department.organization_id, func.lower(Department.name), unique=True)


class Invitation(Base):
    """An offer of membership to an address. Accepting, declining or revoking deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("organization_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE")
    )
    email: Mapped[str] = mapped_column(index=True)
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]

    organization: Mapped[Organization] = relationship(lazy="joined", innerjoin=True)
    inviter: Mapped[User] = relationship(lazy="joined", innerjoin=True)
