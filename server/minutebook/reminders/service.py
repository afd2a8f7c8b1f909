"""Queues one reminder email per organization, owner and local date."""

from datetime import date, time
from zoneinfo import ZoneInfo

from sqlalchemy import Date, Text, column, exists, func, literal, select, values
from sqlalchemy.dialects.postgresql import insert

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.mail.models import Email, EmailKind
from minutebook.mail.outbox import PRIORITIES
from minutebook.organizations.models import Organization
from minutebook.reminders.rules import is_reminder_due
from minutebook.tasks.models import Task

REMINDER_TIME = time(8)


def queue_reminders(earliest_time: time = REMINDER_TIME) -> int:
    """Queue today's reminders wherever earliest_time has passed, and return how many are new.

    The unique deduplication_key makes a repeated or parallel run add nothing.
    """
    local_dates = list_local_dates(earliest_time)
    if not local_dates:
        return 0
    zones = values(column("time_zone", Text), column("local_date", Date), name="zones").data(
        local_dates
    )
    due = (
        select(Task.organization_id, Task.owner_email, zones.c.local_date)
        .join(Organization)
        .join(zones, zones.c.time_zone == Organization.time_zone)
        .where(is_reminder_due(zones.c.local_date))
        .distinct()
        .subquery()
    )
    key = func.concat_ws(":", EmailKind.REMINDER.value, *due.c)
    columns = {
        Email.id: func.gen_random_uuid(),
        Email.kind: literal(EmailKind.REMINDER.value),
        Email.recipient: due.c.owner_email,
        Email.payload: func.jsonb_build_object(
            "organization_id", due.c.organization_id, "local_date", due.c.local_date
        ),
        Email.deduplication_key: key,
        Email.priority: literal(PRIORITIES[EmailKind.REMINDER]),
    }
    # Parallel runs insert the keys in the same order, so they cannot deadlock.
    rows = (
        select(*columns.values())
        .where(~exists().where(Email.deduplication_key == key))
        .order_by(key)
    )
    inserted = insert(Email).from_select(list(columns), rows).on_conflict_do_nothing()
    return db.session.execute(
        select(func.count()).select_from(inserted.returning(Email.id).cte())
    ).scalar_one()


def list_local_dates(earliest_time: time) -> list[tuple[str, date]]:
    """Return each time zone in use where earliest_time has passed, with its date."""
    now = get_current_time()
    time_zones = db.session.scalars(select(Organization.time_zone).distinct())
    local_times = {time_zone: now.astimezone(ZoneInfo(time_zone)) for time_zone in time_zones}
    return [
        (time_zone, local_time.date())
        for time_zone, local_time in local_times.items()
        if local_time.time() >= earliest_time
    ]
