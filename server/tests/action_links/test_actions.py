from datetime import date, datetime
from unittest.mock import Mock
from urllib.parse import urlsplit
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy.exc import OperationalError

from minutebook.action_links.service import MAX_DAILY_ACTIONS
from minutebook.action_links.tokens import create_task_link
from minutebook.tasks.models import CommentChannel, TaskStatus
from minutebook.tasks.queries import list_comments
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_comment
from tests.support.mailer import get_text
from tests.support.task_emails import OWNER, assign_task, deliver_after_delay, list_link_paths

MARK_DONE = {"action": "status", "status": "done"}


def build_comment_form(body="The hall is booked."):
    return {"action": "comment", "form_id": str(uuid4()), "body": body}


def list_bodies(task):
    return [comment.body for comment in list_comments(task.id)]


def test_opening_links_changes_nothing_until_the_post(organizer_client, browser, mailer):
    task_path = f"/tasks/{assign_task(organizer_client)}"
    [message] = deliver_after_delay(mailer)
    initial_task = organizer_client.get(task_path).json
    link_paths = list_link_paths(message)

    responses = [
        browser.request(method, path) for path in link_paths for method in ("HEAD", "GET", "GET")
    ]

    assert {response.status_code for response in responses} == {200}
    assert organizer_client.get(task_path).json == initial_task
    assert "Emails off" not in responses[-1].text
    assert browser.post(link_paths[0], data=MARK_DONE).status_code == 303
    assert organizer_client.get(task_path).json["status"] == "done"


@pytest.mark.parametrize(
    ("initial_status", "status", "expected_body"),
    [
        (TaskStatus.OPEN, "done", "Marked as done."),
        (TaskStatus.OPEN, "inProgress", "Marked as in progress."),
        (TaskStatus.DONE, "open", "Reopened the task."),
    ],
)
def test_status_change_adds_a_comment_via_email(
    browser, task, link_path, initial_status, status, expected_body
):
    task.status = initial_status

    browser.post(link_path, data={"action": "status", "status": status})

    [comment] = list_comments(task.id)
    assert task.status == status
    assert (comment.author["email"], comment.body, comment.via) == (OWNER, expected_body, "email")


def test_due_date_changes(browser, task, link_path):
    browser.post(link_path, data={"action": "due_date", "due_date": "2027-03-10"})

    assert task.due_date == date(2027, 3, 10)
    assert list_bodies(task) == ["Changed the due date to Wednesday, 10 March 2027."]


@pytest.mark.parametrize("form", [MARK_DONE, build_comment_form()], ids=["status", "comment"])
def test_double_submit_adds_one_comment(browser, task, link_path, form):
    responses = run_in_parallel(lambda: browser.post(link_path, data=form), thread_count=2)

    assert [response.status_code for response in responses] == [303, 303]
    assert len(list_bodies(task)) == 1


def test_other_text_from_the_same_form_is_a_new_comment(browser, task, link_path):
    form = build_comment_form("First")
    browser.post(link_path, data=form)

    browser.post(link_path, data=form | {"body": "Second"})

    assert list_bodies(task) == ["First", "Second"]


def test_line_break_counts_as_one_character(browser, task, link_path):
    browser.post(link_path, data=build_comment_form("a" * 1998 + "\r\nb"))

    assert list_bodies(task) == ["a" * 1998 + "\nb"]


@pytest.mark.parametrize(
    ("form", "expected_error"),
    [
        (build_comment_form(" \r\n"), "Write a comment first."),
        (build_comment_form("a" * 2001), "up to 2000 characters"),
        ({"action": "comment", "body": "No form id"}, "Please try again."),
        ({"action": "due_date", "due_date": "2027-02-30"}, "Choose a date"),
        ({"action": "due_date", "due_date": "0027-03-10"}, "Choose a date"),
        ({"action": "status", "status": "cancelled"}, "Please try again."),
        ({}, "Nothing was changed."),
    ],
)
def test_bad_input_shows_its_error(browser, task, link_path, form, expected_error):
    response = browser.post(link_path, data=form)

    assert (response.status_code, list_bodies(task)) == (400, [])
    assert expected_error in response.text


def test_refused_comment_stays_in_the_form(browser, link_path):
    body = "a" * 2001

    assert f">{body}</textarea>" in browser.post(link_path, data=build_comment_form(body)).text


def test_oversized_form_gets_a_page(browser, link_path):
    response = browser.post(link_path, data=build_comment_form("a" * 2_000_000))

    assert (response.status_code, response.mimetype) == (413, "text/html")


def test_database_outage_returns_the_unsent_comment(browser, link_path, monkeypatch):
    error = OperationalError("SELECT", None, ConnectionError())
    monkeypatch.setattr("minutebook.action_links.routes.get_action_token", Mock(side_effect=error))

    response = browser.post(link_path, data=build_comment_form())

    assert response.status_code == 503
    assert ">The hall is booked.</textarea>" in response.text


def test_actions_past_the_daily_limit_are_refused(browser, task, link_path):
    for _ in range(MAX_DAILY_ACTIONS):
        create_comment(task, via=CommentChannel.EMAIL)

    assert browser.post(link_path, data=build_comment_form()).status_code == 429


def test_creator_gets_one_email_for_several_actions(browser, link_path, mailer):
    browser.post(link_path, data=build_comment_form())
    browser.post(link_path, data=MARK_DONE)

    [message] = deliver_after_delay(mailer)

    assert message["To"] == "ada@example.com"
    assert f"as done.\n\n{OWNER} wrote:\n> The hall is booked.\n\nOpen task" in get_text(message)


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Asia/Kolkata", "Pacific/Auckland"])
@pytest.mark.parametrize(("day", "expected_prefix"), [(10, ">Due"), (11, ">Overdue: was due")])
def test_task_is_overdue_by_the_organizations_date(
    browser, task, time_machine, time_zone, day, expected_prefix
):
    time_machine.move_to(datetime(2027, 3, day, 19, tzinfo=ZoneInfo(time_zone)).timestamp())
    task.organization.time_zone = time_zone
    task.due_date = date(2027, 3, 10)

    response = browser.get(urlsplit(create_task_link(task, OWNER)).path)

    assert f"{expected_prefix} Wednesday, 10 March 2027" in response.text


def test_markup_stays_text(browser, task, link_path):
    markup = '"></textarea><i>a & b</i>'
    task.title = task.description = task.meeting.title = task.creator.name = markup
    task.organization.name = markup
    create_comment(task, body=markup, author_email=task.creator.email)

    pages = [
        browser.post(link_path, data=build_comment_form(markup * 100)).text,
        browser.get(f"{link_path}/emails").text,
    ]

    assert ["<i>" in page for page in pages] == [False, False]
    assert all("&lt;i&gt;a &amp; b" in page for page in pages)
