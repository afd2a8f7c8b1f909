from datetime import timedelta
from hashlib import sha256

import pytest
from sqlalchemy import select

from minutebook.action_links.models import ActionToken
from minutebook.action_links.tokens import delete_expired_tokens
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.tasks.models import TaskStatus
from tests.support.task_emails import OWNER, list_link_paths


@pytest.fixture
def expired_path(link_path, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=30, seconds=1), tick=False)
    return link_path


def test_only_the_hash_is_stored(link_path):
    expected_hash = sha256(link_path.removeprefix("/t/").encode()).hexdigest()

    assert db.session.scalar(select(ActionToken.token_hash)) == expected_hash


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "x"), ("POST", "/emails")])
def test_responses_have_the_security_headers(browser, link_path, method, suffix):
    headers = browser.request(method, link_path + suffix).headers

    assert "default-src 'none'" in headers["Content-Security-Policy"]
    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


@pytest.mark.parametrize("token", ["abc", "a.b", "é.%00", "a" * 5000], ids=range(4))
def test_invalid_link_gets_its_page(browser, token):
    response = browser.get(f"/t/{token}")

    assert response.status_code == 404
    assert "This link does not work" in response.text


def test_link_works_for_30_days(browser, link_path, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=29, hours=23))

    assert browser.get(link_path).status_code == 200


def test_five_visits_to_an_expired_link_send_one_working_link(browser, expired_path, mailer):
    responses = [browser.get(expired_path) for _ in range(5)]

    [message] = mailer.deliver()

    assert "Link expired, a new one has been sent" in responses[-1].text
    assert message["To"] == OWNER
    assert browser.get(list_link_paths(message)[0]).status_code == 200


def test_head_on_an_expired_link_sends_nothing(browser, expired_path, mailer):
    browser.request("HEAD", expired_path)

    assert mailer.deliver() == []


def test_expired_link_returns_the_unsent_comment(browser, expired_path):
    response = browser.post(expired_path, data={"action": "comment", "body": "Hall booked"})

    assert response.status_code == 410
    assert "Hall booked" in response.text


def test_former_owner_gets_no_replacement(browser, task, expired_path, mailer):
    browser.get(expired_path)

    task.owner_email = "y@test.example"

    assert mailer.deliver() == []


def test_former_owner_cannot_change_the_task(browser, task, link_path):
    task.owner_email = "y@test.example"

    response = browser.post(link_path, data={"action": "status", "status": "done"})

    assert "This task has a new owner" in response.text
    assert task.status == TaskStatus.OPEN


@pytest.mark.parametrize("suffix", ["", "/emails"])
def test_former_owner_cannot_read_the_task(browser, task, link_path, suffix):
    task.owner_email = "y@test.example"

    assert task.title not in browser.get(link_path + suffix).text


def test_deleted_task_gets_its_page(browser, organizer_client, task, link_path):
    organizer_client.delete(f"/tasks/{task.id}")

    response = browser.get(link_path)

    assert response.status_code == 410
    assert "This task was deleted" in response.text


@pytest.mark.parametrize(("age_days", "expected_status"), [(390, 410), (400, 404)])
def test_token_is_deleted_a_year_after_it_expires(
    browser, link_path, time_machine, age_days, expected_status
):
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    delete_expired_tokens()

    assert browser.get(link_path).status_code == expected_status
