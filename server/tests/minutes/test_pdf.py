"""Prints the minutes with Chromium, the engine behind expo-print on Android."""

import os
import subprocess
from unicodedata import normalize

import pytest
from pypdf import PdfReader

from minutebook.minutes.builder import build_document
from minutebook.minutes.printout import render_printout
from minutebook.minutes.source import SourceNote
from minutebook.notes.models import NoteKind
from tests.support.minutes import build_source

CHROMIUM_FLAGS = [
    "--headless",
    "--no-sandbox",
    "--disable-background-networking",
    "--no-pdf-header-footer",
]


@pytest.fixture(scope="module")
def pages(app, tmp_path_factory):
    """The text of each page of minutes with one decision and a long task table."""
    task = SourceNote(NoteKind.TASK, "Start\nof a\nrow\nEnd", owner="Олена Коваль")
    source = build_source(notes=[SourceNote(NoteKind.DECISION, "预算冻结"), *[task] * 40])
    directory = tmp_path_factory.mktemp("pdf")
    html_path, pdf_path = directory / "minutes.html", directory / "minutes.pdf"
    with app.app_context():
        html_path.write_text(render_printout(build_document(source))["html"], encoding="utf-8")
    chromium = os.environ.get("CHROMIUM_PATH") or "chromium"
    path_flags = [f"--user-data-dir={directory / 'profile'}", f"--print-to-pdf={pdf_path}"]
    command = [chromium, *CHROMIUM_FLAGS, *path_flags, html_path.as_uri()]
    subprocess.run(command, check=True, capture_output=True, timeout=120)
    return [normalize("NFKC", page.extract_text()) for page in PdfReader(pdf_path).pages]


@pytest.mark.parametrize("text", ["预算冻结", "Олена Коваль"])
def test_other_scripts_are_readable(pages, text):
    assert text in pages[0]


def test_last_page_has_the_title_and_its_number(pages):
    assert "January board meeting" in pages[-1]
    assert f"{len(pages)} / {len(pages)}" in pages[-1]


def test_table_header_is_repeated(pages):
    assert "OWNER" in pages[1].replace(" ", "")


def test_no_row_is_split_across_pages(pages):
    assert [page.count("Start") for page in pages] == [page.count("End") for page in pages]
