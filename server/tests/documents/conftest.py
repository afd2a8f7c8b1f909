import pytest

from tests.support.documents import list_stored_files
from tests.support.factories import create_meeting


@pytest.fixture(autouse=True)
def _empty_storage(_isolate_test):
    for file in list_stored_files():
        file.unlink()


@pytest.fixture
def meeting(organizer_client, participant_client):
    return create_meeting(organizer_client.user, [participant_client.user, "june@example.com"])
