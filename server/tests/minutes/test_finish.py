from datetime import date

from minutebook.core.database import db
from minutebook.meetings.models import Attendance, Participant
from minutebook.tasks.models import TaskStatus
from tests.support.factories import (
    carry_tasks,
    create_agenda_item,
    create_meeting,
    create_note,
    create_task,
)
from tests.support.minutes import STARTS_AT, get_minutes


def post_finish(client, meeting):
    return client.post(f"/meetings/{meeting.id}/finish")


def list_attendance(response):
    return [participant["attendance"] for participant in response.json["participants"]]


def test_finishing_sets_the_status_to_held(organizer_client):
    meeting = create_meeting(organizer_client.user)

    assert post_finish(organizer_client, meeting).json["status"] == "held"


def test_finishing_again_changes_nothing(organizer_client):
    meeting = create_meeting(organizer_client.user)
    first_response = post_finish(organizer_client, meeting)

    assert post_finish(organizer_client, meeting).json == first_response.json


def test_cancelled_meeting_cannot_be_finished(organizer_client):
    meeting = create_meeting(organizer_client.user, cancelled_at=STARTS_AT)

    assert post_finish(organizer_client, meeting).json["error"]["code"] == "meeting_cancelled"


def test_everyone_is_present_when_only_a_guest_was_recorded(organizer_client):
    meeting = create_meeting(organizer_client.user, ["june@example.com"])
    meeting.participants.append(Participant(name="Lena", attendance=Attendance.PRESENT))

    assert list_attendance(post_finish(organizer_client, meeting)) == ["present"] * 3


def test_unmarked_participant_is_absent_when_attendance_was_taken(organizer_client):
    meeting = create_meeting(organizer_client.user, ["june@example.com"])
    meeting.participants[0].attendance = Attendance.PRESENT

    assert list_attendance(post_finish(organizer_client, meeting)) == ["present", "absent"]


def test_undated_meeting_starts_at_its_first_note(organizer_client):
    meeting = create_meeting(organizer_client.user, starts_at=None)
    create_note(meeting, created_at=STARTS_AT)

    assert post_finish(organizer_client, meeting).json["startsAt"] == "2027-01-04T18:30:00.000Z"


def test_undated_meeting_with_only_private_notes_starts_when_finished(organizer_client):
    meeting = create_meeting(organizer_client.user, starts_at=None)
    create_note(meeting, created_at=STARTS_AT, is_private=True)

    response = post_finish(organizer_client, meeting)

    assert response.json["startsAt"] == response.json["finishedAt"]


def test_deferred_item_reaches_a_follow_up_that_already_exists(organizer_client):
    meeting = create_meeting(organizer_client.user)
    create_agenda_item(meeting, title="Car park", is_deferred=True)
    follow_up = create_meeting(organizer_client.user, previous_meeting_id=meeting.id)

    post_finish(organizer_client, meeting)

    items = organizer_client.get(f"/meetings/{follow_up.id}").json["agendaItems"]
    assert [item["title"] for item in items] == ["Car park"]


def test_carried_task_is_listed_as_it_was_at_finishing_even_after_deletion(organizer_client):
    previous_meeting = create_meeting(organizer_client.user)
    task = create_task(previous_meeting, status=TaskStatus.IN_PROGRESS, due_date=date(2027, 3, 10))
    meeting = create_meeting(organizer_client.user, starts_at=STARTS_AT)
    carry_tasks(meeting, [task])
    post_finish(organizer_client, meeting)

    db.session.delete(task)

    [section] = get_minutes(organizer_client, meeting)["document"]["sections"]
    assert section["table"]["rows"] == [
        {"title": "Book the hall", "owner": "Ada Okafor", "due": "10 Mar", "status": "In progress"}
    ]
