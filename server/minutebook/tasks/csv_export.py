"""Renders task rows as CSV for a spreadsheet."""

import csv
import re
from collections.abc import Iterable
from io import StringIO

from sqlalchemy import RowMapping

from minutebook.core.translation import Language, gettext, use_language
from minutebook.tasks.labels import describe_task_status

# Excel decodes a CSV file as UTF-8 only when it starts with this character.
BYTE_ORDER_MARK = "\ufeff"

# A spreadsheet set to the other delimiter ignores the quotes and starts a cell or a row after any
# of these separators, so a formula is neutralized there as well as at the start of a value.
FORMULA_START = re.compile(r"""(?:^|(?<=[,;\t\r\n]))(?=["\s]*[=+\-@＝＋－＠])""")


def render_csv(tasks: Iterable[RowMapping], language: Language) -> str:
    # Excel splits on semicolons in the regions whose decimal separator is a comma.
    delimiter = "," if language == Language.ENGLISH else ";"
    output = StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    with use_language(language):
        writer.writerow(build_header())
        writer.writerows(map(escape_formulas, build_row(task)) for task in tasks)
    return BYTE_ORDER_MARK + output.getvalue()


def build_header() -> list[str]:
    return [
        gettext("Task"),
        gettext("Status"),
        gettext("Due date"),
        gettext("Owner"),
        gettext("Owner’s email"),
        gettext("Project"),
        gettext("Department"),
        gettext("Meeting"),
        gettext("Description"),
    ]


def build_row(task: RowMapping) -> list[str]:
    owner = task["owner"]
    return [
        task["title"],
        describe_task_status(task["status"]),
        task["due_date"].isoformat() if task["due_date"] else "",
        owner["name"] or owner["email"],
        owner["email"],
        task["project"]["name"] if task["project"] else "",
        task["department"]["name"] if task["department"] else "",
        task["meeting"]["title"] if task["meeting"] else "",
        task["description"] or "",
    ]


def escape_formulas(value: str) -> str:
    return FORMULA_START.sub("'", value)
