"""The summary that the minutes have until the organizer edits it."""

from babel.lists import format_list

from minutebook.core.date_formats import format_short_date, get_babel_locale
from minutebook.core.translation import gettext, ngettext
from minutebook.minutes.source import MinutesSource, SourceNote
from minutebook.notes.models import MotionOutcome, NoteKind

MAX_LISTED_COUNT = 5
MAX_LINE_LENGTH = 160


def build_summary(source: MinutesSource) -> str:
    """Return what was decided, assigned and deferred, or an empty string if nothing was."""
    decisions = [note.text for note in source.notes if is_adopted_decision(note)]
    tasks = [note for note in source.notes if note.kind == NoteKind.TASK]
    deferred_titles = [item.title for item in source.items if item.is_deferred]
    paragraphs = [
        summarize_decisions(decisions),
        [*summarize_tasks(tasks), *summarize_deferrals(deferred_titles)],
    ]
    return "\n\n".join("\n".join(lines) for lines in paragraphs if lines)


def is_adopted_decision(note: SourceNote) -> bool:
    is_adopted = note.motion is None or note.motion["outcome"] == MotionOutcome.CARRIED
    return note.kind == NoteKind.DECISION and is_adopted


def summarize_decisions(decisions: list[str]) -> list[str]:
    if not decisions:
        return []
    count = len(decisions)
    if count > MAX_LISTED_COUNT:
        introduction = gettext("%(count)d decisions were made, including:")
    else:
        introduction = ngettext(
            "%(count)d decision was made:", "%(count)d decisions were made:", count
        )
    bullets = [f"• {shorten_text(text)}" for text in decisions[:MAX_LISTED_COUNT]]
    return [introduction % {"count": count}, *bullets]


def summarize_tasks(tasks: list[SourceNote]) -> list[str]:
    if not tasks:
        return []
    owners = list(dict.fromkeys(task.owner for task in tasks))
    if len(owners) > MAX_LISTED_COUNT:
        owners = [gettext("%(count)d people") % {"count": len(owners)}]
    sentence = ngettext(
        "%(count)d task was assigned to %(owners)s.",
        "%(count)d tasks were assigned to %(owners)s.",
        len(tasks),
    ) % {"count": len(tasks), "owners": format_list(owners, locale=get_babel_locale())}
    due_dates = [task.due_date for task in tasks if task.due_date]
    if not due_dates:
        return [sentence]
    deadline = gettext("Next due date: %(date)s.") % {"date": format_short_date(min(due_dates))}
    return [f"{sentence} {deadline}"]


def summarize_deferrals(titles: list[str]) -> list[str]:
    if not titles:
        return []
    listed_titles = titles[:MAX_LISTED_COUNT] + (["…"] if len(titles) > MAX_LISTED_COUNT else [])
    return [gettext("Deferred: %(titles)s") % {"titles": "; ".join(listed_titles)}]


def shorten_text(text: str) -> str:
    line = " ".join(text.split())
    if len(line) <= MAX_LINE_LENGTH:
        return line
    return line[:MAX_LINE_LENGTH].rsplit(" ", 1)[0] + "…"
