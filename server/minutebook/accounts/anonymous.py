"""What replaces a deleted account where a record requires an address or a name.

Each language has its own address, so that a query can derive the name from the address alone.
"""

from minutebook.core.translation import Language, gettext, use_language

ANONYMOUS_EMAILS = {language: f"deleted.{language}@account.example" for language in Language}


def translate_anonymous_name(language: Language) -> str:
    with use_language(language):
        return gettext("Deleted account")


ANONYMOUS_NAMES_BY_EMAIL = {
    email: translate_anonymous_name(language) for language, email in ANONYMOUS_EMAILS.items()
}
