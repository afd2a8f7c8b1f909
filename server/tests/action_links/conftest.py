from urllib.parse import urlsplit

import pytest

from minutebook.action_links.tokens import create_task_link
from tests.support.client import ApiClient
from tests.support.factories import create_meeting, create_task
from tests.support.task_emails import OWNER


@pytest.fixture
def browser(app):
    return ApiClient(app, prefix="")


@pytest.fixture
def task(organizer_client):
    return create_task(create_meeting(organizer_client.user), owner_email=OWNER)


@pytest.fixture
def link_path(task):
    return urlsplit(create_task_link(task, OWNER)).path
