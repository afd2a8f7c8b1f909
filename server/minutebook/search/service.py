from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnCollection,
    ColumnElement,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    null,
    select,
    union_all,
)

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_email
from minutebook.accounts.viewer import bind_viewer
from minutebook.agenda.models import AgendaItem
from minutebook.core.database import JsonObject, db
from minutebook.core.pagination import (
    ROW_LIMIT,
    Paging,
    Rows,
    bind_cursor_value,
    fetch_page,
    limit_to_page,
    select_page,
)
from minutebook.core.planner import use_index_plans
from minutebook.meetings.models import Meeting
from minutebook.search.matching import bind_query, has_kind
from minutebook.search.scope import find_scope
from minutebook.search.snippets import build_snippet
from minutebook.search.sources import select_meeting_matches, select_other_task_matches
from minutebook.tasks.models import Task

FOLDED_QUERY = select(func.fold_text(bindparam("query_text", type_=Text), type_=Text))
MEETING_LINKS = select(Meeting.id, Meeting.title, Meeting.starts_at).where(
    Meeting.id == any_(bindparam("meeting_ids", type_=ARRAY(Uuid)))
)
character = func.string_to_table(bindparam("characters", type_=Text), null()).column_valued()
FOLDINGS = select(character, func.fold_text(character))


def search_records(user: User, query: JsonObject) -> JsonObject:
    """Return the values for SearchPageSchema, newest meeting first."""
    words = db.session.execute(FOLDED_QUERY, {"query_text": query["q"]}).scalar_one().split()
    if not words:
        return {"items": [], "next_cursor": None}
    page = fetch_matches(words, user, query)
    rows = page["items"]
    links = db.session.execute(MEETING_LINKS, {"meeting_ids": [row["meeting_id"] for row in rows]})
    meetings = {meeting.id: meeting for meeting in links}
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
    parameters = bind_viewer(user, **bind_query(words, query["kind"]))
    scope = find_scope(words, parameters)
    paging = Paging("search", is_descending=True, has_cursor=bool(query["cursor"]))
    statement = select_matches(scope["is_narrowed"], paging)
    return fetch_page(statement, paging, query, parameters | scope)


@cache
def select_matches(is_narrowed: bool, paging: Paging) -> Rows:
    meeting_page = limit_source(select_meeting_matches(is_narrowed), paging).cte()
    # When the meetings fill the page, no task older than their last result can be on it.
    times = select(meeting_page.c.group_time).order_by(meeting_page.c.group_time.desc())
    last_time = times.offset(ROW_LIMIT - 1).scalar_subquery()
    tasks = select_other_task_matches(is_narrowed).where(
        Task.created_at >= func.coalesce(last_time, literal_column("'-infinity'"))
    )
    sources = [select(meeting_page), limit_source(tasks, paging)]
    matches = union_all(*sources).subquery().c
    owner = select_person_by_email(matches.owner_email, matches.meeting_id, matches.organization_id)
    statement = select(
        *matches,
        select(AgendaItem.title)
        .where(AgendaItem.id == matches.agenda_item_id)
        .label("agenda_item_title"),
        owner.label("owner"),
    )
    return select_page(statement, list_sort_keys(matches), paging)


def limit_source(source: Rows, paging: Paging) -> Rows:
    """Each source has its own limit, which lets PostgreSQL stop reading it at a full page."""
    columns = source.selected_columns
    if paging.has_cursor:
        # Unlike the comparison of all sort keys, this skips a meeting before it is searched.
        source = source.where(columns.group_time <= bind_cursor_value(0, columns.group_time))
    return limit_to_page(source.where(has_kind(columns.kind)), list_sort_keys(columns), paging)


def list_sort_keys(columns: ColumnCollection[str, Any]) -> list[ColumnElement[Any]]:
    """All keys descend, so those that should ascend are negated."""
    return [columns.group_time, columns.group_id, -columns.rank, -columns.position, columns.id]


def fetch_foldings(texts: Sequence[str]) -> dict[str, str]:
    """Fold each distinct character in PostgreSQL, so that snippets agree with the index."""
    characters = "".join(set("".join(texts)))
    return dict(db.session.execute(FOLDINGS, {"characters": characters}).all())
