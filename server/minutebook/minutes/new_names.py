"""An account's name can replace an address or an entered name after the minutes were stored."""

from dataclasses import replace

from minutebook.meetings.models import Meeting
from minutebook.minutes.document import MinutesDocument
from minutebook.minutes.source import MinutesSource


def find_new_names(meeting: Meeting, document: MinutesDocument) -> dict[str, str]:
    """Map each account name that document does not list to the participant's name or address."""
    listed_names = "".join(f", {line['text']}, " for line in document["attendance"])
    return {
        name: participant.name or participant.email or ""
        for participant in meeting.participants
        if participant.account
        and (name := participant.account.name)
        and f", {name}, " not in listed_names
    }


def replace_names(source: MinutesSource, replacements: dict[str, str]) -> MinutesSource:
    return replace(
        source,
        attendees=[
            replace(each, name=replacements.get(each.name, each.name)) for each in source.attendees
        ],
        notes=[
            replace(each, owner=replacements.get(each.owner, each.owner)) for each in source.notes
        ],
    )
