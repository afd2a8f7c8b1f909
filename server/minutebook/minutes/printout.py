from flask import render_template

from minutebook.core.database import JsonObject
from minutebook.core.printing import render_print_page
from minutebook.core.translation import Language, gettext, use_language
from minutebook.minutes.document import MinutesDocument


def render_printout(document: MinutesDocument) -> JsonObject:
    """Return the values for PrintoutSchema."""
    with use_language(Language(document["language"])):
        title = gettext("Minutes: %(title)s, %(date)s") % document
        return {
            "title": title,
            "html": render_print_page("print/minutes.html", title, document=document),
            "text": render_template("minutes.txt", document=document),
        }
