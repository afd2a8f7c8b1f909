from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnCollection,
    ColumnElement,
    Text,
    func,
    literal,
    select,
    union_all,
)

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_email
from minutebook.accounts.viewer import bind_viewer
from minutebook.agenda.models import AgendaItem
from minutebook.core.database import JsonObject, db
from minutebook.core.pagination import (
    Paging,
    Rows,
    fetch_page,
    limit_to_page,
    select_page,
)
from minutebook.core.planner import use_index_plans
from minutebook.meetings.models import Meeting, select_organization_id
from minutebook.search.matching import bind_words, find_candidates
from minutebook.search.schemas import SearchResultKind
from minutebook.search.snippets import build_snippet
from minutebook.search.sources import select_meeting_matches, select_other_task_matches
from minutebook.tasks.models import Task


def search_records(user: User, query: JsonObject) -> JsonObject:
    """Return the values for SearchPageSchema, newest meeting first."""
    words = db.session.execute(select(func.fold_text(query["q"], type_=Text))).scalar_one().split()
    if not words:
        return {"items": [], "next_cursor": None}
    page = fetch_matches(words, user, query)
    rows = page["items"]
    meetings = {
        meeting.id: meeting
        for meeting in db.session.execute(
            select(Meeting.id, Meeting.title, Meeting.starts_at).where(
                Meeting.id.in_({row["meeting_id"] for row in rows})
            )
        )
    }
    foldings = fetch_foldings([row["text"] for row in rows])
    items = [
        {
            **row,
            "meeting": meetings.get(row["meeting_id"]),
            "snippet": build_snippet(row["text"], words, foldings),
        }
        for row in rows
    ]
    return page | {"items": items}


def fetch_matches(words: Sequence[str], user: User, query: JsonObject) -> JsonObject:
    use_index_plans()
    candidates = find_candidates(words, user)
    paging = Paging("search", is_descending=True, has_cursor=bool(query["cursor"]))
    statement = select_matches(candidates is not None, query["kind"], paging)
    parameters = bind_viewer(user, **bind_words(words), **(candidates or {}))
    return fetch_page(statement, paging, query, parameters)


@cache
def select_matches(is_narrowed: bool, kind: SearchResultKind | None, paging: Paging) -> Rows:
    sources = [
        limit_source(source, kind, paging)
        for source in (select_meeting_matches(is_narrowed), select_other_task_matches(is_narrowed))
    ]
    matches = union_all(*sources).subquery().c
    organization_id = func.coalesce(
        select_organization_id(matches.meeting_id),
        select(Task.organization_id)
        .where(Task.id == matches.id)
        .correlate_except(Task)
        .scalar_subquery(),
    )
    statement = select(
        *matches,
        select(AgendaItem.title)
        .where(AgendaItem.id == matches.agenda_item_id)
        .label("agenda_item_title"),
        select_person_by_email(matches.owner_email, matches.meeting_id, organization_id).label(
            "owner"
        ),
    )
    return select_page(statement, list_sort_keys(matches), paging)


def limit_source(source: Rows, kind: SearchResultKind | None, paging: Paging) -> Rows:
    """Each source has its own limit, which lets PostgreSQL stop reading it at a full page."""
    columns = source.selected_columns
    if kind:
        source = source.where(columns.kind == kind)
    return limit_to_page(source, list_sort_keys(columns), paging)


def list_sort_keys(columns: ColumnCollection[str, Any]) -> list[ColumnElement[Any]]:
    """All keys descend, so those that should ascend are negated."""
    return [columns.group_time, columns.group_id, -columns.rank, -columns.position, columns.id]


def fetch_foldings(texts: Sequence[str]) -> dict[str, str]:
    """Fold each distinct character in PostgreSQL, so that snippets agree with the index."""
    character = func.unnest(literal(list(set("".join(texts))), ARRAY(Text))).column_valued()
    return dict(db.session.execute(select(character, func.fold_text(character))).all())
