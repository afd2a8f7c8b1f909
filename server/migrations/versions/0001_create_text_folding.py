"""Create the text functions that search uses"""

from alembic import op

revision = "0001"
down_revision = None

# Soft hyphen, Hebrew and Arabic vowel marks, zero-width and direction marks, variation selectors.
IGNORED_CHARACTER = (
    r"[\u00ad\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]"
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # A generated column requires an immutable function, which unaccent alone is not.
    # Each character folds independently of its neighbours, which search snippets rely on.
    op.execute(
        f"""
        CREATE FUNCTION fold_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN replace(
            lower(unaccent('unaccent', normalize(
                translate(regexp_replace(value, '{IGNORED_CHARACTER}', '', 'g'), '´`', ''''''),
                NFKD
            ))),
            'ς', 'σ'
        )
        """
    )
    # Pairs two slices of an array, because substr takes linear time for each position in UTF-8.
    op.execute(
        """
        CREATE FUNCTION list_bigrams(value text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ARRAY(
            SELECT first || second
            FROM (
                SELECT unnest(characters[1:cardinality(characters) - 1]), unnest(characters[2:])
                FROM string_to_array(value, NULL) AS characters
            ) AS pairs (first, second)
        )
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION list_bigrams")
    op.execute("DROP FUNCTION fold_text")
