from flask import Blueprint, Response, request

from minutebook.core.config import get_settings
from minutebook.core.pages import get_browser_language, render_page
from minutebook.core.translation import Language, use_language

blueprint = Blueprint("legal", __name__)


def render_legal_page(template_name: str) -> Response:
    """Render the page in the language that the app passes, or else in the browser's."""
    language = request.args.get("language", get_browser_language(), type=Language)
    with use_language(language):
        return render_page(template_name, support_email=get_settings().support_email)


@blueprint.get("/terms")
def show_terms() -> Response:
    return render_legal_page("terms")


@blueprint.get("/privacy")
def show_privacy_policy() -> Response:
    return render_legal_page("privacy")
