from io import BytesIO
from uuid import uuid4

from minutebook.documents.storage import get_storage


def upload_file(
    client,
    meeting,
    content=b"%PDF",
    file_name="Accounts.pdf",
    mime="application/pdf",
    document_id=None,
):
    """Return the document's path and the response."""
    path = f"/meetings/{meeting.id}/documents/{document_id or uuid4()}"
    form = {"fileName": file_name, "file": (BytesIO(content), "upload", mime)}
    return path, client.put(path, data=form)


def list_stored_files():
    return list(get_storage().directory.glob("*"))
