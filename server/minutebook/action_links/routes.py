"""The action page. GET changes no task data, since mail scanners open links."""

from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from flask import Blueprint, abort, current_app, redirect, request, url_for
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug import Response
from werkzeug.exceptions import InternalServerError, RequestEntityTooLarge

from minutebook.action_links import forms, service
from minutebook.action_links.models import ActionToken
from minutebook.action_links.permissions import (
    find_readable_title,
    get_action_token,
    get_linked_task,
)
from minutebook.action_links.tokens import LINK_PREFIX
from minutebook.core.database import db
from minutebook.core.pages import SECURITY_HEADERS, get_browser_language, render_page
from minutebook.core.translation import gettext, use_language
from minutebook.task_emails import opt_outs
from minutebook.task_emails.cards import TaskCard
from minutebook.tasks.models import Task
from minutebook.tasks.queries import list_comments

blueprint = Blueprint("action_links", __name__, url_prefix=LINK_PREFIX)


@blueprint.get("/<token>")
def show_task(token: str) -> Response:
    action_token = get_action_token(token)
    with use_language(action_token.organization.language):
        return render_task_page(action_token, get_linked_task(action_token))


@blueprint.post("/<token>")
def change_task(token: str) -> Response:
    action_token = get_action_token(token)
    action = request.form.get("action", "")
    with use_language(action_token.organization.language):
        card = get_linked_task(action_token)
        try:
            apply_action(action, card.task, action_token.email)
        except forms.FormError as error:
            return render_task_page(action_token, card, error.status, errors={action: str(error)})
    action_token.used_count += 1
    db.session.commit()
    anchor = "comment" if action == "comment" else None
    return redirect_to_page(".show_task", token=token, saved=action, _anchor=anchor)


@blueprint.get("/<token>/emails")
def show_email_settings(token: str) -> Response:
    """Works with any link that was issued, so that an old email can still stop new ones."""
    action_token = get_action_token(token)
    task_title = find_readable_title(action_token)
    with use_language(action_token.organization.language):
        return render_page(
            "email_settings",
            link=action_token,
            task_title=task_title,
            **load_opt_outs(action_token),
        )


@blueprint.post("/<token>/emails")
def change_email_settings(token: str) -> Response:
    link = get_action_token(token)
    # RFC 8058: a mail provider posts this field, and must not be redirected.
    is_one_click = request.form.get("List-Unsubscribe") == "One-Click"
    match "stop_organization" if is_one_click else request.form.get("action"), link.task_id:
        case "stop_organization", _:
            opt_outs.stop_organization_emails(link.organization_id, link.email)
        case "resume_organization", _:
            opt_outs.resume_organization_emails(link.organization_id, link.email)
        case "stop_task", task_id if task_id:
            opt_outs.stop_task_emails(task_id, link.email)
        case "resume_task", task_id if task_id:
            opt_outs.resume_task_emails(task_id, link.email)
    db.session.commit()
    if is_one_click:
        return show_email_settings(token)
    return redirect_to_page(".show_email_settings", token=token)


@blueprint.errorhandler(RequestEntityTooLarge)
def render_oversized_form(error: Exception) -> Response:
    with use_language(get_browser_language()):
        return render_page("link_error", 413, reason="too_large")


@blueprint.errorhandler(InternalServerError)
@blueprint.errorhandler(OperationalError)
@blueprint.errorhandler(PoolTimeoutError)
def render_outage(error: Exception) -> Response:
    current_app.logger.warning("The action page failed with %s", type(error).__name__)
    with use_language(get_browser_language()):
        return render_page(
            "link_error", 503, reason="unavailable", unsent_comment=request.form.get("body")
        )


def redirect_to_page(endpoint: str, **values: Any) -> Response:
    response = redirect(url_for(endpoint, **values), 303)
    response.headers.update(SECURITY_HEADERS)
    return response


def apply_action(action: str, task: Task, email: str) -> None:
    if service.has_reached_daily_limit(task, email):
        message = gettext("You can make %(count)d changes to a task in a day. Try again tomorrow.")
        raise forms.FormError(message % {"count": service.MAX_DAILY_ACTIONS}, 429)
    match action:
        case "status":
            service.change_status(task, forms.load_status(), email)
        case "due_date":
            service.change_due_date(task, forms.load_due_date(), email)
        case "comment":
            service.add_comment(task, *forms.load_comment(), email)
        case _:
            abort(render_page("link_error", 400, reason="unavailable"))


def render_task_page(
    link: ActionToken, card: TaskCard, status: int = 200, errors: dict[str, str] | None = None
) -> Response:
    return render_page(
        "task",
        status,
        link=link,
        card=card,
        comments=list_comments(card.task.id),
        time_zone=ZoneInfo(link.organization.time_zone),
        errors=errors or {},
        form_id=uuid4(),
        **load_opt_outs(link),
    )


def load_opt_outs(link: ActionToken) -> dict[str, Any]:
    return {
        "is_task_stopped": link.task_id
        and opt_outs.has_stopped_task_emails(link.task_id, link.email),
        "is_organization_stopped": opt_outs.has_stopped_organization_emails(
            link.organization_id, link.email
        ),
    }
