"""The download links in emails, which a browser opens."""

import logging

from flask import Blueprint, Response

from minutebook.core.pages import get_browser_language, render_message_page
from minutebook.core.translation import gettext, use_language
from minutebook.documents.links import find_linked_document
from minutebook.documents.service import build_download_response

blueprint = Blueprint("document_pages", __name__)
logger = logging.getLogger(__name__)


@blueprint.get("/documents/<token>")
def download_linked_document(token: str) -> Response:
    if document := find_linked_document(token):
        return build_download_response(document)
    with use_language(get_browser_language()):
        return render_message_page(
            gettext("This link no longer works"),
            gettext(
                "It has expired, the file was deleted, or you are no longer in the meeting. "
                "Ask the organizer to send it again."
            ),
            404,
        )


@blueprint.errorhandler(OSError)
def render_storage_error(error: OSError) -> Response:
    logger.error("Storage unavailable: %s", error)
    with use_language(get_browser_language()):
        return render_message_page(
            gettext("The file can’t be opened right now"),
            gettext("Try the link again in a few minutes."),
            503,
        )
