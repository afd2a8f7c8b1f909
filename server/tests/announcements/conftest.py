import pytest

from tests.support.factories import create_meeting
from tests.support.minutes import STARTS_AT


@pytest.fixture
def meeting(organizer_client, participant_client):
    participants = [participant_client.user, "june@example.com"]
    return create_meeting(organizer_client.user, participants, starts_at=STARTS_AT)
