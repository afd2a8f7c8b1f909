import signal
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.faults.outbox import expire_claims, queue_reset_code, wait_for_sent_emails
from tests.faults.processes import wait_until
from tests.faults.smtp import create_certificate
from tests.support.factories import create_meeting

RECIPIENTS = [f"member{index:03}@example.com" for index in range(150)]


def kill_worker_at(command, deployment, smtp_server):
    """Kill a worker while it waits for the reply to command, and start another."""
    smtp_server.replies[command] = None
    worker = deployment.start_worker()
    wait_until(lambda: smtp_server.has_received(command), command)
    worker.stop(signal.SIGKILL)
    del smtp_server.replies[command]
    deployment.start_worker()
    expire_claims()


def test_two_apis_and_two_workers_send_each_email_once(deployment, meeting, smtp_server):
    large_meeting = create_meeting(meeting.organizer, RECIPIENTS)
    path = f"/meetings/{large_meeting.id}/agenda/send"
    workers = [deployment.start_worker() for _ in range(2)]
    clients = [deployment.start_api().create_client(meeting.organizer) for _ in range(2)]
    body = {"batchId": str(uuid4())}

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda client: client.post(path, json=body), clients))
    wait_for_sent_emails(len(RECIPIENTS) + 1)
    exit_statuses = [worker.stop(signal.SIGTERM) for worker in workers]

    assert ([each.status_code for each in responses], exit_statuses) == ([204, 204], [0, 0])
    assert smtp_server.list_recipients() == ["ada@example.com", *RECIPIENTS]


def test_killing_a_worker_before_smtp_accepts_delivers_once(deployment, smtp_server):
    for recipient in RECIPIENTS[:5]:
        queue_reset_code(recipient)

    kill_worker_at("RCPT", deployment, smtp_server)

    wait_for_sent_emails(5)
    assert smtp_server.list_recipients() == RECIPIENTS[:5]


def test_killing_a_worker_after_smtp_accepts_repeats_the_message_id(deployment, smtp_server):
    queue_reset_code("sam@example.com")

    kill_worker_at("END_OF_DATA", deployment, smtp_server)

    wait_for_sent_emails(1)
    first_message, second_message = smtp_server.list_messages()
    assert first_message["Message-ID"] == second_message["Message-ID"]


def test_request_is_answered_while_smtp_hangs(deployment, meeting, smtp_server):
    client = deployment.start_api().create_client(meeting.organizer)
    smtp_server.replies["END_OF_DATA"] = None
    client.post(f"/meetings/{meeting.id}/agenda/send", json={"batchId": str(uuid4())})
    worker = deployment.start_worker()
    wait_until(lambda: smtp_server.has_received("END_OF_DATA"), "the delivery")
    [delivery] = client.get(f"/meetings/{meeting.id}/deliveries?kind=agenda").json()["items"]

    # This request locks the rows of the email that is being sent and of its meeting.
    response = client.post(f"/meetings/{meeting.id}/deliveries/{delivery['id']}/retry", json={})

    assert response.status_code == 200
    assert "will be retried" not in worker.read_log()


def test_hanging_smtp_times_out_and_the_email_is_retried(deployment, smtp_server):
    queue_reset_code("sam@example.com")
    smtp_server.replies["RCPT"] = None
    deployment.start_worker()
    wait_until(lambda: smtp_server.has_received("RCPT"), "the first attempt")

    del smtp_server.replies["RCPT"]

    wait_for_sent_emails(1)
    assert (smtp_server.list_recipients(), smtp_server.connection_count) == (["sam@example.com"], 2)


@pytest.mark.parametrize("scheme", ["smtps", "smtp+starttls"])
def test_login_and_message_are_encrypted(deployment, smtp_server, tmp_path, scheme):
    certificate_path, smtp_server.tls_context = create_certificate(tmp_path, "trusted")
    smtp_server.scheme = scheme
    deployment.environment["SSL_CERT_FILE"] = str(certificate_path)
    queue_reset_code("sam@example.com")

    deployment.start_worker()

    wait_for_sent_emails(1)
    assert {("AUTH", True), ("DATA", True)} <= set(smtp_server.commands)


@pytest.mark.parametrize("scheme", ["smtps", "smtp+starttls"])
def test_untrusted_certificate_gets_no_login(deployment, smtp_server, tmp_path, scheme):
    _, smtp_server.tls_context = create_certificate(tmp_path, "untrusted")
    smtp_server.scheme = scheme
    queue_reset_code("sam@example.com")

    worker = deployment.start_worker()

    wait_until(lambda: "SSLCertVerificationError" in worker.read_log(), "the refusal")
    assert not smtp_server.has_received("AUTH")
