import re

import pytest

from dev.translations import TRANSLATED_LANGUAGES, extract_messages, read_catalog
from minutebook.core.translation import Language, ngettext, use_language

PLACEHOLDER_OR_MARKUP = re.compile(r"%\(\w+\)[sd]|[%<>&]")
STRAIGHT_OR_ENGLISH_QUOTE = re.compile("['\"“”]")
MISSING_NO_BREAK_SPACE = re.compile("[^\u00a0][?!:;»]|«[^\u00a0]")


@pytest.fixture(scope="module")
def source_message_ids():
    return {message.id for message in extract_messages() if message.id}


@pytest.fixture(scope="module", params=TRANSLATED_LANGUAGES)
def catalog(request):
    return read_catalog(request.param)


def list_form_pairs(catalog):
    """Return (English, translation) for each singular and plural form."""
    return [
        pair
        for message in catalog
        if message.id
        for pair in (
            zip(message.id, message.string, strict=True)
            if message.pluralizable
            else [(message.id, message.string)]
        )
    ]


def list_tokens(text):
    return sorted(PLACEHOLDER_OR_MARKUP.findall(text))


def test_catalog_has_exactly_the_source_messages(catalog, source_message_ids):
    message_ids = {message.id for message in catalog if message.id}

    assert message_ids == source_message_ids, "Run python -m dev.translations"


def test_catalog_has_no_obsolete_entry(catalog):
    assert list(catalog.obsolete) == []


def test_catalog_has_no_fuzzy_entry(catalog):
    assert [message.id for message in catalog if message.id and message.fuzzy] == []


def test_every_form_is_translated(catalog):
    assert [english for english, text in list_form_pairs(catalog) if not text.strip()] == []


def test_translation_has_the_placeholders_and_markup_of_english(catalog):
    pairs = list_form_pairs(catalog)

    assert [text for english, text in pairs if list_tokens(text) != list_tokens(english)] == []


def test_translation_uses_guillemets_and_typographic_apostrophes(catalog):
    pairs = list_form_pairs(catalog)

    assert [text for _, text in pairs if STRAIGHT_OR_ENGLISH_QUOTE.search(text)] == []


def test_french_punctuation_has_no_break_spaces():
    pairs = list_form_pairs(read_catalog(Language.FRENCH))

    assert [text for _, text in pairs if MISSING_NO_BREAK_SPACE.search(text)] == []


@pytest.mark.parametrize(
    ("language", "expected_phrases"),
    [
        (Language.ENGLISH, ["0 abstentions", "1 abstention", "2 abstentions"]),
        (Language.SPANISH, ["0 abstenciones", "1 abstención", "2 abstenciones"]),
        (Language.FRENCH, ["0 abstention", "1 abstention", "2 abstentions"]),
        (Language.ITALIAN, ["0 astenuti", "1 astenuto", "2 astenuti"]),
    ],
)
def test_plural_form_follows_language_rule(language, expected_phrases):
    with use_language(language):
        phrases = [
            ngettext("%(count)d abstention", "%(count)d abstentions", count) % {"count": count}
            for count in range(3)
        ]

    assert phrases == expected_phrases
