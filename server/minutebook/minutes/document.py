"""The structure of the minutes, which the app, the email and the PDF all render.

Every string is already translated and formatted, so a stored version always reads the same.
"""

from enum import StrEnum
from typing import TypedDict


class ParagraphKind(StrEnum):
    NOTE = "note"
    DECISION = "decision"
    # A task of the task table, named under an agenda item that has no other note.
    TASK = "task"
    # A generated statement about an agenda item, such as its deferral.
    REMARK = "remark"


class Paragraph(TypedDict):
    kind: ParagraphKind
    label: str | None
    text: str
    # The sentence that records a motion.
    detail: str | None


class TaskRow(TypedDict):
    title: str
    owner: str
    due: str
    # Only for tasks carried from an earlier meeting.
    status: str | None


class TaskTable(TypedDict):
    header: TaskRow
    rows: list[TaskRow]


class Section(TypedDict):
    heading: str
    paragraphs: list[Paragraph]
    table: TaskTable | None


class AttendanceLine(TypedDict):
    label: str
    text: str


class MinutesDocument(TypedDict):
    language: str
    organization_name: str | None
    title: str
    date: str
    details: str
    attendance: list[AttendanceLine]
    summary_heading: str
    summary: str
    sections: list[Section]
    # The sentence that records the approval.
    approval: str | None
