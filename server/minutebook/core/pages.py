"""Web pages, which extend templates/pages/layout.html and use no JavaScript."""

from typing import Any

from flask import Response, render_template, request

from minutebook.core.translation import Language

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    # The URL of a page can contain a token.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def render_page(template_name: str, status: int = 200, **context: Any) -> Response:
    """Render templates/pages/<template_name>.html. Call it inside use_language."""
    html = render_template(f"pages/{template_name}.html", **context)
    return Response(html, status, SECURITY_HEADERS)


def render_message_page(title: str, message: str, status: int = 200) -> Response:
    return render_page("message", status, title=title, message=message)


def get_browser_language() -> Language:
    """Return the best match for Accept-Language, for a page that belongs to no organization."""
    return Language(request.accept_languages.best_match(list(Language), Language.ENGLISH))
