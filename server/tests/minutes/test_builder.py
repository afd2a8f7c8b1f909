from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minutebook.core.translation import Language
from minutebook.meetings.models import Attendance
from minutebook.minutes.builder import build_document
from minutebook.minutes.source import Attendee, SourceItem, SourceNote
from minutebook.notes.models import NoteKind
from tests.support.minutes import build_motion, build_source, list_paragraph_texts

REPORT = SourceItem(uuid4(), "Treasurer’s report")
FAIR = SourceItem(uuid4(), "Spring fair")


def build_motion_paragraph(**motion_values):
    note = SourceNote(NoteKind.DECISION, "Buy a mower", motion=build_motion(**motion_values))
    return build_document(build_source(notes=[note]))["sections"][0]["paragraphs"][0]


def test_sections_follow_the_agenda_then_other_then_tasks():
    notes = [SourceNote(NoteKind.TASK, "Book the hall", FAIR.id), SourceNote(NoteKind.NOTE, "Keys")]

    document = build_document(build_source(items=[REPORT, FAIR], notes=notes))

    headings = [section["heading"] for section in document["sections"]]
    assert headings == ["1. Treasurer’s report", "2. Spring fair", "Other", "Tasks"]


@given(st.lists(st.tuples(st.text(min_size=1), st.sampled_from([0, 1, 2]))))
def test_each_note_appears_once_in_agenda_order_then_written_order(entries):
    item_ids = [REPORT.id, FAIR.id, None]
    notes = [SourceNote(NoteKind.NOTE, text, item_ids[index]) for text, index in entries]

    document = build_document(build_source(items=[REPORT, FAIR], notes=notes))

    expected_texts = [text for text, _ in sorted(entries, key=lambda entry: entry[1])]
    assert list_paragraph_texts(document) == expected_texts


def test_deferred_item_is_recorded_as_deferred():
    item = SourceItem(uuid4(), "Car park", is_deferred=True)

    document = build_document(build_source(items=[item]))

    assert list_paragraph_texts(document) == ["Deferred to the next meeting."]


@pytest.mark.parametrize(
    ("motion_values", "expected_sentence"),
    [
        ({}, "Moved by Ada and carried."),
        ({"seconder": "Sam"}, "Moved by Ada, seconded by Sam, and carried."),
        ({"votes_for": 5, "votes_against": 0}, "Moved by Ada and carried (5 for, 0 against)."),
        ({"outcome": "defeated", "abstentions": 1}, "Moved by Ada and defeated (1 abstention)."),
        ({"mover": "100% Ltd %(x)s"}, "Moved by 100% Ltd %(x)s and carried."),
    ],
)
def test_motion_is_stated_in_one_sentence(motion_values, expected_sentence):
    assert build_motion_paragraph(**motion_values)["detail"] == expected_sentence


@pytest.mark.parametrize(("outcome", "label"), [("carried", "Decision:"), ("defeated", "Motion:")])
def test_only_a_carried_motion_is_labelled_as_a_decision(outcome, label):
    assert build_motion_paragraph(outcome=outcome)["label"] == label


def test_withdrawn_motion_is_omitted():
    note = SourceNote(NoteKind.DECISION, "Buy a mower", motion=build_motion(outcome="withdrawn"))

    assert "mower" not in str(build_document(build_source(notes=[note])))


def test_attendance_lists_each_group_and_excludes_guests_from_the_quorum():
    attendees = [
        Attendee("Ada", Attendance.PRESENT),
        Attendee("June", Attendance.APOLOGIES),
        Attendee("Omar", Attendance.ABSENT),
        Attendee("Lena", Attendance.PRESENT, is_guest=True),
    ]

    document = build_document(build_source(attendees=attendees, quorum=2))

    assert [f"{line['label']} {line['text']}" for line in document["attendance"]] == [
        "Present: Ada",
        "Guests: Lena",
        "Apologies: June",
        "Absent: Omar",
        "Quorum: Not met (1 present, 2 required)",
    ]


def test_date_and_time_are_in_the_organization_time_zone():
    starts_at = datetime(2027, 3, 11, 3, 0, tzinfo=UTC)

    document = build_document(build_source(starts_at=starts_at, time_zone="America/Los_Angeles"))

    assert document["details"] == "Wednesday, 10 March 2027, 19:00 PST"


def test_date_is_in_the_organization_language():
    assert build_document(build_source(language=Language.FRENCH))["date"] == "lundi 4 janvier 2027"


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Pacific/Auckland"])
@pytest.mark.parametrize(
    ("due_date", "expected_text"),
    [(date(2027, 3, 10), "10 Mar"), (date(2028, 3, 10), "10 Mar 2028"), (None, "–")],
)
def test_due_date_is_the_same_in_every_time_zone(time_zone, due_date, expected_text):
    note = SourceNote(NoteKind.TASK, "Book the hall", owner="Sam", due_date=due_date)

    document = build_document(build_source(notes=[note], time_zone=time_zone))

    assert document["sections"][0]["table"]["rows"][0]["due"] == expected_text


def test_summary_states_decisions_tasks_and_deferrals():
    notes = [
        SourceNote(NoteKind.DECISION, "The fair is on\n24 April."),
        SourceNote(NoteKind.DECISION, "Buy a mower", motion=build_motion(outcome="defeated")),
        SourceNote(NoteKind.TASK, "Book the hall", owner="Sam", due_date=date(2027, 1, 15)),
        SourceNote(NoteKind.TASK, "Design the poster", owner="June"),
    ]
    items = [SourceItem(uuid4(), "Car park", is_deferred=True)]

    summary = build_document(build_source(notes=notes, items=items))["summary"]

    assert summary.splitlines() == [
        "1 decision was made:",
        "• The fair is on 24 April.",
        "",
        "2 tasks were assigned to Sam and June. Next due date: 15 Jan 2027.",
        "Deferred: Car park",
    ]


def test_summary_of_a_large_meeting_stays_short():
    notes = [
        SourceNote(kind, "word " * 800, owner=f"{index} {'n' * 250}")
        for index in range(500)
        for kind in (NoteKind.DECISION, NoteKind.TASK)
    ]

    assert len(build_document(build_source(notes=notes))["summary"]) < 1000


def test_summary_is_empty_when_nothing_was_decided():
    source = build_source(notes=[SourceNote(NoteKind.NOTE, "We talked.")])

    assert build_document(source)["summary"] == ""


def test_zone_without_an_abbreviation_is_named_by_its_offset():
    document = build_document(build_source(time_zone="America/Sao_Paulo"))

    assert document["details"] == "Monday, 4 January 2027, 15:30 UTC-03:00"
