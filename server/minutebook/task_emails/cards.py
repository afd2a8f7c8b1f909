"""A task as the emails and the action page present it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import contains_eager, joinedload

from minutebook.accounts.models import User
from minutebook.accounts.people import select_participant_name, select_person_name
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.date_formats import format_long_date
from minutebook.core.translation import gettext
from minutebook.tasks.labels import describe_task_status
from minutebook.tasks.models import ACTIVE_STATUSES, Task


@dataclass(frozen=True)
class TaskCard:
    task: Task
    owner_name: str
    creator_name: str | None
    today: date

    @property
    def is_active(self) -> bool:
        return self.task.status in ACTIVE_STATUSES

    @property
    def is_overdue(self) -> bool:
        return self.is_active and self.task.due_date is not None and self.task.due_date < self.today

    def format_ownership(self, reader_email: str) -> str:
        if self.task.owner_email != reader_email:
            return gettext("Task for %(name)s") % {"name": self.owner_name}
        if self.task.creator and self.task.creator.email != reader_email:
            return gettext("Your task from %(name)s") % {"name": self.creator_name}
        return gettext("Your task")

    def format_status(self) -> str:
        return describe_task_status(self.task.status)

    def format_due_date(self) -> str:
        if self.task.due_date is None:
            return gettext("No due date")
        if self.is_overdue:
            message = gettext("Overdue: was due %(date)s")
        else:
            message = gettext("Due %(date)s")
        return message % {"date": format_long_date(self.task.due_date)}


def get_local_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()


def list_task_cards(*conditions: ColumnElement[bool]) -> Sequence[TaskCard]:
    """Return the tasks that meet conditions, earliest due date first, in one query."""
    rows = db.session.execute(
        select(
            Task,
            select_person_name(Task.owner_email, Task.meeting_id, Task.organization_id),
            func.coalesce(User.name, select_participant_name(User.email, Task.meeting_id)),
        )
        .outerjoin(Task.creator)
        .options(
            contains_eager(Task.creator), joinedload(Task.meeting), joinedload(Task.organization)
        )
        .where(*conditions)
        .order_by(Task.due_date, Task.created_at, Task.id)
    )
    return [
        TaskCard(
            task=task,
            owner_name=owner_name or task.owner_email,
            creator_name=(creator_name or task.creator.email) if task.creator else None,
            today=get_local_date(task.organization.time_zone),
        )
        for task, owner_name, creator_name in rows
    ]


def find_task_card(task_id: UUID | None) -> TaskCard | None:
    return next(iter(list_task_cards(Task.id == task_id)), None)
