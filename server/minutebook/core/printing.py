"""Renders the pages that the app prints or shares as PDF."""

from typing import Any

from flask import render_template
from marshmallow import fields

from minutebook.core.schemas import ResponseSchema


class PrintoutSchema(ResponseSchema):
    title = fields.String()
    html = fields.String()
    text = fields.String()


def render_print_page(template_name: str, title: str, **context: Any) -> str:
    """Render a template that extends print/layout.html. title is repeated in each page's footer."""
    return render_template(
        template_name, title=title, footer_title=escape_css_string(title), **context
    )


def escape_css_string(text: str) -> str:
    """HTML escaping does not apply inside <style>, so each character becomes a CSS escape."""
    return "".join(f"\\{ord(character):06x}" for character in text)
