from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists

from minutebook.reminders.models import OverdueReminder
from minutebook.task_emails.models import TaskEvent, TaskEventKind
from minutebook.task_emails.opt_outs import accepts_task_email
from minutebook.tasks.models import ACTIVE_STATUSES, Task


def is_reminder_due(local_date: SQLColumnExpression[date] | date) -> ColumnElement[bool]:
    """The condition on a task whose owner is reminded on local_date.

    It holds daily from remind_days_before days before due_date, until the first reminder after
    due_date has been sent.
    """
    has_unsent_assignment = exists().where(
        TaskEvent.task_id == Task.id, TaskEvent.kind == TaskEventKind.ASSIGNMENT
    )
    return and_(
        Task.status.in_(ACTIVE_STATUSES),
        Task.reminders_enabled,
        Task.due_date - Task.remind_days_before <= local_date,
        ~exists().where(OverdueReminder.task_id == Task.id),
        ~has_unsent_assignment,
        accepts_task_email(Task.owner_email),
    )
