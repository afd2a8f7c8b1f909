"""Record known accounts and sent assignments"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

INSERT_AUTHORS = """
    INSERT INTO known_accounts (organization_id, user_id)
    SELECT organization_id, user_id
    FROM meetings JOIN (
        SELECT id AS meeting_id, organizer_id AS user_id FROM meetings
        UNION SELECT meeting_id, author_id FROM notes WHERE NOT is_private
        UNION SELECT meeting_id, uploader_id FROM documents
        UNION SELECT meeting_id, proposer_id FROM agenda_proposals
    ) AS authors ON meeting_id = meetings.id
    WHERE user_id IS NOT NULL
    UNION
    SELECT organization_id, creator_id FROM tasks WHERE creator_id IS NOT NULL
    UNION
    SELECT tasks.organization_id, users.id
    FROM comments JOIN tasks ON tasks.id = task_id JOIN users ON users.email = author_email
    WHERE via = 'app'
"""
# Stored minutes already name these accounts, and would count as changed without their names.
INSERT_ACCOUNTS_IN_MINUTES = """
    INSERT INTO known_accounts (organization_id, user_id)
    SELECT DISTINCT meetings.organization_id, users.id
    FROM (
        SELECT meeting_id, email FROM participants
        UNION SELECT meeting_id, owner_email FROM notes WHERE kind = 'task'
    ) AS people
    JOIN users USING (email)
    JOIN minutes_versions USING (meeting_id)
    JOIN meetings ON meetings.id = meeting_id
    WHERE users.name IS NOT NULL AND users.created_at <= minutes_versions.created_at
    ON CONFLICT DO NOTHING
"""


def upgrade() -> None:
    op.add_column("tasks", sa.Column("assignment_sent_at", sa.DateTime(timezone=True)))
    op.create_table(
        "known_accounts",
        sa.Column(
            "organization_id",
            sa.Uuid(),
            sa.ForeignKey("organizations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
    )
    op.create_index(op.f("ix_known_accounts_user_id"), "known_accounts", ["user_id"])
    op.execute(INSERT_AUTHORS)
    op.execute(INSERT_ACCOUNTS_IN_MINUTES)


def downgrade() -> None:
    op.drop_table("known_accounts")
    op.drop_column("tasks", "assignment_sent_at")
