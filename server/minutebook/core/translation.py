"""Translates emails, minutes and pages into the language that use_language selects."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from enum import StrEnum
from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from flask import Flask

CATALOG_DIRECTORY = Path(__file__).parents[1] / "translations"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    FRENCH = "fr"
    ITALIAN = "it"


current_language = ContextVar("current_language", default=Language.ENGLISH)


@contextmanager
def use_language(language: Language) -> Iterator[None]:
    token = current_language.set(language)
    try:
        yield
    finally:
        current_language.reset(token)


def get_catalog_path(language: Language) -> Path:
    return CATALOG_DIRECTORY / language / "LC_MESSAGES/messages.po"


@cache
def load_catalog(language: Language) -> NullTranslations:
    """Compile the language's .po file in memory, so that a deployment has no build step."""
    if language == Language.ENGLISH:
        return NullTranslations()
    compiled_catalog = BytesIO()
    with get_catalog_path(language).open("rb") as file:
        write_mo(compiled_catalog, read_po(file))
    compiled_catalog.seek(0)
    return GNUTranslations(compiled_catalog)


def gettext(message: str) -> str:
    return load_catalog(current_language.get()).gettext(message)


def ngettext(singular: str, plural: str, count: int) -> str:
    return load_catalog(current_language.get()).ngettext(singular, plural, count)


def configure_translation(app: Flask) -> None:
    environment = app.jinja_env
    environment.add_extension("jinja2.ext.i18n")
    # jinja2.ext.i18n adds this method at run time.
    environment.install_gettext_callables(gettext, ngettext, newstyle=True)  # type: ignore[attr-defined]
    environment.globals["get_language"] = current_language.get
    environment.trim_blocks = True
    environment.lstrip_blocks = True
