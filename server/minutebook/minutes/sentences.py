"""The conventional sentences of minutes, in the language that use_language selects."""

from datetime import date

from babel.dates import format_skeleton

from minutebook.core.database import JsonObject
from minutebook.core.date_formats import format_long_date, format_short_date, get_babel_locale
from minutebook.core.translation import gettext, ngettext
from minutebook.minutes.source import ApprovedMinutes
from minutebook.notes.models import MotionOutcome


def describe_motion(motion: JsonObject) -> str:
    """Moved by Ada, seconded by Sam, and carried (5 for, 1 against)."""
    is_carried = motion["outcome"] == MotionOutcome.CARRIED
    sentence = get_motion_sentence(bool(motion["seconder"]), is_carried) % motion
    votes = describe_votes(motion)
    return f"{sentence} ({votes})." if votes else f"{sentence}."


def get_motion_sentence(is_seconded: bool, is_carried: bool) -> str:
    """The full stop is omitted, since the votes may precede it."""
    if is_seconded and is_carried:
        return gettext("Moved by %(mover)s, seconded by %(seconder)s, and carried")
    if is_seconded:
        return gettext("Moved by %(mover)s, seconded by %(seconder)s, and defeated")
    if is_carried:
        return gettext("Moved by %(mover)s and carried")
    return gettext("Moved by %(mover)s and defeated")


def describe_votes(motion: JsonObject) -> str:
    abstention_count = motion["abstentions"] or 0
    phrases = {
        # Translators: Votes in favour of a motion.
        "votes_for": ngettext("%(count)d for", "%(count)d for", motion["votes_for"] or 0),
        # Translators: Votes against a motion.
        "votes_against": ngettext(
            "%(count)d against", "%(count)d against", motion["votes_against"] or 0
        ),
        "abstentions": ngettext("%(count)d abstention", "%(count)d abstentions", abstention_count),
    }
    return ", ".join(
        phrase % {"count": motion[name]}
        for name, phrase in phrases.items()
        if motion[name] is not None
    )


def describe_quorum(present_count: int, quorum: int) -> str:
    if present_count >= quorum:
        sentence = gettext("Met (%(present)d present, %(quorum)d required)")
    else:
        sentence = gettext("Not met (%(present)d present, %(quorum)d required)")
    return sentence % {"present": present_count, "quorum": quorum}


def describe_approved_minutes(minutes: ApprovedMinutes) -> str:
    """The sentence in the minutes of the approving meeting."""
    if minutes.is_corrected:
        sentence = gettext("The minutes of “%(title)s” (%(date)s) were approved as corrected.")
    else:
        sentence = gettext("The minutes of “%(title)s” (%(date)s) were approved.")
    return sentence % {"title": minutes.title, "date": minutes.date}


def describe_approval(meeting_title: str, approval_date: date, is_corrected: bool) -> str:
    """The sentence in the approved minutes."""
    if is_corrected:
        sentence = gettext("Approved as corrected on %(date)s at “%(title)s”.")
    else:
        sentence = gettext("Approved on %(date)s at “%(title)s”.")
    return sentence % {"title": meeting_title, "date": format_long_date(approval_date)}


def format_due_date(due_date: date | None, meeting_year: int) -> str:
    """The year is stated only when it differs from the meeting's."""
    if due_date is None:
        return "–"
    if due_date.year == meeting_year:
        return format_skeleton("MMMd", due_date, locale=get_babel_locale())
    return format_short_date(due_date)
