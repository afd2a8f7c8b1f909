"""Per-field last-write-wins for records that are edited offline."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Mapped, mapped_column

from minutebook.core.database import CreationTime, JsonObject, db

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)
DATABASE_TIME = select(func.clock_timestamp())


class FieldTimestamps:
    """Mixin for models that merge_fields updates."""

    updated_at: Mapped[CreationTime]
    # Maps a field name to the time of its last edit, in milliseconds since EPOCH.
    field_timestamps: Mapped[JsonObject] = mapped_column(default=dict)


def clamp_to_database_time(client_time: datetime) -> datetime:
    """Limit client_time to the present, so that a fast device clock cannot win later conflicts."""
    database_time: datetime = db.session.execute(DATABASE_TIME).scalar_one()
    return min(client_time, database_time)


def merge_fields(record: FieldTimestamps, changes: JsonObject, edited_at: datetime) -> JsonObject:
    """Apply each change whose field has no later edit, and return those that changed a value.

    The caller has locked the record's row and passed edited_at through clamp_to_database_time.
    """
    timestamp = (edited_at - EPOCH) // MILLISECOND
    accepted = {
        name: value
        for name, value in changes.items()
        if record.field_timestamps.get(name, 0) <= timestamp
    }
    applied = {name: value for name, value in accepted.items() if getattr(record, name) != value}
    for name, value in applied.items():
        setattr(record, name, value)
    record.field_timestamps = record.field_timestamps | dict.fromkeys(accepted, timestamp)
    record.updated_at = max(record.updated_at, edited_at)
    return applied
