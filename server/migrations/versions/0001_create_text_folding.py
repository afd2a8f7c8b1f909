"""Create the text folding function that search uses"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # A generated column requires an immutable function, which unaccent alone is not.
    op.execute(
        """
        CREATE FUNCTION fold_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent', value))
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION fold_text")
