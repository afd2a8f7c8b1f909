import pytest

from tests.support.factories import create_meeting


@pytest.fixture
def meeting(organizer_client, participant_client):
    return create_meeting(organizer_client.user, [participant_client.user])
