"""Everything that the minutes are built from, as plain values."""

from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from minutebook.core.database import JsonObject
from minutebook.core.translation import Language
from minutebook.meetings.models import Attendance
from minutebook.notes.models import NoteKind
from minutebook.tasks.models import TaskStatus


@dataclass(frozen=True)
class Attendee:
    name: str
    attendance: Attendance | None
    is_guest: bool = False


@dataclass(frozen=True)
class SourceNote:
    kind: NoteKind
    text: str
    agenda_item_id: UUID | None = None
    owner: str = ""
    due_date: date | None = None
    # The fields of MotionSchema.
    motion: JsonObject | None = None


@dataclass(frozen=True)
class CarriedTaskState:
    title: str
    owner: str
    due_date: date | None
    status: TaskStatus


@dataclass(frozen=True)
class ApprovedMinutes:
    """The earlier minutes that were approved under an agenda item."""

    title: str
    date: str
    is_corrected: bool


@dataclass(frozen=True)
class SourceItem:
    id: UUID
    title: str
    is_deferred: bool = False
    carried_tasks: list[CarriedTaskState] = field(default_factory=list)
    approved_minutes: ApprovedMinutes | None = None


@dataclass(frozen=True)
class MinutesSource:
    language: Language
    time_zone: str
    title: str
    starts_at: datetime
    organization_name: str | None = None
    location: str | None = None
    quorum: int | None = None
    edited_summary: str | None = None
    attendees: list[Attendee] = field(default_factory=list)
    items: list[SourceItem] = field(default_factory=list)
    # In the order in which they were written, without the private ones.
    notes: list[SourceNote] = field(default_factory=list)

    @property
    def local_start(self) -> datetime:
        return self.starts_at.astimezone(ZoneInfo(self.time_zone))
