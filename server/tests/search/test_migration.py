import pytest

from tests.support.factories import (
    carry_tasks,
    create_agenda_item,
    create_meeting,
    create_note,
    create_task,
)
from tests.support.minutes import create_finished_meeting, send_minutes
from tests.support.search import list_snippets


@pytest.mark.parametrize("query_text", ["note", "item", "summary"])
def test_stored_text_is_found(organizer_client, participant_client, repeat_migrations, query_text):
    meeting = create_finished_meeting(organizer_client.user, [participant_client.user])
    create_note(meeting, text="note")
    create_agenda_item(meeting, title="item")
    organizer_client.patch(f"/meetings/{meeting.id}/minutes", json={"summary": "summary"})
    send_minutes(organizer_client, meeting)

    repeat_migrations("0003")

    assert list_snippets(participant_client, query_text) == [query_text]


def test_stored_task_carried_from_another_organization_is_found(
    organizer_client, outsider_client, repeat_migrations
):
    task = create_task(create_meeting(organizer_client.user), title="Freeze")
    carry_tasks(create_meeting(outsider_client.user), [task])

    repeat_migrations("0003")

    assert list_snippets(outsider_client, "freeze") == ["Freeze"]
