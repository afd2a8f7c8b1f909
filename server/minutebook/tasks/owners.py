from typing import Any

from sqlalchemy import ColumnElement, func

from minutebook.accounts.people import select_person_name
from minutebook.agenda.models import CarriedTask
from minutebook.tasks.models import Task

# How a meeting names the owner of a task that was carried into it.
CARRIED_OWNER_NAME: ColumnElement[Any] = func.coalesce(
    select_person_name(Task.owner_email, CarriedTask.meeting_id),
    select_person_name(Task.owner_email, Task.meeting_id, Task.organization_id),
    Task.owner_email,
)
