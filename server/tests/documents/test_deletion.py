from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from sqlalchemy import delete

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.documents.objects import delete_unreferenced_objects, upload_object
from minutebook.documents.storage import DiskStorage
from minutebook.meetings.models import Meeting
from tests.support.documents import list_stored_files, upload_file


def count_files_after_cleanup():
    delete_unreferenced_objects()
    return len(list_stored_files())


def test_participant_cannot_delete_anothers_document(organizer_client, participant_client, meeting):
    path, _ = upload_file(organizer_client, meeting)

    assert participant_client.delete(path).status_code == 403


@pytest.mark.parametrize("client_name", ["organizer_client", "participant_client"])
def test_uploader_and_organizer_delete_the_object(
    request, participant_client, meeting, client_name
):
    path, _ = upload_file(participant_client, meeting)

    response = request.getfixturevalue(client_name).delete(path)

    assert (response.json["documents"], count_files_after_cleanup()) == ([], 0)


def test_cleanup_keeps_the_object_of_a_document(organizer_client, meeting):
    upload_file(organizer_client, meeting)

    assert count_files_after_cleanup() == 1


def test_cascade_from_a_meeting_deletes_the_object(organizer_client, meeting):
    upload_file(organizer_client, meeting)

    db.session.execute(delete(Meeting))

    assert count_files_after_cleanup() == 0


@pytest.mark.parametrize(("elapsed_minutes", "file_count"), [(59, 1), (61, 0)])
def test_unfinished_upload_is_deleted_after_an_hour(elapsed_minutes, file_count):
    with upload_object(BytesIO(b"%PDF")):
        later = get_current_time() + timedelta(minutes=elapsed_minutes)

    with time_machine.travel(later):
        assert count_files_after_cleanup() == file_count


def test_failed_deletion_is_attempted_again(organizer_client, meeting, monkeypatch):
    def raise_storage_error(*args):
        raise OSError("Input/output error")

    path, _ = upload_file(organizer_client, meeting)
    organizer_client.delete(path)
    with monkeypatch.context() as patch:
        patch.setattr(DiskStorage, "delete_object", raise_storage_error)
        delete_unreferenced_objects()

    assert count_files_after_cleanup() == 0
