import errno
from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select
from werkzeug.http import parse_options_header

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.documents.models import MAX_DOCUMENTS, Document, StoredObject
from minutebook.documents.storage import DiskStorage
from minutebook.meetings.models import Participant
from tests.support.documents import list_stored_files, upload_file
from tests.support.factories import create_document, create_meeting


def count_leftovers():
    row_counts = [
        db.session.scalar(select(func.count(key))) for key in (Document.id, StoredObject.key)
    ]
    return sum(row_counts) + len(list_stored_files())


def raise_no_space(*args, **kwargs):
    raise OSError(errno.ENOSPC, "No space left on device")


def run_before(monkeypatch, owner, name, callback):
    original = getattr(owner, name)

    def call_both(*args, **kwargs):
        callback()
        return original(*args, **kwargs)

    monkeypatch.setattr(owner, name, call_both)


@pytest.mark.parametrize("file_name", ["Протокол.pdf", "議事録.pdf", 'A "b"; 100%.pdf'])
def test_download_has_the_exact_name_and_bytes(participant_client, meeting, file_name):
    content = bytes(range(256))
    path, _ = upload_file(participant_client, meeting, content, file_name)

    response = participant_client.get(path)

    disposition = parse_options_header(response.headers["Content-Disposition"])
    assert (disposition, response.data) == (("attachment", {"filename": file_name}), content)


def test_download_cannot_run_as_a_page(organizer_client, meeting):
    path, _ = upload_file(organizer_client, meeting, b"<script></script>", "a.html", "text/html")

    headers = organizer_client.get(path).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in headers["Content-Security-Policy"]


def test_unsafe_characters_of_a_name_are_replaced(organizer_client, meeting):
    _, response = upload_file(organizer_client, meeting, file_name="../a\x01\u202efdp.exe")

    assert response.json["documents"][0]["fileName"] == ".._a__fdp.exe"


def test_invalid_media_type_is_replaced(organizer_client, meeting):
    _, response = upload_file(organizer_client, meeting, mime="pdf")

    assert response.json["documents"][0]["mime"] == "application/octet-stream"


def test_text_field_is_not_a_file(organizer_client, meeting):
    path = f"/meetings/{meeting.id}/documents/{uuid4()}"

    response = organizer_client.put(path, data={"fileName": "a.txt", "file": "text"})

    assert list(response.json["error"]["fields"]) == ["file"]


@pytest.mark.parametrize("size_bytes", [0, 26_214_400])
def test_file_within_the_size_limit_is_accepted(organizer_client, meeting, size_bytes):
    _, response = upload_file(organizer_client, meeting, bytes(size_bytes))

    assert response.json["documents"][0]["sizeBytes"] == size_bytes


@pytest.mark.parametrize("size_bytes", [26_214_401, 27_000_000])
def test_file_past_the_size_limit_is_refused(organizer_client, meeting, size_bytes):
    _, response = upload_file(organizer_client, meeting, bytes(size_bytes))

    assert (response.json["error"]["code"], count_leftovers()) == ("document_too_large", 0)


@pytest.mark.parametrize(("count", "status"), [(MAX_DOCUMENTS - 1, 200), (MAX_DOCUMENTS, 409)])
def test_document_count_is_limited(organizer_client, meeting, count, status):
    for _ in range(count):
        create_document(meeting)

    _, response = upload_file(organizer_client, meeting)

    assert response.status_code == status


def test_repeated_upload_adds_one_document(organizer_client, meeting):
    document_id = uuid4()
    upload_file(organizer_client, meeting, document_id=document_id)

    _, response = upload_file(organizer_client, meeting, document_id=document_id)

    assert (len(response.json["documents"]), len(list_stored_files())) == (1, 1)


def test_id_of_another_meetings_document_is_a_conflict(organizer_client, outsider_client, meeting):
    document = create_document(create_meeting(outsider_client.user))

    _, response = upload_file(organizer_client, meeting, document_id=document.id)

    assert (response.status_code, list_stored_files()) == (409, [])


def test_cancelled_meeting_accepts_no_document(organizer_client, meeting):
    meeting.cancelled_at = get_current_time()

    _, response = upload_file(organizer_client, meeting)

    assert response.json["error"]["code"] == "meeting_cancelled"


@pytest.mark.parametrize("function_name", ["os.fsync", "tempfile.TemporaryFile"])
def test_full_disk_leaves_neither_row_nor_object(
    organizer_client, meeting, monkeypatch, function_name
):
    """os.fsync fails the storage's write; TemporaryFile fails the spooling of the request."""
    monkeypatch.setattr(function_name, raise_no_space)

    _, response = upload_file(organizer_client, meeting, bytes(1_000_000))

    assert (response.json["error"]["code"], count_leftovers()) == ("storage_unavailable", 0)


def test_removal_during_the_transfer_leaves_nothing(participant_client, meeting, monkeypatch):
    def remove_participant():
        with db.engine.begin() as connection:
            connection.execute(delete(Participant).filter_by(email="sam@example.com"))

    run_before(monkeypatch, DiskStorage, "write_object", remove_participant)

    _, response = upload_file(participant_client, meeting)

    assert (response.status_code, count_leftovers()) == (404, 0)


def test_no_transaction_is_open_during_a_transfer(app, organizer_client, meeting, monkeypatch):
    states = []

    def record_state():
        states.append(db.session().in_transaction())

    run_before(monkeypatch, app.request_class, "make_form_data_parser", record_state)
    run_before(monkeypatch, DiskStorage, "write_object", record_state)
    run_before(monkeypatch, DiskStorage, "open_object", record_state)

    path, _ = upload_file(organizer_client, meeting)
    organizer_client.get(path)

    assert states == [False, False, False]


def test_outsider_cannot_download_through_their_own_meeting(
    organizer_client, outsider_client, meeting
):
    path, _ = upload_file(organizer_client, meeting)
    own_meeting = create_meeting(outsider_client.user)

    response = outsider_client.get(path.replace(str(meeting.id), str(own_meeting.id)))

    assert response.status_code == 404


def test_uploader_without_an_account_name_has_their_participant_name(participant_client, meeting):
    participant_client.user.name, meeting.participants[1].name = None, "Treasurer Sam"

    _, response = upload_file(participant_client, meeting)

    assert response.json["documents"][0]["uploader"]["name"] == "Treasurer Sam"
