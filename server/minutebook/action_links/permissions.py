"""Resolves a link, or ends the request with the page that says why it does not work."""

from typing import NoReturn

from flask import abort, request
from sqlalchemy import select

from minutebook.action_links.emails import queue_replacement_link
from minutebook.action_links.models import ActionToken
from minutebook.action_links.tokens import find_action_token
from minutebook.core.database import db
from minutebook.core.pages import get_browser_language, render_page
from minutebook.core.translation import use_language
from minutebook.task_emails.cards import TaskCard, find_task_card
from minutebook.task_emails.events import list_task_recipients
from minutebook.tasks.models import Task


def get_action_token(token: str) -> ActionToken:
    action_token = find_action_token(token)
    if action_token is None:
        with use_language(get_browser_language()):
            abort_with_page("invalid", 404)
    return action_token


def get_linked_task(action_token: ActionToken) -> TaskCard:
    """Call it inside use_language. A POST locks the task's row."""
    if request.method == "POST":
        db.session.execute(
            select(Task.id).filter_by(id=action_token.task_id).with_for_update(key_share=True)
        )
    card = find_task_card(action_token.task_id)
    if card is None:
        abort_with_page("deleted", 410)
    if action_token.email not in list_task_recipients(card.task):
        abort_with_page("reassigned", 410)
    if action_token.is_expired:
        if request.method != "HEAD":
            queue_replacement_link(card, action_token.email)
            db.session.commit()
        abort_with_page("expired", 410)
    return card


def find_readable_title(action_token: ActionToken) -> str | None:
    """Return the task's title if the link still gives access to the task."""
    task = db.session.scalar(select(Task).where(Task.id == action_token.task_id))
    if (
        task is None
        or action_token.is_expired
        or action_token.email not in list_task_recipients(task)
    ):
        return None
    return task.title


def abort_with_page(reason: str, status: int) -> NoReturn:
    unsent_comment = request.form.get("body")
    abort(render_page("link_error", status, reason=reason, unsent_comment=unsent_comment))
