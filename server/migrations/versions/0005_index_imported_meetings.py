"""Index the meetings that were imported from a calendar"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_meetings_imported",
        "meetings",
        ["organizer_id"],
        postgresql_where="calendar_event_ref IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index("ix_meetings_imported", "meetings")
