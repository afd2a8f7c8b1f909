"""Minutes, task emails and the action page use the organization's language."""

import pytest

from minutebook.core.translation import Language, use_language
from minutebook.minutes.sentences import describe_motion
from tests.support.client import ApiClient
from tests.support.factories import create_organization, create_user
from tests.support.mailer import get_html, get_text
from tests.support.minutes import build_motion, create_finished_meeting, send_minutes
from tests.support.task_emails import assign_task, deliver_after_delay, list_link_paths


@pytest.fixture
def client(app, language):
    organization = create_organization(language=Language(language))
    return ApiClient(app, create_user(organization, name="Ada", is_pro=True))


@pytest.fixture
def task_email(client, mailer):
    assign_task(client, title="Hall", dueDate="2099-01-05")
    [message] = deliver_after_delay(mailer)
    return message


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_attendance"),
    [
        ("en", "Minutes: Board", "Present: Ada"),
        ("es", "Acta: Board", "Asistentes: Ada"),
        ("fr", "Compte rendu : Board", "Présents\u00a0: Ada"),
        ("it", "Verbale: Board", "Presenti: Ada"),
    ],
)
def test_minutes_email_is_translated(client, mailer, expected_subject, expected_attendance):
    send_minutes(client, create_finished_meeting(client.user, title="Board"))

    [message] = mailer.deliver()

    assert message["Subject"] == expected_subject
    assert expected_attendance in get_text(message)


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_due_date"),
    [
        ("en", "New task: Hall", "Due Monday, 5 January 2099"),
        ("es", "Nueva tarea: Hall", "Para el lunes, 5 de enero de 2099"),
        ("fr", "Nouvelle tâche : Hall", "Pour le lundi 5 janvier 2099"),
        ("it", "Nuova attività: Hall", "Entro lunedì 5 gennaio 2099"),
    ],
)
def test_task_email_is_translated(task_email, expected_subject, expected_due_date):
    assert task_email["Subject"] == expected_subject
    assert expected_due_date in get_html(task_email)


@pytest.mark.parametrize(
    ("language", "expected_label"),
    [
        ("en", "Mark as done"),
        ("es", "Marcar como hecha"),
        ("fr", "Marquer comme terminée"),
        ("it", "Segna come completata"),
    ],
)
def test_action_page_is_translated(app, task_email, expected_label):
    response = ApiClient(app, prefix="").get(list_link_paths(task_email)[0])

    assert f"{expected_label}</button>" in response.text


@pytest.mark.parametrize(
    ("language", "expected_sentence"),
    [
        ("en", "Moved by Ada and carried (5 for, 1 against)."),
        ("es", "A propuesta de Ada, se aprueba la moción (5 votos a favor, 1 voto en contra)."),
        ("fr", "Proposée par Ada, la motion est adoptée (5 voix pour, 1 voix contre)."),
        ("it", "Su proposta di Ada, la mozione è approvata (5 favorevoli, 1 contrario)."),
    ],
)
def test_motion_uses_conventional_wording(language, expected_sentence):
    with use_language(Language(language)):
        sentence = describe_motion(build_motion(votes_for=5, votes_against=1))

    assert sentence == expected_sentence
