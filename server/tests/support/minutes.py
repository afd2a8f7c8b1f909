from datetime import UTC, datetime

from minutebook.core.translation import Language
from minutebook.minutes.finish import finish_meeting
from minutebook.minutes.source import MinutesSource
from tests.support.factories import create_meeting, store_record

STARTS_AT = datetime(2027, 1, 4, 18, 30, tzinfo=UTC)


def create_finished_meeting(organizer, participants=(), **values):
    meeting = create_meeting(organizer, participants, **{"starts_at": STARTS_AT} | values)
    finish_meeting(meeting)
    return store_record(meeting)


def build_source(**values):
    defaults = {
        "language": Language.ENGLISH,
        "time_zone": "Europe/London",
        "title": "January board meeting",
        "starts_at": STARTS_AT,
    }
    return MinutesSource(**defaults | values)


def build_motion(**values):
    counts = {"votes_for": None, "votes_against": None, "abstentions": None}
    return {"mover": "Ada", "seconder": None, "outcome": "carried"} | counts | values


def get_minutes(client, meeting):
    return client.get(f"/meetings/{meeting.id}/minutes").json


def send_minutes(client, meeting, **body):
    return client.post(f"/meetings/{meeting.id}/minutes/send", json=body)


def list_deliveries(client, meeting, kind="minutes"):
    """Return the latest batch, keyed by recipient."""
    items = client.get(f"/meetings/{meeting.id}/deliveries?kind={kind}").json["items"]
    return {item["email"]: item for item in items}


def list_paragraph_texts(document):
    return [each["text"] for section in document["sections"] for each in section["paragraphs"]]
