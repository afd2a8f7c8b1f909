from io import BytesIO

import pytest
from botocore.stub import ANY, Stubber

from minutebook.documents.storage import create_storage

LOCATION = {"Bucket": "minutebook", "Key": "documents/key"}


@pytest.fixture
def storage(monkeypatch):
    # Without credentials, boto3 would ask the instance metadata service for some.
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_ENDPOINT_URL", "http://127.0.0.1:1")
    return create_storage("s3://minutebook/documents/")


@pytest.fixture
def stubber(storage):
    with Stubber(storage.client) as stubber:
        yield stubber


def test_object_is_written_under_the_prefix(storage, stubber):
    stubber.add_response("put_object", {}, LOCATION | {"Body": ANY})

    storage.write_object("key", BytesIO(b"%PDF"))

    stubber.assert_no_pending_responses()


def test_object_is_read_as_a_stream(storage, stubber):
    stubber.add_response("get_object", {"Body": BytesIO(b"%PDF")}, LOCATION)

    assert storage.open_object("key").read() == b"%PDF"


def test_s3_error_is_raised_as_os_error(storage, stubber):
    stubber.add_client_error("delete_object", "AccessDenied", expected_params=LOCATION)

    with pytest.raises(OSError, match="AccessDenied"):
        storage.delete_object("key")
