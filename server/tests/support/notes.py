"""Note requests as the app's write queue sends them."""

from uuid import uuid4

from tests.support.factories import format_timestamp

MOTION = {
    "mover": "Sam Lind",
    "seconder": None,
    "votesFor": 4,
    "votesAgainst": 1,
    "abstentions": None,
    "outcome": "carried",
}


def build_note_body(**values):
    defaults = {"kind": "note", "text": "Book the hall", "taskId": str(uuid4())}
    return defaults | {"updatedAt": format_timestamp()} | values


def put_note(client, meeting, note_id=None, **values):
    path = f"/meetings/{meeting.id}/notes/{note_id or uuid4()}"
    return client.put(path, json=build_note_body(**values))


def add_note(client, meeting, **values):
    """Create a note an hour ago, so that later edits can be dated in the past. Return its id."""
    note_id = uuid4()
    values = {"updatedAt": format_timestamp(hours=-1)} | values
    assert put_note(client, meeting, note_id, **values).status_code == 204
    return note_id


def patch_note(client, meeting, note_id, **values):
    body = {"updatedAt": format_timestamp()} | values
    return client.patch(f"/meetings/{meeting.id}/notes/{note_id}", json=body)


def delete_note(client, meeting, note_id, **query):
    return client.delete(f"/meetings/{meeting.id}/notes/{note_id}", query_string=query)


def list_notes(client, meeting):
    return client.get(f"/meetings/{meeting.id}").json["notes"]


def list_tasks(client, meeting):
    return client.get(f"/meetings/{meeting.id}").json["tasks"]
