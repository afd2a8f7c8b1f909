"""Compares search with a scan of every record, on seeded data in several organizations."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

import pytest

from minutebook.core.clock import get_current_time
from minutebook.notes.models import NoteKind
from minutebook.search.schemas import SearchResultKind
from tests.support import factories
from tests.support.client import ApiClient
from tests.support.minutes import create_finished_meeting, send_minutes
from tests.support.search import list_results

WORDS = ["hall", "shall", "all", "ha", "budget", "bud", "50%", "a_b", "预算冻结", "算", "🎉"]
UNMATCHED_TEXT = "x"
KINDS = [kind.value for kind in SearchResultKind]
QUERY_COUNT = 15


@dataclass(frozen=True)
class Record:
    id: UUID
    kind: str
    text: str
    # Maps each user who sees the record to the time and id of the group that lists it for them.
    groups: dict[object, tuple[datetime, UUID]]


class RecordGenerator:
    def __init__(self, random):
        self.random = random
        self.organizations = [factories.create_organization() for _ in range(4)]
        self.users = [
            factories.create_user(random.choice(self.organizations), is_pro=True) for _ in range(6)
        ]
        # Few distinct times, so that meetings and tasks share them.
        self.times = [get_current_time() - timedelta(days=days) for days in range(1, 6)]
        self.records = []

    def generate_text(self):
        return " ".join(self.random.sample(WORDS, 3))

    def add_meeting(self, app):
        organizer, participant = self.random.sample(self.users, 2)
        meeting = create_finished_meeting(
            organizer,
            [participant],
            organization_id=self.random.choice(self.organizations).id,
            title=self.generate_text(),
            starts_at=self.random.choice(self.times),
        )
        group = (meeting.starts_at, meeting.id)
        groups = {organizer: group, participant: group}
        self.records.append(Record(meeting.id, "meeting", meeting.title, groups))
        item = factories.create_agenda_item(meeting, title=self.generate_text())
        self.records.append(Record(item.id, "agendaItem", item.title, groups))
        for kind in (NoteKind.NOTE, NoteKind.DECISION):
            note = factories.create_note(meeting, kind=kind, text=self.generate_text())
            self.records.append(Record(note.id, kind.value, note.text, groups))
        note = factories.create_note(
            meeting, participant, text=self.generate_text(), is_private=True
        )
        self.records.append(Record(note.id, "note", note.text, {participant: group}))

        client, summary = ApiClient(app, organizer), self.generate_text()
        client.patch(f"/meetings/{meeting.id}/minutes", json={"summary": summary})
        send_minutes(client, meeting)
        self.records.append(Record(meeting.id, "minutes", summary, groups))
        self.add_task(meeting, groups)

    def add_task(self, meeting=None, meeting_groups=None):
        creator, owner, later_organizer = self.random.choices(self.users, k=3)
        task = factories.create_task(
            meeting,
            creator,
            title=self.generate_text(),
            owner_email=owner.email,
            created_at=self.random.choice(self.times),
        )
        viewers = [creator, owner]
        if meeting:
            later_meeting = factories.create_meeting(later_organizer, title=UNMATCHED_TEXT)
            factories.carry_tasks(later_meeting, [task]).title = UNMATCHED_TEXT
            viewers.append(later_organizer)
        else:
            viewers += [each for each in self.users if each.organization_id == task.organization_id]
        groups = dict.fromkeys(viewers, (task.created_at, task.id)) | (meeting_groups or {})
        self.records.append(Record(task.id, "task", task.title, groups))

    def generate_query_words(self):
        words = self.random.sample(WORDS, self.random.choice([1, 1, 2]))
        substrings = [word[self.random.randrange(len(word)) :] for word in words]
        return self.random.choice([words, substrings])


def scan_records(records, user, words, kind):
    matches = [
        record
        for record in records
        if user in record.groups
        and kind in (None, record.kind)
        and all(word in record.text for word in words)
    ]
    # The sort is stable, so the notes of one meeting stay in the order of their creation.
    matches.sort(key=lambda each: (each.groups[user], -KINDS.index(each.kind)), reverse=True)
    return [(record.kind, str(record.id)) for record in matches]


@pytest.mark.usefixtures("_use_each_strategy")
@pytest.mark.parametrize("seed", range(3))
def test_pages_equal_a_scan_of_every_record(app, seed):
    random = Random(seed)
    generator = RecordGenerator(random)
    for _ in range(8):
        generator.add_meeting(app)
        generator.add_task()

    for _ in range(QUERY_COUNT):
        user, words = random.choice(generator.users), generator.generate_query_words()
        kind = random.choice([None, None, random.choice(KINDS)])

        items = list_results(ApiClient(app, user), " ".join(words), kind=kind, limit=3)

        expected = scan_records(generator.records, user, words, kind)
        assert [(item["kind"], item["id"]) for item in items] == expected
