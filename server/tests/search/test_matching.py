from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import func, select

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.notes.models import NoteKind
from minutebook.search import scope
from minutebook.search.service import fetch_foldings
from minutebook.search.snippets import build_snippet
from tests.support.factories import create_agenda_item, create_meeting, create_note, create_task
from tests.support.search import list_highlights, list_results, list_snippets, search


@pytest.fixture
def meeting(organizer_client):
    return create_meeting(organizer_client.user)


def create_task_note(meeting, text, task_title):
    note = create_note(meeting, kind=NoteKind.TASK, text=text, owner_email="sam@example.com")
    return note, create_task(meeting, title=task_title, note_id=note.id)


@pytest.mark.parametrize(
    ("text", "query_text", "highlights"),
    [
        ("Agreed a budget freeze", "freeze", ["freeze"]),
        ("Réunion sur le budget", "reunion", ["Réunion"]),
        ("Réunion sur le budget", "réun", ["Réun"]),
        ("Réunion sur le budget", "re\u0301union", ["Réunion"]),
        ("Cafe\u0301 au lait", "café", ["Cafe\u0301"]),
        ("下周讨论预算冻结", "预算", ["预算"]),
        ("下周讨论预算冻结", "冻结 周 下周", ["下周", "冻结"]),
        ("Learn C++", "c++", ["C++"]),
        ("Plan Z", "z", ["Z"]),
        ("Ask O'Neil", "O’Neil", ["O'Neil"]),
        ("🎉👩‍👩‍👧 Budget freeze", "FREEZE budget", ["Budget", "freeze"]),
        ("Große Straße", "strasse", ["Straße"]),
        ("Новый ПРОТОКОЛ", "новыи\u0306 протокол", ["Новый", "ПРОТОКОЛ"]),
        ("οδος", "ΟΔΟΣ", ["οδος"]),
        ("Bud\u00adget plan", "\u200bbudget\u00a0plan", ["Bud\u00adget", "plan"]),
        ("A freezer", "freeze eezer", ["freezer"]),
        ('Say "100%_a\\b"', '"100%_a\\b"', ['"100%_a\\b"']),
    ],
)
def test_snippet_keeps_the_spelling(organizer_client, meeting, text, query_text, highlights):
    create_note(meeting, text=text)

    [item] = search(organizer_client, query_text)["items"]

    assert (item["snippet"]["text"], list_highlights(item["snippet"])) == (text, highlights)


@pytest.mark.parametrize("query_text", ["%", "bud_et", "bud%", "％", "budget hall", "\u0301", "'"])
def test_other_text_does_not_match(organizer_client, meeting, query_text):
    create_note(meeting, text="Budget freeze")

    assert list_snippets(organizer_client, query_text) == []


def test_trigrams_in_another_order_do_not_match(organizer_client, meeting):
    create_note(meeting, text="all hal")

    assert list_snippets(organizer_client, "hall") == []


def test_common_word_is_found_beyond_the_candidate_limit(organizer_client, meeting, monkeypatch):
    monkeypatch.setattr(scope, "MAX_CANDIDATE_COUNT", 1)
    for text in ("Budget 1", "Budget 2", "Budget 3", "Hall"):
        create_note(meeting, text=text)

    assert list_snippets(organizer_client, "budget") == ["Budget 1", "Budget 2", "Budget 3"]


def test_long_text_is_cut_at_spaces_around_the_match(organizer_client, meeting):
    create_note(meeting, text="before " * 200 + "freeze\n" + "after " * 200)

    [snippet] = list_snippets(organizer_client, "freeze")

    assert snippet == "…" + "before " * 5 + "freeze" + " after" * 15 + "…"


@given(st.text("aéß界😀 \n", max_size=300), st.text("aéß界😀 \n\u0301", max_size=300))
def test_range_marks_the_word_in_any_surroundings(before, after):
    text = f"{before}Œuf {after}"

    snippet = build_snippet(text, ["oeuf"], fetch_foldings([text]))

    assert list_highlights(snippet) == ["Œuf"]


@given(st.text("aÉß´ΣςЙ한ﬁ…½界😀’\u00ad\u0301 ", max_size=30))
def test_folding_by_character_equals_folding_the_text(text):
    foldings = fetch_foldings([text])

    assert "".join(map(foldings.get, text)) == db.session.scalar(select(func.fold_text(text)))


@pytest.mark.parametrize("query_text", [" ", "a" * 201, "a " * 11, "a\x00"])
def test_invalid_query_is_refused(organizer_client, query_text):
    assert list(search(organizer_client, query_text)["error"]["fields"]) == ["q"]


def test_task_note_and_its_task_are_one_result(organizer_client, meeting):
    _, task = create_task_note(meeting, "Book the hall", "Book the hall")

    [item] = search(organizer_client, "hall")["items"]

    assert (item["id"], item["taskStatus"]) == (str(task.id), "open")


def test_task_note_is_found_after_its_task_was_renamed(organizer_client, meeting):
    note, _ = create_task_note(meeting, "Book the hall", "Book the library")

    [item] = search(organizer_client, "hall")["items"]

    assert (item["id"], item["kind"], item["taskStatus"]) == (str(note.id), "task", None)


def test_note_names_its_agenda_item(organizer_client, meeting):
    create_note(meeting, text="Freeze", agenda_item_id=create_agenda_item(meeting).id)

    assert search(organizer_client, "freeze")["items"][0]["agendaItemTitle"] == "Spring fair"


def test_kind_filters_the_results(organizer_client, meeting):
    create_note(meeting, text="Freeze discussed")
    create_note(meeting, text="Freeze agreed", kind=NoteKind.DECISION)

    assert list_snippets(organizer_client, "freeze", kind="decision") == ["Freeze agreed"]


@pytest.mark.parametrize("limit", [1, 2, 50])
def test_pages_list_each_result_once_by_meeting_and_kind(organizer_client, limit):
    for number in (2, 1):
        starts_at = get_current_time() - timedelta(days=number)
        meeting = create_meeting(organizer_client.user, title=f"Zq {number}a", starts_at=starts_at)
        create_agenda_item(meeting, title=f"Zq {number}f")
        create_note(meeting, text=f"Zq {number}d")
        create_note(meeting, text=f"Zq {number}e")
        create_task(meeting, title=f"Zq {number}c")
        create_note(meeting, text=f"Zq {number}b", kind=NoteKind.DECISION)
    create_task(creator=organizer_client.user, title="Zq 0")

    items = list_results(organizer_client, "zq", limit=limit)

    assert [item["snippet"]["text"] for item in items] == [
        "Zq 0",
        *(f"Zq {number}{letter}" for number in (1, 2) for letter in "abcdef"),
    ]
