"""The SQLAlchemy session and the column types that the models share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import orjson
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, Computed, DateTime, Enum, Index, MetaData, Text, make_url, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column

from minutebook.core.clock import get_current_time

# The default random_page_cost, meant for spinning disks, makes PostgreSQL read whole tables
# instead of one user's rows.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"

JsonObject = dict[str, Any]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
# For declare_search_index: a copy of Meeting.organization_id, which never changes.
MeetingOrganizationId = Annotated[UUID, mapped_column()]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata)


def declare_search_text(source_sql: str) -> MappedColumn[str]:
    """Declare a generated column with the folded copy of source_sql that search matches."""
    return mapped_column(Computed(f"fold_text({source_sql})", persisted=True), deferred=True)


def declare_search_index(table_name: str) -> Index:
    """Index the n-grams of search_text by organization_id, so a search reads no other customer."""
    return Index(
        f"ix_{table_name}_search_keys",
        # Comparing bytes is faster than a locale's collation. COLLATE is on the argument because
        # Alembic does not reflect the collation of an index column.
        text('list_search_keys(organization_id, search_text COLLATE "C")'),
        postgresql_using="gin",
        # In kB. A search reads the whole pending list, and the write that fills it merges it.
        postgresql_with={"gin_pending_list_limit": 1024},
    )


def build_driver_url(database_url: str) -> URL:
    """Convert a plain postgresql:// URL to one that selects psycopg."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def configure_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_driver_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        # One for each gunicorn thread. A connection beyond pool_size is closed after every use.
        "pool_size": 8,
        "max_overflow": 7,
        # Reusing the latest connection also reuses its prepared statements.
        "pool_use_lifo": True,
        # Parameters contain users' text, which must not reach the logs through an exception.
        "hide_parameters": True,
        "json_deserializer": orjson.loads,
        "connect_args": {"connect_timeout": 5, "options": SESSION_OPTIONS},
    }
    db.init_app(app)
