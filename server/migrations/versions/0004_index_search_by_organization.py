"""Index the searched text by organization"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

MEETING_CHILD_TABLES = ["agenda_items", "minutes", "minutes_versions", "notes"]
SEARCHED_TABLES = ["meetings", "tasks", *MEETING_CHILD_TABLES]
# Maps the column of an index on tasks to the second column that the index gains.
TASK_INDEX_COLUMNS = {
    "organization_id": "created_at",
    "owner_email": "organization_id",
    "creator_id": "organization_id",
}


def upgrade() -> None:
    create_search_key_indexes()
    mark_cross_organization_tasks()
    replace_meeting_index(["id", "starts_at", "organizer_id", "created_at"])
    for first, second in TASK_INDEX_COLUMNS.items():
        op.drop_index(f"ix_tasks_{first}", "tasks")
        op.create_index(f"ix_tasks_{first}_{second}", "tasks", [first, second])
    op.execute(f"ANALYZE carried_tasks, {', '.join(SEARCHED_TABLES)}")


def create_search_key_indexes() -> None:
    # Every run of 1 to 3 characters within a word, after the first 8 digits of organization_id.
    # Spaces become NULL, and so do the runs that contain one. Array slices are zipped because
    # substr takes linear time for each position in UTF-8.
    op.execute(
        """
        CREATE FUNCTION list_search_keys(organization_id uuid, value text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN array_remove(ARRAY(
            SELECT unnest(ARRAY[first, first || second, first || second || third])
            FROM (
                SELECT prefix || unnest(characters), unnest(characters[2:]), unnest(characters[3:])
                FROM left(organization_id::text, 8) AS prefix,
                    string_to_array(value, NULL, ' ') AS characters
            ) AS triples (first, second, third)
        ), NULL)
        """
    )
    for table in SEARCHED_TABLES:
        op.drop_index(f"ix_{table}_search_text", table)
    op.execute("DROP FUNCTION list_bigrams")
    for table in MEETING_CHILD_TABLES:
        op.add_column(table, sa.Column("organization_id", sa.Uuid()))
        op.execute(
            f"UPDATE {table} SET organization_id = meetings.organization_id "
            f"FROM meetings WHERE meetings.id = {table}.meeting_id"
        )
        op.alter_column(table, "organization_id", nullable=False)
    for table in SEARCHED_TABLES:
        op.create_index(
            f"ix_{table}_search_keys",
            table,
            [sa.text('list_search_keys(organization_id, search_text COLLATE "C")')],
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 1024},
        )


def mark_cross_organization_tasks() -> None:
    op.add_column(
        "carried_tasks",
        sa.Column("is_cross_organization", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.alter_column("carried_tasks", "is_cross_organization", server_default=None)
    op.execute(
        """
        UPDATE carried_tasks SET is_cross_organization = true
        FROM meetings, tasks
        WHERE meetings.id = carried_tasks.meeting_id AND tasks.id = carried_tasks.task_id
            AND tasks.organization_id <> meetings.organization_id
        """
    )
    op.create_index(
        "ix_carried_tasks_cross_organization",
        "carried_tasks",
        ["meeting_id"],
        postgresql_where="is_cross_organization",
    )


def replace_meeting_index(included_columns: list[str]) -> None:
    op.drop_index("ix_meetings_organization_id", "meetings")
    op.create_index(
        "ix_meetings_organization_id",
        "meetings",
        ["organization_id"],
        postgresql_include=included_columns,
    )


def downgrade() -> None:
    for first, second in TASK_INDEX_COLUMNS.items():
        op.drop_index(f"ix_tasks_{first}_{second}", "tasks")
        op.create_index(f"ix_tasks_{first}", "tasks", [first])
    replace_meeting_index([])
    op.drop_column("carried_tasks", "is_cross_organization")
    op.execute(
        """
        CREATE FUNCTION list_bigrams(value text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ARRAY(SELECT substr(value, i, 2) FROM generate_series(1, length(value) - 1) AS i)
        """
    )
    for table in SEARCHED_TABLES:
        op.drop_index(f"ix_{table}_search_keys", table)
        op.create_index(
            f"ix_{table}_search_text",
            table,
            ["search_text", sa.text('list_bigrams(search_text COLLATE "C")')],
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        )
    for table in MEETING_CHILD_TABLES:
        op.drop_column(table, "organization_id")
    op.execute("DROP FUNCTION list_search_keys")
