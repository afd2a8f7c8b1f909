"""The output of gunicorn and of the worker identifies requests and reveals nothing."""

import socket
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from minutebook.action_links.tokens import create_task_link
from minutebook.core.database import db
from tests.faults.outbox import queue_reset_code, wait_for_sent_emails
from tests.faults.postgresql import FAST_SHUTDOWN
from tests.faults.processes import wait_until
from tests.faults.smtp import SMTP_PASSWORD
from tests.support.accounts import SIX_DIGIT_CODE
from tests.support.factories import PASSWORD, create_task, format_timestamp
from tests.support.mailer import get_text
from tests.support.scenario import get_token

NOTE_TEXT = "confidential"
# PostgreSQL quotes the row or the value in its report of each of these failures.
FAILING_STATEMENTS = {
    "check": "ALTER TABLE {table} ADD CONSTRAINT fault CHECK (false) NOT VALID",
    "cast": "ALTER TABLE {table} ADD CONSTRAINT fault CHECK ({column}::integer > 0) NOT VALID",
}


@pytest.fixture(params=FAILING_STATEMENTS)
def break_table(request):
    """Returns a function that makes every insert and update of a table fail."""
    tables = []

    def add_constraint(table, column):
        statement = FAILING_STATEMENTS[request.param].format(table=table, column=column)
        db.session.execute(text(statement))
        db.session.commit()
        tables.append(table)

    yield add_constraint
    for table in tables:
        db.session.execute(text(f"ALTER TABLE {table} DROP CONSTRAINT fault"))
    db.session.commit()


@pytest.fixture
def task_token(meeting):
    return get_token(create_task_link(create_task(meeting), meeting.organizer.email))


@pytest.fixture
def api(deployment, task_token):
    return deployment.start_api()


@pytest.fixture
def client(api, meeting):
    return api.create_client(meeting.organizer)


@pytest.fixture
def list_logged_secrets(deployment, client, task_token):
    secrets = [
        NOTE_TEXT,
        PASSWORD,
        SMTP_PASSWORD,
        task_token,
        client.headers["Authorization"].removeprefix("Bearer "),
        deployment.environment["SECRET_KEY"],
        httpx.URL(deployment.environment["DATABASE_URL"]).password,
    ]
    return lambda *others: [each for each in (*secrets, *others) if each in deployment.read_logs()]


def put_note(client, meeting_id):
    body = {"kind": "note", "text": NOTE_TEXT, "updatedAt": format_timestamp()}
    return client.put(f"/meetings/{meeting_id}/notes/{uuid4()}", json=body)


def post_page_comment(client, api, token):
    form = {"action": "comment", "body": NOTE_TEXT, "form_id": str(uuid4())}
    return client.post(f"{api.url}/t/{token}", data=form)


def list_request_lines(api, response):
    request_id = response.headers["X-Request-Id"]
    return [line for line in api.read_log().splitlines() if f"request_id={request_id}" in line]


def test_request_is_logged_with_the_id_of_its_response(api, client, meeting):
    [line] = list_request_lines(api, put_note(client, meeting.id))

    assert "PUT /api/v1/meetings/<uuid:meeting_id>/notes/<uuid:note_id> 204" in line


def test_normal_use_logs_no_secret(
    deployment, api, client, meeting, task_token, list_logged_secrets
):
    put_note(client, meeting.id).raise_for_status()
    client.get("/search", params={"q": NOTE_TEXT}).raise_for_status()
    client.post("/auth/sign-in", json={"email": "ada@example.com", "password": PASSWORD})
    api.get_page(f"/t/{task_token}").raise_for_status()
    queue_reset_code("sam@example.com")
    deployment.start_worker()
    wait_for_sent_emails(1)

    [code] = SIX_DIGIT_CODE.findall(get_text(deployment.smtp_server.list_messages()[0]))
    assert list_logged_secrets(f" {code}") == []


def test_500_is_logged_with_its_request_id_and_no_secret(
    api, client, meeting, break_table, list_logged_secrets
):
    break_table("notes", "text")

    response = put_note(client, meeting.id)

    assert response.status_code == 500
    assert " ERROR " in list_request_lines(api, response)[0]
    assert list_logged_secrets() == []


def test_failing_page_logs_no_secret(api, client, task_token, break_table, list_logged_secrets):
    break_table("comments", "body")

    response = post_page_comment(client, api, task_token)

    assert response.status_code >= 500
    assert list_logged_secrets() == []


def test_failing_job_logs_no_row(deployment, break_table):
    queue_reset_code("sam@example.com")
    break_table("emails", "recipient")

    worker = deployment.start_worker()

    wait_until(lambda: "psycopg.errors." in worker.read_log(), "the job's failure")
    assert "sam@example.com" not in worker.read_log()


def test_database_outage_logs_no_secret(
    cluster, api, client, meeting, task_token, list_logged_secrets
):
    meeting_id = meeting.id
    db.session.commit()
    cluster.stop(FAST_SHUTDOWN)

    responses = [put_note(client, meeting_id), post_page_comment(client, api, task_token)]

    assert [response.status_code for response in responses] == [503, 503]
    assert list_logged_secrets() == []


def test_malformed_request_logs_no_secret(api, task_token, list_logged_secrets):
    url = httpx.URL(api.url)

    with socket.create_connection((url.host, url.port)) as connection:
        connection.sendall(f"GET /t/{task_token}?q={NOTE_TEXT}\r\n\r\n".encode())
        status_line = connection.makefile().readline()

    assert " 400 " in status_line
    assert list_logged_secrets() == []
