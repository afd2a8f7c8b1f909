from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.meetings.models import Meeting
from tests.support.factories import create_meeting, create_project
from tests.support.meetings import build_meeting_body, list_emails, list_item_titles, post_meeting


def count_meetings():
    return db.session.scalar(select(func.count()).select_from(Meeting))


@pytest.mark.parametrize(
    ("starts_at", "expected_status"), [(None, "draft"), ("2027-02-08T18:30:00Z", "scheduled")]
)
def test_start_time_determines_status(organizer_client, starts_at, expected_status):
    response = post_meeting(organizer_client, startsAt=starts_at)

    assert response.json["status"] == expected_status


def test_participants_are_normalized_and_follow_the_organizer(organizer_client):
    emails = [" Sam@Example.com ", "sam@example.com", "ADA@example.com"]

    response = post_meeting(organizer_client, participants=[{"email": each} for each in emails])

    assert list_emails(response) == ["ada@example.com", "sam@example.com"]


def test_agenda_items_keep_their_order(organizer_client):
    titles = ["Welcome", "Budget", "Any other business"]

    response = post_meeting(organizer_client, agendaItems=[{"title": each} for each in titles])

    assert list_item_titles(response) == titles


@pytest.mark.parametrize("trial_ends_at", [None, get_current_time() - timedelta(seconds=1)])
def test_free_plan_cannot_create_meeting(participant_client, trial_ends_at):
    participant_client.user.trial_ends_at = trial_ends_at

    response = post_meeting(participant_client)

    assert (response.status_code, response.json["error"]["code"]) == (403, "plan_required")
    assert count_meetings() == 0


@pytest.mark.parametrize(
    "values",
    [
        {"title": " "},
        {"title": "x" * 121},
        {"durationMin": 4},
        {"durationMin": 601},
        {"videoLink": "javascript:alert(1)"},
        {"quorum": 0},
        {"participants": [{"email": "june@"}]},
    ],
)
def test_invalid_field_is_rejected(organizer_client, values):
    response = post_meeting(organizer_client, **values)

    assert response.status_code == 400


@pytest.mark.parametrize(("invited_count", "expected_status"), [(199, 201), (200, 409)])
def test_participant_limit_counts_the_organizer(organizer_client, invited_count, expected_status):
    people = [{"email": f"person{index}@example.com"} for index in range(invited_count)]

    response = post_meeting(organizer_client, participants=people)

    assert response.status_code == expected_status


def test_project_of_another_organization_is_dropped(organizer_client, outsider_client):
    project = create_project(outsider_client.user.organization)

    response = post_meeting(organizer_client, projectId=str(project.id))

    assert response.json["project"] is None


def test_repeated_id_updates_the_first_meeting(organizer_client):
    values = {"id": str(uuid4()), "agendaItems": [{"title": "Welcome"}]}
    post_meeting(organizer_client, **values)

    response = post_meeting(organizer_client, title="Corrected", **values)

    assert count_meetings() == 1
    assert (response.json["title"], list_item_titles(response)) == ("Corrected", ["Welcome"])


def test_concurrent_requests_with_one_id_create_one_meeting(app, organizer_client):
    body = build_meeting_body(id=str(uuid4()))
    headers = {"Authorization": f"Bearer {organizer_client.token}"}
    db.session.commit()

    def send_request(_):
        return app.test_client().post("/api/v1/meetings", json=body, headers=headers).status_code

    with ThreadPoolExecutor(4) as executor:
        statuses = list(executor.map(send_request, range(4)))

    assert (statuses, count_meetings()) == ([201] * 4, 1)


def test_id_of_another_organizers_meeting_is_a_conflict(organizer_client, outsider_client):
    meeting = create_meeting(organizer_client.user)

    response = post_meeting(outsider_client, id=str(meeting.id))

    assert (response.status_code, meeting.title) == (409, "January board meeting")
