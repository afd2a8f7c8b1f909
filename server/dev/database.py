"""Manages the database that DATABASE_URL names: python -m dev.database create|drop|execute."""

import os
import sys
from collections.abc import Callable

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DEFAULT_DATABASE_URL = "postgresql:///minutebook"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    """WITH (FORCE) is not used: during an autovacuum, it fails for a role that is no superuser."""
    name = get_database_name(database_url)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


def execute_statement(database_url: str, statement: str, *parameters: str) -> None:
    with psycopg.connect(database_url) as connection:
        connection.execute(statement.encode(), parameters)


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


if __name__ == "__main__":
    commands: dict[str, Callable[..., None]] = {
        "create": create_database,
        "drop": drop_database,
        "execute": execute_statement,
    }
    try:
        commands[sys.argv[1]](get_database_url(), *sys.argv[2:])
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
