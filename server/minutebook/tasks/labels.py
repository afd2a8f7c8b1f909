from minutebook.core.translation import gettext
from minutebook.tasks.models import TaskStatus


def describe_task_status(status: TaskStatus) -> str:
    return {
        # Translators: The status of a task, not the verb.
        TaskStatus.OPEN: gettext("Open"),
        TaskStatus.IN_PROGRESS: gettext("In progress"),
        TaskStatus.DONE: gettext("Done"),
        TaskStatus.CANCELLED: gettext("Cancelled"),
    }[status]
