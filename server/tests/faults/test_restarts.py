import os
import signal

import pytest
from sqlalchemy import func, select

from minutebook.core.database import db
from minutebook.notes.models import Note
from minutebook.task_emails.models import TaskEvent
from minutebook.tasks.models import Task
from tests.faults.outbox import queue_reset_code
from tests.faults.postgresql import FAST_SHUTDOWN, IMMEDIATE_SHUTDOWN
from tests.faults.processes import wait_until
from tests.faults.write_load import CONNECTION_ERROR, WriteLoad


def assert_each_write_exists_once(load):
    expected_ids = sorted(load.acknowledged_ids)
    assert sorted(db.session.scalars(select(Note.id))) == expected_ids
    assert sorted(db.session.scalars(select(Task.note_id))) == expected_ids
    assert db.session.scalar(select(func.count()).select_from(TaskEvent)) == len(expected_ids)


def test_writes_survive_killing_the_api(deployment, meeting):
    api = deployment.start_api()

    with WriteLoad(api, meeting) as load:
        for _ in range(3):
            load.wait_for_writes()
            api.stop(signal.SIGKILL)
            api.start()
        load.wait_for_writes()

    assert set(load.outcomes) == {204, CONNECTION_ERROR}
    assert_each_write_exists_once(load)


def test_gunicorn_replaces_killed_workers(deployment, meeting):
    api = deployment.start_api()

    with WriteLoad(api, meeting) as load:
        load.wait_for_writes()
        for pid in api.list_worker_pids():
            os.kill(pid, signal.SIGKILL)
        load.wait_for_writes()

    assert set(load.outcomes) <= {204, CONNECTION_ERROR}
    assert_each_write_exists_once(load)


@pytest.mark.parametrize("shutdown", [FAST_SHUTDOWN, IMMEDIATE_SHUTDOWN], ids=["fast", "crash"])
def test_writes_get_503_and_survive_restarting_postgresql(cluster, deployment, meeting, shutdown):
    api = deployment.start_api()

    with WriteLoad(api, meeting) as load:
        for restart_count in range(1, 4):
            load.wait_for_writes()
            cluster.stop(shutdown)
            wait_until(lambda count=20 * restart_count: load.outcomes.count(503) > count, "503s")
            cluster.start()
        load.wait_for_writes()

    assert set(load.outcomes) == {204, 503}
    assert_each_write_exists_once(load)


def test_api_that_starts_before_postgresql_becomes_healthy(cluster, deployment):
    cluster.stop(FAST_SHUTDOWN)
    api = deployment.start_api()
    outage_status = api.get_health_status()

    cluster.start()

    assert (outage_status, api.get_health_status()) == (503, 200)


def test_worker_delivers_after_postgresql_restarts(cluster, deployment, smtp_server):
    queue_reset_code("before@example.com")
    worker = deployment.start_worker()
    wait_until(lambda: smtp_server.has_received("QUIT"), "the first delivery")

    cluster.stop(IMMEDIATE_SHUTDOWN)
    wait_until(lambda: "OperationalError" in worker.read_log(), "the worker's failure")
    cluster.start()
    queue_reset_code("after@example.com")

    wait_until(lambda: len(smtp_server.messages) == 2, "the second delivery")
    assert smtp_server.list_recipients() == ["after@example.com", "before@example.com"]
