"""One record below a meeting's limit, only one of several concurrent requests succeeds."""

from io import BytesIO
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel, send_concurrently
from tests.support.factories import create_meeting
from tests.support.notes import build_note_body

REQUEST_COUNT = 6


@pytest.mark.parametrize(
    ("constant", "limit", "request_line", "body"),
    [
        ("notes.service.MAX_NOTES", 1, "PUT notes/{id}", build_note_body()),
        ("meetings.service.MAX_PARTICIPANTS", 2, "PUT guests/{id}", {"name": "Kim"}),
        ("agenda.service.MAX_AGENDA_ITEMS", 1, "POST agenda-items", {"items": [{"title": "Roof"}]}),
    ],
)
def test_organizer_cannot_exceed_a_limit(
    organizer_client, monkeypatch, constant, limit, request_line, body
):
    monkeypatch.setattr(f"minutebook.{constant}", limit)
    meeting = create_meeting(organizer_client.user)
    method, path = request_line.split()
    paths = [f"/meetings/{meeting.id}/{path.format(id=uuid4())}" for _ in range(REQUEST_COUNT)]

    statuses = send_concurrently(*((organizer_client, method, each, body) for each in paths))

    assert statuses.count(409) == REQUEST_COUNT - 1


def test_participant_cannot_exceed_the_proposal_limit(
    organizer_client, participant_client, monkeypatch
):
    monkeypatch.setattr("minutebook.agenda.proposals.MAX_PROPOSALS_PER_PARTICIPANT", 1)
    meeting = create_meeting(organizer_client.user, [participant_client.user])
    request = (participant_client, "POST", f"/meetings/{meeting.id}/proposals", {"title": "Roof"})

    assert send_concurrently(*[request] * REQUEST_COUNT).count(409) == REQUEST_COUNT - 1


def test_uploads_cannot_exceed_the_document_limit(organizer_client, monkeypatch):
    monkeypatch.setattr("minutebook.documents.service.MAX_DOCUMENTS", 1)
    meeting_id = create_meeting(organizer_client.user).id

    def upload_document():
        path = f"/meetings/{meeting_id}/documents/{uuid4()}"
        form = {"fileName": "Accounts.pdf", "file": (BytesIO(b"%PDF"), "upload")}
        return organizer_client.put(path, data=form).status_code

    assert sorted(run_in_parallel(upload_document)) == [200, 409, 409, 409]
