import pytest

from tests.support.organizations import create_teammate_client, get_organization_path


@pytest.fixture
def admin_client(organizer_client):
    return organizer_client


@pytest.fixture
def member_client(admin_client):
    return create_teammate_client(admin_client, email="max@example.com", name="Max Weber")


@pytest.fixture
def path(admin_client):
    return get_organization_path(admin_client)
