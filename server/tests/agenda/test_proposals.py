from uuid import uuid4

import pytest

from minutebook.agenda.models import MAX_AGENDA_ITEMS, MAX_PROPOSALS_PER_PARTICIPANT
from minutebook.core.clock import get_current_time
from tests.support.factories import create_meeting


@pytest.fixture
def meeting(organizer_client, participant_client):
    return create_meeting(organizer_client.user, [participant_client.user, "priya@example.com"])


@pytest.fixture
def proposal_path(participant_client, meeting):
    [proposal] = propose_item(participant_client, meeting).json["proposals"]
    return f"/meetings/{meeting.id}/proposals/{proposal['id']}"


def propose_item(client, meeting, **values):
    return client.post(f"/meetings/{meeting.id}/proposals", json={"title": "Bike racks"} | values)


@pytest.mark.usefixtures("proposal_path")
def test_organizer_sees_the_proposal_and_its_proposer(organizer_client, meeting):
    [proposal] = organizer_client.get(f"/meetings/{meeting.id}").json["proposals"]

    assert (proposal["title"], proposal["proposer"]["name"]) == ("Bike racks", "Sam Lind")


def test_other_participant_neither_sees_nor_deletes_it(outsider_client, meeting, proposal_path):
    outsider_client.user.email = "priya@example.com"

    assert outsider_client.get(f"/meetings/{meeting.id}").json["proposals"] == []
    assert outsider_client.delete(proposal_path).status_code == 404


def test_accepted_proposal_becomes_an_item_of_its_proposer(organizer_client, proposal_path):
    response = organizer_client.post(f"{proposal_path}/accept")

    [item] = response.json["agendaItems"]
    assert (item["title"], item["presenter"]) == ("Bike racks", "Sam Lind")
    assert response.json["proposals"] == []


def test_proposal_is_kept_when_the_agenda_is_full(organizer_client, meeting, proposal_path):
    items = [{"title": "Item"}] * MAX_AGENDA_ITEMS
    organizer_client.post(f"/meetings/{meeting.id}/agenda-items", json={"items": items})

    response = organizer_client.post(f"{proposal_path}/accept")

    assert response.json["error"]["code"] == "agenda_item_limit"
    assert len(organizer_client.get(f"/meetings/{meeting.id}").json["proposals"]) == 1


def test_proposer_cannot_accept(participant_client, proposal_path):
    assert participant_client.post(f"{proposal_path}/accept").status_code == 403


@pytest.mark.parametrize("client_name", ["organizer_client", "participant_client"])
def test_declining_or_withdrawing_adds_no_item(request, client_name, proposal_path):
    response = request.getfixturevalue(client_name).delete(proposal_path)

    assert (response.json["proposals"], response.json["agendaItems"]) == ([], [])


def test_repeated_id_adds_no_second_proposal(participant_client, meeting):
    proposal_id = uuid4()
    propose_item(participant_client, meeting, id=proposal_id)

    assert len(propose_item(participant_client, meeting, id=proposal_id).json["proposals"]) == 1


def test_proposal_past_the_limit_is_refused(participant_client, meeting):
    for _ in range(MAX_PROPOSALS_PER_PARTICIPANT):
        assert propose_item(participant_client, meeting).status_code == 200

    assert propose_item(participant_client, meeting).json["error"]["code"] == "proposal_limit"


@pytest.mark.parametrize(
    ("column", "expected_code"),
    [("finished_at", "meeting_finished"), ("cancelled_at", "meeting_cancelled")],
)
def test_closed_meeting_takes_no_proposal(participant_client, meeting, column, expected_code):
    setattr(meeting, column, get_current_time())

    assert propose_item(participant_client, meeting).json["error"]["code"] == expected_code


def test_proposer_without_an_account_name_has_their_participant_name(participant_client, meeting):
    participant_client.user.name, meeting.participants[1].name = None, "Treasurer Sam"

    [proposal] = propose_item(participant_client, meeting).json["proposals"]

    assert proposal["proposer"]["name"] == "Treasurer Sam"
