from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, case, func, literal, select, union_all

from minutebook.accounts.models import User
from minutebook.accounts.people import select_person_by_email
from minutebook.agenda.models import AgendaItem
from minutebook.core.database import JsonObject, db
from minutebook.core.pagination import fetch_page
from minutebook.meetings.models import Meeting
from minutebook.search.schemas import SearchResultKind
from minutebook.search.snippets import build_snippet
from minutebook.search.sources import list_sources

KIND_RANKS = {kind.value: rank for rank, kind in enumerate(SearchResultKind)}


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
    matches = union_all(*list_sources(words, user)).subquery().c
    statement = select(
        matches,
        select(AgendaItem.title)
        .where(AgendaItem.id == matches.agenda_item_id)
        .label("agenda_item_title"),
        select_person_by_email(matches.owner_email, matches.meeting_id).label("owner"),
    )
    if query["kind"]:
        statement = statement.where(matches.kind == query["kind"])
    sort_keys = [
        matches.group_time,
        func.coalesce(matches.meeting_id, matches.id),
        -case(KIND_RANKS, value=matches.kind),
        -matches.position,
        matches.id,
    ]
    return fetch_page(statement, sort_keys, query, list_name="search", is_descending=True)


def fetch_foldings(texts: Sequence[str]) -> dict[str, str]:
    """Fold each distinct character in PostgreSQL, so that snippets agree with the index."""
    character = func.unnest(literal(list(set("".join(texts))), ARRAY(Text))).column_valued()
    return dict(db.session.execute(select(character, func.fold_text(character))).all())
