"""Let the task list read an organization's tasks from an index alone"""

from alembic import op

revision = "0006"
down_revision = "0005"

INCLUDED_COLUMNS = [
    "id",
    "is_standalone",
    "meeting_id",
    "creator_id",
    "owner_email",
    "project_id",
    "department_id",
    "status",
    "due_date",
    "updated_at",
]


def upgrade() -> None:
    replace_task_index(INCLUDED_COLUMNS)


def replace_task_index(included_columns: list[str]) -> None:
    name = "ix_tasks_organization_id_created_at"
    op.drop_index(name, "tasks")
    op.create_index(
        name, "tasks", ["organization_id", "created_at"], postgresql_include=included_columns
    )


def downgrade() -> None:
    replace_task_index([])
