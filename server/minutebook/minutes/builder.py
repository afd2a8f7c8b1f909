"""Builds the minutes. build_document reads neither the database nor the clock."""

from collections import defaultdict
from uuid import UUID

from minutebook.core.date_formats import (
    format_local_time,
    format_long_date,
    format_zone_abbreviation,
)
from minutebook.core.translation import gettext, use_language
from minutebook.meetings.models import Attendance
from minutebook.minutes import sentences
from minutebook.minutes.document import (
    AttendanceLine,
    MinutesDocument,
    Paragraph,
    ParagraphKind,
    Section,
    TaskRow,
    TaskTable,
)
from minutebook.minutes.source import MinutesSource, SourceItem, SourceNote
from minutebook.minutes.summary import build_summary, is_adopted_decision, shorten_text
from minutebook.notes.models import MotionOutcome, NoteKind
from minutebook.tasks.labels import describe_task_status


def build_document(source: MinutesSource) -> MinutesDocument:
    with use_language(source.language):
        local_start = source.local_start
        long_date = format_long_date(local_start.date())
        zone = format_zone_abbreviation(local_start)
        time = f"{format_local_time(local_start, source.time_zone)} {zone}"
        summary = build_summary(source) if source.edited_summary is None else source.edited_summary
        return MinutesDocument(
            language=source.language,
            organization_name=source.organization_name,
            title=source.title,
            date=long_date,
            details=" · ".join(filter(None, [f"{long_date}, {time}", source.location])),
            attendance=build_attendance(source),
            summary_heading=gettext("Summary"),
            summary=summary,
            sections=build_sections(source),
            approval=None,
        )


def build_attendance(source: MinutesSource) -> list[AttendanceLine]:
    names: dict[tuple[bool, Attendance | None], list[str]] = defaultdict(list)
    for attendee in source.attendees:
        names[attendee.is_guest, attendee.attendance].append(attendee.name)
    present_members = names[False, Attendance.PRESENT]
    groups = [
        (gettext("Present:"), present_members),
        (gettext("Guests:"), names[True, Attendance.PRESENT]),
        (gettext("Apologies:"), names[False, Attendance.APOLOGIES]),
        (gettext("Absent:"), names[False, Attendance.ABSENT]),
    ]
    lines = [AttendanceLine(label=label, text=", ".join(group)) for label, group in groups if group]
    if source.quorum:
        quorum = sentences.describe_quorum(len(present_members), source.quorum)
        lines.append(AttendanceLine(label=gettext("Quorum:"), text=quorum))
    return lines


def build_sections(source: MinutesSource) -> list[Section]:
    year = source.local_start.year
    paragraphs: dict[UUID | None, list[Paragraph]] = defaultdict(list)
    task_paragraphs: dict[UUID | None, list[Paragraph]] = defaultdict(list)
    for note in source.notes:
        if note.kind == NoteKind.TASK:
            task_paragraphs[note.agenda_item_id].append(build_task_paragraph(note))
        elif not is_withdrawn_motion(note):
            paragraphs[note.agenda_item_id].append(build_paragraph(note))
    sections = [
        build_item_section(number, item, paragraphs[item.id] or task_paragraphs[item.id], year)
        for number, item in enumerate(source.items, start=1)
    ]
    if paragraphs[None]:
        sections.append(Section(heading=gettext("Other"), paragraphs=paragraphs[None], table=None))
    task_rows = [
        TaskRow(
            title=note.text,
            owner=note.owner,
            due=sentences.format_due_date(note.due_date, year),
            status=None,
        )
        for note in source.notes
        if note.kind == NoteKind.TASK
    ]
    if table := build_table(task_rows):
        sections.append(Section(heading=gettext("Tasks"), paragraphs=[], table=table))
    return sections


def build_item_section(
    number: int, item: SourceItem, paragraphs: list[Paragraph], year: int
) -> Section:
    remarks = []
    if item.approved_minutes:
        remarks.append(build_remark(sentences.describe_approved_minutes(item.approved_minutes)))
    if item.is_deferred:
        remarks.append(build_remark(gettext("Deferred to the next meeting.")))
    task_rows = [
        TaskRow(
            title=task.title,
            owner=task.owner,
            due=sentences.format_due_date(task.due_date, year),
            status=describe_task_status(task.status),
        )
        for task in item.carried_tasks
    ]
    return Section(
        heading=f"{number}. {item.title}",
        paragraphs=[*paragraphs, *remarks],
        table=build_table(task_rows),
    )


def is_withdrawn_motion(note: SourceNote) -> bool:
    return note.motion is not None and note.motion["outcome"] == MotionOutcome.WITHDRAWN


def build_paragraph(note: SourceNote) -> Paragraph:
    if note.kind == NoteKind.NOTE:
        return Paragraph(kind=ParagraphKind.NOTE, label=None, text=note.text, detail=None)
    return Paragraph(
        kind=ParagraphKind.DECISION,
        # The text of a defeated motion must not read as something that was decided.
        label=gettext("Decision:") if is_adopted_decision(note) else gettext("Motion:"),
        text=note.text,
        detail=sentences.describe_motion(note.motion) if note.motion else None,
    )


def build_task_paragraph(note: SourceNote) -> Paragraph:
    text = shorten_text(note.text)
    return Paragraph(kind=ParagraphKind.TASK, label=gettext("Task:"), text=text, detail=None)


def build_remark(text: str) -> Paragraph:
    return Paragraph(kind=ParagraphKind.REMARK, label=None, text=text, detail=None)


def build_table(rows: list[TaskRow]) -> TaskTable | None:
    if not rows:
        return None
    header = TaskRow(
        title=gettext("Task"),
        owner=gettext("Owner"),
        due=gettext("Due"),
        status=gettext("Status") if rows[0]["status"] else None,
    )
    return TaskTable(header=header, rows=rows)
