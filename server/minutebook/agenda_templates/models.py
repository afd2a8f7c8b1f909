from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.database import Base, CreationTime, JsonObject, UuidPrimaryKey

MAX_TEMPLATES = 100


class Template(Base):
    __tablename__ = "templates"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    # Objects with the fields of TemplateItemSchema, in agenda order.
    items: Mapped[list[JsonObject]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]
