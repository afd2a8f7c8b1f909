"""Queues one reminder email per organization, owner and local date."""

from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import Date, DateTime, Text, column, exists, false, func, literal, select, values
from sqlalchemy.dialects.postgresql import insert

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.mail.models import Email, EmailKind
from minutebook.mail.outbox import PRIORITIES
from minutebook.organizations.models import Organization
from minutebook.reminders.rules import is_reminder_due
from minutebook.tasks.models import Task

REMINDER_TIME = time(8)


def queue_reminders(*, is_forced: bool = False) -> int:
    """Queue today's reminders wherever REMINDER_TIME has passed, and return how many are new.

    An assignment email since that time counts as the task's reminder. is_forced ignores both the
    time and such emails. The unique deduplication_key makes a repeated or parallel run add nothing.
    """
    now = get_current_time()
    zone_rows = [
        (time_zone, reminder_at.date(), reminder_at)
        for time_zone, reminder_at in list_reminder_times(now)
        if is_forced or reminder_at <= now
    ]
    if not zone_rows:
        return 0
    zones = values(
        column("time_zone", Text),
        column("local_date", Date),
        column("reminder_at", DateTime(timezone=True)),
        name="zones",
    ).data(zone_rows)
    is_replaced = false() if is_forced else Task.assignment_sent_at >= zones.c.reminder_at
    due = (
        select(Task.organization_id, Task.owner_email, zones.c.local_date)
        .join(Organization)
        .join(zones, zones.c.time_zone == Organization.time_zone)
        .where(is_reminder_due(zones.c.local_date), is_replaced.is_not(True))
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


def list_reminder_times(now: datetime) -> list[tuple[str, datetime]]:
    """Return each time zone in use, with REMINDER_TIME on its current date."""
    zones = map(ZoneInfo, db.session.scalars(select(Organization.time_zone).distinct()))
    return [
        (zone.key, datetime.combine(now.astimezone(zone).date(), REMINDER_TIME, zone))
        for zone in zones
    ]
