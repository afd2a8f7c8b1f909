import pytest
from sqlalchemy import select

from minutebook.core.database import db
from minutebook.mail.models import Email, EmailKind, EmailStatus
from minutebook.reminders.service import queue_reminders
from tests.support.mailer import get_html, get_text
from tests.support.route_requests import ROLES, discard_changes, send_route
from tests.support.routes import API_READS, ROUTES
from tests.support.scenario import get_private_text
from tests.support.task_emails import deliver_after_delay

AUTHORS = ("participant", "organizer")


def list_routes_with_text(scenario, routes, role, text):
    request_lines = []
    for route in routes:
        with discard_changes():
            if text in send_route(scenario, route, role).text:
                request_lines.append(route.request_line)
    return request_lines


def deliver_emails_of_every_route(scenario, mailer):
    """Return the kinds of the emails that the routes and the reminder job send."""
    queue_reminders(is_forced=True)
    mailer.deliver()
    kinds = set()
    for route in ROUTES:
        with discard_changes():
            send_route(scenario, route, route.permitted_role)
            deliver_after_delay(mailer)
            kinds.update(db.session.scalars(select(Email.kind).filter_by(status=EmailStatus.SENT)))
    return kinds


@pytest.mark.parametrize("author", AUTHORS)
def test_author_finds_the_text_in_the_meeting_search_and_export(scenario, author):
    request_lines = list_routes_with_text(scenario, API_READS, author, get_private_text(author))

    assert {"GET /meetings/{meeting}", "GET /search?q=hall", "GET /me/export"} <= set(request_lines)


@pytest.mark.parametrize("author", AUTHORS)
def test_minutes_and_printouts_omit_the_text_for_its_author_too(scenario, author):
    routes = [each for each in API_READS if "minutes" in str(each) or "/agenda/" in str(each)]

    assert list_routes_with_text(scenario, routes, author, get_private_text(author)) == []


@pytest.mark.parametrize(
    ("author", "reader"), [(author, role) for author in AUTHORS for role in ROLES if role != author]
)
def test_no_response_to_another_user_contains_the_text(scenario, author, reader):
    assert list_routes_with_text(scenario, ROUTES, reader, get_private_text(author)) == []


def test_no_email_contains_the_text(scenario, mailer):
    kinds = deliver_emails_of_every_route(scenario, mailer)

    content = "".join(each["Subject"] + get_text(each) + get_html(each) for each in mailer.messages)
    assert kinds == set(EmailKind)
    assert [author for author in AUTHORS if get_private_text(author) in content] == []
