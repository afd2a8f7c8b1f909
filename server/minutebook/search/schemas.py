from enum import StrEnum

from marshmallow import ValidationError, fields

from minutebook.core.fields import Choice, Text
from minutebook.core.schemas import PageQuerySchema, PageSchema, PersonSchema, ResponseSchema
from minutebook.meetings.schemas import MeetingLinkSchema
from minutebook.tasks.models import TaskStatus

MAX_QUERY_LENGTH = 200
MAX_QUERY_WORDS = 10


class SearchResultKind(StrEnum):
    """In the order in which the results of one meeting are listed."""

    MEETING = "meeting"
    DECISION = "decision"
    TASK = "task"
    NOTE = "note"
    AGENDA_ITEM = "agendaItem"
    MINUTES = "minutes"


def validate_word_count(query_text: str) -> None:
    if len(query_text.split()) > MAX_QUERY_WORDS:
        raise ValidationError(f"More than {MAX_QUERY_WORDS} words.")


class SearchQuerySchema(PageQuerySchema):
    q = Text(MAX_QUERY_LENGTH, required=True, validate=validate_word_count)
    kind = Choice(SearchResultKind, load_default=None)


class MatchRangeSchema(ResponseSchema):
    """Indexes count UTF-16 code units, as JavaScript's do. end is exclusive."""

    start = fields.Integer()
    end = fields.Integer()


class SnippetSchema(ResponseSchema):
    text = fields.String()
    matches = fields.List(fields.Nested(MatchRangeSchema))


class SearchResultSchema(ResponseSchema):
    # The id of the note, task or agenda item; for a title or minutes, of the meeting.
    id = fields.UUID()
    kind = Choice(SearchResultKind)
    snippet = fields.Nested(SnippetSchema)
    # Null for a task that belongs to no meeting that the user can open.
    meeting = fields.Nested(MeetingLinkSchema, allow_none=True)
    agenda_item_title = fields.String(allow_none=True)
    is_private = fields.Boolean()
    owner = fields.Nested(PersonSchema, allow_none=True)
    # Null for a task note whose task was deleted or no longer matches: id is then the note's.
    task_status = Choice(TaskStatus, allow_none=True)


class SearchPageSchema(PageSchema):
    items = fields.List(fields.Nested(SearchResultSchema))
