from tempfile import TemporaryFile

from flask import Blueprint, Response, send_file

from minutebook.accounts.service import require_password
from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.user_data import deletion
from minutebook.user_data.deletion_scope import describe_deletion
from minutebook.user_data.export import write_export
from minutebook.user_data.schemas import AccountDeletionSchema, DeletionPreviewSchema

blueprint = Blueprint("user_data", __name__, url_prefix=API_PREFIX)

EXPORT_MEDIA_TYPE = "application/octet-stream"


@blueprint.get("/me/export")
@api_operation(media_type=EXPORT_MEDIA_TYPE)
def export_data() -> Response:
    """Download everything that the user can see as a JSON file. Documents are listed by name."""
    # A file bounds the memory, and frees the database connection before a slow download starts.
    file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    write_export(get_current_user(), file)
    file.seek(0)
    return send_file(file, EXPORT_MEDIA_TYPE, as_attachment=True, download_name="minutebook.json")


@blueprint.get("/me/deletion")
@api_operation(response=DeletionPreviewSchema)
def preview_deletion() -> JsonObject:
    """Count what deleting the account removes and keeps, and list the successors to choose."""
    return describe_deletion(get_current_user())


@blueprint.post("/me/deletion")
@api_operation(body=AccountDeletionSchema, errors=[403, 404, 409, 429])
def delete_account(body: JsonObject) -> None:
    """Delete the account, and anonymize the user in the records that stay with other people."""
    user = get_current_user()
    require_password(user, body["password"])
    successor_ids = {each["organization_id"]: each["user_id"] for each in body["successors"]}
    deletion.delete_account(user, successor_ids)
