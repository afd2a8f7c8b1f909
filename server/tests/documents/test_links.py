from datetime import timedelta
from urllib.parse import urlsplit

import pytest
import time_machine
from sqlalchemy import update

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.documents.links import list_document_links
from minutebook.meetings.models import Participant
from tests.support.client import ApiClient
from tests.support.documents import list_stored_files, upload_file


@pytest.fixture
def link_path(organizer_client, meeting):
    upload_file(organizer_client, meeting, b"%PDF accounts")
    [link] = list_document_links(meeting, "june@example.com")
    return urlsplit(link.url).path


@pytest.fixture
def browser(app):
    return ApiClient(app, prefix="")


def test_link_downloads_without_an_account(browser, link_path):
    assert browser.get(link_path).data == b"%PDF accounts"


@pytest.mark.parametrize(("elapsed_days", "status"), [(89, 200), (91, 404)])
def test_link_expires_after_90_days(browser, link_path, elapsed_days, status):
    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        assert browser.get(link_path).status_code == status


def test_link_stops_working_when_its_address_leaves_the_meeting(browser, link_path):
    db.session.execute(
        update(Participant).filter_by(email="june@example.com").values(email="jun@example.com")
    )

    assert "This link no longer works" in browser.get(link_path).text


def test_truncated_link_is_refused(browser, link_path):
    assert browser.get(link_path[:-4]).status_code == 404


def test_storage_failure_is_explained_on_a_page(browser, link_path):
    list_stored_files()[0].unlink()

    response = browser.get(link_path)

    assert (response.status_code, response.mimetype) == (503, "text/html")
