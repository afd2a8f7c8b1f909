"""Validates the action page's forms, with messages for the person who filled them in."""

from datetime import date
from uuid import UUID

from flask import request
from marshmallow import ValidationError

from minutebook.core.fields import CalendarDate, Text
from minutebook.core.translation import gettext
from minutebook.tasks.models import MAX_COMMENT_LENGTH, TaskStatus

SELECTABLE_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS, TaskStatus.DONE)


class FormError(Exception):
    """A message to show beside the form that was submitted."""

    def __init__(self, message: str, status: int = 400) -> None:
        super().__init__(message)
        self.status = status


def load_status() -> TaskStatus:
    if request.form.get("status") not in SELECTABLE_STATUSES:
        raise FormError(gettext("That did not work. Please try again."))
    return TaskStatus(request.form["status"])


def load_due_date() -> date:
    try:
        return CalendarDate().deserialize(request.form.get("due_date", "").strip())
    except ValidationError as error:
        raise FormError(gettext("Choose a date, with the day, month and year.")) from error


def load_comment() -> tuple[UUID, str]:
    """Return the id of the rendered form and the comment's text."""
    text = request.form.get("body", "")
    if not text.strip():
        raise FormError(gettext("Write a comment first."))
    try:
        body: str = Text(MAX_COMMENT_LENGTH, is_multiline=True).deserialize(text.replace("\0", ""))
    except ValidationError as error:
        message = gettext("A comment can have up to %(count)d characters.")
        raise FormError(message % {"count": MAX_COMMENT_LENGTH}) from error
    form_id = request.form.get("form_id", type=UUID)
    if form_id is None:
        raise FormError(gettext("That did not work. Please try again."))
    return form_id, body
