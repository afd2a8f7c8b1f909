"""Describes a task's events in the current language."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from minutebook.core.date_formats import format_long_date
from minutebook.core.translation import gettext, ngettext
from minutebook.task_emails.cards import TaskCard
from minutebook.task_emails.events import get_tracked_values
from minutebook.task_emails.models import TaskEvent, TaskEventKind
from minutebook.task_emails.rendering import ActivityLine, TaskSection
from minutebook.tasks.models import TaskStatus

MAX_QUOTED_COMMENTS = 5


@dataclass(frozen=True)
class NamedEvent:
    event: TaskEvent
    actor_name: str


def build_section(card: TaskCard, events: Sequence[NamedEvent]) -> TaskSection | None:
    """Return what events, oldest first, still have to say about the task, if anything."""
    assignment = find_assignment(events)
    comments = describe_comments(events)
    if assignment is None:
        activity = [*describe_changes(card, events), *comments]
        return TaskSection(card, activity=activity) if activity else None
    if not card.is_active:
        return None
    # The card shows the current status and due date, so an assignment lists no changes.
    overline = gettext("New task from %(name)s") % {"name": assignment.actor_name}
    return TaskSection(card, overline, comments)


def find_assignment(events: Sequence[NamedEvent]) -> NamedEvent | None:
    return next((item for item in events if item.event.kind == TaskEventKind.ASSIGNMENT), None)


def describe_changes(card: TaskCard, events: Sequence[NamedEvent]) -> list[ActivityLine]:
    """Describe each field once. A change that was undone or overwritten is omitted."""
    lines = []
    for kind, value in get_tracked_values(card.task).items():
        changes = [item for item in events if item.event.kind == kind]
        if changes and changes[0].event.previous_value != value == changes[-1].event.new_value:
            lines.append(ActivityLine(describe_change(card, changes[-1])))
    return lines


def describe_change(card: TaskCard, change: NamedEvent) -> str:
    names = {"name": change.actor_name}
    if change.event.kind == TaskEventKind.OWNER:
        return gettext("%(name)s gave the task to %(owner)s.") % (
            names | {"owner": card.owner_name}
        )
    if change.event.kind == TaskEventKind.STATUS:
        return get_status_sentence(card.task.status) % names
    if change.event.new_value is None:
        return gettext("%(name)s removed the due date.") % names
    due_date = format_long_date(date.fromisoformat(change.event.new_value))
    return gettext("%(name)s changed the due date to %(date)s.") % (names | {"date": due_date})


def get_status_sentence(status: TaskStatus) -> str:
    return {
        TaskStatus.OPEN: gettext("%(name)s reopened the task."),
        TaskStatus.IN_PROGRESS: gettext("%(name)s marked the task as in progress."),
        TaskStatus.DONE: gettext("%(name)s marked the task as done."),
        TaskStatus.CANCELLED: gettext("%(name)s cancelled the task."),
    }[status]


def describe_comments(events: Sequence[NamedEvent]) -> list[ActivityLine]:
    lines = [
        ActivityLine(
            gettext("%(name)s wrote:") % {"name": item.actor_name}, item.event.comment.body
        )
        for item in events
        if item.event.comment
    ]
    omitted_count = len(lines) - MAX_QUOTED_COMMENTS
    if omitted_count <= 0:
        return lines
    notice = ngettext(
        "Open the task to read %(count)d earlier comment.",
        "Open the task to read %(count)d earlier comments.",
        omitted_count,
    )
    return [ActivityLine(notice % {"count": omitted_count}), *lines[omitted_count:]]
