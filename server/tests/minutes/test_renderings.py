"""The preview, both email parts, the print HTML and the plain text have the same content."""

import html
import json

import pytest

from minutebook.notes.models import NoteKind
from tests.support.factories import create_agenda_item, create_note
from tests.support.mailer import get_html, get_text
from tests.support.minutes import build_motion, create_finished_meeting, get_minutes, send_minutes

MARKUP = "</style><script>alert(1)</script>"


@pytest.fixture
def meeting(organizer_client):
    return create_finished_meeting(organizer_client.user)


@pytest.fixture
def render_all(organizer_client, meeting, mailer):
    def render_formats():
        send_minutes(organizer_client, meeting)
        [message] = mailer.deliver()
        printout = organizer_client.get(f"/meetings/{meeting.id}/minutes/printout").json
        return {
            "preview": json.dumps(get_minutes(organizer_client, meeting), ensure_ascii=False),
            "email_text": get_text(message),
            "email_html": get_html(message),
            "print_html": printout["html"],
            "plain_text": printout["text"],
        }

    return render_formats


def list_renderings_with(text, renderings):
    return [name for name, content in renderings.items() if text in html.unescape(content)]


def test_every_rendering_has_all_the_content(organizer_client, meeting, render_all):
    item = create_agenda_item(meeting, title="Car park", is_deferred=True)
    create_note(meeting, agenda_item_id=item.id, text="First line\nSecond line")
    create_note(meeting, kind=NoteKind.DECISION, text="Spend < 500 & report back")
    create_note(meeting, kind=NoteKind.DECISION, text="预算冻结", motion=build_motion())
    create_note(meeting, kind=NoteKind.TASK, text="Book the hall", owner_email="x@test.example")
    organizer_client.patch(f"/meetings/{meeting.id}/minutes", json={"summary": "Edited summary"})
    expected_texts = [
        *("1. Car park", "First line", "Second line", "Deferred to the next meeting."),
        *("Decision:", "Spend < 500 & report back", "预算冻结", "Moved by Ada and carried."),
        *("Book the hall", "x@test.example", "Edited summary", "Ada Okafor"),
    ]

    renderings = render_all()

    found = {text: list_renderings_with(text, renderings) for text in expected_texts}
    assert found == {text: list(renderings) for text in expected_texts}


def test_no_rendering_has_the_organizers_own_private_note(meeting, render_all):
    create_note(meeting, text="Ask about the salary", is_private=True)

    assert list_renderings_with("salary", render_all()) == []


def test_line_break_is_kept_in_the_html_part(meeting, render_all):
    create_note(meeting, text="First line\nSecond line")

    assert "First line<br>Second line" in render_all()["email_html"]


def test_text_part_is_not_html_escaped(meeting, render_all):
    create_note(meeting, kind=NoteKind.DECISION, text="Spend < 500 & report back")

    assert "Decision: Spend < 500 & report back" in render_all()["email_text"]


@pytest.mark.parametrize("rendering", ["email_html", "print_html"])
def test_markup_stays_text(organizer_client, meeting, render_all, rendering):
    meeting.title = meeting.location = meeting.organization.name = MARKUP
    organizer_client.user.name = MARKUP
    create_agenda_item(meeting, title=MARKUP)
    create_note(meeting, kind=NoteKind.DECISION, text=MARKUP, motion=build_motion(mover=MARKUP))
    create_note(meeting, kind=NoteKind.TASK, text=MARKUP, owner_email="ada@example.com")

    assert "<script>" not in render_all()[rendering]
