from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minutebook.agenda.models import MAX_AGENDA_ITEMS
from minutebook.core.clock import get_current_time
from tests.support.factories import (
    carry_tasks,
    create_agenda_item,
    create_meeting,
    create_note,
    create_task,
)


@pytest.fixture
def meeting(organizer_client):
    return create_meeting(organizer_client.user)


def list_titles(response):
    return [item["title"] for item in response.json["agendaItems"]]


def add_items(client, meeting, *items):
    return client.post(f"/meetings/{meeting.id}/agenda-items", json={"items": items})


def build_item_path(item):
    return f"/meetings/{item.meeting_id}/agenda-items/{item.id}"


def move_item(client, item, after_item_id):
    return client.post(f"{build_item_path(item)}/move", json={"afterItemId": after_item_id})


def test_items_are_appended_in_order(organizer_client, meeting):
    create_agenda_item(meeting, title="Welcome")

    response = add_items(organizer_client, meeting, {"title": " Budget "}, {"title": "Fair"})

    assert list_titles(response) == ["Welcome", "Budget", "Fair"]


def test_repeated_id_adds_no_second_item(organizer_client, meeting):
    item = {"id": uuid4(), "title": "Budget"}
    add_items(organizer_client, meeting, item)

    assert list_titles(add_items(organizer_client, meeting, item)) == ["Budget"]


def test_id_of_another_meetings_item_is_refused(organizer_client, outsider_client, meeting):
    foreign_item = create_agenda_item(create_meeting(outsider_client.user), title="Private")

    response = add_items(organizer_client, meeting, {"id": foreign_item.id, "title": "Budget"})

    assert (response.status_code, foreign_item.title) == (409, "Private")


def test_item_past_the_limit_is_refused(organizer_client, meeting):
    full_response = add_items(organizer_client, meeting, *[{"title": "Item"}] * MAX_AGENDA_ITEMS)

    response = add_items(organizer_client, meeting, {"title": "Budget"})

    assert len(list_titles(full_response)) == MAX_AGENDA_ITEMS
    assert response.json["error"]["code"] == "agenda_item_limit"


@pytest.mark.parametrize(
    "values",
    [
        {"title": " "},
        {"title": "x" * 201},
        {"presenter": "x" * 121},
        {"minutes": 241},
        {"minutes": -1},
    ],
)
def test_invalid_update_is_refused(organizer_client, meeting, values):
    response = organizer_client.patch(build_item_path(create_agenda_item(meeting)), json=values)

    assert list(response.json["error"]["fields"]) == list(values)


def test_update_changes_only_the_given_fields(organizer_client, meeting):
    item = create_agenda_item(meeting, title="Budget", presenter="Sam", minutes=10)

    organizer_client.patch(build_item_path(item), json={"presenter": None, "minutes": 240})

    assert (item.title, item.presenter, item.minutes) == ("Budget", None, 240)


def test_item_is_not_found_through_another_meeting(organizer_client, outsider_client, meeting):
    foreign_item = create_agenda_item(create_meeting(outsider_client.user))

    response = organizer_client.delete(f"/meetings/{meeting.id}/agenda-items/{foreign_item.id}")

    assert response.status_code == 404


def test_cancelled_meeting_is_read_only(organizer_client, meeting):
    meeting.cancelled_at = get_current_time()

    response = add_items(organizer_client, meeting, {"title": "Budget"})

    assert response.json["error"]["code"] == "meeting_cancelled"


def test_deleted_items_notes_move_to_other(organizer_client, meeting):
    item = create_agenda_item(meeting)
    create_note(meeting, agenda_item_id=item.id)

    response = organizer_client.delete(build_item_path(item))

    assert list_titles(response) == []
    assert [note["agendaItemId"] for note in response.json["notes"]] == [None]


def test_deleting_open_tasks_item_keeps_its_tasks(organizer_client, meeting):
    task = create_task(create_meeting(organizer_client.user))

    organizer_client.delete(build_item_path(carry_tasks(meeting, [task])))

    assert organizer_client.get(f"/tasks/{task.id}").status_code == 200


@given(moves=st.lists(st.tuples(st.integers(0, 3), st.integers(0, 3)), min_size=1, max_size=3))
def test_moves_match_list_insertion(organizer_client, moves):
    meeting = create_meeting(organizer_client.user)
    expected_items = [create_agenda_item(meeting, title=title) for title in "ABCD"]

    for from_index, to_index in moves:
        item = expected_items.pop(from_index)
        preceding_ids = [None, *(each.id for each in expected_items)]
        response = move_item(organizer_client, item, preceding_ids[to_index])
        expected_items.insert(to_index, item)

    assert list_titles(response) == [item.title for item in expected_items]


def test_move_after_a_deleted_item_is_a_conflict(organizer_client, meeting):
    response = move_item(organizer_client, create_agenda_item(meeting), uuid4())

    assert response.json["error"]["code"] == "conflict"


def test_deferred_item_is_in_the_follow_up(organizer_client, meeting):
    create_agenda_item(meeting, title="Welcome")
    item = create_agenda_item(meeting, title="Fees")
    organizer_client.patch(build_item_path(item), json={"isDeferred": True})

    response = organizer_client.post(
        "/meetings", json={"title": "February", "durationMin": 60, "previousMeetingId": meeting.id}
    )

    assert list_titles(response) == ["Fees"]


def test_item_deferred_after_finishing_reaches_an_existing_follow_up(organizer_client, meeting):
    item = create_agenda_item(meeting, title="Fees")
    meeting.finished_at = get_current_time()
    follow_up = create_meeting(organizer_client.user, previous_meeting_id=meeting.id)

    organizer_client.patch(build_item_path(item), json={"isDeferred": True})

    assert list_titles(organizer_client.get(f"/meetings/{follow_up.id}")) == ["Fees"]


def test_generated_item_cannot_be_deferred(organizer_client, meeting):
    item = carry_tasks(meeting, [])

    response = organizer_client.patch(build_item_path(item), json={"isDeferred": True})

    assert response.status_code == 409
