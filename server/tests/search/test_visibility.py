import pytest
from sqlalchemy import delete

from minutebook.core.database import db
from minutebook.meetings.models import Participant
from minutebook.minutes.versions import get_current_document, store_version
from tests.support.factories import (
    carry_tasks,
    create_agenda_item,
    create_meeting,
    create_note,
    create_organization,
    create_task,
)
from tests.support.meetings import post_follow_up
from tests.support.minutes import create_finished_meeting, send_minutes
from tests.support.search import list_snippets, search

pytestmark = pytest.mark.usefixtures("_use_each_strategy")


@pytest.fixture
def meeting(organizer_client, participant_client):
    return create_finished_meeting(organizer_client.user, [participant_client.user])


def set_summary(client, meeting, summary):
    client.patch(f"/meetings/{meeting.id}/minutes", json={"summary": summary})


def add_every_kind(client, meeting):
    meeting.title = "Freeze meeting"
    create_note(meeting, text="Freeze note")
    create_task(meeting, title="Freeze task")
    create_agenda_item(meeting, title="Freeze item")
    set_summary(client, meeting, "Freeze summary")
    send_minutes(client, meeting)


@pytest.mark.parametrize("client_name", ["organizer_client", "participant_client"])
def test_participant_finds_every_kind_once(request, organizer_client, meeting, client_name):
    add_every_kind(organizer_client, meeting)

    items = search(request.getfixturevalue(client_name), "freeze")["items"]

    assert [item["kind"] for item in items] == ["meeting", "task", "note", "agendaItem", "minutes"]


def test_outsider_finds_nothing(organizer_client, outsider_client, meeting):
    add_every_kind(organizer_client, meeting)
    create_task(creator=organizer_client.user, title="Freeze alone")

    assert list_snippets(outsider_client, "freeze") == []


def test_removed_participant_finds_nothing(organizer_client, participant_client, meeting):
    add_every_kind(organizer_client, meeting)

    db.session.execute(delete(Participant).filter_by(email=participant_client.user.email))

    assert list_snippets(participant_client, "freeze") == []


def test_task_owner_outside_the_meeting_finds_only_the_task(outsider_client, meeting):
    create_note(meeting, text="Freeze note")
    create_task(meeting, title="Freeze task", owner_email=outsider_client.user.email)

    [item] = search(outsider_client, "freeze")["items"]

    assert (item["kind"], item["meeting"]) == ("task", None)


def test_carried_task_is_found_without_its_siblings(outsider_client, meeting):
    create_task(meeting, title="Freeze sibling")
    task = create_task(meeting, title="Freeze carried")
    carry_tasks(create_meeting(meeting.organizer, [outsider_client.user]), [task])

    assert list_snippets(outsider_client, "freeze") == ["Freeze carried"]


def test_task_carried_from_another_organization_is_found(organizer_client, outsider_client):
    previous = create_meeting(organizer_client.user, organization_id=create_organization().id)
    create_task(previous, title="Freeze carried")

    post_follow_up(
        organizer_client, previous.id, participants=[{"email": outsider_client.user.email}]
    )

    assert list_snippets(outsider_client, "freeze") == ["Freeze carried"]


def test_private_note_is_found_only_by_its_author(organizer_client, participant_client, meeting):
    create_note(meeting, participant_client.user, text="Freeze", is_private=True)

    assert list_snippets(participant_client, "freeze") == ["Freeze"]
    assert list_snippets(organizer_client, "freeze") == []


def test_unsent_summary_is_the_organizers_alone(organizer_client, participant_client, meeting):
    for summary in ("Freeze first", "Freeze second"):
        set_summary(organizer_client, meeting, summary)
        send_minutes(organizer_client, meeting)
    set_summary(organizer_client, meeting, "Freeze draft")
    store_version(meeting, get_current_document(meeting))

    assert list_snippets(organizer_client, "freeze") == ["Freeze draft"]
    assert list_snippets(participant_client, "freeze") == ["Freeze second"]
