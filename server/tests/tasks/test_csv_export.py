import csv
from datetime import date
from io import StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minutebook.core.translation import Language, gettext, use_language
from minutebook.tasks.csv_export import escape_formulas
from minutebook.tasks.models import TaskStatus
from tests.support.factories import create_meeting, create_project, create_task
from tests.support.tasks import get_task_export


def parse_csv(text, delimiter=","):
    return list(csv.reader(StringIO(text, newline=""), delimiter=delimiter))


def export_rows(client, delimiter=",", **query):
    return parse_csv(get_task_export(client, **query).data.decode("utf-8-sig"), delimiter)


def test_export_has_header_and_row_per_task(organizer_client):
    user = organizer_client.user
    create_task(
        create_meeting(user),
        title='预算, "Протокол"',
        description="First line\nSecond line",
        due_date=date(2027, 3, 10),
        status=TaskStatus.IN_PROGRESS,
        project_id=create_project(user.organization).id,
    )

    header, row = export_rows(organizer_client)

    assert dict(zip(header, row, strict=True)) == {
        "Task": '预算, "Протокол"',
        "Status": "In progress",
        "Due date": "2027-03-10",
        "Owner": "Ada Okafor",
        "Owner’s email": "ada@example.com",
        "Project": "Board",
        "Department": "",
        "Meeting": "January board meeting",
        "Description": "First line\nSecond line",
    }


def test_export_is_utf8_with_byte_order_mark(organizer_client):
    response = get_task_export(organizer_client)

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.data.startswith(b"\xef\xbb\xbf")


def test_export_applies_filters_and_list_order(organizer_client):
    user = organizer_client.user
    create_task(creator=user, title="Undated")
    create_task(creator=user, title="Dated", due_date=date(2027, 3, 1))
    create_task(creator=user, title="Done", status=TaskStatus.DONE)
    create_task(creator=user, title="Other owner", owner_email="x@test.example")

    rows = export_rows(organizer_client, status="active", ownerEmail=user.email)

    assert [row[0] for row in rows[1:]] == ["Dated", "Undated"]


def test_export_exceeds_page_size(organizer_client):
    for _ in range(101):
        create_task(creator=organizer_client.user)

    assert len(export_rows(organizer_client)[1:]) == 101


@pytest.mark.parametrize("language", [Language.SPANISH, Language.FRENCH, Language.ITALIAN])
def test_export_uses_requested_language_with_semicolons(organizer_client, language):
    create_task(creator=organizer_client.user)

    header, row = export_rows(organizer_client, ";", language=language.value)

    with use_language(language):
        assert (header[0], row[1]) == (gettext("Task"), gettext("Open"))


@pytest.mark.parametrize("title", ["=1+1", "+1", "-2+3", "@SUM(A1)", "\uff1d1+1"])
def test_export_prefixes_formula_with_apostrophe(organizer_client, title):
    create_task(creator=organizer_client.user, title=title)

    assert export_rows(organizer_client)[1][0] == f"'{title}"


def test_text_with_inner_signs_is_unchanged():
    text = "Follow-up: 2 + 2 = 4, ask sam@example.com"

    assert escape_formulas(text) == text


@given(
    values=st.lists(st.text('=+-@,;" \t\na', max_size=8), min_size=2, max_size=3),
    written_delimiter=st.sampled_from(",;"),
    read_delimiter=st.sampled_from(",;\t"),
)
def test_no_cell_is_formula_with_any_delimiter(values, written_delimiter, read_delimiter):
    output = StringIO()
    writer = csv.writer(output, delimiter=written_delimiter, quoting=csv.QUOTE_ALL)
    writer.writerow(map(escape_formulas, values))

    cells = [cell for row in parse_csv(output.getvalue(), read_delimiter) for cell in row]

    assert not any(cell.lstrip().startswith(("=", "+", "-", "@")) for cell in cells)
