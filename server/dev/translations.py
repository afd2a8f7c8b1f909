"""Updates the .po catalogues from the source: python -m dev.translations"""

from pathlib import Path

from babel.messages.catalog import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.frontend import parse_mapping_cfg
from babel.messages.pofile import read_po, write_po

from minutebook.core.translation import Language, get_catalog_path

SERVER_DIRECTORY = Path(__file__).parents[1]
TRANSLATED_LANGUAGES = [language for language in Language if language != Language.ENGLISH]

# Babel's own header has dates, which would change the files on every update.
HEADER = r"""msgid ""
msgstr ""
"Language: {language}\n"
"Content-Type: text/plain; charset=utf-8\n"
"Plural-Forms: {plural_forms}\n"

"""


def extract_messages() -> Catalog:
    with (SERVER_DIRECTORY / "babel.cfg").open() as file:
        # Babel does not annotate this function.
        method_map, options_map = parse_mapping_cfg(file)  # type: ignore[no-untyped-call]
    template = Catalog()
    for _file_name, _line_number, message_id, comments, context in extract_from_dir(
        SERVER_DIRECTORY / "minutebook", method_map, options_map, comment_tags=["Translators:"]
    ):
        template.add(message_id, auto_comments=comments, context=context)
    return template


def read_catalog(language: Language) -> Catalog:
    with get_catalog_path(language).open("rb") as file:
        return read_po(file)


def write_catalog(language: Language, catalog: Catalog) -> None:
    header = HEADER.format(language=language, plural_forms=catalog.plural_forms)
    with get_catalog_path(language).open("wb") as file:
        file.write(header.encode())
        write_po(file, catalog, width=0, omit_header=True, sort_output=True, ignore_obsolete=True)


def update_catalogs() -> None:
    template = extract_messages()
    for language in TRANSLATED_LANGUAGES:
        catalog = read_catalog(language)
        catalog.update(template)
        write_catalog(language, catalog)


if __name__ == "__main__":
    update_catalogs()
