from random import Random
from uuid import uuid4

import pytest

from minutebook.documents.models import MAX_DOCUMENT_BYTES
from tests.faults.processes import wait_until

CONTENT = Random(1).randbytes(MAX_DOCUMENT_BYTES)


@pytest.fixture
def document_path(meeting):
    return f"/meetings/{meeting.id}/documents/{uuid4()}"


@pytest.fixture
def disk_full_path(deployment, tmp_path):
    path = tmp_path / "disk-full"
    path.touch()
    deployment.environment["DISK_FULL_PATH"] = str(path)
    return path


@pytest.fixture
def full_disk_client(deployment, disk_full_path, meeting):
    api = deployment.start_api("tests.faults.full_disk_app:create_app()")
    return api.create_client(meeting.organizer)


def upload_document(client, path):
    return client.put(path, data={"fileName": "Accounts.pdf"}, files={"file": CONTENT})


@pytest.mark.usefixtures("s3_server")
def test_one_api_serves_the_document_that_another_stored(deployment, meeting, document_path):
    first_client, second_client = (
        deployment.start_api().create_client(meeting.organizer) for _ in range(2)
    )

    upload_document(first_client, document_path).raise_for_status()

    assert second_client.get(document_path).content == CONTENT


def test_workers_delete_a_deleted_document_from_s3(deployment, s3_server, meeting, document_path):
    client = deployment.start_api().create_client(meeting.organizer)
    upload_document(client, document_path)
    client.delete(document_path)
    assert s3_server.count_documents() == 1

    workers = [deployment.start_worker() for _ in range(2)]

    wait_until(lambda: s3_server.count_documents() == 0, "the object's deletion")
    assert [worker.read_log() for worker in workers] == ["", ""]


def test_upload_fails_while_s3_is_down_and_then_succeeds(
    deployment, s3_server, meeting, document_path
):
    client = deployment.start_api().create_client(meeting.organizer)
    s3_server.stop()
    outage_response = upload_document(client, document_path)
    s3_server.start()

    response = upload_document(client, document_path)

    assert (outage_response.status_code, response.status_code) == (507, 200)
    assert client.get(document_path).content == CONTENT


def test_full_disk_fails_an_upload_and_leaves_nothing(deployment, full_disk_client, document_path):
    response = upload_document(full_disk_client, document_path)

    assert (response.status_code, response.json()["error"]["code"]) == (507, "storage_unavailable")
    assert full_disk_client.get(document_path).status_code == 404
    assert list(deployment.storage_directory.iterdir()) == []


def test_same_upload_succeeds_once_the_disk_has_room(
    full_disk_client, disk_full_path, document_path
):
    upload_document(full_disk_client, document_path)
    disk_full_path.unlink()

    upload_document(full_disk_client, document_path)

    assert full_disk_client.get(document_path).content == CONTENT
